import * as fc from 'fast-check';

import { SessionRunner } from '@/services/sessions/sessionRunner';

import { createEmitter } from '../../../dev/fakes/emitter';
import { createPlan, MINUTE, SECOND, SINGLE_BLOCK, START } from '../../domain/sessions/fixtures';

/** Storage that outlives its runners. Once `remainingWriteCount` is 0, every write fails. */
function createDevice() {
  const device = {
    storedSession: null,
    records: new Map(),
    recordWriteCount: 0,
    remainingWriteCount: Infinity,
    idCount: 0,
  };
  const createWriter = (apply) => async (value) => {
    if (device.remainingWriteCount === 0) throw new Error('storage is full');
    device.remainingWriteCount -= 1;
    apply(JSON.parse(JSON.stringify(value)));
  };
  device.launch = () => {
    const appState = createEmitter();
    const scheduleAlerts = jest.fn();
    const runner = new SessionRunner({
      clock: { now: () => Date.now() },
      appState,
      createId: () => `session-${(device.idCount += 1)}`,
      storedSession: device.storedSession,
      persistSession: createWriter((session) => (device.storedSession = session)),
      saveRecord: createWriter((record) => {
        device.records.set(record.id, record);
        device.recordWriteCount += 1;
      }),
      scheduleAlerts,
    });
    return { runner, scheduleAlerts, setForeground: appState.emit, kill: runner.connect() };
  };
  return device;
}

function startSession(planOverrides) {
  const device = createDevice();
  const process = device.launch();
  process.runner.start(createPlan(planOverrides));
  return { device, ...process };
}

/** Moves the clock without running timers, as when the process is suspended or dead. */
function shiftClock(durationMs) {
  jest.setSystemTime(Date.now() + durationMs);
}

beforeEach(() => jest.useFakeTimers({ now: START }));
afterEach(() => jest.useRealTimers());

test('a session that runs to its end is recorded once and cleared from storage', async () => {
  const { device, runner } = startSession(SINGLE_BLOCK);
  await jest.advanceTimersByTimeAsync(31 * MINUTE);
  expect([...device.records.values()]).toMatchObject([{ status: 'completed', focusedMin: 30 }]);
  expect(device).toMatchObject({ recordWriteCount: 1, storedSession: null });
  expect(runner.state.get().isFinalized).toBe(true);
});

test('a second start does not replace the running session', () => {
  const { runner } = startSession({ workMin: 25 });
  runner.start(createPlan({ workMin: 50 }));
  expect(runner.state.get().session.workMin).toBe(25);
});

test('a launch resumes a killed session at the right time', async () => {
  const { device, kill } = startSession({});
  await jest.advanceTimersByTimeAsync(MINUTE);
  kill();
  shiftClock(26 * MINUTE);
  expect(device.launch().runner.state.get().session).toMatchObject({
    phaseIndex: 1,
    phaseElapsedMs: 2 * MINUTE,
  });
});

test('a Strict session killed without a background event keeps its focus up to the last checkpoint', async () => {
  const { device, kill } = startSession({ commitment: 'strict' });
  await jest.advanceTimersByTimeAsync(12 * MINUTE + 7 * SECOND);
  kill();
  shiftClock(60 * MINUTE);
  device.launch();
  await jest.advanceTimersByTimeAsync(0);
  expect([...device.records.values()]).toMatchObject([{ status: 'abandoned', endedAt: START + 12 * MINUTE }]);
});

test('kills at any write of the finalisation leave exactly one record', async () => {
  const writeCountsArbitrary = fc.array(fc.integer({ min: 0, max: 3 }), { maxLength: 5 });
  await fc.assert(
    fc.asyncProperty(writeCountsArbitrary, async (writeCounts) => {
      jest.setSystemTime(START);
      const { device, kill } = startSession(SINGLE_BLOCK);
      kill();
      for (const writeCount of [...writeCounts, Infinity]) {
        shiftClock(60 * MINUTE);
        device.remainingWriteCount = writeCount;
        const process = device.launch();
        await jest.advanceTimersByTimeAsync(0);
        process.kill();
      }
      expect([...device.records.values()]).toMatchObject([{ focusedMin: 30, endedAt: START + 30 * MINUTE }]);
      expect(device.storedSession).toBeNull();
    }),
    { seed: 20270110 },
  );
});

test('a failed save keeps the ended session until a retry records it', async () => {
  const { device, runner } = startSession({});
  await jest.advanceTimersByTimeAsync(5 * MINUTE);
  device.remainingWriteCount = 0;
  runner.dispatch({ type: 'stop' });
  await jest.advanceTimersByTimeAsync(0);
  runner.dismiss();
  expect(runner.state.get()).toMatchObject({ hasSaveFailed: true, isFinalized: false });

  device.remainingWriteCount = Infinity;
  await Promise.all([runner.save(), runner.save()]);
  expect(runner.state.get()).toMatchObject({ hasSaveFailed: false, isFinalized: true });
  expect(device.recordWriteCount).toBe(1);
});

test('a return to the foreground retries a failed save', async () => {
  const { device, runner, setForeground } = startSession({});
  await jest.advanceTimersByTimeAsync(5 * MINUTE);
  device.remainingWriteCount = 0;
  runner.dispatch({ type: 'stop' });
  await jest.advanceTimersByTimeAsync(0);

  device.remainingWriteCount = Infinity;
  setForeground(true);
  await jest.advanceTimersByTimeAsync(0);
  expect([...device.records.values()]).toMatchObject([{ status: 'abandoned', focusedMin: 5 }]);
});

test('outside Strict, ticks within a phase write nothing', async () => {
  const { device } = startSession({});
  await jest.advanceTimersByTimeAsync(20 * MINUTE);
  expect(device.storedSession.accountedAt).toBe(START);
});

test('a cancelled session leaves nothing in storage', async () => {
  const { device, runner } = startSession({});
  await jest.advanceTimersByTimeAsync(4 * SECOND);
  runner.dispatch({ type: 'cancel' });
  await jest.advanceTimersByTimeAsync(0);
  expect(device).toMatchObject({ recordWriteCount: 0, storedSession: null });
});

test('a pause is persisted at once', async () => {
  const { device, runner } = startSession({});
  await jest.advanceTimersByTimeAsync(3 * SECOND);
  runner.dispatch({ type: 'pause' });
  expect(device.storedSession.pausedAt).toBe(START + 3 * SECOND);
});

test('ticks do not reschedule the alerts, even across phases', async () => {
  const { scheduleAlerts } = startSession({});
  await jest.advanceTimersByTimeAsync(56 * MINUTE);
  expect(scheduleAlerts).toHaveBeenCalledTimes(1);
});

test('a backward clock change reschedules the alerts', async () => {
  const { scheduleAlerts } = startSession({});
  shiftClock(-60 * MINUTE);
  await jest.advanceTimersByTimeAsync(5 * SECOND);
  expect(scheduleAlerts).toHaveBeenCalledTimes(2);
});

test('a disconnection stops the scheduling of alerts', () => {
  const { runner, scheduleAlerts, kill } = createDevice().launch();
  const stopScheduling = jest.fn();
  scheduleAlerts.mockReturnValue(stopScheduling);
  runner.start(createPlan());
  kill();
  expect(stopScheduling).toHaveBeenCalledTimes(1);
});
