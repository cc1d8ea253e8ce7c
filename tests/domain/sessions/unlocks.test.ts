import { CATALOGUE } from '@/domain/sessions/catalogue';
import {
  countCompletedSessions,
  getUnlockId,
  getUnlockProgress,
  listItemsUnlockedAt,
  listMissingUnlocks,
  listUnlockedCodes,
} from '@/domain/sessions/unlocks';

const FIRST_ITEMS = [
  { kind: 'cube_style', itemCode: 'pastel' },
  { kind: 'cup', itemCode: 'stoneware' },
];

test('countCompletedSessions excludes abandoned sessions', () => {
  expect(countCompletedSessions([{ status: 'completed' }, { status: 'abandoned' }])).toBe(1);
});

test('the fifth session unlocks one cube style and one cup', () => {
  expect(listItemsUnlockedAt(5)).toEqual(FIRST_ITEMS);
});

test.each([0, 4, 6, 65])('session %d unlocks nothing', (completedCount) => {
  expect(listItemsUnlockedAt(completedCount)).toEqual([]);
});

test.each([
  [0, 1],
  [4, 1],
  [5, 2],
  [59, 12],
  [60, 13],
  [500, 13],
])('%d completed sessions give %d cups', (completedCount, expected) => {
  expect(listUnlockedCodes('cup', completedCount, [])).toHaveLength(expected);
});

test('a stored unlock applies to its own kind, whatever the count', () => {
  const unlocks = [{ kind: 'cup', itemCode: 'gold' }];
  expect(listUnlockedCodes('cup', 0, unlocks)).toEqual(['classic', 'gold']);
  expect(listUnlockedCodes('cube_style', 0, unlocks)).toEqual(['classic']);
});

test('getUnlockProgress gives the distance to the next items', () => {
  expect(getUnlockProgress(3)).toEqual({
    completedInStepCount: 3,
    remainingCount: 2,
    nextItems: FIRST_ITEMS,
  });
});

test('the counter continues past the catalogue', () => {
  expect(getUnlockProgress(62)).toEqual({ completedInStepCount: 2, remainingCount: 3, nextItems: [] });
});

test('listMissingUnlocks covers a multiple of 5 that two devices passed together', () => {
  expect(listMissingUnlocks(6, [])).toEqual(FIRST_ITEMS);
});

test('listMissingUnlocks omits stored items', () => {
  expect(listMissingUnlocks(6, FIRST_ITEMS)).toEqual([]);
});

test('every item has a distinct UUID', () => {
  const ids = Object.entries(CATALOGUE).flatMap(([kind, codes]) =>
    codes.map((itemCode) => getUnlockId({ kind, itemCode })),
  );
  expect(new Set(ids).size).toBe(26);
  ids.forEach((id) => expect(id).toMatch(/^[\da-f]{8}-[\da-f]{4}-4[\da-f]{3}-8[\da-f]{3}-[\da-f]{12}$/));
});
