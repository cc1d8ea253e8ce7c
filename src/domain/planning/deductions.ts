// A year's record can include credits that its subjects also hold. The overlap is deducted when the records are
// read, so that passing a subject writes one record and no concurrent edit of the year can lose the deduction.
import { toStoredFigures, type SubjectResult } from '@/domain/eligibility';
import type { AcademicYear, Subject } from '@/domain/records';

import { isPassedSubject } from './subjects';

export type DeductibleSubject = SubjectResult & Pick<Subject, 'id' | 'figuresId' | 'deduction'>;
type Deduction = NonNullable<Subject['deduction']>;

function toDeduction({ credits, curriculumBlock }: SubjectResult): Deduction {
  return { credits, curriculumBlock };
}

/** Figures that were stated without knowledge of a pass are taken to include it, which cannot inflate a total. */
export function findDeduction(subject: DeductibleSubject, year: AcademicYear): Deduction | null {
  if (subject.yearId !== year.id) return null;
  if ((subject.figuresId ?? null) === (year.figuresId ?? null)) return subject.deduction ?? null;
  return isPassedSubject(subject) ? toDeduction(subject) : null;
}

/** Whether the figures of `year` already leave out `subject`, so that it cannot be deducted again. */
export function isDeductedSubject(subject: DeductibleSubject, year: AcademicYear): boolean {
  return findDeduction(subject, year) !== null || !!year.excludedSubjectIds?.includes(subject.id);
}

function applyYearDeductions(year: AcademicYear, subjects: readonly DeductibleSubject[]): AcademicYear {
  if (year.creditsEarned === 0) return year;
  const { excludedSubjectIds = [] } = year;
  const results = subjects.flatMap((subject) => {
    const deduction = findDeduction(subject, year);
    if (!deduction || excludedSubjectIds.includes(subject.id)) return [];
    return [{ ...subject, ...deduction, status: 'passed' as const }];
  });
  if (results.length === 0) return year;
  return {
    ...toStoredFigures(year, results),
    excludedSubjectIds: [...excludedSubjectIds, ...results.map(({ id }) => id)].sort(),
  };
}

/** Turns year records into the engine's years. Idempotent, so a returned year can be saved. */
export function applyDeductions(
  years: readonly AcademicYear[],
  subjects: readonly DeductibleSubject[],
): AcademicYear[] {
  return years.map((year) => applyYearDeductions(year, subjects));
}

/** `subject`, with its credits taken out of the figures of `year`. */
export function addDeduction(subject: Subject, year: AcademicYear): Subject {
  const deduction = year.creditsEarned > 0 ? toDeduction(subject) : null;
  return { ...subject, figuresId: year.figuresId ?? null, deduction };
}

/** `subject`, with the deduction of its `previous` version, whatever its status and credits have become. */
export function keepDeduction(subject: Subject, previous: Subject | undefined, year: AcademicYear): Subject {
  const deduction = previous ? findDeduction(previous, year) : null;
  const dependsOnFigures = deduction !== null || isPassedSubject(subject);
  return { ...subject, figuresId: dependsOnFigures ? (year.figuresId ?? null) : null, deduction };
}

/** Marks the figures of `year` as newly stated, and as excluding the passed `subjects`. */
export function restateFigures(
  year: AcademicYear,
  subjects: readonly Subject[],
  figuresId: string,
): AcademicYear {
  const passedSubjects = subjects.filter((subject) => subject.yearId === year.id && isPassedSubject(subject));
  return { ...year, figuresId, excludedSubjectIds: passedSubjects.map(({ id }) => id).sort() };
}
