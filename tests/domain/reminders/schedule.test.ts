import {
  planDailyReminders,
  planEventReminders,
  selectActiveReminders,
  selectUpcomingReminders,
} from '@/domain/reminders/schedule';

const CONTENT = { id: 'event', title: 'Title', body: 'Body', path: '/' };
const reminders = planEventReminders(CONTENT, '2027-02-15', [14, 7, 2]);

test('planEventReminders fires at 09:00 on each lead day', () => {
  expect(reminders.map(({ fireAt }) => new Date(fireAt).toISOString())).toEqual([
    '2027-02-01T08:00:00.000Z',
    '2027-02-08T08:00:00.000Z',
    '2027-02-13T08:00:00.000Z',
  ]);
});

test('planDailyReminders keeps the local time across a daylight-saving change', () => {
  const hours = planDailyReminders(CONTENT, '2027-03-25', 18 * 60).map(({ fireAt }) =>
    new Date(fireAt).getHours(),
  );
  expect(new Set(hours)).toEqual(new Set([18]));
});

test('selectActiveReminders returns only the latest reminder of an event', () => {
  expect(selectActiveReminders(reminders, Date.parse('2027-02-10T12:00:00+01:00'))).toEqual([reminders[1]]);
});

test('selectActiveReminders returns nothing after the day of the event', () => {
  expect(selectActiveReminders(reminders, Date.parse('2027-02-16T00:00:00+01:00'))).toEqual([]);
});

test('selectUpcomingReminders keeps the 48 earliest after now', () => {
  const manyReminders = Array.from({ length: 100 }, (_, index) => ({ ...CONTENT, fireAt: 100 - index }));
  const fireInstants = selectUpcomingReminders(manyReminders, 10).map(({ fireAt }) => fireAt);
  expect(fireInstants).toEqual(Array.from({ length: 48 }, (_, index) => 11 + index));
});
