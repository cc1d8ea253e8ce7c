import type { PlainDate } from '@/domain/calendar/plainDate';
import { findDeadlineDate } from '@/domain/deadlines/deadlines';
import {
  computeVerdict,
  findNextMilestone,
  formatAcademicYear,
  getParameter,
  getStartYear,
  isBlockOneUnfinished,
  type EligibilityRules,
  type MilestoneResult,
  type Notice,
  type Verdict,
  type YearSummary,
} from '@/domain/eligibility';
import type { AcademicYear, RuleSet } from '@/domain/records';

import { findMinimumToPass } from './minimumToPass';
import { listCurrentYears, replaceYear, type PlanningInput } from './subjects';

/** Stands for any programme that the student has not followed. It is never shown or stored. */
const SIMULATED_PROGRAMME = '#simulated-programme';

/** The notices that follow from a result; the others follow from the path, which every scenario shares. */
const RESULT_NOTICE_CODES: readonly Notice['code'][] = [
  'decisive_extra_enrolment',
  'short_annual_programme',
  'combined_late_reorientation',
  'final_balance',
];

/** Whether the student can still lighten or reorient during the year (Paysage art. 150 and 102 §8). */
export type MidYearAccess =
  | { closure: null; summary: YearSummary; deadline: PlainDate }
  | { closure: 'not_first_year' | 'deadline_passed' | 'results_final' };

/** The fewest credits to pass by the end of `dueYear`. */
interface Requirement {
  credits: number;
  dueYear: string;
}

export interface ScenarioOutcome {
  verdict: Verdict;
  /** For the target year if the student is at risk, and else for the next milestone. Null if out of reach. */
  requirement: Requirement | null;
  nextMilestone: MilestoneResult | null;
}

export function getMidYearAccess(input: PlanningInput, ruleSet: RuleSet): MidYearAccess {
  const [summary] = listCurrentYears(input, ruleSet);
  if (!summary?.hasExamsRemaining) return { closure: 'results_final' };
  if (!isBlockOneUnfinished({ ...summary.programme, held: summary.held }, ruleSet)) {
    return { closure: 'not_first_year' };
  }
  const deadline = findDeadlineDate(ruleSet, 'reorientation', summary.startYear);
  if (deadline === null || input.currentDate > deadline) return { closure: 'deadline_passed' };
  return { closure: null, summary, deadline };
}

/** A year names the programme in which it ends, so the row moves to the new programme. */
export function reorientThisYear(
  input: PlanningInput,
  year: AcademicYear,
  creditsRecognised: number,
  ruleSet: RuleSet,
): PlanningInput {
  // Paysage art. 101 al. 2: an earlier change is no reorientation, and earns no extra enrolment by itself.
  const changeDeadline = findDeadlineDate(ruleSet, 'programme_change', getStartYear(year.label));
  const isReorientation = changeDeadline === null || input.currentDate > changeDeadline;
  const reorientedYear: AcademicYear = {
    ...year,
    programme: SIMULATED_PROGRAMME,
    // Paysage art. 100 §1: a first enrolment in a programme covers its whole first block.
    creditsEnrolled: getParameter(ruleSet, 'blockCredits'),
    creditsEarned: 0,
    creditsRecognised,
    recognitionSourceProgramme: creditsRecognised > 0 ? year.programme : null,
    blockOneCreditsEarned: creditsRecognised,
    situations: isReorientation
      ? [...new Set([...year.situations, 'reorientation' as const])]
      : year.situations,
  };
  const subjects = input.subjects.filter(({ yearId }) => yearId !== year.id);
  return { ...replaceYear(input, reorientedYear), subjects };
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

/** The first shortfall to come, summed over the cycles of the latest year. */
function getNextRequirement(verdict: Verdict): Requirement {
  const unmetByCycle = [verdict, verdict.otherCycleVerdict ?? []]
    .flat()
    .map(({ trace, upcomingMilestones }) =>
      [...trace.milestones, ...upcomingMilestones]
        .filter(({ missing }) => missing > 0)
        // A milestone that a wholly passed programme has waived is due again at the end of the target year.
        .map(({ missing, isDue, dueYear }) => ({ missing, dueYear: isDue ? verdict.targetYear : dueYear })),
    );
  const [dueYear = verdict.targetYear] = unmetByCycle
    .flat()
    .map((unmet) => unmet.dueYear)
    .sort();
  const shortfalls = unmetByCycle.map((unmet) =>
    Math.max(0, ...unmet.filter((entry) => entry.dueYear === dueYear).map(({ missing }) => missing)),
  );
  return { credits: shortfalls.reduce((sum, shortfall) => sum + shortfall, 0), dueYear };
}

function findRequirement(
  verdict: Verdict,
  input: PlanningInput,
  rules: EligibilityRules,
): Requirement | null {
  if (verdict.status === 'eligible') return getNextRequirement(verdict);
  const minimum = findMinimumToPass(input, rules);
  const dueYear = formatAcademicYear(getStartYear(verdict.targetYear) - 1);
  return minimum && { credits: minimum.credits, dueYear };
}

export function evaluateScenario(input: PlanningInput, rules: EligibilityRules): ScenarioOutcome {
  const verdict = computeVerdict(input, rules);
  return {
    verdict,
    requirement: findRequirement(verdict, input, rules),
    nextMilestone: findNextMilestone(verdict.upcomingMilestones.filter(({ missing }) => missing > 0)),
  };
}

/** The open points on which a scenario rests: those of its result, and those that its change raises. */
export function listScenarioNotices(scenario: Verdict, current: Verdict): Notice[] {
  return scenario.notices.filter(
    ({ code }) =>
      RESULT_NOTICE_CODES.includes(code) || current.notices.every((notice) => notice.code !== code),
  );
}
