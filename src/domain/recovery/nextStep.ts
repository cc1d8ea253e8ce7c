import type { PlainDate } from '@/domain/calendar/plainDate';
import { findDeadlineDate } from '@/domain/deadlines/deadlines';
import { getCurrentStartYear, getStartYear, type Verdict } from '@/domain/eligibility';
import type { RuleSet } from '@/domain/records';

import type { PathFacts } from './pathFacts';
import { isAwaitingReply, type TrackedRefusal } from './refusal';
import { getRefusedStartYear } from './refusalYear';

export type NextStepCode =
  | 'complete_path'
  | 'enrol'
  | 'check_aid'
  | 'compare_options'
  | 'pass_exams'
  | 'ask_jury'
  | 'check_nationality'
  | 'ask_about_agregation'
  | 'reorient'
  | 'ask_derogation'
  | 'ask_late_derogation'
  | 'prepare_next_year';

export interface NextStep {
  code: NextStepCode;
  dueDate?: PlainDate;
}

function selectEnrolmentStep({ reason }: Verdict, facts: PathFacts): NextStepCode {
  if (reason === 'jury_decision') return 'ask_jury';
  return facts.reorientation_helps ? 'reorient' : 'ask_derogation';
}

export function selectNextStep(
  verdict: Verdict,
  facts: PathFacts,
  ruleSet: RuleSet,
  today: PlainDate,
): NextStep {
  function findOpenStep(code: NextStepCode, deadlineCode: string, startYear: number): NextStep | null {
    const dueDate = findDeadlineDate(ruleSet, deadlineCode, startYear);
    return dueDate !== null && today <= dueDate ? { code, dueDate } : null;
  }

  const currentStartYear = getCurrentStartYear(today, ruleSet);
  if (verdict.status === 'incomplete') return { code: 'complete_path' };
  if (verdict.status === 'eligible') {
    const mustEnrol = !facts.enrolled && verdict.reason !== 'programme_completed';
    return (mustEnrol && findOpenStep('enrol', 'enrolment', currentStartYear)) || { code: 'check_aid' };
  }
  if (verdict.reason === 'nationality') return { code: 'check_nationality' };

  // A mid-year change can earn an extra enrolment, even where the remaining exams cannot close the gap.
  const canChangeProgramme = facts.first_year && verdict.trace.years.some((year) => year.openCredits > 0);
  const comparison = canChangeProgramme && findOpenStep('compare_options', 'reorientation', currentStartYear);
  if (comparison) return comparison;
  if (verdict.status === 'at_risk') return { code: 'pass_exams' };
  if (verdict.programme?.cycle === 'agregation') return { code: 'ask_about_agregation' };

  const targetStartYear = getStartYear(verdict.targetYear);
  // Once enrolment has closed, the deliberation is over and any programme takes a late enrolment.
  return (
    findOpenStep(selectEnrolmentStep(verdict, facts), 'enrolment', targetStartYear) ??
    findOpenStep('ask_late_derogation', 'late_enrolment', targetStartYear) ??
    findOpenStep('prepare_next_year', 'enrolment', targetStartYear + 1) ?? { code: 'prepare_next_year' }
  );
}

/** An open refusal precedes `step`, unless it only awaits a reply and `step` closes before that is due. */
export function findUrgentRefusal(
  trackedRefusals: readonly TrackedRefusal[],
  step: NextStep,
): TrackedRefusal | undefined {
  const openRefusal = trackedRefusals.find(({ isOpen }) => isOpen);
  // An eligible student who appeals has already applied, so `enrol` adds nothing.
  if (!openRefusal || !step.dueDate || step.code === 'enrol') return openRefusal;
  const { stage } = openRefusal;
  const closesFirst = stage.dueDate === null || step.dueDate < stage.dueDate;
  return isAwaitingReply(stage) && closesFirst ? undefined : openRefusal;
}

/** The internal appeal that obtained the enrolment for `verdict.targetYear`, which the path does not hold yet. */
export function findAcceptedAppeal(
  trackedRefusals: readonly TrackedRefusal[],
  verdict: Verdict,
  ruleSet: RuleSet,
): TrackedRefusal | undefined {
  if (verdict.status === 'incomplete') return undefined;
  return trackedRefusals.find(
    ({ refusal, remedy }) =>
      refusal.outcome === 'accepted' &&
      remedy?.isInternalAppeal &&
      getRefusedStartYear(refusal.decisionDate, ruleSet) === getStartYear(verdict.targetYear),
  );
}
