import type { EvaluationContext } from './context';
import { listUnmetMilestones } from './milestones';
import { getParameter } from './rules';
import { addCredits } from './subjectCredits';
import type { Credits, MilestoneResult, VerdictReason, VerdictStatus } from './types';

/** From the most to the least favourable: this order ranks the verdicts of two cycles. */
export const STATUS_BY_REASON: Record<VerdictReason, VerdictStatus> = {
  programme_completed: 'eligible',
  no_counted_enrolment: 'eligible',
  no_milestone_due: 'eligible',
  milestone_met: 'eligible',
  annual_programme_passed: 'eligible',
  exams_remaining: 'at_risk',
  jury_decision: 'not_eligible',
  milestone_missed: 'not_eligible',
  degree_limit: 'not_eligible',
  entrance_exam_limit: 'not_eligible',
  missing_fields: 'incomplete',
  duplicate_year: 'incomplete',
  nationality: 'not_eligible',
};

/** The credits held once every open credit is passed. */
export function getBestCaseCredits({ target }: EvaluationContext): Credits {
  return addCredits(target.held, target.open);
}

/** Art. 5 §1, 2, with `additionalCredits` passed on top of those earned. */
function isAnnualProgrammePassed({ target, rules }: EvaluationContext, additionalCredits: number): boolean {
  const summary = target.continuedYear;
  if (!summary || summary.hasFinalFailure || target.programme.cycle === 'agregation') return false;
  const { creditsEnrolled, situations } = summary.year;
  const isLargeEnough =
    creditsEnrolled >= getParameter(rules, 'minAnnualProgrammeCredits') || situations.includes('allegement');
  return isLargeEnough && summary.creditsEarned + additionalCredits >= creditsEnrolled;
}

/** Art. 5 §2 al. 2, 2°: such a student could take no unit beyond block 1 (Paysage art. 100 §1). */
function wasLimitedToBlockOne({ enrolments, rules }: EvaluationContext): boolean {
  const firstYear = enrolments.countedYears[enrolments.priorCount];
  return firstYear !== undefined && firstYear.held.total < getParameter(rules, 'blockOnePriorityCredits');
}

/** Art. 5 §2 al. 2. */
function isJuryExceptionOpen(context: EvaluationContext, unmet: MilestoneResult[]): boolean {
  const { rules, enrolments } = context;
  const credits = getBestCaseCredits(context);
  return (
    unmet.every(
      ({ kind, dueEnrolment }) => kind === 'block_one' && dueEnrolment === enrolments.countedYears.length,
    ) &&
    credits.block_1 >= getParameter(rules, 'juryMinBlockOneCredits') &&
    (credits.total >= getParameter(rules, 'juryMinTotalCredits') || wasLimitedToBlockOne(context))
  );
}

export function decideReason(context: EvaluationContext, milestones: MilestoneResult[]): VerdictReason {
  const { held, open } = context.target;
  if (listUnmetMilestones(milestones, held).length === 0) {
    return milestones.some(({ isDue }) => isDue) ? 'milestone_met' : 'no_milestone_due';
  }
  if (isAnnualProgrammePassed(context, 0)) return 'annual_programme_passed';

  const unmetAtBest = listUnmetMilestones(milestones, getBestCaseCredits(context));
  if (unmetAtBest.length === 0 || isAnnualProgrammePassed(context, open.total)) {
    return 'exams_remaining';
  }
  return isJuryExceptionOpen(context, unmetAtBest) ? 'jury_decision' : 'milestone_missed';
}

/** Whether eligibility rests on art. 5 §1, 2 alone, the milestones being out of reach. */
export function requiresAnnualProgramme(
  context: EvaluationContext,
  milestones: MilestoneResult[],
  reason: VerdictReason,
): boolean {
  return (
    (reason === 'annual_programme_passed' || reason === 'exams_remaining') &&
    listUnmetMilestones(milestones, getBestCaseCredits(context)).length > 0
  );
}
