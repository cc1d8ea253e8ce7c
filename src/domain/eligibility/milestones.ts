import { formatAcademicYear } from './academicYear';
import type { EvaluationContext } from './context';
import { MILESTONE_SCOPES } from './programmes';
import { getParameter, listMilestoneRules } from './rules';
import type { Credits, MilestoneResult, MilestoneRule } from './types';

/** Art. 5 §5 al. 1. */
export function isLateReorientation({ enrolments, rules }: EvaluationContext): boolean {
  return enrolments.priorCount >= getParameter(rules, 'lateReorientationEnrolmentCount');
}

function isApplicable({ kind }: MilestoneRule, context: EvaluationContext): boolean {
  const bridgingCredits = context.target.programme.bridgingCreditsRequired;
  switch (kind) {
    case 'first_unit':
    case 'total':
      return true;
    case 'block_one':
      return !isLateReorientation(context);
    case 'late_block_one':
      return isLateReorientation(context);
    case 'bridging':
      return bridgingCredits > 0;
    case 'total_with_short_bridging':
      return bridgingCredits > 0 && !hasLongBridging(context);
    case 'total_with_long_bridging':
      return hasLongBridging(context);
  }
}

function hasLongBridging({ target, rules }: EvaluationContext): boolean {
  return target.programme.bridgingCreditsRequired > getParameter(rules, 'shortBridgingMaxCredits');
}

function getCreditsRequired(rule: MilestoneRule, bridgingCredits: number): number {
  const includesBridging =
    rule.kind === 'bridging' ||
    rule.kind === 'total_with_short_bridging' ||
    rule.kind === 'total_with_long_bridging';
  return rule.minCumulativeCredits + (includesBridging ? bridgingCredits : 0);
}

/** The number in the cycle of the nth enrolment in the target programme, past or to come. */
function toCycleEnrolment(nth: number, { enrolments, target }: EvaluationContext): number {
  const { countedYears } = enrolments;
  const programmeYears = countedYears.filter(({ programme }) => programme === target.programme);
  const summary = programmeYears[nth - 1];
  if (summary) return countedYears.indexOf(summary) + 1;
  return countedYears.length + nth - programmeYears.length;
}

function evaluateMilestone(
  rule: MilestoneRule,
  context: EvaluationContext,
  extraCount: number,
): MilestoneResult {
  const { programme, held } = context.target;
  const { countedYears } = context.enrolments;
  const enrolmentCount = rule.afterEnrolments + (rule.isFixed ? 0 : extraCount);
  const dueEnrolment =
    rule.kind === 'first_unit' ? toCycleEnrolment(enrolmentCount, context) : enrolmentCount;
  const scope = MILESTONE_SCOPES[rule.kind];
  const creditsRequired = getCreditsRequired(rule, programme.bridgingCreditsRequired);
  return {
    code: rule.code,
    kind: rule.kind,
    scope,
    dueEnrolment,
    dueYear:
      countedYears[dueEnrolment - 1]?.year.label ??
      formatAcademicYear(context.targetStartYear + dueEnrolment - countedYears.length - 1),
    isDue: dueEnrolment <= countedYears.length,
    isFixed: rule.isFixed,
    isFinal:
      scope === 'total' && creditsRequired >= programme.programmeCredits + programme.bridgingCreditsRequired,
    creditsCounted: held[scope],
    creditsRequired,
    missing: Math.max(creditsRequired - held[scope], 0),
    articleRef: rule.articleRef,
    sourceId: rule.sourceId,
  };
}

/** Every milestone of the target programme, in the order in which they fall due. */
export function evaluateMilestones(context: EvaluationContext, extraCount: number): MilestoneResult[] {
  return listMilestoneRules(context.rules, context.target.programme)
    .filter((rule) => isApplicable(rule, context))
    .map((rule) => evaluateMilestone(rule, context, extraCount))
    .sort(
      (first, second) =>
        first.dueEnrolment - second.dueEnrolment || first.creditsRequired - second.creditsRequired,
    );
}

export function listUnmetMilestones(milestones: MilestoneResult[], credits: Credits): MilestoneResult[] {
  return milestones.filter(({ isDue, scope, creditsRequired }) => isDue && credits[scope] < creditsRequired);
}

/** On equal shortfalls, the later one. */
export function findLargestShortfall(milestones: MilestoneResult[]): MilestoneResult | null {
  return milestones.reduce<MilestoneResult | null>(
    (largest, milestone) => (largest && largest.missing > milestone.missing ? largest : milestone),
    null,
  );
}

/** The most demanding of the `milestones` that fall due first. */
export function findNextMilestone(milestones: MilestoneResult[]): MilestoneResult | null {
  return findLargestShortfall(
    milestones.filter(({ dueEnrolment }) => dueEnrolment === milestones[0]?.dueEnrolment),
  );
}

/** The largest shortfall; with none, the latest one due; with none due, the next one. */
export function selectShownMilestone(milestones: MilestoneResult[]): MilestoneResult | null {
  return findLargestShortfall(milestones.filter(({ isDue }) => isDue)) ?? findNextMilestone(milestones);
}
