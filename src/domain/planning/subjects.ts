import {
  getCurrentStartYear,
  getSubjectOutcome,
  summarizePath,
  type EligibilityRules,
  type PathInput,
  type SubjectResult,
  type VerdictInput,
  type YearSummary,
} from '@/domain/eligibility';
import type { AcademicYear, Subject } from '@/domain/records';

import { SUBJECT_COLOR_COUNT } from './limits';

/** The engine's input, with whole subject records. */
export interface PlanningInput extends VerdictInput {
  subjects: readonly Subject[];
}

const UNDATED_SORT_KEY = '9999';

export function isOpenSubject(subject: SubjectResult): boolean {
  return getSubjectOutcome(subject) === 'open';
}

export function isPassedSubject(subject: SubjectResult): boolean {
  return getSubjectOutcome(subject) === 'passed';
}

export function sumCredits(items: readonly { credits: number }[]): number {
  return items.reduce((sum, { credits }) => sum + credits, 0);
}

export function replaceYear(input: PlanningInput, year: AcademicYear): PlanningInput {
  return { ...input, years: input.years.map((entry) => (entry.id === year.id ? year : entry)) };
}

/** The rows of the latest academic year (two for a bachelor and a master), unless it is over. */
export function listCurrentYears(input: PathInput, rules: EligibilityRules): YearSummary[] {
  const path = summarizePath(input, rules);
  const startYear = Math.max(path.at(-1)?.startYear ?? 0, getCurrentStartYear(input.currentDate, rules));
  return path.filter((summary) => summary.startYear === startYear);
}

/** The subjects of `years`, by exam date and then by name. */
export function listYearSubjects(subjects: readonly Subject[], years: readonly YearSummary[]): Subject[] {
  const toSortKey = ({ examDate, name }: Subject): string =>
    `${examDate ?? UNDATED_SORT_KEY} ${name.normalize('NFD').toLowerCase()}`;
  return subjects
    .filter(({ yearId }) => years.some(({ year }) => year.id === yearId))
    .map((subject) => ({ subject, sortKey: toSortKey(subject) }))
    .sort((first, second) => (first.sortKey < second.sortKey ? -1 : 1))
    .map(({ subject }) => subject);
}

/** The first of the colours that the fewest subjects have. */
function selectColorIndex(subjects: readonly Pick<Subject, 'colorIndex'>[]): number {
  const usageCounts = Array.from(
    { length: SUBJECT_COLOR_COUNT },
    (_, index) => subjects.filter(({ colorIndex }) => colorIndex === index).length,
  );
  return usageCounts.indexOf(Math.min(...usageCounts));
}

export function createPlannedSubject(
  fields: Pick<Subject, 'id' | 'yearId' | 'name' | 'credits' | 'examDate' | 'curriculumBlock'>,
  existingSubjects: readonly Subject[],
): Subject {
  return {
    ...fields,
    status: 'planned',
    hasResit: false,
    colorIndex: selectColorIndex(existingSubjects),
    priorStudyHours: 0,
  };
}
