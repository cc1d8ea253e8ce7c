import { foldText, normalizeText, sanitizeText } from '@/domain/input/text';

import type { TextFormat } from './fields';

/** Unlike `normalizeText`, keeps the line breaks and the no-break spaces of French typography. */
export function cleanSentence(text: string): string {
  return sanitizeText(text).normalize('NFC').trim();
}

function cleanCode(text: string): string {
  return foldText(text).replace(/[\s'’]+/g, '_');
}

/** Adds the scheme to a bare address. An `http:` one is left as it is, to be refused. */
function cleanUrl(text: string): string {
  const url = normalizeText(text);
  if (url === '') return url;
  return /^[a-z]+:(?!\d)/i.test(url) ? url.replace(/^https:/i, 'https:') : `https://${url}`;
}

function cleanPhone(text: string): string {
  return normalizeText(text.replace(/[./()-]/g, ' '));
}

/** Accepts `2027/2028`, `2027 – 28` and `2027`. */
function cleanAcademicYear(text: string): string {
  const [, startYear, endYear] = /^(\d{4})(?:\D+(\d{2}|\d{4}))?$/.exec(normalizeText(text)) ?? [];
  const nextYear = String(Number(startYear) + 1);
  return startYear && nextYear.endsWith(endYear ?? '') ? `${startYear}-${nextYear}` : text.trim();
}

const CLEANERS: Record<TextFormat, (text: string) => string> = {
  plain: cleanSentence,
  code: cleanCode,
  url: cleanUrl,
  phone: cleanPhone,
  academicYear: cleanAcademicYear,
};

export function cleanText(format: TextFormat, text: string): string {
  return CLEANERS[format](text);
}

/** Returns the error code of a cleaned text that its format refuses, beyond the schema's pattern. */
export function findFormatError(format: TextFormat, text: string): string | null {
  if (format === 'academicYear')
    return Number(text.slice(5)) === Number(text.slice(0, 4)) + 1 ? null : 'invalid_academicYear';
  if (format !== 'url') return null;
  if (!text.startsWith('https://')) return 'url_not_https';
  return /^https:\/\/[^\s/.]+\.[^\s/]+(\/\S*)?$/.test(text) ? null : 'invalid_url';
}
