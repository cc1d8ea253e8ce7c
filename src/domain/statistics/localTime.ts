import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

import type { PlainDate } from '../calendar/plainDate';
import type { StudySession } from '../records';

// A wall-clock time is an instant plus the UTC offset stored with it. Every wall-clock day lasts 24 hours,
// so grouping is integer division, and a record stays on its day when the phone changes time zone.

export function toWallClockMs(instant: number, utcOffsetMin: number): number {
  return instant + utcOffsetMin * millisecondsInMinute;
}

/** The local day of `startedAt`, counted from 1970-01-01. */
export function getStartEpochDay({ startedAt, utcOffsetMin }: StudySession): number {
  return Math.floor(toWallClockMs(startedAt, utcOffsetMin) / millisecondsInDay);
}

/** Returns `YYYY-MM-DDTHH:mm`. */
function formatWallClock(wallClockMs: number): string {
  return new Date(wallClockMs).toISOString().slice(0, 16);
}

export function fromEpochDay(epochDay: number): PlainDate {
  return formatWallClock(epochDay * millisecondsInDay).slice(0, 10);
}

/** The day and the `HH:mm` times that the student's clock showed during `session`. */
export function getLocalTimes(session: StudySession): {
  date: PlainDate;
  startTime: string;
  endTime: string;
} {
  const endOffsetMin = (session.focusIntervals[session.focusIntervals.length - 1] ?? session).utcOffsetMin;
  const start = formatWallClock(toWallClockMs(session.startedAt, session.utcOffsetMin));
  const end = formatWallClock(toWallClockMs(session.endedAt, endOffsetMin));
  return { date: start.slice(0, 10), startTime: start.slice(11), endTime: end.slice(11) };
}
