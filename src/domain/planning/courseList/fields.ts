import { normalizeText } from '@/domain/input/text';

import { findDelimiter, splitCells, type Header } from './cells';

/** The parts of one line, not yet validated. */
export interface LineFields {
  name: string;
  /** Every value that could be the credits; a readable line has exactly one. */
  creditValues: string[];
  examDateText: string;
  /** The credits follow the name after a mere space, as the "2" of "Analyse 2" does. */
  hasBareCredits: boolean;
}

const NUMBER = String.raw`\d+(?:[.,]\d+)?`;
const UNIT = String.raw`(?:cr[ée]dits?(?: ects)?|ects|cr[ée]d|cr)(?![\p{L}\d])\.?(?:\(s\))?`;
const CREDITS_THEN_UNIT = new RegExp(String.raw`(?<![\p{L}\d])(${NUMBER}) ?${UNIT}`, 'giu');
const UNIT_THEN_CREDITS = new RegExp(String.raw`(?<![\p{L}\d])${UNIT} ?[:=] ?(${NUMBER})`, 'giu');
const CREDITS_CELL = new RegExp(`^${NUMBER} ?${UNIT}$`, 'iu');
const UNIT_HINT = /cr|ects/i;
const NUMBER_CELL = new RegExp(`^-?${NUMBER}$`);
const TRAILING_NUMBER = new RegExp(String.raw`^(.*?)( ?[-–—:=,([] ?| )(${NUMBER})[)\]]?$`);
const DATE =
  /\b(?:\d{4}-\d\d-\d\d|\d{1,2}([/.-])\d{1,2}\1\d{2,4}|\d{1,2}(?:er)? (?:jan|f[ée][vb]|mar|a[vp]r|ma[iy]|jui?n|jui?l|ao[uû]|aug|sep|oct|nov|d[ée]c)[a-zûé]*\.? \d{4})\b/i;
const TIME_SUFFIX = /[ T](?:à |at )?\d{1,2}[:h]\d*(?::\d\d)?\S*$/;
const LIST_MARKER = /^(?:[-–—•*·▪◦]|\d{1,2}[.)]) /;
const OUTER_PUNCTUATION = /^[\s\-–—:=,)\]/]+|[\s\-–—:=,([/]+$/g;
/** A course code such as LDROI1001 or INFO-F101, a term or a block. */
const CODE_CELL = /^(?:\S*\d\S*|(?:bloc|block|quadri|quadrimestre|semestre|ue) ?\d+)$/i;

function matchCreditsWithUnit(text: string): RegExpMatchArray[] {
  // matchAll copies its pattern on each call, which costs more than this test.
  if (!UNIT_HINT.test(text)) return [];
  const labelledMatches = [...text.matchAll(UNIT_THEN_CREDITS)];
  return labelledMatches.length > 0 ? labelledMatches : [...text.matchAll(CREDITS_THEN_UNIT)];
}

function listCreditsWithUnit(text: string): string[] {
  return matchCreditsWithUnit(text).map((match) => match[1] ?? '');
}

function trimPunctuation(text: string): string {
  return text.replace(OUTER_PUNCTUATION, '');
}

function readSentence(line: string): LineFields {
  const sentence = normalizeText(line).replace(LIST_MARKER, '');
  const examDateText = DATE.exec(sentence)?.[0] ?? '';
  const text = trimPunctuation(sentence.replace(examDateText, ''));
  const [unitMatch] = matchCreditsWithUnit(text);
  if (unitMatch) {
    // What follows the credits is a term or a teacher, unless the line begins with the credits.
    const parts = text.split(unitMatch[0]).map(trimPunctuation);
    const name = parts.find((part) => part !== '') ?? '';
    return { name, creditValues: listCreditsWithUnit(text), examDateText, hasBareCredits: false };
  }
  const [, name = text, separator, credits] = TRAILING_NUMBER.exec(text) ?? [];
  return {
    name: trimPunctuation(name),
    creditValues: credits === undefined ? [] : [credits],
    examDateText,
    hasBareCredits: separator === ' ',
  };
}

function findNameCell(cells: string[]): string {
  const isText = (cell: string): boolean =>
    /\p{L}/u.test(cell) && !DATE.test(cell) && listCreditsWithUnit(cell).length === 0;
  return cells.find((cell) => !CODE_CELL.test(cell) && isText(cell)) ?? cells.find(isText) ?? '';
}

function listCreditValues(cells: string[]): string[] {
  const valuesWithUnit = cells.flatMap(listCreditsWithUnit);
  return valuesWithUnit.length > 0 ? valuesWithUnit : cells.filter((cell) => NUMBER_CELL.test(cell));
}

function readCellsWithoutHeader(cells: string[]): LineFields {
  const filledCells = cells.filter((cell) => cell !== '');
  if (filledCells.length === 1) return readSentence(filledCells.join(''));
  const creditValues = listCreditValues(filledCells);
  const examDateText = filledCells.map((cell) => DATE.exec(cell)?.[0]).find(Boolean) ?? '';
  const sentenceCell = filledCells.find(
    (cell) => !CREDITS_CELL.test(cell) && listCreditsWithUnit(cell).length > 0,
  );
  const name = (sentenceCell && readSentence(sentenceCell).name) || findNameCell(filledCells);
  return { name, creditValues, examDateText, hasBareCredits: false };
}

function readCellsWithHeader(cells: string[], header: Header): LineFields {
  const examDateText = cells[header.examDateIndex] ?? '';
  return {
    name: cells[header.nameIndex] ?? findNameCell(cells),
    creditValues: listCreditValues([cells[header.creditsIndex] ?? '']),
    // A dash or a word ("oral", "à fixer") in that column means that no date is set.
    examDateText: /\d/.test(examDateText) ? examDateText.replace(TIME_SUFFIX, '') : '',
    hasBareCredits: false,
  };
}

export function readLineFields(line: string, header: Header | null): LineFields {
  if (header && line.includes(header.delimiter)) {
    const cells = splitCells(line, header.delimiter);
    // A delimiter inside an unquoted name shifts the columns, so the header no longer applies.
    const isShifted = cells.slice(header.columnCount).some((cell) => cell !== '');
    if (!isShifted) return readCellsWithHeader(cells, header);
  }
  const delimiter = findDelimiter(line);
  return delimiter ? readCellsWithoutHeader(splitCells(line, delimiter)) : readSentence(line);
}
