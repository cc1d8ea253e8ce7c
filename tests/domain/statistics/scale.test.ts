import { getAxisMaximum, listIntensityLevels, stackValues } from '@/domain/statistics/scale';

test.each([
  [0, 30],
  [50, 60],
  [240, 240],
  [241, 360],
  [2500, 3600],
])('getAxisMaximum(%i) is %i', (minuteCount, expected) => {
  expect(getAxisMaximum(minuteCount)).toBe(expected);
});

test('listIntensityLevels reserves level 0 for a day without minutes', () => {
  expect(listIntensityLevels([0, 1, 100, 101, 400])).toEqual([0, 1, 1, 2, 4]);
});

test('listIntensityLevels is not flattened by an outlier', () => {
  expect(listIntensityLevels([900, ...Array(19).fill(60)])).toEqual(Array(20).fill(4));
});

test('stackValues starts each value at the end of the previous one', () => {
  expect(stackValues([3, 0, 2]).map(({ start }) => start)).toEqual([0, 3, 3]);
});
