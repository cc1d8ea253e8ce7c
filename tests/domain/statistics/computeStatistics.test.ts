import * as fc from 'fast-check';

import { computeStatistics, getHistoryRange } from '@/domain/statistics/computeStatistics';
import { getPeriod } from '@/domain/statistics/period';

import { createStudySession } from '../../support/factories';

const createSession = (start, focusedMin, fields = {}) =>
  createStudySession({ startedAt: Date.parse(start), focusedMin, ...fields });

/** `intervals` are [start, end, utcOffsetMin] triples. */
function createSplitSession(...intervals) {
  const focusIntervals = intervals.map(([start, end, utcOffsetMin]) => ({
    startedAt: Date.parse(start),
    endedAt: Date.parse(end),
    utcOffsetMin,
  }));
  const focusedMs = focusIntervals.reduce((sum, { startedAt, endedAt }) => sum + endedAt - startedAt, 0);
  return createStudySession({
    ...focusIntervals[0],
    endedAt: focusIntervals.at(-1).endedAt,
    focusedMin: Math.floor(focusedMs / 60_000),
    focusIntervals,
  });
}

const computeWeek = (sessions, date = '2027-01-06') => computeStatistics(sessions, getPeriod('week', date));
const listMinutes = (buckets) => buckets.map(({ minuteCount }) => minuteCount);
const getActiveHours = ({ hourMinutes }) =>
  Object.fromEntries(Object.entries(hourMinutes).filter(([, minuteCount]) => minuteCount > 0));

describe('local time', () => {
  test('a session at 00:30 on Monday in Brussels belongs to that Monday, not to the UTC Sunday', () => {
    const sessions = [createSession('2027-01-04T00:30+01:00', 25)];
    expect(listMinutes(computeWeek(sessions).days)).toEqual([25, 0, 0, 0, 0, 0, 0]);
    expect(computeWeek(sessions).focusHour).toBe(0);
    expect(computeWeek(sessions, '2027-01-03')).toMatchObject({ minuteCount: 0, completionShare: null });
  });

  test('a session across midnight is split between the two days and hours', () => {
    const statistics = computeWeek([createSession('2027-01-05T23:40+01:00', 50)]);
    expect(listMinutes(statistics.days)).toEqual([0, 20, 30, 0, 0, 0, 0]);
    expect(getActiveHours(statistics)).toEqual({ 0: 30, 23: 20 });
  });

  test('a session across two weeks gives minutes to both and its status to the first', () => {
    const sessions = [createSession('2027-01-10T23:30+01:00', 75)];
    expect(computeWeek(sessions)).toMatchObject({ minuteCount: 30, completedCount: 1 });
    expect(computeWeek(sessions, '2027-01-11')).toMatchObject({ minuteCount: 45, completedCount: 0 });
  });

  test('the hour skipped in March receives no minutes', () => {
    const session = createSplitSession(
      ['2027-03-28T00:30Z', '2027-03-28T01:00Z', 60],
      ['2027-03-28T01:00Z', '2027-03-28T01:40Z', 120],
    );
    const statistics = computeWeek([session], '2027-03-28');
    expect(getActiveHours(statistics)).toEqual({ 1: 30, 3: 40 });
    expect(listMinutes(statistics.days)).toEqual([0, 0, 0, 0, 0, 0, 70]);
  });

  test('the hour repeated in October receives both of its occurrences', () => {
    const session = createSplitSession(
      ['2026-10-25T00:10Z', '2026-10-25T01:00Z', 120],
      ['2026-10-25T01:00Z', '2026-10-25T02:10Z', 60],
    );
    const statistics = computeWeek([session], '2026-10-25');
    expect(getActiveHours(statistics)).toEqual({ 2: 110, 3: 10 });
    expect(listMinutes(statistics.days)).toEqual([0, 0, 0, 0, 0, 0, 120]);
  });

  test('a session recorded abroad keeps the day and hour of its own time zone', () => {
    const statistics = computeWeek([createSession('2027-01-10T21:00-05:00', 40, { utcOffsetMin: -300 })]);
    expect(listMinutes(statistics.days)).toEqual([0, 0, 0, 0, 0, 0, 40]);
    expect(statistics.focusHour).toBe(21);
  });
});

test('breaks and pauses are not counted', () => {
  const session = createSplitSession(
    ['2027-01-05T09:00Z', '2027-01-05T09:25Z', 60],
    ['2027-01-05T09:50Z', '2027-01-05T10:15Z', 60],
  );
  expect(getActiveHours(computeWeek([session]))).toEqual({ 10: 35, 11: 15 });
});

test('the total equals the sum of focusedMin, whatever seconds the sessions ran over', () => {
  const sessions = ['04', '05', '06'].map((day) =>
    createSplitSession([`2027-01-${day}T09:00:00Z`, `2027-01-${day}T09:12:40Z`, 60]),
  );
  const { minuteCount, days } = computeWeek(sessions);
  expect(minuteCount).toBe(36);
  expect(listMinutes(days)).toEqual([12, 12, 12, 0, 0, 0, 0]);
});

test('a session that starts between two minutes loses none across midnight', () => {
  const statistics = computeWeek([createSession('2027-01-05T23:40:20+01:00', 50)]);
  expect(listMinutes(statistics.days)).toEqual([0, 20, 30, 0, 0, 0, 0]);
});

test('a session of less than a minute gives no subject and no focus hour', () => {
  const session = createSplitSession(['2027-01-05T09:00:00Z', '2027-01-05T09:00:40Z', 60]);
  expect(computeWeek([session])).toMatchObject({ subjects: [], focusHour: null });
});

test('an abandoned session keeps its minutes and lowers the completion share', () => {
  const statistics = computeWeek([
    createSession('2027-01-05T10:00+01:00', 50),
    createSession('2027-01-06T10:00+01:00', 12, { status: 'abandoned' }),
  ]);
  expect(statistics).toMatchObject({ minuteCount: 62, completionShare: 0.5, abandonedCount: 1 });
});

test('the earliest hour wins a tie for the focus hour', () => {
  const sessions = [createSession('2027-01-05T15:00+01:00', 30), createSession('2027-01-06T09:00+01:00', 30)];
  expect(computeWeek(sessions).focusHour).toBe(9);
});

test('subjects are ordered by time and named after their latest session', () => {
  const { subjects, days } = computeWeek([
    createSession('2027-01-06T10:00+01:00', 30, { subjectId: 'a', subjectName: 'New name' }),
    createSession('2027-01-04T10:00+01:00', 20),
    createSession('2027-01-04T12:00+01:00', 25, { subjectId: 'a', subjectName: 'Old name' }),
  ]);
  expect(subjects).toEqual([
    { subjectId: 'a', subjectName: 'New name', minuteCount: 55 },
    { subjectId: null, subjectName: null, minuteCount: 20 },
  ]);
  expect(days[0].subjectMinutes).toEqual([25, 20]);
});

test('a leap year has 366 days and one bar for each month', () => {
  const sessions = [createSession('2028-02-29T23:30+01:00', 50), createSession('2028-12-31T10:00+01:00', 15)];
  const { days, bars } = computeStatistics(sessions, getPeriod('year', '2028-06-01'));
  expect(days).toHaveLength(366);
  expect(listMinutes(bars)).toEqual([0, 30, 20, 0, 0, 0, 0, 0, 0, 0, 0, 15]);
});

test('days and hours match a minute-by-minute count for any sessions and UTC offsets', () => {
  const sessionArbitrary = fc
    .record({
      startMinute: fc.integer({ min: -3000, max: 13_000 }),
      focusedMin: fc.integer({ min: 0, max: 300 }),
      utcOffsetMin: fc.constantFrom(-720, -210, 0, 60, 120, 345, 840),
    })
    .map(({ startMinute, ...fields }) =>
      createStudySession({ startedAt: Date.parse('2027-01-04T00:00Z') + startMinute * 60_000, ...fields }),
    );
  fc.assert(
    fc.property(fc.array(sessionArbitrary), (sessions) => {
      const expectedDays = Array(7).fill(0);
      const expectedHours = Array(24).fill(0);
      for (const { startedAt, focusedMin, utcOffsetMin } of sessions) {
        for (let minute = 0; minute < focusedMin; minute += 1) {
          const wallClock = new Date(startedAt + (minute + utcOffsetMin) * 60_000);
          const dayIndex = wallClock.getUTCDate() - 4;
          if (dayIndex < 0 || dayIndex > 6) continue;
          expectedDays[dayIndex] += 1;
          expectedHours[wallClock.getUTCHours()] += 1;
        }
      }
      const { days, hourMinutes } = computeWeek(sessions);
      expect([listMinutes(days), hourMinutes]).toEqual([expectedDays, expectedHours]);
    }),
  );
});

test('getHistoryRange reaches a session dated after today', () => {
  const sessions = [createSession('2027-02-01T00:30+01:00', 25), createSession('2026-12-20T10:00+01:00', 25)];
  expect(getHistoryRange(sessions, '2027-01-10')).toEqual({
    firstDate: '2026-12-20',
    lastDate: '2027-02-01',
  });
});
