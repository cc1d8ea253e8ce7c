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
  const { selectedPeriod, dashboard, hasHistory, hasPrevious, hasNext, selectKind, movePeriod } =
    useStatistics();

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
      overline={formatPeriod(selectedPeriod)}
      exit="none"
      actions={
        <StepButtons
          previousLabel={t(`previous.${selectedPeriod.kind}`)}
          nextLabel={t(`next.${selectedPeriod.kind}`)}
          hasPrevious={hasPrevious}
          hasNext={hasNext}
          onStep={movePeriod}
        />
      }
    >
      <OverlineFallback>{formatPeriod(selectedPeriod)}</OverlineFallback>
      <SegmentedTabs
        label={t('periodLabel')}
        options={PERIOD_KINDS.map((value) => ({ value, label: t(`periods.${value}`) }))}
        value={selectedPeriod.kind}
        onChange={selectKind}
      />
      {/* The key clears the charts' selections when the period changes. */}
      <PeriodDashboard key={`${dashboard.period.kind}:${dashboard.period.firstDate}`} {...dashboard} />
    </Screen>
  );
}
