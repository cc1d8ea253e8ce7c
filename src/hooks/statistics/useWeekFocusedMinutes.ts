import { useMemo } from 'react';

import { computeStatistics } from '@/domain/statistics/computeStatistics';
import { getPeriod } from '@/domain/statistics/period';
import { useToday } from '@/hooks/calendar/useToday';
import { useRecords } from '@/hooks/records/useRecords';

/** The focused minutes since Monday. Suspends until the session history is loaded. */
export function useWeekFocusedMinutes(): number {
  const sessions = useRecords('session');
  const today = useToday();
  return useMemo(() => computeStatistics(sessions, getPeriod('week', today)).minuteCount, [sessions, today]);
}
