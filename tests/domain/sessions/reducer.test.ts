import { canPause, getFocusedMs, getPhaseRemainingMs } from '@/domain/sessions/runningSession';
import { MAX_TASK_COUNT } from '@/domain/sessions/tasks';

import { MINUTE, replaySession, SECOND, SINGLE_BLOCK, START } from './fixtures';

const COMMITTED = { commitment: 'committed' };
const STRICT = { commitment: 'strict' };

describe('phases', () => {
  test('a break starts when the work phase ends', () => {
    expect(replaySession({}, [[25 * MINUTE, 'tick']])).toMatchObject({ phaseIndex: 1, phaseElapsedMs: 0 });
  });

  test('one late event catches up across phases and counts no break as focus', () => {
    const session = replaySession({ cycles: 4 }, [[70 * MINUTE, 'tick']]);
    expect(session).toMatchObject({ phaseIndex: 4, phaseElapsedMs: 10 * MINUTE });
    expect(getFocusedMs(session)).toBe(60 * MINUTE);
  });

  test('a launch days later ends the session at the planned end, without a final break', () => {
    const session = replaySession({}, [[5000 * MINUTE, 'launch']]);
    expect(session.end).toEqual({ reason: 'finished', at: START + 55 * MINUTE });
    expect(getFocusedMs(session)).toBe(50 * MINUTE);
  });

  test('a stop after the planned end leaves the session finished', () => {
    expect(replaySession(SINGLE_BLOCK, [[31 * MINUTE, 'stop']]).end.reason).toBe('finished');
  });
});

describe('flexible', () => {
  test('a pause has no limit and freezes the phase', () => {
    const session = replaySession({}, [
      [10 * MINUTE, 'pause'],
      [600 * MINUTE, 'tick'],
    ]);
    expect(getPhaseRemainingMs(session)).toBe(15 * MINUTE);
  });

  test('each pause splits the focus intervals', () => {
    const session = replaySession({}, [
      [MINUTE, 'pause'],
      [2 * MINUTE, 'resume'],
      [3 * MINUTE, 'pause'],
      [5 * MINUTE, 'resume'],
      [6 * MINUTE, 'tick'],
    ]);
    expect(session.focusIntervals).toEqual([
      { startedAt: START, endedAt: START + MINUTE },
      { startedAt: START + 2 * MINUTE, endedAt: START + 3 * MINUTE },
      { startedAt: START + 5 * MINUTE, endedAt: START + 6 * MINUTE },
    ]);
  });

  test('skipped work time is not focus', () => {
    const session = replaySession({}, [
      [10 * MINUTE, 'skip'],
      [600 * MINUTE, 'tick'],
    ]);
    expect(getFocusedMs(session)).toBe(35 * MINUTE);
  });

  test('a skip ends a pause and starts the next phase', () => {
    const session = replaySession({}, [
      [26 * MINUTE, 'pause'],
      [27 * MINUTE, 'skip'],
    ]);
    expect(session).toMatchObject({ phaseIndex: 2, pausedAt: null });
  });

  test('a double tap on skip ends the break and keeps the next work phase', () => {
    const session = replaySession({ cycles: 4 }, [
      [26 * MINUTE, 'skip'],
      [26 * MINUTE + 200, 'skip'],
    ]);
    expect(session.phaseIndex).toBe(2);
  });

  test('a skip that arrives as the break ends keeps the next work phase', () => {
    expect(replaySession({ cycles: 4 }, [[30 * MINUTE + 50, 'skip']]).phaseIndex).toBe(2);
  });

  test('a phase paused at its very start can be skipped', () => {
    const session = replaySession({}, [
      [300, 'pause'],
      [MINUTE, 'skip'],
    ]);
    expect(session.phaseIndex).toBe(1);
  });

  test('a skip in the last phase is ignored', () => {
    expect(replaySession(SINGLE_BLOCK, [[MINUTE, 'skip']]).end).toBeNull();
  });

  test('a stop during a pause ends the session at the start of the pause', () => {
    const session = replaySession({}, [
      [10 * MINUTE, 'pause'],
      [900 * MINUTE, 'stop'],
    ]);
    expect(session.end).toEqual({ reason: 'stopped', at: START + 10 * MINUTE });
  });

  test('time in the background is focus', () => {
    const session = replaySession({}, [
      [MINUTE, 'background'],
      [20 * MINUTE, 'foreground'],
    ]);
    expect(getFocusedMs(session)).toBe(20 * MINUTE);
  });

  test('pausing stops being possible before the intervals exceed the 500 that the server stores', () => {
    const steps = Array.from({ length: 1200 }, (_, index) => [
      (index + 1) * 100,
      index % 2 ? 'resume' : 'pause',
    ]);
    const session = replaySession({ cycles: 8 }, [...steps, [999 * MINUTE, 'tick']]);
    expect(session.focusIntervals.length).toBeLessThan(500);
  });
});

describe('committed', () => {
  test('a pause ends by itself after 5 minutes', () => {
    const session = replaySession(COMMITTED, [
      [10 * MINUTE, 'pause'],
      [18 * MINUTE, 'tick'],
    ]);
    expect(session.pausedAt).toBeNull();
    expect(getFocusedMs(session)).toBe(13 * MINUTE);
  });

  test('a second pause in a cycle is ignored, however short the first', () => {
    const session = replaySession(COMMITTED, [
      [MINUTE, 'pause'],
      [MINUTE + SECOND, 'resume'],
      [2 * MINUTE, 'pause'],
    ]);
    expect(session.pausedAt).toBeNull();
  });

  test.each([
    ['the break of the same cycle', 32 * MINUTE, false],
    ['the next cycle', 35 * MINUTE, true],
  ])('after a pause, canPause in %s', (_, offsetMs, expected) => {
    expect(
      canPause(
        replaySession(COMMITTED, [
          [MINUTE, 'pause'],
          [offsetMs, 'tick'],
        ]),
      ),
    ).toBe(expected);
  });

  test('a kill during a pause delays the end by 5 minutes', () => {
    const session = replaySession(COMMITTED, [
      [10 * MINUTE, 'pause'],
      [900 * MINUTE, 'launch'],
    ]);
    expect(session.end).toEqual({ reason: 'finished', at: START + 60 * MINUTE });
  });
});

describe('strict', () => {
  test('a pause is ignored', () => {
    expect(replaySession(STRICT, [[MINUTE, 'pause']]).pausedAt).toBeNull();
  });

  test('60 seconds away are allowed and count as focus', () => {
    const session = replaySession(STRICT, [
      [10 * MINUTE, 'background'],
      [11 * MINUTE, 'foreground'],
    ]);
    expect(session.end).toBeNull();
    expect(getFocusedMs(session)).toBe(11 * MINUTE);
  });

  test('60 seconds and 1 ms away end the session at the departure', () => {
    const session = replaySession(STRICT, [
      [10 * MINUTE, 'background'],
      [11 * MINUTE + 1, 'foreground'],
    ]);
    expect(session.end).toEqual({ reason: 'left', at: START + 10 * MINUTE });
    expect(getFocusedMs(session)).toBe(10 * MINUTE);
  });

  test('a repeated background event does not restart the grace period', () => {
    const session = replaySession(STRICT, [
      [MINUTE, 'background'],
      [100 * SECOND, 'background'],
      [130 * SECOND, 'foreground'],
    ]);
    expect(session.end).toEqual({ reason: 'left', at: START + MINUTE });
  });

  test('an absence from the last seconds of work through the break is allowed', () => {
    const session = replaySession(STRICT, [
      [24.5 * MINUTE, 'background'],
      [30.75 * MINUTE, 'foreground'],
    ]);
    expect(session).toMatchObject({ end: null, phaseIndex: 2, leftAt: null });
  });

  test('an absence that outlasts a break by over 60 seconds ends the session where work resumed', () => {
    const session = replaySession(STRICT, [
      [26 * MINUTE, 'background'],
      [32 * MINUTE, 'foreground'],
    ]);
    expect(session.end).toEqual({ reason: 'left', at: START + 30 * MINUTE });
    expect(getFocusedMs(session)).toBe(25 * MINUTE);
  });

  test('leaving in the last minute of the plan finishes the session', () => {
    const session = replaySession(STRICT, [
      [54.5 * MINUTE, 'background'],
      [900 * MINUTE, 'foreground'],
    ]);
    expect(session.end.reason).toBe('finished');
  });

  test('a kill without a background event takes the last persisted instant as the departure', () => {
    const session = replaySession(STRICT, [
      [12 * MINUTE, 'tick'],
      [900 * MINUTE, 'launch'],
    ]);
    expect(session.end).toEqual({ reason: 'left', at: START + 12 * MINUTE });
  });

  test('a launch within 60 seconds of a kill resumes the session', () => {
    const session = replaySession(STRICT, [
      [12 * MINUTE, 'background'],
      [12.5 * MINUTE, 'launch'],
      [20 * MINUTE, 'tick'],
    ]);
    expect(session.end).toBeNull();
  });
});

test.each(['committed', 'strict'])('%s ignores a skip', (commitment) => {
  expect(replaySession({ commitment }, [[MINUTE, 'skip']]).phaseIndex).toBe(0);
});

describe('cancel', () => {
  test('is accepted at 10 seconds', () => {
    expect(replaySession({}, [[10 * SECOND, 'cancel']]).end.reason).toBe('cancelled');
  });

  test('is ignored after 10 seconds', () => {
    expect(replaySession({}, [[10 * SECOND + 1, 'cancel']]).end).toBeNull();
  });

  test('is not made possible again by setting the clock back', () => {
    expect(
      replaySession({}, [
        [5 * MINUTE, 'tick'],
        [SECOND, 'cancel'],
      ]).end,
    ).toBeNull();
  });
});

describe('clock changes', () => {
  test('a backward change keeps the elapsed time and the countdown continues', () => {
    const session = replaySession({}, [
      [10 * MINUTE, 'tick'],
      [-50 * MINUTE, 'tick'],
      [-48 * MINUTE, 'tick'],
    ]);
    expect(getPhaseRemainingMs(session)).toBe(13 * MINUTE);
  });

  test('a backward change does not extend a committed pause', () => {
    const session = replaySession(COMMITTED, [
      [10 * MINUTE, 'pause'],
      [-50 * MINUTE, 'tick'],
      [-45 * MINUTE, 'tick'],
    ]);
    expect(session.pausedAt).toBeNull();
  });

  test('a forward change of a year gives no more than the planned work time', () => {
    expect(getFocusedMs(replaySession({}, [[525_600 * MINUTE, 'tick']]))).toBe(50 * MINUTE);
  });
});

describe('tasks', () => {
  const createTask = (id) => ({ id, text: `Task ${id}`, done: false, todoId: null });

  test('set_task_done changes only the named task', () => {
    const session = replaySession({ tasks: [createTask('a'), createTask('b')] }, [
      [MINUTE, { type: 'set_task_done', taskId: 'b', done: true }],
    ]);
    expect(session.tasks.map((task) => task.done)).toEqual([false, true]);
  });

  test('add_task appends up to MAX_TASK_COUNT tasks', () => {
    const steps = Array.from({ length: MAX_TASK_COUNT + 1 }, (_, index) => [
      index,
      { type: 'add_task', task: createTask(`${index}`) },
    ]);
    expect(replaySession({}, steps).tasks).toHaveLength(MAX_TASK_COUNT);
  });
});
