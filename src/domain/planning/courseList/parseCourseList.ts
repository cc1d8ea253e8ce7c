import type { PlainDate } from '@/domain/calendar/plainDate';
import { parseDateInput } from '@/domain/input/date';
import { parseDecimal } from '@/domain/input/number';
import { foldText, normalizeText } from '@/domain/input/text';

import { MAX_SUBJECT_CREDITS, MAX_SUBJECT_NAME_LENGTH, MIN_SUBJECT_CREDITS } from '../limits';
import { parseHeader, type Header } from './cells';
import { readLineFields, type LineFields } from './fields';

export const MAX_COURSE_LIST_LINES = 200;
const MAX_COURSE_LIST_LENGTH = 40_000;
const MAX_LINE_LENGTH = 1000;
const BLANK_LINE = /^[\s;,|"\-–—_=:]*$/;
/** A spreadsheet quotes a cell that holds a line break. */
const WRAPPED_CELL = /(^|[\t;,])("[^"\t;]{1,200}")(?=[\t;,]|$)/gm;
const NUMERIC_DATE = /^\d{1,2}[/.-](\d{1,2})\b/;
const MONTH_COUNT = 12;
const TOTAL_NAME =
  /^(sous-|sub-?|grand )?(total|totaux|somme)( (general|des|du|de|bloc|q\d|credits|ects)\b.*)?$/;

type SkipReason =
  | 'missing_credits'
  | 'ambiguous_credits'
  | 'invalid_credits'
  | 'missing_name'
  | 'too_long'
  | 'invalid_date'
  | 'duplicate'
  | 'total';

export interface ParsedCourse {
  name: string;
  credits: number;
  examDate: PlainDate | null;
}

export interface SkippedLine {
  lineNumber: number;
  text: string;
  reason: SkipReason;
}

export interface CourseList {
  courses: ParsedCourse[];
  skippedLines: SkippedLine[];
  isTooLong: boolean;
}

interface Line {
  lineNumber: number;
  text: string;
  /** Null for a line over MAX_LINE_LENGTH, which is not read. */
  fields: LineFields | null;
}

/** What one line cannot show, but the whole list does. */
interface ListFormat {
  /** "Analyse 2" is a 2-credit course only if every line is written "name number". */
  acceptsBareCredits: boolean;
  /** After "1/22/2027", "6/9/2027" cannot be read day first. */
  hasMonthFirstDates: boolean;
}

function splitLines(text: string): string[] {
  return text
    .replace(WRAPPED_CELL, (_, prefix: string, cell: string) => prefix + normalizeText(cell))
    .split(/\r\n|[\n\r\u2028\u2029]/);
}

function detectListFormat(lines: Line[]): ListFormat {
  return {
    acceptsBareCredits: lines.every(({ fields }) => fields?.hasBareCredits),
    hasMonthFirstDates: lines.some(
      ({ fields }) => Number(NUMERIC_DATE.exec(fields?.examDateText ?? '')?.[1]) > MONTH_COUNT,
    ),
  };
}

function readLines(rawLines: string[]): Line[] {
  const lines: Line[] = [];
  let header: Header | null = null;
  for (const [index, rawLine] of rawLines.entries()) {
    if (BLANK_LINE.test(rawLine)) continue;
    const isReadable = rawLine.length <= MAX_LINE_LENGTH;
    const lineHeader = isReadable ? parseHeader(rawLine) : null;
    if (lineHeader) {
      header = lineHeader;
    } else {
      const fields = isReadable ? readLineFields(rawLine, header) : null;
      lines.push({ lineNumber: index + 1, text: rawLine, fields });
    }
  }
  return lines;
}

function validateFields(
  fields: LineFields | null,
  today: PlainDate,
  { acceptsBareCredits, hasMonthFirstDates }: ListFormat,
): ParsedCourse | SkipReason {
  if (fields === null) return 'too_long';
  const { name, creditValues, examDateText, hasBareCredits } = fields;
  const [creditValue] = creditValues;
  if (creditValue === undefined) return 'missing_credits';
  if (creditValues.length > 1 || (hasBareCredits && !acceptsBareCredits)) return 'ambiguous_credits';

  const credits = parseDecimal(creditValue) ?? NaN;
  const isInRange = credits >= MIN_SUBJECT_CREDITS && credits <= MAX_SUBJECT_CREDITS;
  if (!Number.isInteger(credits) || !isInRange) return 'invalid_credits';
  if (!/\p{L}/u.test(name)) return 'missing_name';
  if (name.length > MAX_SUBJECT_NAME_LENGTH) return 'too_long';

  if (examDateText === '') return { name, credits, examDate: null };
  if (hasMonthFirstDates && NUMERIC_DATE.test(examDateText)) return 'invalid_date';
  const examDate = parseDateInput(examDateText, today);
  return examDate === null ? 'invalid_date' : { name, credits, examDate };
}

/** Reads one course a line. Every line that is not blank or a header becomes a course or a skipped line. */
export function parseCourseList(
  text: string,
  today: PlainDate,
  existingNames: readonly string[] = [],
): CourseList {
  const courseList: CourseList = { courses: [], skippedLines: [], isTooLong: false };
  if (text.length > MAX_COURSE_LIST_LENGTH) return { ...courseList, isTooLong: true };
  const rawLines = splitLines(text);
  if (rawLines.filter((line) => !BLANK_LINE.test(line)).length > MAX_COURSE_LIST_LINES) {
    return { ...courseList, isTooLong: true };
  }

  const lines = readLines(rawLines);
  const listFormat = detectListFormat(lines);
  const knownNames = new Set(existingNames.map(foldText));
  for (const { fields, lineNumber, text: lineText } of lines) {
    const nameKey = foldText(fields?.name ?? '');
    const result = TOTAL_NAME.test(nameKey) ? 'total' : validateFields(fields, today, listFormat);
    if (typeof result === 'string' || knownNames.has(nameKey)) {
      const reason = typeof result === 'string' ? result : 'duplicate';
      courseList.skippedLines.push({ lineNumber, text: normalizeText(lineText), reason });
    } else {
      knownNames.add(nameKey);
      courseList.courses.push(result);
    }
  }
  return courseList;
}
