import type { PlainDate } from '@/domain/calendar/plainDate';
import { parseDateInput } from '@/domain/input/date';
import { capitalizeText, foldText, normalizeText } from '@/domain/input/text';
import { FORMATTERS } from '@/i18n/formatters';

interface PeriodBound {
  date: PlainDate;
  hasDay: boolean;
}

const { formatDate, formatNumber } = FORMATTERS.fr;

/** Parses a month or a day. The year is required, because an inferred year is a fact nobody entered. */
export function parsePeriodBound(text: string): PeriodBound | null {
  const year = /\b(?:19|20)\d{2}\b/.exec(text)?.[0];
  if (!year) return null;
  const referenceDate = `${year}-01-01`;
  const month = normalizeText(text.replace(year, '')).replace(/^[ ./-]+|[ ./-]+$/g, '');
  const firstOfMonth = parseDateInput(`1 ${month} ${year}`, referenceDate);
  if (firstOfMonth) return { date: firstOfMonth, hasDay: false };
  const date = parseDateInput(text, referenceDate);
  return date ? { date, hasDay: true } : null;
}

/** Writes « du 3 mai 2026 », « de mars 2026 » or « d’octobre 2026 ». */
function writeFrom({ date, hasDay }: PeriodBound): string {
  if (hasDay) return `du ${formatDate(date)}`;
  const month = formatDate(date, 'monthYear');
  return /^[aeiou]/.test(month) ? `d’${month}` : `de ${month}`;
}

function writeTo({ date, hasDay }: PeriodBound): string {
  return hasDay ? `au ${formatDate(date)}` : `à ${formatDate(date, 'monthYear')}`;
}

function writeAt({ date, hasDay }: PeriodBound): string {
  return hasDay ? `le ${formatDate(date)}` : `en ${formatDate(date, 'monthYear')}`;
}

export function writePeriod(start: PeriodBound | null, end: PeriodBound | null): string {
  if (!start) return end ? `jusqu’${end.hasDay ? writeTo(end) : writeAt(end)}` : '';
  return end && end.date !== start.date ? `${writeFrom(start)} ${writeTo(end)}` : writeAt(start);
}

/** In French, zero takes the singular. */
export function writeCount(count: number, singular: string, plural: string): string {
  return `${formatNumber(count)}\u00A0${count < 2 ? singular : plural}`;
}

export function writeCredits(count: number): string {
  return writeCount(count, 'crédit', 'crédits');
}

export function writeList(items: readonly string[]): string {
  return [items.slice(0, -1).join(', '), items.at(-1)].filter(Boolean).join(' et ');
}

export function quoteText(text: string): string {
  return `«\u00A0${text}\u00A0»`;
}

/** Gives the student's own words a capital and a full stop, and changes nothing else. */
export function toSentence(text: string): string {
  const line = normalizeText(text).replace(/[\s,;:]+$/, '');
  if (!line) return '';
  return capitalizeText(/[.!?…][\s»")]*$/.test(line) ? line : `${line}.`);
}

export function joinSentences(...sentences: (string | false)[]): string {
  return sentences.filter(Boolean).join(' ');
}

/** A quoted name needs no preposition, so the phrase is correct whatever the student typed. */
export function writeProgramme(name: string, cycleName: string | null): string {
  const namesItsCycle = /^(bac(helier|helor)?|master|agregation|aess)\b/.test(foldText(name));
  return `${cycleName && !namesItsCycle ? cycleName : 'cursus'} ${quoteText(normalizeText(name))}`;
}
