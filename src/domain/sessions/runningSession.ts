import { millisecondsInMinute, millisecondsInSecond } from 'date-fns/constants';

import type { StudySession } from '@/domain/records';

import { getPhase, getPlannedWorkMin, type Phase, type Rhythm } from './rhythm';
import { getUtcOffsetMin } from './utcOffset';

export type Commitment = StudySession['commitment'];
export type SessionTask = StudySession['tasks'][number];
export type EndReason = 'finished' | 'stopped' | 'left' | 'cancelled';

export const COMMITMENTS: readonly Commitment[] = ['flexible', 'committed', 'strict'];
const COMMITTED_PAUSE_LIMIT_MS = 5 * millisecondsInMinute;
export const STRICT_GRACE_MS = 60 * millisecondsInSecond;
const CANCEL_WINDOW_MS = 10 * millisecondsInSecond;

// The server stores 500 intervals a session; the margin covers the remaining cycles and a daylight-saving split.
const MAX_INTERVAL_COUNT_FOR_PAUSE = 480;

export interface TimeInterval {
  startedAt: number;
  endedAt: number;
}

export interface SessionPlan
  extends
    Rhythm,
    Pick<StudySession, 'commitment' | 'theme' | 'styleCode' | 'subjectId' | 'subjectName' | 'tasks'> {
  /** Copied from the subject, like subjectName, so that deleting the subject does not affect the session. */
  colorIndex: number | null;
}

/**
 * Every instant is in session time: the device clock plus clockOffsetMs. Session time never decreases,
 * because a backward change of the device clock increases clockOffsetMs.
 */
export interface RunningSession extends SessionPlan {
  id: string;
  startedAt: number;
  /** The device's UTC offset at startedAt. */
  utcOffsetMin: number;
  clockOffsetMs: number;
  /** The instant up to which phaseElapsedMs and focusIntervals are computed. */
  accountedAt: number;
  phaseIndex: number;
  phaseElapsedMs: number;
  focusIntervals: TimeInterval[];
  pausedAt: number | null;
  lastPausedCycleIndex: number | null;
  /** Strict only: when the app left the foreground, or the start of the current phase if that is later. */
  leftAt: number | null;
  end: { reason: EndReason; at: number } | null;
}

export function createRunningSession(id: string, plan: SessionPlan, now: number): RunningSession {
  return {
    ...plan,
    id,
    startedAt: now,
    utcOffsetMin: getUtcOffsetMin(now),
    clockOffsetMs: 0,
    accountedAt: now,
    phaseIndex: 0,
    phaseElapsedMs: 0,
    focusIntervals: [],
    pausedAt: null,
    lastPausedCycleIndex: null,
    leftAt: null,
    end: null,
  };
}

export function getCurrentPhase(session: RunningSession): Phase {
  return getPhase(session, session.phaseIndex);
}

export function getPhaseRemainingMs(session: RunningSession): number {
  return getCurrentPhase(session).durationMs - session.phaseElapsedMs;
}

export function getFocusedMs(session: RunningSession): number {
  return session.focusIntervals.reduce((total, { startedAt, endedAt }) => total + endedAt - startedAt, 0);
}

export function getFocusedMin(session: RunningSession): number {
  return Math.floor(getFocusedMs(session) / millisecondsInMinute);
}

/** Focused time over planned work time, from 0 to 1. */
export function getFocusProgress(session: RunningSession): number {
  return getFocusedMs(session) / (getPlannedWorkMin(session) * millisecondsInMinute);
}

/** The elapsed share of the work phase of `cycleIndex`, from 0 to 1. */
export function getCycleProgress(session: RunningSession, cycleIndex: number): number {
  const workPhaseIndex = cycleIndex * 2;
  if (session.phaseIndex !== workPhaseIndex) return session.phaseIndex > workPhaseIndex ? 1 : 0;
  return session.phaseElapsedMs / getCurrentPhase(session).durationMs;
}

/** When the current pause ends by itself, or null if there is no pause or it has no limit. */
export function getAutoResumeAt({ commitment, pausedAt }: RunningSession): number | null {
  return commitment === 'committed' && pausedAt !== null ? pausedAt + COMMITTED_PAUSE_LIMIT_MS : null;
}

export function canPause(session: RunningSession): boolean {
  if (session.pausedAt !== null) return false;
  switch (session.commitment) {
    case 'flexible':
      return session.focusIntervals.length < MAX_INTERVAL_COUNT_FOR_PAUSE;
    case 'committed':
      return session.lastPausedCycleIndex !== getCurrentPhase(session).cycleIndex;
    case 'strict':
      return false;
  }
}

export function canSkip(session: RunningSession): boolean {
  return session.commitment === 'flexible' && !getCurrentPhase(session).isLast;
}

export function canCancel(session: RunningSession): boolean {
  return session.accountedAt - session.startedAt <= CANCEL_WINDOW_MS;
}
