import { countDaysBetween, isPlainDate, toPlainDate } from '@/domain/calendar/plainDate';

test('toPlainDate returns the local day at 00:30 in Brussels', () => {
  expect(toPlainDate(Date.parse('2027-01-10T00:30:00+01:00'))).toBe('2027-01-10');
});

test('countDaysBetween counts whole days across a daylight-saving change', () => {
  expect(countDaysBetween('2027-03-27', '2027-03-29')).toBe(2);
});

test('isPlainDate rejects a day that does not exist', () => {
  expect(isPlainDate('2027-02-29')).toBe(false);
});
