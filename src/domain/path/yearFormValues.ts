import {
  findExternalSituation,
  getCurrentStartYear,
  getParameter,
  getStartYear,
  sortYears,
  summarizePath,
  toTotalFigures,
  type EligibilityRules,
  type PathInput,
  type Situation,
} from '@/domain/eligibility';
import type { AcademicYear } from '@/domain/records';

export type CreditFieldName =
  | 'creditsEnrolled'
  | 'creditsEarned'
  | 'creditsRecognised'
  | 'blockOneCreditsEarned'
  | 'bridgingCreditsRequired'
  | 'bridgingCreditsEarned';

/** Credits are the text as typed, and are totals: passed subjects are included. */
export type YearFormValues = Omit<AcademicYear, 'id' | 'label' | CreditFieldName> &
  Record<CreditFieldName, string> & { startYear: number; hasRecognisedCredits: boolean };

const DEFAULT_PROGRAMME_CREDITS = { bachelor: 180, master: 120, agregation: 30 } as const;

export function getDefaultProgrammeCredits(cycle: AcademicYear['cycle']): AcademicYear['programmeCredits'] {
  return DEFAULT_PROGRAMME_CREDITS[cycle];
}

/** The year after the latest one, or null when the path already reaches the current year. */
export function findNextStartYear(path: PathInput, rules: EligibilityRules): number | null {
  const nextStartYear = Math.max(...path.years.map(({ label }) => getStartYear(label))) + 1;
  const isPastOrCurrent = nextStartYear <= getCurrentStartYear(path.currentDate, rules);
  return path.years.length > 0 && isPastOrCurrent ? nextStartYear : null;
}

/** The next year if there is one to add, and otherwise the latest year without a row. */
export function suggestStartYear(path: PathInput, rules: EligibilityRules): number {
  const usedStartYears = new Set(path.years.map(({ label }) => getStartYear(label)));
  let startYear = findNextStartYear(path, rules) ?? getCurrentStartYear(path.currentDate, rules);
  while (usedStartYears.has(startYear)) startYear -= 1;
  return startYear;
}

/** A new year continues the programme of the nearest year, unless that has led to its degree. */
export function createYearFormValues(
  startYear: number,
  path: PathInput,
  rules: EligibilityRules,
): YearFormValues {
  const summaries = summarizePath(path, rules);
  const previous = summaries.filter((summary) => summary.startYear < startYear).at(-1);
  const nearestYear = (previous ?? summaries[0])?.year;
  const continuedYear = previous?.programme.hasDegree ? undefined : nearestYear;
  const cycle = continuedYear?.cycle ?? (previous ? 'master' : 'bachelor');
  const bridgingCredits = continuedYear?.bridgingCreditsRequired ?? 0;
  const lastingSituations: Situation[] = ['passerelle', 'abroad', 'promo_sociale'];
  return {
    startYear,
    institutionType: nearestYear?.institutionType ?? 'university',
    programme: continuedYear?.programme ?? '',
    cycle,
    programmeCredits: continuedYear?.programmeCredits ?? getDefaultProgrammeCredits(cycle),
    creditsEnrolled: String(getParameter(rules, 'blockCredits')),
    creditsEarned: '',
    hasExamsRemaining: true,
    hasRecognisedCredits: false,
    creditsRecognised: '',
    recognitionSourceProgramme: null,
    blockOneCreditsEarned: '',
    bridgingCreditsRequired: bridgingCredits > 0 ? String(bridgingCredits) : '',
    bridgingCreditsEarned: '',
    reducedLoadBasis: null,
    situations: continuedYear?.situations.filter((code) => lastingSituations.includes(code)) ?? [],
  };
}

export function toYearFormValues(year: AcademicYear, path: PathInput): YearFormValues {
  const totals = toTotalFigures(year, path.subjects);
  return {
    startYear: getStartYear(year.label),
    institutionType: year.institutionType,
    programme: year.programme,
    cycle: year.cycle,
    programmeCredits: year.programmeCredits,
    creditsEnrolled: String(year.creditsEnrolled),
    creditsEarned: String(totals.creditsEarned),
    hasExamsRemaining: year.hasExamsRemaining,
    hasRecognisedCredits: year.creditsRecognised > 0,
    creditsRecognised: String(year.creditsRecognised || ''),
    recognitionSourceProgramme: year.recognitionSourceProgramme,
    blockOneCreditsEarned: String(totals.blockOneCreditsEarned ?? ''),
    bridgingCreditsRequired: String(year.bridgingCreditsRequired || ''),
    bridgingCreditsEarned: String(totals.bridgingCreditsEarned ?? ''),
    reducedLoadBasis: year.reducedLoadBasis,
    situations: year.situations,
  };
}

/** The situations that the editor asks about, in order. */
export function listApplicableSituations(
  { cycle, startYear }: YearFormValues,
  rules: EligibilityRules,
): Situation[] {
  const isNeutralised = startYear === getParameter(rules, 'neutralisedStartYear');
  const situations: (Situation | false)[] = [
    cycle === 'master' && 'passerelle',
    'reorientation',
    'allegement',
    'prior_degree',
    'abroad',
    'promo_sociale',
    'return5y',
    !isNeutralised && 'covid_neutral',
    cycle === 'bachelor' && 'veterinary_extension',
    'cc80_2026',
  ];
  return situations.filter((situation) => situation !== false);
}

/** A new year inherits `abroad` or `promo_sociale` from the nearest one, so that answer must be in view. */
export function listProgrammeSituations(
  { cycle, startYear }: YearFormValues,
  otherYears: readonly AcademicYear[],
): Situation[] {
  const years = sortYears(otherYears);
  const nearestYear = years.filter(({ label }) => getStartYear(label) < startYear).at(-1) ?? years[0];
  const situations: (Situation | null)[] = [
    nearestYear ? findExternalSituation(nearestYear) : null,
    cycle === 'master' ? 'passerelle' : null,
  ];
  return situations.filter((situation) => situation !== null);
}
