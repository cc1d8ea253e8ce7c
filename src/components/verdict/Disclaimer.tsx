import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui/Text';
import { useRuleSet } from '@/hooks/records/useRuleSet';

/** The not-official notice and the rule version, which go with every verdict. */
export function Disclaimer(): ReactNode {
  const { t } = useTranslation('verdict');
  const { version } = useRuleSet();
  return (
    <Text variant="caption" color="onSurfaceVariant" className="text-center">
      {t('disclaimer')} {t('shortRuleVersion', { version })}
    </Text>
  );
}
