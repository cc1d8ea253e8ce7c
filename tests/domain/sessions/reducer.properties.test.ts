import * as fc from 'fast-check';

import { listSessionAlerts } from '@/domain/sessions/alerts';
import { reduceSession } from '@/domain/sessions/reducer';
import { getPlannedTotalMin, getPlannedWorkMin } from '@/domain/sessions/rhythm';
import {
  COMMITMENTS,
  getCurrentPhase,
  getFocusedMs,
  getPhaseRemainingMs,
} from '@/domain/sessions/runningSession';
import { createSessionRecord } from '@/domain/sessions/sessionRecord';

import { MINUTE, replaySession, SECOND, START } from './fixtures';

const PARAMETERS = { seed: 20270110, numRuns: 2000 };
const END_OFFSET_MS = 100_000 * MINUTE;

const planArbitrary = fc.record({
  workMin: fc.integer({ min: 10, max: 120 }),
  breakMin: fc.integer({ min: 3, max: 30 }),
  cycles: fc.integer({ min: 1, max: 8 }),
  commitment: fc.constantFrom(...COMMITMENTS),
});

const eventArbitrary = fc.oneof(
  {
    weight: 30,
    arbitrary: fc.constantFrom('tick', 'pause', 'resume', 'skip', 'background', 'foreground', 'launch'),
  },
  { weight: 1, arbitrary: fc.constantFrom('stop', 'cancel') },
);

// Whole minutes land exactly on phase boundaries, which random milliseconds almost never do.
const forwardDelayArbitrary = fc.oneof(
  fc.integer({ min: 0, max: 70 * SECOND }),
  fc.integer({ min: 0, max: 40 * MINUTE }),
  fc.integer({ min: 0, max: 30 }).map((minutes) => minutes * MINUTE),
);

function createStepsArbitrary(delayArbitrary) {
  return fc.array(fc.tuple(delayArbitrary, eventArbitrary), { maxLength: 40, size: 'max' }).map((steps) => {
    let offsetMs = 0;
    return steps.map(([delayMs, event]) => [(offsetMs += delayMs), event]);
  });
}

const forwardSteps = createStepsArbitrary(forwardDelayArbitrary);
const stepsWithClockChanges = createStepsArbitrary(
  fc.oneof(
    { weight: 5, arbitrary: forwardDelayArbitrary },
    { weight: 1, arbitrary: fc.integer({ min: -600 * MINUTE, max: 600 * MINUTE }) },
  ),
);

function assertProperty(stepsArbitrary, check) {
  fc.assert(fc.property(planArbitrary, stepsArbitrary, check), PARAMETERS);
}

test('times are never negative and never beyond the plan, whatever the clock does', () => {
  assertProperty(stepsWithClockChanges, (plan, steps) => {
    const session = replaySession(plan, steps);
    expect(getPhaseRemainingMs(session)).toBeGreaterThanOrEqual(0);
    expect(getPhaseRemainingMs(session)).toBeLessThanOrEqual(getCurrentPhase(session).durationMs);
    expect(getCurrentPhase(session).cycleIndex).toBeLessThan(plan.cycles);
    expect(getFocusedMs(session)).toBeLessThanOrEqual(getPlannedWorkMin(plan) * MINUTE);
  });
});

test('a record holds non-empty, ordered, disjoint intervals between its start and its end', () => {
  assertProperty(stepsWithClockChanges, (plan, steps) => {
    const record = createSessionRecord(replaySession(plan, [...steps, [END_OFFSET_MS, 'stop']]));
    fc.pre(record !== null);
    const instants = [
      record.startedAt,
      ...record.focusIntervals.flatMap(({ startedAt, endedAt }) => [startedAt, endedAt]),
      record.endedAt,
    ];
    expect(instants).toEqual([...instants].sort((a, b) => a - b));
    expect(record.focusIntervals.filter(({ startedAt, endedAt }) => startedAt === endedAt)).toEqual([]);
  });
});

test('the result does not depend on the number of ticks', () => {
  assertProperty(forwardSteps, (plan, steps) => {
    const stepsWithTicks = steps.flatMap((step, index) => {
      const previousOffsetMs = steps[index - 1]?.[0] ?? 0;
      // A killed process does not tick before its launch.
      return step[1] === 'launch' ? [step] : [[Math.floor((previousOffsetMs + step[0]) / 2), 'tick'], step];
    });
    expect(replaySession(plan, stepsWithTicks)).toEqual(replaySession(plan, steps));
  });
});

test('outside Strict, a kill and a launch give the same state as an uninterrupted run', () => {
  assertProperty(forwardSteps, (plan, steps) => {
    fc.pre(plan.commitment !== 'strict');
    const session = replaySession(plan, steps);
    const now = session.accountedAt + 17 * MINUTE;
    const restored = JSON.parse(JSON.stringify(session));
    expect(reduceSession(restored, { type: 'launch' }, now)).toEqual(
      reduceSession(session, { type: 'tick' }, now),
    );
  });
});

test('an ended session ignores every later event', () => {
  assertProperty(stepsWithClockChanges, (plan, steps) => {
    const ended = replaySession(plan, [[20 * MINUTE, 'stop']]);
    expect(
      steps.reduce((session, [offsetMs, type]) => reduceSession(session, { type }, START + offsetMs), ended),
    ).toBe(ended);
  });
});

test('Committed ends at most 5 minutes a cycle after its plan', () => {
  assertProperty(forwardSteps, (plan, steps) => {
    const { end } = replaySession({ ...plan, commitment: 'committed' }, [...steps, [END_OFFSET_MS, 'tick']]);
    expect(end.at - START).toBeLessThanOrEqual((getPlannedTotalMin(plan) + 5 * plan.cycles) * MINUTE);
  });
});

test('the last alert fires at the device time at which the session ends', () => {
  assertProperty(stepsWithClockChanges, (plan, steps) => {
    const session = replaySession(plan, steps.slice(0, 5));
    const lastAlert = listSessionAlerts(session).at(-1);
    fc.pre(lastAlert !== undefined);
    expect(reduceSession(session, { type: 'tick' }, lastAlert.fireAt - 1).end).toBeNull();
    expect(reduceSession(session, { type: 'tick' }, lastAlert.fireAt).end).not.toBeNull();
  });
});
