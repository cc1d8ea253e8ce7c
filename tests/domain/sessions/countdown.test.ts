import {
  formatCountdown,
  getPauseRemainingSeconds,
  getPhaseRemainingSeconds,
  getTickDelayMs,
} from '@/domain/sessions/countdown';

import { MINUTE, replaySession } from './fixtures';

test.each([
  [0, '00:00'],
  [522, '08:42'],
  [3599, '59:59'],
  [3600, '1:00:00'],
  [7200, '2:00:00'],
])('formatCountdown(%d) is %s', (seconds, expected) => {
  expect(formatCountdown(seconds)).toBe(expected);
});

test('the last millisecond of a phase shows one second', () => {
  expect(getPhaseRemainingSeconds(replaySession({}, [[25 * MINUTE - 1, 'tick']]))).toBe(1);
});

test('a Committed pause counts down from 5 minutes', () => {
  expect(
    getPauseRemainingSeconds(
      replaySession({ commitment: 'committed' }, [
        [MINUTE, 'pause'],
        [2 * MINUTE, 'tick'],
      ]),
    ),
  ).toBe(240);
});

test.each([
  [1000, 1000],
  [1040, 960],
])('a tick at %d ms is followed by one after %d ms', (offsetMs, expected) => {
  expect(getTickDelayMs(replaySession({}, [[offsetMs, 'tick']]))).toBe(expected);
});

test('a pause without a limit ticks once a second, wherever the countdown stopped', () => {
  expect(getTickDelayMs(replaySession({}, [[999, 'pause']]))).toBe(1000);
});
