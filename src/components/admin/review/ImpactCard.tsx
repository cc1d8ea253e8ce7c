import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { KpiRow } from '@/components/ui/KpiRow';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import type { Schemas } from '@/domain/records';
import { countStatusChanges } from '@/domain/rules/impact';

import { StatusTransition } from './StatusTransition';

export function ImpactCard({ impact }: { impact: Schemas['ImpactPreview'] }): ReactNode {
  const { t } = useTranslation('admin');
  const { isFinished, totalCount, processedCount, transitions, adjustedCount, unchangedCount, failedCount } =
    impact;

  if (!isFinished) {
    const label = t('impact.progress', { processedCount, count: totalCount });
    return (
      <Card title={t('impact.title')}>
        <Text color="onSurfaceVariant">{label}</Text>
        <ProgressBar progress={processedCount / Math.max(totalCount, 1)} label={label} />
      </Card>
    );
  }

  const count = countStatusChanges(impact);
  return (
    <Card title={t('impact.title')} tone={count > 0 ? 'atRisk' : 'eligible'}>
      <View accessible className="items-center">
        <Text variant="figure">{t('number', { count })}</Text>
        <Text color="onSurfaceVariant" className="text-center">
          {t('impact.statusChanges', { count })}
        </Text>
      </View>
      {transitions.map(({ fromStatus, toStatus, studentCount }) => (
        <View key={`${fromStatus}-${toStatus}`} className="flex-row items-center justify-between gap-3">
          <StatusTransition fromStatus={fromStatus} toStatus={toStatus} />
          <Text variant="heading">{t('number', { count: studentCount })}</Text>
        </View>
      ))}
      <View className="h-px bg-outline" />
      <KpiRow
        items={[
          { value: t('number', { count: totalCount }), label: t('impact.total', { count: totalCount }) },
          {
            value: t('number', { count: adjustedCount }),
            label: t('impact.adjusted', { count: adjustedCount }),
          },
          {
            value: t('number', { count: unchangedCount }),
            label: t('impact.unchanged', { count: unchangedCount }),
          },
        ]}
      />
      {failedCount > 0 && (
        <Text color="notEligible" role="alert">
          {t('impact.failed', { count: failedCount })}
        </Text>
      )}
      <Text variant="caption" color="onSurfaceVariant" className="text-center">
        {t('impact.explanation')}
      </Text>
    </Card>
  );
}
