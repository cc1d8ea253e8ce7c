import type { PlainDate } from '@/domain/calendar/plainDate';
import {
  computeVerdict,
  findNextMilestone,
  getParameter,
  isBlockOneUnfinished,
  sumSubjectCredits,
  type EligibilityRules,
  type MilestoneResult,
  type Verdict,
  type YearSummary,
} from '@/domain/eligibility';
import type { AcademicYear, Subject } from '@/domain/records';

import { findMinimumToPass } from './minimumToPass';
import { isOpenSubject, listCurrentYears, type PlanningInput } from './subjects';

/** Stands for any programme that the student has not followed. It is never shown or stored. */
const SIMULATED_PROGRAMME = '#simulated-programme';

type MidYearClosure = 'not_first_year' | 'deadline_passed' | 'results_final';

export interface ScenarioOptions {
  /** The current year to change; null when the latest year is over. */
  summary: YearSummary | null;
  /** Why lightening or reorienting during this year is not open; null when it is. */
  midYearClosure: MidYearClosure | null;
  /** The sizes that a lightened programme can have; null when it cannot be lightened. */
  lightenedRange: { min: number; max: number } | null;
}

export interface ScenarioOutcome {
  verdict: Verdict;
  /** The fewest credits to pass this year; null when no result makes the student eligible. */
  creditsToPass: number | null;
  nextMilestone: MilestoneResult | null;
}

function findMidYearClosure(
  summary: YearSummary | null,
  today: PlainDate,
  deadline: PlainDate | null,
  rules: EligibilityRules,
): MidYearClosure | null {
  if (!summary?.hasExamsRemaining) return 'results_final';
  if (!isBlockOneUnfinished({ ...summary.programme, held: summary.held }, rules)) {
    return 'not_first_year';
  }
  return deadline !== null && today > deadline ? 'deadline_passed' : null;
}

export function getScenarioOptions(
  input: PlanningInput,
  deadline: PlainDate | null,
  rules: EligibilityRules,
): ScenarioOptions {
  const summary = listCurrentYears(input, rules)[0] ?? null;
  const midYearClosure = findMidYearClosure(summary, input.currentDate, deadline, rules);
  if (!summary || midYearClosure || summary.year.situations.includes('allegement')) {
    return { summary, midYearClosure, lightenedRange: null };
  }
  // Credits already earned or lost stay in the programme, with at least one still to sit.
  const min = summary.creditsEarned + sumSubjectCredits(input.subjects, summary.year.id).lost.total + 1;
  const max = summary.year.creditsEnrolled - 1;
  return { summary, midYearClosure, lightenedRange: min <= max ? { min, max } : null };
}

function replaceYear(
  input: PlanningInput,
  year: AcademicYear,
  isSubjectKept: (subject: Subject) => boolean,
): PlanningInput {
  return {
    ...input,
    years: input.years.map((entry) => (entry.id === year.id ? year : entry)),
    subjects: input.subjects.filter((subject) => subject.yearId !== year.id || isSubjectKept(subject)),
  };
}

/** Which open subjects are dropped is unknown, so the remaining credits become unlisted. */
export function lightenYear(
  input: PlanningInput,
  year: AcademicYear,
  creditsEnrolled: number,
): PlanningInput {
  const lightenedYear: AcademicYear = {
    ...year,
    creditsEnrolled,
    reducedLoadBasis: 'article_150',
    situations: [...year.situations, 'allegement'],
  };
  return replaceYear(input, lightenedYear, (subject) => !isOpenSubject(subject));
}

/** A year names the programme in which it ends, so the row moves to the new programme. */
export function reorientThisYear(
  input: PlanningInput,
  year: AcademicYear,
  creditsRecognised: number,
): PlanningInput {
  const reorientedYear: AcademicYear = {
    ...year,
    programme: SIMULATED_PROGRAMME,
    creditsEarned: 0,
    creditsRecognised,
    recognitionSourceProgramme: creditsRecognised > 0 ? year.programme : null,
    blockOneCreditsEarned: creditsRecognised,
    situations: [...new Set([...year.situations, 'reorientation' as const])],
  };
  return replaceYear(input, reorientedYear, () => false);
}

export function reorientNextYear(
  input: PlanningInput,
  programmeCredits: AcademicYear['programmeCredits'],
  creditsRecognised: number,
): PlanningInput {
  return {
    ...input,
    nextProgramme: { programme: SIMULATED_PROGRAMME, programmeCredits, creditsRecognised },
  };
}

export function evaluateScenario(input: PlanningInput, rules: EligibilityRules): ScenarioOutcome {
  const verdict = computeVerdict(input, rules);
  return {
    verdict,
    creditsToPass: findMinimumToPass(input, rules)?.credits ?? null,
    nextMilestone: findNextMilestone(verdict.upcomingMilestones.filter(({ missing }) => missing > 0)),
  };
}

export function endangersFamilyAllowance(creditsEnrolled: number, rules: EligibilityRules): boolean {
  return creditsEnrolled < getParameter(rules, 'familyAllowanceMinCredits');
}
