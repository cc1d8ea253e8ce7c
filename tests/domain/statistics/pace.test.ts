import { computePace } from '@/domain/statistics/pace';
import { getPeriod } from '@/domain/statistics/period';

test('a week in progress is averaged over its elapsed days and is not extrapolated', () => {
  const history = { firstDate: '2026-09-14', lastDate: '2027-01-06' };
  expect(computePace(300, getPeriod('week', '2027-01-06'), history, 20)).toEqual({
    dayCount: 3,
    dailyMinutes: 100,
    weeklyMinutes: 300,
    targetMinutes: 1200,
  });
});

test('a year is averaged from the first session', () => {
  const history = { firstDate: '2026-12-04', lastDate: '2027-01-10' };
  expect(computePace(2800, getPeriod('year', '2026-06-01'), history, 20)).toMatchObject({
    dayCount: 28,
    dailyMinutes: 100,
    weeklyMinutes: 700,
  });
});
