import { useMemo } from 'react';

import { computeStatistics } from '@/domain/statistics/computeStatistics';
import { getPeriod } from '@/domain/statistics/period';
import { useToday } from '@/hooks/calendar/useToday';
import { useSessionHistory } from '@/hooks/records/useSessionHistory';

/** The focused minutes since Monday. Suspends until the session history is loaded. */
export function useWeekFocusedMinutes(): number {
  const sessions = useSessionHistory();
  const today = useToday();
  return useMemo(() => computeStatistics(sessions, getPeriod('week', today)).minuteCount, [sessions, today]);
}
