import type { EvaluationContext } from './context';
import { hasReachedEntranceExamLimit, isEntranceExamProgramme } from './earlyResults';
import { isReorientation } from './enrolments';
import { evaluateMilestones, isLateReorientation, listUnmetMilestones } from './milestones';
import { getCitation, getParameter, getSituationCitation, listMilestoneRules } from './rules';
import { decideReason, getBestCaseCredits, requiresAnnualProgramme, STATUS_BY_REASON } from './status';
import type {
  Citation,
  MilestoneResult,
  Notice,
  NoticeCode,
  PathGap,
  Situation,
  VerdictReason,
} from './types';

function hasSituation({ target }: EvaluationContext, situation: Situation): boolean {
  return target.cycleYears.some(({ year }) => year.situations.includes(situation));
}

function hasTransitionalReorientation({ enrolments, rules }: EvaluationContext): boolean {
  const { countedYears } = enrolments;
  const transitionalStartYear = getParameter(rules, 'transitionalStartYear');
  return countedYears.some(
    ({ startYear }, index) => startYear === transitionalStartYear && isReorientation(countedYears, index),
  );
}

function hasTwoCyclesInOneYear({ path }: EvaluationContext): boolean {
  return path.some(({ startYear }, index) => startYear === path[index + 1]?.startYear);
}

function isShortAnnualProgramme({ target, rules }: EvaluationContext): boolean {
  const creditsEnrolled = target.continuedYear?.year.creditsEnrolled ?? Infinity;
  return creditsEnrolled < getParameter(rules, 'formerMinAnnualProgrammeCredits');
}

function isExtraEnrolmentDecisive(context: EvaluationContext, reason: VerdictReason): boolean {
  const reasonWithoutExtras = decideReason(context, evaluateMilestones(context, 0));
  if (reason === 'jury_decision') return reasonWithoutExtras !== reason;
  return STATUS_BY_REASON[reasonWithoutExtras] !== STATUS_BY_REASON[reason];
}

function isCombinedLateReorientation(context: EvaluationContext): boolean {
  const { countedYears, priorCount } = context.enrolments;
  return (
    isLateReorientation(context) &&
    (priorCount > getParameter(context.rules, 'lateReorientationEnrolmentCount') ||
      countedYears.some(({ year }) => year.situations.includes('allegement')))
  );
}

function hasSmallFinalBalance(context: EvaluationContext, milestones: MilestoneResult[]): boolean {
  const credits = getBestCaseCredits(context);
  const maxCredits = getParameter(context.rules, 'finalBalanceMaxCredits');
  return listUnmetMilestones(milestones, credits).some(
    ({ isFinal, creditsRequired }) => isFinal && creditsRequired - credits.total <= maxCredits,
  );
}

function createNotice(code: NoticeCode, { articleRef, sourceId }: Citation): Notice {
  return { code, articleRef, sourceId };
}

/** The open points that follow from the path and the profile, whatever the result. */
export function listPathNotices(context: EvaluationContext, gaps: PathGap[]): Notice[] {
  const { rules, profile, target } = context;
  const notices: Notice[] = [];
  const [milestoneRule] = listMilestoneRules(rules, target.programme);
  if (milestoneRule?.cycle === 'agregation' && !target.programme.hasDegree) {
    notices.push(createNotice('agregation_ending', milestoneRule));
  }
  if (hasReachedEntranceExamLimit(context) && !isEntranceExamProgramme(context)) {
    notices.push(createNotice('entrance_exam_other_programme', getCitation(rules, 'entrance_exam_limit')));
  }
  if (hasSituation(context, 'cc80_2026') || hasTransitionalReorientation(context)) {
    notices.push(createNotice('ruling_80_2026', getSituationCitation(rules, 'cc80_2026')));
  }
  for (const situation of ['promo_sociale', 'abroad', 'veterinary_extension'] as const) {
    if (hasSituation(context, situation)) {
      notices.push(createNotice(situation, getSituationCitation(rules, situation)));
    }
  }
  if (hasTwoCyclesInOneYear(context)) {
    notices.push(createNotice('two_cycles', getCitation(rules, 'two_cycles')));
  }
  if (gaps.length > 0) notices.push(createNotice('gap_year', getCitation(rules, 'gap_year')));
  if (profile.nationalityStatus === null) {
    notices.push(createNotice('nationality_assumed', getCitation(rules, 'nationality')));
  }
  if (profile.nationalityStatus === 'non_eu') {
    notices.push(createNotice('nationality_non_eu', getCitation(rules, 'nationality')));
  }
  return notices;
}

/** The open points on which a result decided by milestones depends. */
export function listMilestoneNotices(
  context: EvaluationContext,
  milestones: MilestoneResult[],
  reason: VerdictReason,
): Notice[] {
  const { rules } = context;
  const [firstExtra] = context.enrolments.extraEnrolments;
  const notices: Notice[] = [];
  if (reason === 'milestone_missed' && hasSmallFinalBalance(context, milestones)) {
    notices.push(createNotice('final_balance', getCitation(rules, 'final_balance')));
  }
  if (requiresAnnualProgramme(context, milestones, reason) && isShortAnnualProgramme(context)) {
    const citation = getCitation(rules, 'short_annual_programme');
    notices.push(createNotice('short_annual_programme', citation));
  }
  if (firstExtra && isExtraEnrolmentDecisive(context, reason)) {
    notices.push(createNotice('decisive_extra_enrolment', firstExtra));
  }
  if (isCombinedLateReorientation(context)) {
    const citation = getSituationCitation(rules, 'reorientation');
    notices.push(createNotice('combined_late_reorientation', citation));
  }
  return notices;
}
