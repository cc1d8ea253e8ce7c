import { selectLanguage } from '@/i18n';
import * as en from '@/i18n/en';
import { FORMATTERS } from '@/i18n/formatters';
import * as fr from '@/i18n/fr';

function flattenMessages(messages, prefix = '') {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenMessages(value, `${prefix}${key}.`),
  );
}

/** `count` is left out: a singular form may spell its number. */
function mapPlaceholders(messages) {
  const listPlaceholders = (text) => [...new Set(text.match(/(?<={{)(?!count\b)\w+/g))].sort();
  return Object.fromEntries(flattenMessages(messages).map(([key, text]) => [key, listPlaceholders(text)]));
}

test('French and English have the same keys and placeholders', () => {
  expect(mapPlaceholders(en)).toEqual(mapPlaceholders(fr));
});

test('no French message can break its line before a high punctuation mark', () => {
  expect(flattenMessages(fr).filter(([, text]) => / [:;?!»]|« /.test(text))).toEqual([]);
});

test('selectLanguage picks the first supported language of the phone', () => {
  expect(selectLanguage(['nl', 'en', 'fr'])).toBe('en');
});

test('selectLanguage falls back to French', () => {
  expect(selectLanguage(['nl'])).toBe('fr');
});

test('formatDate writes the first day of a month as an ordinal in French', () => {
  expect(FORMATTERS.fr.formatDate('2027-02-01')).toBe('1er février 2027');
});

test('formatDuration carries rounded minutes into the hour', () => {
  expect(FORMATTERS.fr.formatDuration(119.7)).toBe('2\u00A0h');
});
