import { isExists } from 'date-fns/isExists';

import { countDaysBetween, toPlainDate, type PlainDate } from '@/domain/calendar/plainDate';

import { foldText } from './text';

/** Accent-free French and English month names, January first. */
const MONTH_NAMES = [
  ['janvier', 'january'],
  ['fevrier', 'february'],
  ['mars', 'march'],
  ['avril', 'april'],
  ['mai', 'may'],
  ['juin', 'june'],
  ['juillet', 'july'],
  ['aout', 'august'],
  ['septembre', 'september'],
  ['octobre', 'october'],
  ['novembre', 'november'],
  ['decembre', 'december'],
];
const LEADING_WEEKDAY =
  /^(le )?((lun|mer|jeu|ven|sam|dim|mon|tue|wed|thu|fri|sat|sun)[a-z]*|mardi|mar(?=\.? \d+[ /.-]+[a-z]|\.? \d+[/.-]))?[.,]? ?/;
const YEAR_FIRST = /^(?<year>\d{4})[/.-](?<month>\d{1,2})[/.-](?<day>\d{1,2})$/;
const DAY_FIRST =
  /^(?<day>\d{1,2})(?:er|st|nd|rd|th)?[ /.-]+(?<month>\d{1,2}|[a-z]{3,})(?:[ /.,-]+(?<year>\d{4}|\d{2}))?\.?$/;
const MONTH_NAME_FIRST = /^(?<month>[a-z]{3,})\.? (?<day>\d{1,2})(?:st|nd|rd|th)?(?:,? (?<year>\d{4}))?$/;
const DIGITS_ONLY = /^(?<day>\d{2})(?<month>\d{2})(?<year>\d{4})$/;

/** Which occurrence of a day and month is meant when the text has no year. */
export type YearInference = 'next' | 'previous';

function parseMonthIndex(month: string): number | null {
  if (/^\d/.test(month)) return Number(month) - 1;
  const indexes = MONTH_NAMES.flatMap((names, index) =>
    names.some((name) => name.startsWith(month)) ? [index] : [],
  );
  return indexes.length === 1 ? (indexes[0] ?? null) : null;
}

function createPlainDate(year: number, monthIndex: number, day: number): PlainDate | null {
  return isExists(year, monthIndex, day) ? toPlainDate(new Date(year, monthIndex, day)) : null;
}

/** Parses a typed date. Numeric dates are read day first, as in Belgium. Returns null if `text` is not a date. */
export function parseDateInput(
  text: string,
  today: PlainDate,
  inference: YearInference = 'next',
): PlainDate | null {
  const candidate = foldText(text).replace(LEADING_WEEKDAY, '');
  const parts = [YEAR_FIRST, DAY_FIRST, MONTH_NAME_FIRST, DIGITS_ONLY]
    .map((pattern) => pattern.exec(candidate)?.groups)
    .find((groups) => groups !== undefined);
  const monthIndex = parts?.month ? parseMonthIndex(parts.month) : null;
  if (!parts || monthIndex === null) return null;

  const day = Number(parts.day);
  if (parts.year) return createPlainDate(Number(parts.year.padStart(4, '20')), monthIndex, day);

  const currentYear = Number(today.slice(0, 4));
  const direction = inference === 'next' ? 1 : -1;
  return (
    [currentYear, currentYear + direction]
      .map((year) => createPlainDate(year, monthIndex, day))
      .find((date) => date !== null && countDaysBetween(today, date) * direction >= 0) ?? null
  );
}
