import type { StudySession } from '@/domain/records';

export type FocusInterval = StudySession['focusIntervals'][number];

/** Minutes east of UTC in the device's time zone at `instant`. */
export function getUtcOffsetMin(instant: number): number {
  // Subtracting from 0 avoids -0 in UTC.
  return 0 - new Date(instant).getTimezoneOffset();
}

/** An interval lasts less than a day, so it holds at most one change of offset, which bisection finds. */
export function splitAtOffsetChange(startedAt: number, endedAt: number): FocusInterval[] {
  const utcOffsetMin = getUtcOffsetMin(startedAt);
  let low = startedAt;
  let high = endedAt - 1;
  if (getUtcOffsetMin(high) === utcOffsetMin) return [{ startedAt, endedAt, utcOffsetMin }];

  while (high - low > 1) {
    const middle = Math.floor((low + high) / 2);
    if (getUtcOffsetMin(middle) === utcOffsetMin) low = middle;
    else high = middle;
  }
  return [
    { startedAt, endedAt: high, utcOffsetMin },
    { startedAt: high, endedAt, utcOffsetMin: getUtcOffsetMin(high) },
  ];
}
