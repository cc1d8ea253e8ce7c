import { isPlainDate } from '@/domain/calendar/plainDate';
import { findDeadlineDate } from '@/domain/deadlines/deadlines';
import {
  getStartYear,
  toProgrammeKey,
  type Citation,
  type Cycle,
  type Verdict,
  type VerdictInput,
  type YearSummary,
} from '@/domain/eligibility';
import { normalizeText } from '@/domain/input/text';
import type { RuleSet, Subject } from '@/domain/records';
import { FORMATTERS } from '@/i18n/formatters';

import type { LetterFields } from './fields';
import { writeProgramme } from './french';

/** What a letter may state besides its fields. All of it derives from what the student entered. */
export interface StudentRecord {
  input: VerdictInput;
  path: readonly YearSummary[];
  subjects: readonly Subject[];
  verdict: Verdict;
  ruleSet: RuleSet;
}

export interface LetterContext extends StudentRecord {
  fields: LetterFields;
}

export const CYCLE_NAMES: Record<Cycle, string | null> = {
  bachelor: 'bachelier',
  master: 'master',
  agregation: null,
};

/** Stands in for a required field, so that a draft never reads as if the fact were known. */
export const PLACEHOLDERS = {
  senderName: '[prénom et nom]',
  institution: '[établissement]',
  programme: '[cursus]',
  newProgramme: '[nouveau cursus]',
  academicYear: '[année académique]',
  letterDate: '[date de la lettre]',
  decisionDate: '[date du refus]',
  appealSentDate: '[date du recours]',
  period: '[période]',
} as const;

export function writeField(
  fields: LetterFields,
  name: 'senderName' | 'institution' | 'academicYear',
): string {
  return normalizeText(fields[name] ?? '') || PLACEHOLDERS[name];
}

export function writeDateField(
  fields: LetterFields,
  name: 'letterDate' | 'decisionDate' | 'appealSentDate',
): string {
  const date = fields[name] ?? '';
  return isPlainDate(date) ? FORMATTERS.fr.formatDate(date) : PLACEHOLDERS[name];
}

export function splitLines(text = ''): string[] {
  return text.split('\n').map(normalizeText).filter(Boolean);
}

export function findLatestProgrammeYear(path: readonly YearSummary[], name = ''): YearSummary | undefined {
  return path.filter(({ programme }) => programme.nameKey === toProgrammeKey(name)).at(-1);
}

/** Names the cycle only for an unfinished programme of the path: a master may follow a bachelor's of the same name. */
export function writeProgrammeField(
  { fields, path }: LetterContext,
  name: 'programme' | 'newProgramme',
): string {
  const value = fields[name]?.trim();
  if (!value) return `cursus ${PLACEHOLDERS[name]}`;
  const programme = findLatestProgrammeYear(path, value)?.programme;
  return writeProgramme(value, programme && !programme.hasDegree ? CYCLE_NAMES[programme.cycle] : null);
}

export function selectAgreement(
  { agreement }: LetterFields,
  forms: { feminine: string; masculine: string; neutral: string },
): string {
  return agreement === 'feminine' || agreement === 'masculine' ? forms[agreement] : forms.neutral;
}

/** Returns a parenthesis with its leading space, or nothing if the rule set has no such source. */
export function writeCitation(
  { sources }: RuleSet,
  { articleRef, sourceId }: { [Key in keyof Citation]?: string | null },
): string {
  const title = sources.find(({ id }) => id === sourceId)?.title.fr;
  return title && articleRef ? ` (${title.charAt(0).toLowerCase()}${title.slice(1)}, ${articleRef})` : '';
}

export function writeExemptionCitation(ruleSet: RuleSet, code: string): string {
  const exemption = ruleSet.exemptions.find((entry) => entry.code === code);
  return writeCitation(ruleSet, { articleRef: exemption?.articleRef, sourceId: exemption?.sourceIds[0] });
}

export function writeDeadlineCitation(ruleSet: RuleSet, code: string): string {
  return writeCitation(ruleSet, ruleSet.deadlines.find((entry) => entry.code === code) ?? {});
}

/** Compares the letter's date with a deadline of the letter's academic year. Null if either is unknown. */
export function getDeadlineTiming(
  { fields, ruleSet }: LetterContext,
  code: string,
): 'in_time' | 'late' | null {
  const { academicYear, letterDate = '' } = fields;
  const dueDate = academicYear && findDeadlineDate(ruleSet, code, getStartYear(academicYear));
  if (!dueDate || !isPlainDate(letterDate)) return null;
  return letterDate <= dueDate ? 'in_time' : 'late';
}
