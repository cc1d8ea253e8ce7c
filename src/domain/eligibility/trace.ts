import { formatAcademicYear } from './academicYear';
import type { EvaluationContext } from './context';
import { getCitation, getSituationCitation } from './rules';
import type { Citation, EligibilityRules, PathGap, YearExclusion, YearSummary, YearTrace } from './types';

function getYearCitation(
  { year }: YearSummary,
  exclusion: YearExclusion | null,
  rules: EligibilityRules,
): Citation {
  if (exclusion === 'recognised_in_degree') return getSituationCitation(rules, 'prior_degree');
  if (exclusion === 'other_cycle') return getCitation(rules, 'counted_enrolment');
  if (exclusion) return getSituationCitation(rules, exclusion);
  if (year.situations.includes('abroad')) return getSituationCitation(rules, 'abroad');
  return getCitation(rules, 'counted_enrolment');
}

export function traceYears({ path, enrolments, rules }: EvaluationContext): YearTrace[] {
  let countedYearCount = 0;
  return path.map((summary) => {
    const { year } = summary;
    // `countedYears` is a subsequence of `path`.
    const isCounted = summary === enrolments.countedYears[countedYearCount];
    if (isCounted) countedYearCount += 1;
    const exclusion = isCounted ? null : (enrolments.exclusions.get(summary) ?? 'other_cycle');
    const { articleRef, sourceId } = getYearCitation(summary, exclusion, rules);
    return {
      yearId: year.id,
      label: year.label,
      programme: year.programme,
      creditsEnrolled: year.creditsEnrolled,
      creditsEarned: summary.creditsEarned,
      creditsRecognised: year.creditsRecognised,
      openCredits: summary.open.total,
      enrolmentNumber: isCounted ? countedYearCount : null,
      exclusion,
      articleRef,
      sourceId,
    };
  });
}

/** The academic years without a row, from the first year of `path` until `endStartYear`, excluded. */
export function listGaps(path: YearSummary[], endStartYear: number): PathGap[] {
  const gaps: PathGap[] = [];
  path.forEach(({ startYear }, index) => {
    const nextStartYear = path[index + 1]?.startYear ?? endStartYear;
    if (nextStartYear <= startYear + 1) return;
    gaps.push({
      firstLabel: formatAcademicYear(startYear + 1),
      lastLabel: formatAcademicYear(nextStartYear - 1),
    });
  });
  return gaps;
}
