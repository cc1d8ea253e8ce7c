import type { PlainDate } from '@/domain/calendar/plainDate';
import {
  getParameter,
  sumSubjectCredits,
  type EligibilityRules,
  type YearSummary,
} from '@/domain/eligibility';
import type { AcademicYear, Subject } from '@/domain/records';

import { listYearOpenUnits, type OpenUnit } from './projection';
import { replaceYear, type PlanningInput } from './subjects';

export interface LightenedProgramme {
  creditsEnrolled: number;
  droppedSubjects: Subject[];
  droppedUnlistedCredits: number;
}

/** Paysage art. 150 lightens the second term only: a subject examined by `deadline`, or failed, stays. */
function isDroppable({ subject }: OpenUnit, deadline: PlainDate): boolean {
  return !subject || (subject.status === 'planned' && (subject.examDate ?? '9999') > deadline);
}

/** Block 1 goes last. Within a block, unlisted credits go first and one by one, then the latest exams. */
function listDropOrder(units: OpenUnit[]): OpenUnit[] {
  const latestFirst = [...units].reverse();
  return [
    ...latestFirst.filter(({ curriculumBlock }) => curriculumBlock !== 'block_1'),
    ...latestFirst.filter(({ curriculumBlock }) => curriculumBlock === 'block_1'),
  ].flatMap((unit) =>
    unit.subject ? [unit] : new Array<OpenUnit>(unit.credits).fill({ ...unit, credits: 1 }),
  );
}

/** Smallest first. Each keeps something to sit, and none exists for a year that is already lightened. */
export function listLightenedProgrammes(
  summary: YearSummary,
  subjects: readonly Subject[],
  deadline: PlainDate,
): LightenedProgramme[] {
  const { year, creditsEarned } = summary;
  if (year.situations.includes('allegement')) return [];
  const settledCredits = creditsEarned + sumSubjectCredits(subjects, year.id).lost.total;
  const units = listYearOpenUnits(summary, subjects).filter((unit) => isDroppable(unit, deadline));
  const programmes: LightenedProgramme[] = [];
  let { creditsEnrolled } = year;
  let droppedSubjects: Subject[] = [];
  let droppedUnlistedCredits = 0;
  for (const { credits, subject } of listDropOrder(units)) {
    creditsEnrolled -= credits;
    if (creditsEnrolled <= settledCredits) break;
    if (subject) droppedSubjects = [...droppedSubjects, subject];
    else droppedUnlistedCredits += credits;
    programmes.unshift({ creditsEnrolled, droppedSubjects, droppedUnlistedCredits });
  }
  return programmes;
}

export function lightenYear(
  input: PlanningInput,
  year: AcademicYear,
  { creditsEnrolled, droppedSubjects }: LightenedProgramme,
): PlanningInput {
  const lightenedYear: AcademicYear = {
    ...year,
    creditsEnrolled,
    reducedLoadBasis: 'article_150',
    situations: [...year.situations, 'allegement'],
  };
  const subjects = input.subjects.filter((subject) => !droppedSubjects.includes(subject));
  return { ...replaceYear(input, lightenedYear), subjects };
}

export function endangersFamilyAllowance(creditsEnrolled: number, rules: EligibilityRules): boolean {
  return creditsEnrolled < getParameter(rules, 'familyAllowanceMinCredits');
}
