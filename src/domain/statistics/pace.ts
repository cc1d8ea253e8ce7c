import { daysInWeek, minutesInHour } from 'date-fns/constants';

import { toEpochDay } from './localTime';
import type { DateRange } from './period';

export interface Pace {
  /** The days of the period that the history covers. */
  dayCount: number;
  dailyMinutes: number;
  /** The total of a week, or the weekly average of a longer period. */
  weeklyMinutes: number;
  targetMinutes: number;
}

/** Days before the first session and days still to come do not lower the averages. */
export function computePace(
  minuteCount: number,
  period: DateRange,
  history: DateRange,
  weeklyTargetHours: number,
): Pace {
  const firstDay = Math.max(toEpochDay(period.firstDate), toEpochDay(history.firstDate));
  const lastDay = Math.min(toEpochDay(period.lastDate), toEpochDay(history.lastDate));
  const dayCount = Math.max(1, lastDay - firstDay + 1);
  return {
    dayCount,
    dailyMinutes: Math.round(minuteCount / dayCount),
    // Less than a week is not extrapolated.
    weeklyMinutes: Math.round((minuteCount * daysInWeek) / Math.max(daysInWeek, dayCount)),
    targetMinutes: weeklyTargetHours * minutesInHour,
  };
}
