import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { findOrigin } from '@/domain/reports/report';

interface ContextBadgesProps {
  screen: string;
  ruleSetVersion: number;
  hasScreenshot?: boolean;
}

export function ContextBadges({ screen, ruleSetVersion, hasScreenshot }: ContextBadgesProps): ReactNode {
  const { t } = useTranslation('reports');
  return (
    <View className="flex-row flex-wrap gap-2">
      <Badge
        icon="phone-portrait"
        label={t('origin', { name: t(`origins.${findOrigin(screen) ?? 'unknown'}`) })}
      />
      <Badge icon="book" label={t('ruleSetVersion', { version: ruleSetVersion })} />
      {hasScreenshot && <Badge icon="image" label={t('screenshot.short')} />}
    </View>
  );
}
