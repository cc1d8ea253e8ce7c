import { createSessionRecord } from '@/domain/sessions/sessionRecord';

import { MINUTE, replaySession, SECOND, SINGLE_BLOCK, START } from './fixtures';

test.each([
  [27 * MINUTE - 1, 26, 'abandoned'],
  [27 * MINUTE, 27, 'completed'],
])('a 30-minute block stopped after %d ms has focusedMin %d and is %s', (offsetMs, focusedMin, status) => {
  expect(createSessionRecord(replaySession(SINGLE_BLOCK, [[offsetMs, 'stop']]))).toMatchObject({
    focusedMin,
    status,
  });
});

test('a plan that reaches its end with skipped work is abandoned', () => {
  const session = replaySession({}, [
    [MINUTE, 'skip'],
    [99 * MINUTE, 'tick'],
  ]);
  expect(createSessionRecord(session)).toMatchObject({ focusedMin: 26, status: 'abandoned' });
});

test('leaving a Strict session abandons it even above 90%', () => {
  const session = replaySession({ ...SINGLE_BLOCK, commitment: 'strict' }, [
    [28 * MINUTE, 'background'],
    [40 * MINUTE, 'foreground'],
  ]);
  expect(createSessionRecord(session)).toMatchObject({
    focusedMin: 28,
    status: 'abandoned',
    endedAt: START + 28 * MINUTE,
  });
});

test('a cancelled session has no record', () => {
  expect(createSessionRecord(replaySession({}, [[3 * SECOND, 'cancel']]))).toBeNull();
});

test('leaving a Strict session in its first 10 seconds is recorded', () => {
  const session = replaySession({ commitment: 'strict' }, [
    [3 * SECOND, 'background'],
    [5 * MINUTE, 'launch'],
  ]);
  expect(createSessionRecord(session)).toMatchObject({ focusedMin: 0, status: 'abandoned' });
});

test('a running session has no record', () => {
  expect(createSessionRecord(replaySession({}, [[MINUTE, 'tick']]))).toBeNull();
});

test.each([
  ['2027-01-11T00:30:00+01:00', 60],
  ['2027-06-11T23:45:00+02:00', 120],
])('a block started at %s has one interval with utcOffsetMin %d', (start, utcOffsetMin) => {
  const startedAt = Date.parse(start);
  const record = createSessionRecord(replaySession(SINGLE_BLOCK, [[30 * MINUTE, 'tick']], startedAt));
  expect(record).toMatchObject({
    utcOffsetMin,
    focusIntervals: [{ startedAt, endedAt: startedAt + 30 * MINUTE, utcOffsetMin }],
  });
});

test.each([
  ['2027-03-28T01:00:00Z', 60, 120],
  ['2026-10-25T01:00:00Z', 120, 60],
])('an interval is split at the daylight-saving change of %s', (change, offsetBefore, offsetAfter) => {
  const changeAt = Date.parse(change);
  const startedAt = changeAt - 10 * MINUTE - 7;
  const record = createSessionRecord(replaySession(SINGLE_BLOCK, [[30 * MINUTE, 'tick']], startedAt));
  expect(record.focusedMin).toBe(30);
  expect(record.focusIntervals).toEqual([
    { startedAt, endedAt: changeAt, utcOffsetMin: offsetBefore },
    { startedAt: changeAt, endedAt: startedAt + 30 * MINUTE, utcOffsetMin: offsetAfter },
  ]);
});

test('an interval that ends exactly at a daylight-saving change is not split', () => {
  const startedAt = Date.parse('2027-03-28T00:30:00Z');
  expect(
    createSessionRecord(replaySession(SINGLE_BLOCK, [[30 * MINUTE, 'tick']], startedAt)).focusIntervals,
  ).toHaveLength(1);
});

test('a session recorded after a change of time zone keeps the UTC offset of its start', () => {
  const session = replaySession(SINGLE_BLOCK, [[600 * MINUTE, 'launch']]);
  const getTimezoneOffset = jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(300);
  const record = createSessionRecord(session);
  getTimezoneOffset.mockRestore();
  expect(record).toMatchObject({ utcOffsetMin: 60, focusIntervals: [{ utcOffsetMin: 60 }] });
});
