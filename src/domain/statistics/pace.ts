import { daysInWeek, minutesInHour } from 'date-fns/constants';

import type { PlainDate } from '../calendar/plainDate';
import type { Statistics } from './computeStatistics';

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
  { minuteCount, days }: Pick<Statistics, 'minuteCount' | 'days'>,
  firstSessionDate: PlainDate,
  today: PlainDate,
  weeklyTargetHours: number,
): Pace {
  // A day after `today` has minutes when the clock or the time zone has since gone back.
  const coveredDays = days.filter(
    (day) => day.minuteCount > 0 || (day.date >= firstSessionDate && day.date <= today),
  );
  const dayCount = Math.max(1, coveredDays.length);
  return {
    dayCount,
    dailyMinutes: Math.round(minuteCount / dayCount),
    // Less than a week is not extrapolated.
    weeklyMinutes: Math.round((minuteCount * daysInWeek) / Math.max(daysInWeek, dayCount)),
    targetMinutes: weeklyTargetHours * minutesInHour,
  };
}
