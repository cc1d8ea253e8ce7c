import { formatAcademicYear } from './academicYear';
import { toProgrammeKey } from './programmes';
import { getAdjustment, getParameter } from './rules';
import type { Target } from './targets';
import type { EligibilityRules, ExtraEnrolment, Situation, YearExclusion, YearSummary } from './types';

export interface Enrolments {
  countedYears: YearSummary[];
  /** Why each other year of the cycle is left out. */
  exclusions: Map<YearSummary, YearExclusion>;
  /** The counted years that precede the first counted year in the target programme. */
  priorCount: number;
  extraEnrolments: ExtraEnrolment[];
  extraCount: number;
}

/** Art. 5 §1, 1: the first academic year after the latest break, or -Infinity without a break. */
function findRestartYear(
  cycleYears: YearSummary[],
  targetStartYear: number,
  rules: EligibilityRules,
): number {
  const breakYearCount = getParameter(rules, 'breakYearCount');
  let restartYear = -Infinity;
  cycleYears.forEach(({ year, startYear }, index) => {
    if (year.situations.some((code) => getAdjustment(rules, code).resetsEarlierEnrolments)) {
      restartYear = startYear;
    }
    const nextStartYear = cycleYears[index + 1]?.startYear ?? targetStartYear;
    if (nextStartYear - startYear - 1 >= breakYearCount) restartYear = nextStartYear;
  });
  return restartYear;
}

/** By the name key of a programme, the start of the latest year in which it supplied credits to a degree. */
function indexRecognitionYears(cycleYears: YearSummary[]): Map<string, number> {
  const recognitionYears = new Map<string, number>();
  for (const { year, startYear, programme } of cycleYears) {
    if (programme.hasDegree && year.recognitionSourceProgramme !== null) {
      recognitionYears.set(toProgrammeKey(year.recognitionSourceProgramme), startYear);
    }
  }
  return recognitionYears;
}

/** Art. 5 §4: a year whose programme later supplied credits to a degree also led to that degree. */
function isRecognisedInDegree(
  { programme, startYear }: YearSummary,
  recognitionYears: Map<string, number>,
): boolean {
  return startYear < (recognitionYears.get(programme.nameKey) ?? -Infinity);
}

function findExclusion(
  summary: YearSummary,
  recognitionYears: Map<string, number>,
  restartYear: number,
  rules: EligibilityRules,
): YearExclusion | undefined {
  if (summary.startYear < restartYear) return 'return5y';
  if (summary.startYear === getParameter(rules, 'neutralisedStartYear')) return 'covid_neutral';
  const situation = summary.year.situations.find((code) => !getAdjustment(rules, code).isCounted);
  if (situation) return situation;
  if (summary.programme.hasDegree) return 'prior_degree';
  return isRecognisedInDegree(summary, recognitionYears) ? 'recognised_in_degree' : undefined;
}

/** Art. 5 §5 al. 2: flagged, or in another programme than the previous counted year. */
export function isReorientation(countedYears: YearSummary[], index: number): boolean {
  const summary = countedYears[index];
  const previous = countedYears[index - 1];
  if (summary?.year.situations.includes('reorientation')) return true;
  return previous !== undefined && previous.programme !== summary?.programme;
}

/** Art. 5 §5 al. 3: a reduced load under art. 150 earns nothing when it comes with a reorientation. */
function isReducedLoadExcluded({ year }: YearSummary): boolean {
  return year.situations.includes('reorientation') && year.reducedLoadBasis !== 'article_151';
}

function listExtraEnrolments(
  countedYears: YearSummary[],
  target: Target,
  targetStartYear: number,
  rules: EligibilityRules,
): ExtraEnrolment[] {
  const extras = new Map<string, ExtraEnrolment>();
  const grantExtra = (situation: Situation, yearLabel: string): void => {
    const { extraEnrolmentCount, isOncePerCycle, articleRef, sourceId } = getAdjustment(rules, situation);
    const key = isOncePerCycle ? situation : situation + yearLabel;
    if (extraEnrolmentCount === 0 || extras.has(key)) return;
    extras.set(key, { situation, yearLabel, count: extraEnrolmentCount, articleRef, sourceId });
  };

  countedYears.forEach((summary, index) => {
    const { label, situations } = summary.year;
    if (isReorientation(countedYears, index)) grantExtra('reorientation', label);
    for (const situation of situations) {
      if (situation === 'allegement' && isReducedLoadExcluded(summary)) continue;
      grantExtra(situation, label);
    }
  });
  const latestYear = countedYears.at(-1);
  if (latestYear && latestYear.programme !== target.programme && !target.programme.hasDegree) {
    grantExtra('reorientation', formatAcademicYear(targetStartYear));
  }
  return [...extras.values()];
}

export function countEnrolments(
  target: Target,
  targetStartYear: number,
  rules: EligibilityRules,
): Enrolments {
  const { cycleYears } = target;
  const restartYear = findRestartYear(cycleYears, targetStartYear, rules);
  const recognitionYears = indexRecognitionYears(cycleYears);
  const exclusions = new Map<YearSummary, YearExclusion>();
  const countedYears: YearSummary[] = [];
  for (const summary of cycleYears) {
    const exclusion = findExclusion(summary, recognitionYears, restartYear, rules);
    if (exclusion) exclusions.set(summary, exclusion);
    else countedYears.push(summary);
  }
  const firstIndex = countedYears.findIndex(({ programme }) => programme === target.programme);
  const extraEnrolments = listExtraEnrolments(countedYears, target, targetStartYear, rules);
  return {
    countedYears,
    exclusions,
    priorCount: firstIndex === -1 ? countedYears.length : firstIndex,
    extraEnrolments,
    extraCount: Math.ceil(extraEnrolments.reduce((sum, { count }) => sum + count, 0)),
  };
}
