import { addDays } from 'date-fns/addDays';
import { millisecondsInDay } from 'date-fns/constants';
import { formatISO } from 'date-fns/formatISO';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';

/** A calendar day as `YYYY-MM-DD`, without a time zone. Plain dates compare correctly as strings. */
export type PlainDate = string;

/** Returns the local calendar day of `instant`; `toISOString` would give the UTC day. */
export function toPlainDate(instant: number | Date): PlainDate {
  return formatISO(instant, { representation: 'date' });
}

/** Returns local midnight at the start of `date`. */
export function parsePlainDate(date: PlainDate): Date {
  return parseISO(date);
}

export function addPlainDays(date: PlainDate, dayCount: number): PlainDate {
  return toPlainDate(addDays(parsePlainDate(date), dayCount));
}

/** The number of days from 1970-01-01 to `date`. */
export function toEpochDay(date: PlainDate): number {
  return Date.parse(`${date}T00:00:00Z`) / millisecondsInDay;
}

/** The result is negative when `to` precedes `from`. */
export function countDaysBetween(from: PlainDate, to: PlainDate): number {
  return toEpochDay(to) - toEpochDay(from);
}

export function isPlainDate(text: string): boolean {
  return /^(19|20)\d\d-\d\d-\d\d$/.test(text) && isValid(parseISO(text));
}
