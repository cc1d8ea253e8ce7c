import type { StudySession } from '@/domain/records';

import { getCompletionThresholdMin } from './rhythm';
import { getFocusedMin, type RunningSession } from './runningSession';
import { getUtcOffsetMin, splitAtOffsetChange, type FocusInterval } from './utcOffset';

function listFocusIntervals(session: RunningSession): FocusInterval[] {
  // Not 0 when the device has changed time zone since the start, as on a launch after a flight.
  const zoneShiftMin = session.utcOffsetMin - getUtcOffsetMin(session.startedAt);
  return session.focusIntervals
    .flatMap(({ startedAt, endedAt }) => splitAtOffsetChange(startedAt, endedAt))
    .map((interval) => ({ ...interval, utcOffsetMin: interval.utcOffsetMin + zoneShiftMin }));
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
    utcOffsetMin: session.utcOffsetMin,
    focusIntervals: listFocusIntervals(session),
    tasks: session.tasks,
  };
}
