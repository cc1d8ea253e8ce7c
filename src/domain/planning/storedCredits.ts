// A year stores only the earned credits that no subject lists. These functions move credits between the two.
import { toStoredFigures, type YearSummary } from '@/domain/eligibility';
import { clampNumber } from '@/domain/input/number';
import type { AcademicYear, Subject, TypedEntity } from '@/domain/records';

import { addDeduction, keepDeduction, restateFigures } from './deductions';
import { sumCredits, type PlanningInput } from './subjects';

type YearsAndSubjects = Pick<PlanningInput, 'years' | 'subjects'>;

/**
 * The credits that the stored figure of `year` must share with its `subjects`, because together they
 * exceed the annual programme. Passing those subjects would count them twice.
 */
export function countOverlappingCredits(year: AcademicYear, subjects: readonly Subject[]): number {
  const listedCredits = sumCredits(subjects.filter(({ yearId }) => yearId === year.id));
  return clampNumber(year.creditsEarned + listedCredits - year.creditsEnrolled, 0, year.creditsEarned);
}

/** The stored figure is final, or too large to be separate from `subjects`. */
export function isOverlapLikely(year: AcademicYear, subjects: readonly Subject[]): boolean {
  return year.hasExamsRemaining ? countOverlappingCredits(year, subjects) > 0 : year.creditsEarned > 0;
}

/** Only the student knows whether a stored figure as large as `subject` includes it. */
export function mayBeStored(subject: Subject, year: AcademicYear, subjects: readonly Subject[]): boolean {
  return year.creditsEarned >= subject.credits || isOverlapLikely(year, subjects);
}

/** The years to save when `subject` leaves its year, whose record would otherwise regain its deduction. */
export function listDeductedYears(subject: Subject, years: readonly AcademicYear[]): TypedEntity[] {
  return years
    .filter(({ id, excludedSubjectIds }) => id === subject.yearId && excludedSubjectIds?.includes(subject.id))
    .map((entity) => ({ type: 'year', entity }));
}

/** The records that save `subject`. `isIncluded` says that the stored figures of its year include its credits. */
export function listSubjectRecords(
  subject: Subject,
  isIncluded: boolean,
  { years, subjects }: YearsAndSubjects,
): TypedEntity[] {
  const year = years.find(({ id }) => id === subject.yearId);
  if (!year) return [{ type: 'subject', entity: subject }];
  const previous = subjects.find(({ id }) => id === subject.id);
  const entity = isIncluded ? addDeduction(subject, year) : keepDeduction(subject, previous, year);
  const previousYears = previous && previous.yearId !== year.id ? listDeductedYears(previous, years) : [];
  return [...previousYears, { type: 'subject', entity }];
}

/** The record for a `year` from the editor. Its figures get `newFiguresId` only if the earned total has changed. */
export function toEditedYear(
  year: AcademicYear,
  { years, subjects }: YearsAndSubjects,
  newFiguresId: string,
): AcademicYear {
  const previous = years.find(({ id }) => id === year.id);
  return previous?.creditsEarned === year.creditsEarned
    ? { ...previous, ...year }
    : restateFigures(year, subjects, newFiguresId);
}

/** The row that holds the credits of `summary`, in total and by block, when only `subjects` are listed. */
export function toStoredYear(summary: YearSummary, subjects: readonly Subject[]): AcademicYear {
  const { year, held, heldBefore, curriculumBlocks } = summary;
  const getShare = (block: 'block_1' | 'bridging', isUnknown: boolean): number | null =>
    curriculumBlocks.includes(block) && !isUnknown ? held[block] - heldBefore[block] : null;
  const totals: AcademicYear = {
    ...year,
    creditsEarned: summary.creditsEarned,
    blockOneCreditsEarned: getShare(
      'block_1',
      summary.requiresBlockOneCredits && year.blockOneCreditsEarned === null,
    ),
    bridgingCreditsEarned: getShare(
      'bridging',
      summary.requiresBridgingCredits && year.bridgingCreditsEarned === null,
    ),
  };
  return toStoredFigures(totals, subjects);
}
