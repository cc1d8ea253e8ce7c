import {
  computeVerdict,
  getAcademicYearLabel,
  getParameter,
  isBlockOneUnfinished,
  type Verdict,
  type VerdictInput,
} from '@/domain/eligibility';
import type { RuleSet } from '@/domain/records';

export const PATH_FACTS = [
  'status_eligible',
  'status_at_risk',
  'status_not_eligible',
  'reason_jury_decision',
  'reason_milestone_missed',
  'block_one_at_risk',
  'reorientation_helps',
  'first_year',
  'enrolled',
  'minimum_annual_credits',
] as const;

export type PathFacts = Partial<Record<(typeof PATH_FACTS)[number], boolean>>;

/** Asks the engine about an unnamed programme of the same size, with nothing recognised. */
function doesReorientationHelp(
  input: VerdictInput,
  { status, programme }: Verdict,
  ruleSet: RuleSet,
): boolean {
  if (status === 'eligible' || !programme) return false;
  const nextProgramme = { programme: '', programmeCredits: programme.programmeCredits, creditsRecognised: 0 };
  return computeVerdict({ ...input, nextProgramme }, ruleSet).status === 'eligible';
}

function getVerdictFacts(input: VerdictInput, verdict: Verdict, ruleSet: RuleSet): PathFacts {
  const { status, reason, milestone, programme } = verdict;
  if (status === 'incomplete') return {};
  return {
    status_eligible: status === 'eligible',
    status_at_risk: status === 'at_risk',
    status_not_eligible: status === 'not_eligible',
    reason_jury_decision: reason === 'jury_decision',
    reason_milestone_missed: reason === 'milestone_missed',
    block_one_at_risk: status === 'at_risk' && milestone?.kind === 'block_one',
    reorientation_helps: doesReorientationHelp(input, verdict, ruleSet),
    first_year: programme !== null && isBlockOneUnfinished(programme, ruleSet),
  };
}

/** Without a row for this year, the enrolment stays unknown: the student may be about to enrol. */
function getEnrolmentFacts({ years, currentDate }: VerdictInput, ruleSet: RuleSet): PathFacts {
  const currentLabel = getAcademicYearLabel(currentDate, ruleSet);
  const currentYears = years.filter(({ label }) => label === currentLabel);
  if (currentYears.length === 0) return {};
  const annualCredits = currentYears.reduce((sum, { creditsEnrolled }) => sum + creditsEnrolled, 0);
  return {
    enrolled: true,
    minimum_annual_credits: annualCredits >= getParameter(ruleSet, 'familyAllowanceMinCredits'),
  };
}

export function getPathFacts(input: VerdictInput, verdict: Verdict, ruleSet: RuleSet): PathFacts {
  return { ...getVerdictFacts(input, verdict, ruleSet), ...getEnrolmentFacts(input, ruleSet) };
}
