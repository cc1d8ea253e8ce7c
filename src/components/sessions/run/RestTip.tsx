import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { getRestTipCode } from '@/domain/sessions/restTips';
import { useHasLargeText } from '@/hooks/app/useHasLargeText';
import { useSessionValue } from '@/hooks/sessions/useSessionValue';

import { GlassPanel } from './glass';

export function RestTip(): ReactNode {
  const { t } = useTranslation('sessions');
  const hasLargeText = useHasLargeText();
  const code = useSessionValue(getRestTipCode);
  return (
    <GlassPanel className="flex-row items-center gap-3 rounded-tile p-4">
      {!hasLargeText && <IconTile name="walk" tone="eligible" />}
      <View aria-live="polite" className="flex-1">
        <Text variant="caption" weight="semibold" color="eligible">
          {t('run.restTitle')}
        </Text>
        <Text weight="medium">{t(`restTips.${code}`)}</Text>
      </View>
    </GlassPanel>
  );
}
