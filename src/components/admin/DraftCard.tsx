import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { KpiRow } from '@/components/ui/KpiRow';
import { Text } from '@/components/ui/Text';
import { useFormatters } from '@/hooks/app/useFormatters';
import { useRuleSet } from '@/hooks/records/useRuleSet';

export function DraftCard({ changeCount: count }: { changeCount: number }): ReactNode {
  const { t } = useTranslation('admin');
  const { formatDate } = useFormatters();
  const { version, academicYear, publishedAt, sources } = useRuleSet();
  const unreadCount = sources.filter(({ verifiedOn }) => verifiedOn === null).length;

  return (
    <Card tone="primary">
      <View className="gap-1">
        <Text variant="caption" weight="medium" color="link">
          {t('home.active', { academicYear, date: formatDate(publishedAt) })}
        </Text>
        <Text variant="title" role="heading">
          {count > 0 ? t('home.draftTitle', { version: version + 1 }) : t('home.noDraftTitle')}
        </Text>
        <Text color="onSurfaceVariant">{t(count > 0 ? 'home.draftMessage' : 'home.noDraftMessage')}</Text>
      </View>
      <KpiRow
        items={[
          { value: `v${version}`, label: t('home.inForce') },
          { value: String(count), label: t('home.changes', { count }) },
          { value: String(unreadCount), label: t('home.unreadSources', { count: unreadCount }) },
        ]}
      />
    </Card>
  );
}
