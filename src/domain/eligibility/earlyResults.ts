import type { EvaluationContext } from './context';
import { toProgrammeKey } from './programmes';
import { getParameter } from './rules';
import type { Programme, VerdictReason, YearSummary } from './types';

type EarlyReason = Extract<
  VerdictReason,
  'nationality' | 'entrance_exam_limit' | 'degree_limit' | 'programme_completed' | 'no_counted_enrolment'
>;

/** Art. 5 §9, for whichever programme the exams gave access to. */
export function hasReachedEntranceExamLimit({ profile, rules }: EvaluationContext): boolean {
  return profile.failedEntranceExamCount >= getParameter(rules, 'entranceExamFailureLimit');
}

export function isEntranceExamProgramme({ profile, target }: EvaluationContext): boolean {
  return (
    target.programme.name !== null &&
    toProgrammeKey(profile.entranceExamProgramme ?? '') === target.programme.nameKey
  );
}

function isDegreeHeld({ year, programme, held }: YearSummary): boolean {
  return (
    year.situations.includes('prior_degree') ||
    held.total >= programme.programmeCredits + programme.bridgingCreditsRequired
  );
}

/** Art. 4, which counts only degrees that the Fédération funded, each in the year that it was obtained. */
function hasReachedDegreeLimit({ target, targetStartYear, rules }: EvaluationContext): boolean {
  const firstStartYear = targetStartYear - getParameter(rules, 'degreeWindowYearCount');
  const degreeStartYears = new Map<Programme, number>();
  for (const { programme, startYear } of target.cycleYears.filter(isDegreeHeld)) {
    if (!programme.externalSituation && !degreeStartYears.has(programme)) {
      degreeStartYears.set(programme, startYear);
    }
  }
  const recentStartYears = [...degreeStartYears.values()].filter((startYear) => startYear >= firstStartYear);
  return recentStartYears.length >= getParameter(rules, 'degreeLimit');
}

/** The first of the results that do not depend on milestones, or null. */
export function findEarlyReason(context: EvaluationContext): EarlyReason | null {
  if (context.profile.nationalityStatus === 'non_eu') return 'nationality';
  if (hasReachedEntranceExamLimit(context) && isEntranceExamProgramme(context)) return 'entrance_exam_limit';
  if (hasReachedDegreeLimit(context)) return 'degree_limit';
  if (context.target.programme.hasDegree) return 'programme_completed';
  return context.enrolments.countedYears.length === 0 ? 'no_counted_enrolment' : null;
}
