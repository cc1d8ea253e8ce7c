import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import type { Statistics } from '@/domain/statistics/computeStatistics';
import { useFormatters } from '@/hooks/app/useFormatters';
import { useChartLabels } from '@/hooks/statistics/useChartLabels';
import type { SubjectSeries } from '@/hooks/statistics/useSubjectSeries';

import { AxisLabel } from './AxisLabel';
import { Donut } from './Donut';
import { LegendRow } from './LegendRow';

/** A longer legend goes below the donut, where names have the card's full width. */
const MAX_SIDE_LEGEND_LENGTH = 4;

export function SubjectSplitCard({
  statistics,
  series,
}: {
  statistics: Statistics;
  series: SubjectSeries[];
}): ReactNode {
  const { t } = useTranslation('statistics');
  const { formatDuration } = useFormatters();
  const { formatPercent } = useChartLabels();
  const { completedCount, abandonedCount } = statistics;
  const sessionCount = completedCount + abandonedCount;
  const isSideLegend = series.length <= MAX_SIDE_LEGEND_LENGTH;

  return (
    <Card title={t('split.title')}>
      <View className="flex-row flex-wrap items-center justify-center gap-5">
        <Donut series={series}>
          <Text variant="heading">{sessionCount}</Text>
          <AxisLabel>{t('split.sessions', { count: sessionCount })}</AxisLabel>
        </Donut>
        <View className={`grow gap-2 ${isSideLegend ? 'basis-36' : 'basis-full'}`}>
          {series.map((subject) => (
            <LegendRow
              key={subject.key}
              subject={subject}
              value={`${formatDuration(subject.minuteCount)} · ${formatPercent(subject.minuteCount / statistics.minuteCount)}`}
              isStacked={isSideLegend}
            />
          ))}
        </View>
      </View>
      <Text variant="caption" color="onSurfaceVariant">
        {t('split.completed', { count: completedCount })}
        {abandonedCount > 0 && `, ${t('split.abandoned', { count: abandonedCount })}`}.
      </Text>
    </Card>
  );
}
