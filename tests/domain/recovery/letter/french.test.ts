import { parsePeriodBound, toSentence, writePeriod, writeProgramme } from '@/domain/recovery/letter/french';

test.each([
  ['octobre 2025', 'mars 2026', 'd’octobre 2025 à mars 2026'],
  ['AOUT 2025', '04/2026', 'd’août 2025 à avril 2026'],
  ['2026-03', ' 1.5.2026 ', 'de mars 2026 au 1er mai 2026'],
  ['3 oct. 2025', 'January 2026', 'du 3 octobre 2025 à janvier 2026'],
  ['oct. 2025', '10/2025', 'en octobre 2025'],
  ['11/02/2026', '', 'le 11 février 2026'],
  ['', 'juin 2026', 'jusqu’en juin 2026'],
  ['', '2026-06-21', 'jusqu’au 21 juin 2026'],
])('writePeriod(%j, %j) is %j', (start, end, expected) => {
  expect(writePeriod(parsePeriodBound(start), parsePeriodBound(end))).toBe(expected);
});

test.each(['3 octobre', '10/11', '2025', '13/2025', 'hiver 2025'])('parsePeriodBound(%j) is null', (text) => {
  expect(parsePeriodBound(text)).toBeNull();
});

test.each([
  ['  étudier était\nimpossible, ', 'Étudier était impossible.'],
  ['Tout va mieux !', 'Tout va mieux !'],
  [' ', ''],
])('toSentence(%j) is %j', (text, expected) => {
  expect(toSentence(text)).toBe(expected);
});

test.each([
  ['Droit', 'bachelier «\u00A0Droit\u00A0»'],
  ['Bachelier en droit', 'cursus «\u00A0Bachelier en droit\u00A0»'],
])('writeProgramme(%j) names the cycle once', (name, expected) => {
  expect(writeProgramme(name, 'bachelier')).toBe(expected);
});
