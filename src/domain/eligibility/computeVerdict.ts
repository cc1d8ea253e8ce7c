import { formatAcademicYear, getCurrentStartYear, getStartYear } from './academicYear';
import { listDuplicateYears, listEmptyFields, listUnknownShares } from './completeness';
import type { EvaluationContext } from './context';
import { findEarlyReason } from './earlyResults';
import { countEnrolments } from './enrolments';
import { evaluateMilestones, selectShownMilestone } from './milestones';
import { listMilestoneNotices, listPathNotices } from './notices';
import { summarizePath } from './pathSummary';
import { getCitation, listMilestoneRules } from './rules';
import { decideReason, requiresAnnualProgramme, STATUS_BY_REASON } from './status';
import { listTargets } from './targets';
import { listGaps, traceYears } from './trace';
import type { EligibilityRules, MissingField, Verdict, VerdictInput, VerdictReason } from './types';

const REASONS_BY_SEVERITY = Object.keys(STATUS_BY_REASON);

/** The year after the latest row, or the current academic year if that is later. */
function getTargetStartYear(input: VerdictInput, rules: EligibilityRules): number {
  return input.years.reduce(
    (latest, { label }) => Math.max(latest, getStartYear(label) + 1 || latest),
    getCurrentStartYear(input.currentDate, rules),
  );
}

function createVerdict(
  reason: VerdictReason,
  targetStartYear: number,
  rules: EligibilityRules,
  missingFields: MissingField[] = [],
): Verdict {
  return {
    ruleSetVersion: rules.version,
    status: STATUS_BY_REASON[reason],
    reason,
    targetYear: formatAcademicYear(targetStartYear),
    articleRef: null,
    sourceId: null,
    milestone: null,
    milestoneCode: null,
    creditsCounted: 0,
    creditsRequired: 0,
    missing: 0,
    enrolmentCount: 0,
    extraEnrolmentCount: 0,
    requiresAnnualProgramme: false,
    programme: null,
    missingFields,
    notices: [],
    upcomingMilestones: [],
    trace: { years: [], gaps: [], extraEnrolments: [], milestones: [] },
    otherCycleVerdict: null,
  };
}

/** A verdict with everything that follows from the count of enrolments. */
function createCountedVerdict(context: EvaluationContext, reason: VerdictReason): Verdict {
  const { rules, path, target, enrolments, targetStartYear } = context;
  const gaps = listGaps(path, targetStartYear);
  const { held, open, continuedYear } = target;
  return {
    ...createVerdict(reason, targetStartYear, rules),
    enrolmentCount: enrolments.countedYears.length,
    extraEnrolmentCount: enrolments.extraCount,
    programme: { ...target.programme, held, open, isChange: continuedYear === null },
    notices: listPathNotices(context, gaps),
    trace: {
      years: traceYears(context),
      gaps,
      extraEnrolments: enrolments.extraEnrolments,
      milestones: [],
    },
  };
}

function evaluateByMilestones(context: EvaluationContext): Verdict {
  const milestones = evaluateMilestones(context, context.enrolments.extraCount);
  const reason = decideReason(context, milestones);
  const milestone = selectShownMilestone(milestones);
  const citation =
    reason === 'annual_programme_passed' || reason === 'jury_decision'
      ? getCitation(context.rules, reason)
      : milestone;
  const verdict = createCountedVerdict(context, reason);
  return {
    ...verdict,
    articleRef: citation?.articleRef ?? null,
    sourceId: citation?.sourceId ?? null,
    milestone,
    milestoneCode: milestone?.code ?? null,
    creditsCounted: milestone?.creditsCounted ?? 0,
    creditsRequired: milestone?.creditsRequired ?? 0,
    missing: milestone?.isDue ? milestone.missing : 0,
    requiresAnnualProgramme: requiresAnnualProgramme(context, milestones, reason),
    notices: [...listMilestoneNotices(context, milestones, reason), ...verdict.notices],
    upcomingMilestones: milestones.filter(({ isDue }) => !isDue),
    trace: { ...verdict.trace, milestones: milestones.filter(({ isDue }) => isDue) },
  };
}

/** What the milestones of the target programme need and the path does not state. */
function listMissingMilestoneFields({ target, rules }: EvaluationContext): MissingField[] {
  const latestYear = target.cycleYears.at(-1)?.year;
  if (latestYear && listMilestoneRules(rules, target.programme).length === 0) {
    return [{ field: 'programmeCredits', yearId: latestYear.id, yearLabel: latestYear.label }];
  }
  return listUnknownShares(target.cycleYears.filter(({ programme }) => programme === target.programme));
}

function evaluateCycle(context: EvaluationContext): Verdict {
  const earlyReason = findEarlyReason(context);
  const missingFields = listMissingMilestoneFields(context);
  if (earlyReason) {
    const hasMilestonesAhead = earlyReason === 'no_counted_enrolment' && missingFields.length === 0;
    return {
      ...createCountedVerdict(context, earlyReason),
      ...getCitation(context.rules, earlyReason),
      creditsCounted: context.target.held.total,
      upcomingMilestones: hasMilestonesAhead ? evaluateMilestones(context, 0) : [],
    };
  }
  if (missingFields.length > 0) {
    return { ...createCountedVerdict(context, 'missing_fields'), missingFields };
  }
  return evaluateByMilestones(context);
}

function selectWorseVerdict(first: Verdict, second: Verdict): Verdict {
  const severityDifference =
    REASONS_BY_SEVERITY.indexOf(second.reason) - REASONS_BY_SEVERITY.indexOf(first.reason);
  const isSecondWorse = (severityDifference || second.missing - first.missing) > 0;
  const [worse, other] = isSecondWorse ? [second, first] : [first, second];
  if (worse.status === 'incomplete') {
    return { ...worse, missingFields: [...first.missingFields, ...second.missingFields] };
  }
  const otherNotices = other.notices.filter(({ code }) =>
    worse.notices.every((notice) => notice.code !== code),
  );
  return { ...worse, notices: [...worse.notices, ...otherNotices], otherCycleVerdict: other };
}

/** Decides whether the student can be funded in the target year. See docs/eligibility.md. */
export function computeVerdict(input: VerdictInput, rules: EligibilityRules): Verdict {
  const targetStartYear = getTargetStartYear(input, rules);
  const emptyFields = listEmptyFields(input.years);
  if (emptyFields.length > 0) {
    return createVerdict('missing_fields', targetStartYear, rules, emptyFields);
  }
  if (listDuplicateYears(input.years).length > 0) {
    return createVerdict('duplicate_year', targetStartYear, rules);
  }
  const { profile, nextProgramme } = input;
  const path = summarizePath(input, rules);
  return listTargets(path, nextProgramme, rules)
    .map((target) => {
      const enrolments = countEnrolments(target, targetStartYear, rules);
      return evaluateCycle({ rules, profile, path, targetStartYear, target, enrolments });
    })
    .reduce(selectWorseVerdict);
}
