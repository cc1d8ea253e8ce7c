import { listSessionAlerts } from '@/domain/sessions/alerts';

import { MINUTE, replaySession, START } from './fixtures';

function listAlertMinutes(planOverrides, steps) {
  return listSessionAlerts(replaySession(planOverrides, steps)).map(({ kind, fireAt }) => [
    kind,
    Math.round((fireAt - START) / MINUTE),
  ]);
}

test('every phase end has an alert from the start', () => {
  expect(listAlertMinutes({}, [])).toEqual([
    ['work_end', 25],
    ['break_end', 30],
    ['session_end', 55],
  ]);
});

test('a Flexible pause has no alerts', () => {
  expect(listAlertMinutes({}, [[MINUTE, 'pause']])).toEqual([]);
});

test('resuming delays the alerts by the length of the pause', () => {
  expect(
    listAlertMinutes({}, [
      [MINUTE, 'pause'],
      [8 * MINUTE, 'resume'],
    ]),
  ).toEqual([
    ['work_end', 32],
    ['break_end', 37],
    ['session_end', 62],
  ]);
});

test('a Committed pause announces its end and the delayed phases', () => {
  expect(listAlertMinutes({ commitment: 'committed' }, [[MINUTE, 'pause']])).toEqual([
    ['pause_end', 6],
    ['work_end', 30],
    ['break_end', 35],
    ['session_end', 60],
  ]);
});

test('leaving Strict work warns at once and announces no phase after the abandonment', () => {
  expect(listAlertMinutes({ commitment: 'strict' }, [[10 * MINUTE, 'background']])).toEqual([
    ['warning', 10],
    ['abandoned', 11],
  ]);
});

test('leaving in the last minute of a Strict session announces its end and no abandonment', () => {
  expect(listAlertMinutes({ commitment: 'strict', cycles: 1 }, [[24.5 * MINUTE, 'background']])).toEqual([
    ['session_end', 25],
  ]);
});

test('leaving a Strict break warns when the break ends', () => {
  expect(listAlertMinutes({ commitment: 'strict' }, [[26 * MINUTE, 'background']])).toEqual([
    ['strict_break_end', 30],
    ['abandoned', 31],
  ]);
});

test('alerts follow the device clock after a backward change', () => {
  expect(
    listAlertMinutes({ cycles: 1 }, [
      [10 * MINUTE, 'tick'],
      [-50 * MINUTE, 'tick'],
    ]),
  ).toEqual([['session_end', -35]]);
});

test('a stopped session has no alerts', () => {
  expect(listAlertMinutes({}, [[MINUTE, 'stop']])).toEqual([]);
});

test('the longest plan has 16 alerts with distinct ids', () => {
  const alerts = listSessionAlerts(
    replaySession({ cycles: 8, commitment: 'committed' }, [[MINUTE, 'pause']]),
  );
  expect(new Set(alerts.map(({ id }) => id)).size).toBe(16);
});
