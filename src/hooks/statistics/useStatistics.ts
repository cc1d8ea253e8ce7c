import { useDeferredValue, useMemo, useState } from 'react';

import { computeStatistics, getHistoryRange, type Statistics } from '@/domain/statistics/computeStatistics';
import { computePace, type Pace } from '@/domain/statistics/pace';
import { getPeriod, type Period, type PeriodKind } from '@/domain/statistics/period';
import { useToday } from '@/hooks/calendar/useToday';
import { useProfile } from '@/hooks/records/useProfile';
import { useRecords } from '@/hooks/records/useRecords';
import { useSessionHistory } from '@/hooks/records/useSessionHistory';

export interface PeriodStatistics {
  period: Period;
  isCurrentPeriod: boolean;
  statistics: Statistics;
  pace: Pace;
}

interface StatisticsState {
  selectedPeriod: Period;
  /** Follows `selectedPeriod` in an interruptible render, so that the controls respond first. */
  dashboard: PeriodStatistics;
  hasHistory: boolean;
  hasPrevious: boolean;
  hasNext: boolean;
  selectKind: (kind: PeriodKind) => void;
  movePeriod: (step: -1 | 1) => void;
}

/** The statistics of the selected period, by default this week. Each tab keeps its own position. */
export function useStatistics(): StatisticsState {
  const sessions = useSessionHistory();
  const subjects = useRecords('subject');
  const { weeklyTargetHours } = useProfile();
  const today = useToday();
  const [kind, selectKind] = useState<PeriodKind>('week');
  const [offsets, setOffsets] = useState({ week: 0, month: 0, year: 0 });
  const offset = offsets[kind];

  const history = useMemo(() => getHistoryRange(sessions, today), [sessions, today]);
  const selectedPeriod = useMemo(() => getPeriod(kind, today, offset), [kind, today, offset]);
  const period = useDeferredValue(selectedPeriod);
  const dashboard = useMemo(() => {
    const statistics = computeStatistics(sessions, period, subjects);
    return {
      period,
      isCurrentPeriod: period.firstDate <= today && today <= period.lastDate,
      statistics,
      pace: computePace(statistics, history.firstDate, today, weeklyTargetHours),
    };
  }, [sessions, period, subjects, history, today, weeklyTargetHours]);

  return {
    selectedPeriod,
    dashboard,
    hasHistory: sessions.length > 0,
    hasPrevious: history.firstDate < selectedPeriod.firstDate,
    hasNext: history.lastDate > selectedPeriod.lastDate,
    selectKind,
    movePeriod: (step) => setOffsets((current) => ({ ...current, [kind]: current[kind] + step })),
  };
}
