import type { AcademicYear } from '@/domain/records';

import type { Credits, SubjectResult } from './types';

export interface SubjectCredits {
  passed: Credits;
  /** Planned, or failed with a resit. */
  open: Credits;
  /** Failed without a resit. */
  lost: Credits;
}

export function createEmptyCredits(): Credits {
  return { total: 0, block_1: 0, bridging: 0 };
}

export function addCredits(first: Credits, second: Credits): Credits {
  return {
    total: first.total + second.total,
    block_1: first.block_1 + second.block_1,
    bridging: first.bridging + second.bridging,
  };
}

export function getSubjectOutcome(subject: SubjectResult): keyof SubjectCredits {
  if (subject.status === 'passed' || subject.status === 'validated') return 'passed';
  return subject.status === 'failed' && !subject.hasResit ? 'lost' : 'open';
}

export function createEmptySubjectCredits(): SubjectCredits {
  return { passed: createEmptyCredits(), open: createEmptyCredits(), lost: createEmptyCredits() };
}

/** The keys are year ids. A year without subjects has no entry. */
export function sumSubjectCreditsByYear(subjects: readonly SubjectResult[]): Map<string, SubjectCredits> {
  const sumsByYearId = new Map<string, SubjectCredits>();
  subjects.forEach((subject) => {
    const { yearId, credits, curriculumBlock } = subject;
    let sums = sumsByYearId.get(yearId);
    if (!sums) {
      sums = createEmptySubjectCredits();
      sumsByYearId.set(yearId, sums);
    }
    const sum = sums[getSubjectOutcome(subject)];
    sum.total += credits;
    if (curriculumBlock !== 'after_block_1') sum[curriculumBlock] += credits;
  });
  return sumsByYearId;
}

export function sumSubjectCredits(subjects: readonly SubjectResult[], yearId: string): SubjectCredits {
  const yearSubjects = subjects.filter((subject) => subject.yearId === yearId);
  return sumSubjectCreditsByYear(yearSubjects).get(yearId) ?? createEmptySubjectCredits();
}

/** Adds `sign` × the passed subjects of `year` to its figures, keeping each within its bounds. */
function offsetFigures(year: AcademicYear, subjects: readonly SubjectResult[], sign: 1 | -1): AcademicYear {
  const { passed } = sumSubjectCredits(subjects, year.id);
  const offsetFigure = (figure: number, credits: number, maximum: number): number =>
    Math.min(Math.max(figure + sign * credits, 0), maximum);
  const creditsEarned = offsetFigure(year.creditsEarned, passed.total, year.creditsEnrolled);
  const offsetShare = (share: number | null, credits: number): number | null =>
    share === null ? null : offsetFigure(share, credits, creditsEarned + year.creditsRecognised);
  return {
    ...year,
    creditsEarned,
    blockOneCreditsEarned: offsetShare(year.blockOneCreditsEarned, passed.block_1),
    bridgingCreditsEarned: offsetShare(year.bridgingCreditsEarned, passed.bridging),
  };
}

/** Returns a stored `year` with the totals that the student sees, passed subjects included. */
export function toTotalFigures(year: AcademicYear, subjects: readonly SubjectResult[]): AcademicYear {
  return offsetFigures(year, subjects, 1);
}

/**
 * Takes the passed `subjects` out of the figures of `year`, so that each credit is stored once.
 * Pass all subjects for a year that holds totals, or only the new ones for a stored year.
 */
export function toStoredFigures(year: AcademicYear, subjects: readonly SubjectResult[]): AcademicYear {
  return offsetFigures(year, subjects, -1);
}
