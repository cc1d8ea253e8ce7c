// A year stores only the earned credits that no subject lists. These functions move credits between the two.
import { toStoredFigures, type YearSummary } from '@/domain/eligibility';
import { clampNumber } from '@/domain/input/number';
import type { AcademicYear, Subject, TypedEntity } from '@/domain/records';

import { sumCredits } from './subjects';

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

/** The records that itemise a passed `subject` whose credits the stored figures of `year` include. */
export function itemisePassedSubject(subject: Subject, year: AcademicYear): TypedEntity[] {
  const subjectRecord: TypedEntity = { type: 'subject', entity: subject };
  if (year.creditsEarned === 0) return [subjectRecord];
  return [{ type: 'year', entity: toStoredFigures(year, [subject]) }, subjectRecord];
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
