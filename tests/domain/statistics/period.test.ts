import { getPeriod } from '@/domain/statistics/period';

test.each([
  ['week', '2027-01-10', 0, '2027-01-04', '2027-01-10'],
  ['week', '2027-01-11', 0, '2027-01-11', '2027-01-17'],
  ['week', '2027-01-10', -1, '2026-12-28', '2027-01-03'],
  ['week', '2027-03-29', -1, '2027-03-22', '2027-03-28'],
  ['week', '2026-10-19', 1, '2026-10-26', '2026-11-01'],
  ['month', '2027-03-31', -1, '2027-02-01', '2027-02-28'],
  ['month', '2028-01-31', 1, '2028-02-01', '2028-02-29'],
  ['year', '2027-01-01', -1, '2026-01-01', '2026-12-31'],
])('the %s of %s with offset %i runs from %s to %s', (kind, date, offset, firstDate, lastDate) => {
  expect(getPeriod(kind, date, offset)).toEqual({ kind, firstDate, lastDate });
});
