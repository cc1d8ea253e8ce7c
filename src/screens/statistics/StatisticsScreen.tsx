import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StartSessionButton } from '@/components/library/StartSessionButton';
import { PeriodDashboard } from '@/components/statistics/PeriodDashboard';
import { StepButtons } from '@/components/statistics/StepButtons';
import { EmptyState } from '@/components/ui/EmptyState';
import { OverlineFallback } from '@/components/ui/OverlineFallback';
import { Screen } from '@/components/ui/Screen';
import { SegmentedTabs } from '@/components/ui/SegmentedTabs';
import { PERIOD_KINDS } from '@/domain/statistics/period';
import { useChartLabels } from '@/hooks/statistics/useChartLabels';
import { useStatistics } from '@/hooks/statistics/useStatistics';

export function StatisticsScreen(): ReactNode {
  const { t } = useTranslation('statistics');
  const { formatPeriod } = useChartLabels();
  const { hasHistory, hasPrevious, hasNext, selectKind, movePeriod, ...dashboard } = useStatistics();
  const { period } = dashboard;

  if (!hasHistory) {
    return (
      <Screen title={t('title')} exit="none">
        <EmptyState illustration="statistics" title={t('empty.title')} message={t('empty.message')}>
          <StartSessionButton />
        </EmptyState>
      </Screen>
    );
  }

  return (
    <Screen
      title={t('title')}
      overline={formatPeriod(period)}
      exit="none"
      actions={
        <StepButtons
          previousLabel={t(`previous.${period.kind}`)}
          nextLabel={t(`next.${period.kind}`)}
          hasPrevious={hasPrevious}
          hasNext={hasNext}
          onStep={movePeriod}
        />
      }
    >
      <OverlineFallback>{formatPeriod(period)}</OverlineFallback>
      <SegmentedTabs
        label={t('periodLabel')}
        options={PERIOD_KINDS.map((value) => ({ value, label: t(`periods.${value}`) }))}
        value={period.kind}
        onChange={selectKind}
      />
      {/* The key clears the charts' selections when the period changes. */}
      <PeriodDashboard key={`${period.kind}:${period.firstDate}`} {...dashboard} />
    </Screen>
  );
}
