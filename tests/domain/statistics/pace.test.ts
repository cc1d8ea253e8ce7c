import { computeStatistics } from '@/domain/statistics/computeStatistics';
import { computePace } from '@/domain/statistics/pace';
import { getPeriod } from '@/domain/statistics/period';

const createStatistics = (minuteCount, kind, date) => ({
  ...computeStatistics([], getPeriod(kind, date)),
  minuteCount,
});

test('a week in progress is averaged over its elapsed days and is not extrapolated', () => {
  const statistics = createStatistics(300, 'week', '2027-01-06');
  expect(computePace(statistics, '2026-09-14', '2027-01-06', 20)).toEqual({
    dayCount: 3,
    dailyMinutes: 100,
    weeklyMinutes: 300,
    targetMinutes: 1200,
  });
});

test('a year is averaged from the first session', () => {
  const statistics = createStatistics(2800, 'year', '2026-06-01');
  expect(computePace(statistics, '2026-12-04', '2027-01-10', 20)).toMatchObject({
    dayCount: 28,
    dailyMinutes: 100,
    weeklyMinutes: 700,
  });
});
