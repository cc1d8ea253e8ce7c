import {
  getAutoResumeAt,
  getCurrentPhase,
  getPhaseRemainingMs,
  STRICT_GRACE_MS,
  type RunningSession,
  type TimeInterval,
} from './runningSession';

/** A state change that time alone causes. `at` is in session time. */
export interface Transition {
  kind: 'phase_end' | 'pause_end' | 'grace_end';
  at: number;
}

/** Null when the session has ended or waits for the student, in a pause without a limit. */
export function getNextTransition(session: RunningSession): Transition | null {
  if (session.end) return null;
  if (session.pausedAt !== null) {
    const autoResumeAt = getAutoResumeAt(session);
    return autoResumeAt === null ? null : { kind: 'pause_end', at: autoResumeAt };
  }
  const phaseEndAt = session.accountedAt + getPhaseRemainingMs(session);
  if (session.leftAt !== null && getCurrentPhase(session).kind === 'work') {
    // An absence of exactly STRICT_GRACE_MS is allowed.
    const graceEndAt = session.leftAt + STRICT_GRACE_MS + 1;
    if (graceEndAt <= phaseEndAt) return { kind: 'grace_end', at: graceEndAt };
  }
  return { kind: 'phase_end', at: phaseEndAt };
}

function appendInterval(intervals: TimeInterval[], interval: TimeInterval): TimeInterval[] {
  const last = intervals.at(-1);
  return last?.endedAt === interval.startedAt
    ? [...intervals.slice(0, -1), { startedAt: last.startedAt, endedAt: interval.endedAt }]
    : [...intervals, interval];
}

function truncateIntervals(intervals: TimeInterval[], limitAt: number): TimeInterval[] {
  return intervals
    .filter(({ startedAt }) => startedAt < limitAt)
    .map(({ startedAt, endedAt }) => ({ startedAt, endedAt: Math.min(endedAt, limitAt) }));
}

/** Accounts for the time up to `until`, which must not be later than the next transition. */
function accrueTime(session: RunningSession, until: number): RunningSession {
  if (session.end || until === session.accountedAt) return session;
  if (session.pausedAt !== null) return { ...session, accountedAt: until };
  return {
    ...session,
    accountedAt: until,
    phaseElapsedMs: session.phaseElapsedMs + until - session.accountedAt,
    focusIntervals:
      getCurrentPhase(session).kind === 'work'
        ? appendInterval(session.focusIntervals, { startedAt: session.accountedAt, endedAt: until })
        : session.focusIntervals,
  };
}

export function startNextPhase(session: RunningSession): RunningSession {
  if (getCurrentPhase(session).isLast)
    return { ...session, end: { reason: 'finished', at: session.accountedAt } };
  return {
    ...session,
    phaseIndex: session.phaseIndex + 1,
    phaseElapsedMs: 0,
    pausedAt: null,
    // Breaks are exempt, so an absence is measured from the start of each work phase.
    leftAt: session.leftAt === null ? null : session.accountedAt,
  };
}

export function applyTransition(session: RunningSession, transition: Transition): RunningSession {
  const accrued = accrueTime(session, transition.at);
  switch (transition.kind) {
    case 'phase_end':
      return startNextPhase(accrued);
    case 'pause_end':
      return { ...accrued, pausedAt: null };
    case 'grace_end': {
      const departedAt = transition.at - STRICT_GRACE_MS - 1;
      return {
        ...accrued,
        focusIntervals: truncateIntervals(accrued.focusIntervals, departedAt),
        end: { reason: 'left', at: departedAt },
      };
    }
  }
}

/** The session as it stands when the device clock reads `now`, with every transition up to then applied. */
export function advanceSession(session: RunningSession, now: number): RunningSession {
  if (session.end) return session;
  const sessionTime = now + session.clockOffsetMs;
  if (sessionTime < session.accountedAt) return { ...session, clockOffsetMs: session.accountedAt - now };

  let advanced = session;
  let transition = getNextTransition(advanced);
  while (transition && transition.at <= sessionTime) {
    advanced = applyTransition(advanced, transition);
    transition = getNextTransition(advanced);
  }
  return accrueTime(advanced, sessionTime);
}
