import { reduceSession } from '@/domain/sessions/reducer';
import { createRunningSession } from '@/domain/sessions/runningSession';

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const START = Date.parse('2027-01-11T10:00:00+01:00');
export const SINGLE_BLOCK = { mode: 'single', workMin: 30, breakMin: 0, cycles: 1 };

/** A Flexible Pomodoro of two 25-minute cycles with a 5-minute break. */
export function createPlan(overrides = {}) {
  return {
    mode: 'pomodoro',
    workMin: 25,
    breakMin: 5,
    cycles: 2,
    commitment: 'flexible',
    theme: 'cube',
    styleCode: 'classic',
    subjectId: null,
    subjectName: null,
    colorIndex: null,
    tasks: [],
    ...overrides,
  };
}

/** Applies each `[offsetMs, event]` step to a session started at `startedAt`. A string stands for `{ type }`. */
export function replaySession(planOverrides, steps, startedAt = START) {
  return steps.reduce(
    (session, [offsetMs, event]) =>
      reduceSession(session, typeof event === 'string' ? { type: event } : event, startedAt + offsetMs),
    createRunningSession('session-id', createPlan(planOverrides), startedAt),
  );
}
