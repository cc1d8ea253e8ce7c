import { format } from 'date-fns/format';
import { enGB } from 'date-fns/locale/en-GB';
import { fr } from 'date-fns/locale/fr';
import { parseISO } from 'date-fns/parseISO';

import type { Language } from './index';

const DATE_PATTERNS = {
  short: 'd MMM',
  dayMonth: 'd MMMM',
  medium: 'd MMM yyyy',
  long: 'd MMMM yyyy',
  weekday: 'EEEE d MMMM',
  weekdayInitial: 'EEEEE',
  month: 'MMM',
  monthInitial: 'MMMMM',
  monthYear: 'MMMM yyyy',
  numeric: 'dd/MM/yyyy',
  time: 'HH:mm',
  dateTime: 'd MMM yyyy, HH:mm',
};

export interface Formatters {
  language: Language;
  /** Formats a plain date, or an instant in local time. */
  formatDate: (value: string | number | Date, style?: keyof typeof DATE_PATTERNS) => string;
  /** Formats minutes as `45 min`, `2 h` or `1 h 40`. */
  formatDuration: (minuteCount: number) => string;
  /** Rounds to one decimal, with the language's decimal separator. */
  formatNumber: (value: number) => string;
  /** Selects the language's text from a localised rule-set value. */
  localize: (text: Record<Language, string>) => string;
}

function formatDuration(minuteCount: number): string {
  const hours = Math.floor(Math.round(minuteCount) / 60);
  const minutes = Math.round(minuteCount) % 60;
  if (hours === 0) return `${minutes}\u00A0min`;
  return minutes === 0 ? `${hours}\u00A0h` : `${hours}\u00A0h\u00A0${String(minutes).padStart(2, '0')}`;
}

function createFormatters(language: Language): Formatters {
  const isFrench = language === 'fr';
  return {
    language,
    formatDate(value, style = 'long') {
      const date = typeof value === 'string' ? parseISO(value) : new Date(value);
      const pattern = DATE_PATTERNS[style];
      // French writes the first day of a month as an ordinal: « 1er février ».
      const isOrdinal = isFrench && date.getDate() === 1;
      return format(date, isOrdinal ? pattern.replace('d MMM', 'do MMM') : pattern, {
        locale: isFrench ? fr : enGB,
      });
    },
    formatDuration,
    formatNumber: (value) => String(Math.round(value * 10) / 10).replace('.', isFrench ? ',' : '.'),
    localize: (text) => text[language],
  };
}

export const FORMATTERS: Record<Language, Formatters> = {
  fr: createFormatters('fr'),
  en: createFormatters('en'),
};
