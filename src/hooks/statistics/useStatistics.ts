import { useMemo, useState } from 'react';

import { computeStatistics, getHistoryRange, type Statistics } from '@/domain/statistics/computeStatistics';
import { computePace, type Pace } from '@/domain/statistics/pace';
import { getPeriod, type Period, type PeriodKind } from '@/domain/statistics/period';
import { useToday } from '@/hooks/calendar/useToday';
import { useProfile } from '@/hooks/records/useProfile';
import { useRecords } from '@/hooks/records/useRecords';

export interface PeriodStatistics {
  period: Period;
  isCurrentPeriod: boolean;
  statistics: Statistics;
  pace: Pace;
}

interface StatisticsState extends PeriodStatistics {
  hasHistory: boolean;
  hasPrevious: boolean;
  hasNext: boolean;
  selectKind: (kind: PeriodKind) => void;
  movePeriod: (step: -1 | 1) => void;
}

/** The statistics of the selected period, by default this week. Each tab keeps its own position. */
export function useStatistics(): StatisticsState {
  const sessions = useRecords('session');
  const subjects = useRecords('subject');
  const { weeklyTargetHours } = useProfile();
  const today = useToday();
  const [kind, selectKind] = useState<PeriodKind>('week');
  const [offsets, setOffsets] = useState({ week: 0, month: 0, year: 0 });
  const offset = offsets[kind];

  const history = useMemo(() => getHistoryRange(sessions, today), [sessions, today]);
  const period = useMemo(() => getPeriod(kind, today, offset), [kind, today, offset]);
  const statistics = useMemo(
    () => computeStatistics(sessions, period, subjects),
    [sessions, period, subjects],
  );

  return {
    period,
    isCurrentPeriod: offset === 0,
    statistics,
    pace: computePace(statistics, history.firstDate, today, weeklyTargetHours),
    hasHistory: sessions.length > 0,
    hasPrevious: history.firstDate < period.firstDate,
    hasNext: history.lastDate > period.lastDate,
    selectKind,
    movePeriod: (step) => setOffsets((current) => ({ ...current, [kind]: current[kind] + step })),
  };
}
