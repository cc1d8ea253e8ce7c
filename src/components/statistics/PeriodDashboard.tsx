import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StartSessionButton } from '@/components/library/StartSessionButton';
import { Deferred } from '@/components/ui/Deferred';
import { EmptyState } from '@/components/ui/EmptyState';
import { KpiRow } from '@/components/ui/KpiRow';
import { useFormatters } from '@/hooks/app/useFormatters';
import { useChartLabels } from '@/hooks/statistics/useChartLabels';
import type { PeriodStatistics } from '@/hooks/statistics/useStatistics';
import { useSubjectSeries } from '@/hooks/statistics/useSubjectSeries';

import { BarsCard } from './BarsCard';
import { GoalTile } from './GoalTile';
import { HeatmapCard } from './HeatmapCard';
import { HoursCard } from './HoursCard';
import { SubjectSplitCard } from './SubjectSplitCard';

const NO_VALUE = '–';

export const PeriodDashboard = memo(function PeriodDashboard({
  period,
  isCurrentPeriod,
  statistics,
  pace,
}: PeriodStatistics): ReactNode {
  const { t } = useTranslation('statistics');
  const { formatDuration } = useFormatters();
  const { formatPercent, formatHourRange } = useChartLabels();
  const series = useSubjectSeries(statistics.subjects);
  const { minuteCount, completionShare, focusHour } = statistics;

  if (minuteCount === 0 && completionShare === null) {
    return (
      <EmptyState
        illustration="statistics"
        title={t(`empty.${isCurrentPeriod ? 'current' : 'period'}.${period.kind}`)}
        message={t('empty.periodMessage')}
      >
        {isCurrentPeriod && <StartSessionButton />}
      </EmptyState>
    );
  }

  return (
    <>
      <KpiRow
        items={[
          { value: formatDuration(minuteCount), label: t('kpis.studied') },
          {
            value: completionShare === null ? NO_VALUE : formatPercent(completionShare),
            label: t('kpis.completed'),
          },
          { value: focusHour === null ? NO_VALUE : formatHourRange(focusHour), label: t('kpis.focusHour') },
        ]}
      />
      <GoalTile period={period} isCurrentPeriod={isCurrentPeriod} pace={pace} />
      <BarsCard kind={period.kind} bars={statistics.bars} series={series} pace={pace} />
      {minuteCount > 0 && focusHour !== null && (
        <Deferred>
          <SubjectSplitCard statistics={statistics} series={series} />
          {period.kind !== 'week' && <HeatmapCard kind={period.kind} days={statistics.days} />}
          <Deferred>
            <HoursCard hourMinutes={statistics.hourMinutes} focusHour={focusHour} />
          </Deferred>
        </Deferred>
      )}
    </>
  );
});
