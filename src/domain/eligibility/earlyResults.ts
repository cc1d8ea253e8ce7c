import type { EvaluationContext } from './context';
import { toProgrammeKey } from './programmes';
import { getParameter } from './rules';
import type { VerdictReason } from './types';

type EarlyReason = Extract<
  VerdictReason,
  'nationality' | 'entrance_exam_limit' | 'degree_limit' | 'programme_completed' | 'no_counted_enrolment'
>;

/** Art. 5 §9. */
function hasReachedEntranceExamLimit({ profile, target, rules }: EvaluationContext): boolean {
  return (
    profile.failedEntranceExamCount >= getParameter(rules, 'entranceExamFailureLimit') &&
    target.programme.name !== null &&
    toProgrammeKey(profile.entranceExamProgramme ?? '') === target.programme.nameKey
  );
}

/** Art. 4, which counts only degrees that the Fédération funded. */
function hasReachedDegreeLimit({ target, targetStartYear, rules }: EvaluationContext): boolean {
  const firstStartYear = targetStartYear - getParameter(rules, 'degreeWindowYearCount');
  const degrees = target.cycleYears
    .filter(({ startYear }) => startYear >= firstStartYear)
    .map(({ programme }) => programme)
    .filter(({ hasDegree, isExternal }) => hasDegree && !isExternal);
  return new Set(degrees).size >= getParameter(rules, 'degreeLimit');
}

/** The first of the results that do not depend on milestones, or null. */
export function findEarlyReason(context: EvaluationContext): EarlyReason | null {
  if (context.profile.nationalityStatus === 'non_eu') return 'nationality';
  if (hasReachedEntranceExamLimit(context)) return 'entrance_exam_limit';
  if (hasReachedDegreeLimit(context)) return 'degree_limit';
  if (context.target.programme.hasDegree) return 'programme_completed';
  return context.enrolments.countedYears.length === 0 ? 'no_counted_enrolment' : null;
}
