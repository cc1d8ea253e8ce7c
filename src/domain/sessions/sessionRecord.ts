import type { StudySession } from '@/domain/records';

import { getCompletionThresholdMin } from './rhythm';
import { getFocusedMin, type RunningSession, type TimeInterval } from './runningSession';

/** Minutes east of UTC in the device's time zone at `instant`. */
function getUtcOffsetMin(instant: number): number {
  // Subtracting from 0 avoids -0 in UTC.
  return 0 - new Date(instant).getTimezoneOffset();
}

/** An interval lasts less than a day, so it holds at most one change of offset, which bisection finds. */
function splitAtOffsetChange({ startedAt, endedAt }: TimeInterval): StudySession['focusIntervals'] {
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

export function hasReachedCompletion(session: RunningSession): boolean {
  return getFocusedMin(session) >= getCompletionThresholdMin(session);
}

/**
 * The record of an ended session, or null if it is still running or was cancelled. The record takes the
 * session's id, so saving it again after an interrupted finalisation creates no duplicate.
 */
export function createSessionRecord(session: RunningSession): StudySession | null {
  const { end } = session;
  if (!end || end.reason === 'cancelled') return null;
  return {
    id: session.id,
    subjectId: session.subjectId,
    subjectName: session.subjectName,
    mode: session.mode,
    workMin: session.workMin,
    breakMin: session.breakMin,
    cycles: session.cycles,
    commitment: session.commitment,
    theme: session.theme,
    styleCode: session.styleCode,
    startedAt: session.startedAt,
    endedAt: end.at,
    focusedMin: getFocusedMin(session),
    status: end.reason !== 'left' && hasReachedCompletion(session) ? 'completed' : 'abandoned',
    utcOffsetMin: getUtcOffsetMin(session.startedAt),
    focusIntervals: session.focusIntervals.flatMap(splitAtOffsetChange),
    tasks: session.tasks,
  };
}
