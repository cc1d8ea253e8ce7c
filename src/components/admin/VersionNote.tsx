import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import type { RuleSetVersion } from '@/domain/rules/announcement';
import { useFormatters } from '@/hooks/app/useFormatters';

export function VersionNote({ version, publishedAt, changeNote }: RuleSetVersion): ReactNode {
  const { t } = useTranslation('admin');
  const { formatDate, localize } = useFormatters();
  return (
    <View className="gap-1">
      <Text variant="caption" weight="medium" color="link">
        {t('version', { version })} · {formatDate(publishedAt)}
      </Text>
      <Text>{localize(changeNote)}</Text>
    </View>
  );
}
