import { areValuesEqual } from '@/domain/rules/values';

test.each([
  ['another key order', { fr: 'a', en: 'b' }, { en: 'b', fr: 'a' }, true],
  ['an extra key', { fr: 'a' }, { fr: 'a', en: 'b' }, false],
  ['an extra null key', { fr: 'a' }, { fr: 'a', en: null }, false],
  ['an extra undefined key', { fr: 'a' }, { fr: 'a', en: undefined }, true],
  ['a nested difference', { list: [{ count: 1 }] }, { list: [{ count: 2 }] }, false],
])('areValuesEqual is symmetric for %s', (_, first, second, expected) => {
  expect([areValuesEqual(first, second), areValuesEqual(second, first)]).toEqual([expected, expected]);
});
