import { toSafeFileName } from '@/domain/input/fileName';
import { parseDecimal } from '@/domain/input/number';
import { foldText, normalizeText, sanitizeText } from '@/domain/input/text';

test('sanitizeText removes NUL characters and lone surrogates', () => {
  expect(sanitizeText('a\u0000b\ud800c')).toBe('abc');
});

test('sanitizeText keeps line breaks and surrogate pairs', () => {
  expect(sanitizeText('a\n📚')).toBe('a\n📚');
});

test('normalizeText collapses every kind of space', () => {
  expect(normalizeText(' Droit\u00A0\t romain\n')).toBe('Droit romain');
});

test('foldText ignores case and accents', () => {
  expect(foldText('Sciences ÉCONOMIQUES')).toBe('sciences economiques');
});

test.each([
  ['9,5', 9.5],
  [' 9.5 ', 9.5],
  ['12', 12],
  ['', null],
  ['1e3', null],
  ['9,5,1', null],
])('parseDecimal reads %j as %s', (text, expected) => {
  expect(parseDecimal(text)).toBe(expected);
});

test('toSafeFileName removes path separators and accents', () => {
  expect(toSafeFileName('../Lettre de dérogation/Zoé.pdf')).toBe('Lettre-de-derogation-Zoe.pdf');
});
