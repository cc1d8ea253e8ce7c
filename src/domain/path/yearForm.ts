import {
  formatAcademicYear,
  getCurrentStartYear,
  getParameter,
  getProgrammeSizes,
  getStartYear,
  summarizePath,
  sumSubjectCredits,
  toStoredFigures,
  type Credits,
  type EligibilityRules,
  type PathInput,
  type Situation,
  type YearSummary,
} from '@/domain/eligibility';
import { parseDecimal } from '@/domain/input/number';
import { normalizeText } from '@/domain/input/text';
import type { AcademicYear } from '@/domain/records';

import {
  listApplicableSituations,
  listProgrammeSituations,
  type CreditFieldName,
  type YearFormValues,
} from './yearFormValues';

export const MAX_PROGRAMME_LENGTH = 120;
// Bounds on typing, not legal values. The second is the server's limit.
export const MAX_ANNUAL_CREDITS = 120;
const MAX_BRIDGING_CREDITS = 60;

interface YearFieldError {
  code:
    | 'duplicateYear'
    | 'programmeRequired'
    | 'numberRequired'
    | 'notWholeNumber'
    | 'belowMinimum'
    | 'aboveMaximum'
    | 'aboveEnrolled'
    | 'aboveGained'
    | 'aboveRemaining'
    | 'belowSubjects'
    | 'basisRequired'
    | 'breakTooShort'
    | 'veterinaryCredits';
  limit?: number;
}

type YearFormErrors = Partial<Record<keyof YearFormValues, YearFieldError>>;

interface YearFormContext {
  yearId: string;
  path: PathInput;
  rules: EligibilityRules;
}

export interface YearFormResult {
  /** The record to store. It is valid only when `errors` is empty. */
  year: AcademicYear;
  summary: YearSummary;
  /** The credits of the year's passed subjects, which the typed totals include. */
  subjectCredits: Credits;
  requiresReducedLoadBasis: boolean;
  /** The situations that are asked with the programme, and not among the rare ones. */
  programmeSituations: Situation[];
  errors: YearFormErrors;
}

type Bound = Required<YearFieldError>;

const MINIMUM_CODES: Bound['code'][] = ['belowMinimum', 'belowSubjects'];

function findCreditError(text: string, bounds: Bound[]): YearFieldError | undefined {
  if (text.trim() === '') return { code: 'numberRequired' };
  const credits = parseDecimal(text);
  if (credits === null || !Number.isInteger(credits) || credits < 0) {
    return { code: 'notWholeNumber' };
  }
  return bounds.find(({ code, limit }) => (MINIMUM_CODES.includes(code) ? credits < limit : credits > limit));
}

function parseCredits(text: string): number {
  return Math.max(Math.trunc(parseDecimal(text) ?? 0), 0);
}

function hasReducedLoadAndReorientation({ situations }: Pick<AcademicYear, 'situations'>): boolean {
  return situations.includes('allegement') && situations.includes('reorientation');
}

/** A year with the typed totals, and without the answers to questions that no longer apply. */
function toTotalYear(values: YearFormValues, { yearId, path, rules }: YearFormContext): AcademicYear {
  const situations = listApplicableSituations(values, rules).filter((situation) =>
    values.situations.includes(situation),
  );
  const isPast = values.startYear < getCurrentStartYear(path.currentDate, rules);
  return {
    id: yearId,
    label: formatAcademicYear(values.startYear),
    institutionType: values.institutionType,
    programme: normalizeText(values.programme),
    cycle: values.cycle,
    programmeCredits: values.programmeCredits,
    creditsEnrolled: parseCredits(values.creditsEnrolled),
    creditsEarned: parseCredits(values.creditsEarned),
    creditsRecognised: values.hasRecognisedCredits ? parseCredits(values.creditsRecognised) : 0,
    recognitionSourceProgramme: values.hasRecognisedCredits ? values.recognitionSourceProgramme : null,
    blockOneCreditsEarned: null,
    bridgingCreditsRequired: situations.includes('passerelle')
      ? parseCredits(values.bridgingCreditsRequired)
      : 0,
    bridgingCreditsEarned: null,
    reducedLoadBasis: hasReducedLoadAndReorientation({ situations }) ? values.reducedLoadBasis : null,
    hasExamsRemaining: values.hasExamsRemaining && !isPast,
    situations,
  };
}

function summarizeDraft(
  year: AcademicYear,
  otherYears: AcademicYear[],
  context: YearFormContext,
): YearSummary {
  const summaries = summarizePath({ ...context.path, years: [...otherYears, year] }, context.rules);
  const summary = summaries.find((candidate) => candidate.year === year);
  if (!summary) throw new Error(`summarizePath returned no summary for year ${year.id}`);
  return summary;
}

/** Art. 5 §8: only a bachelor row and a master row can share a label. */
function isDuplicate(year: AcademicYear, otherYears: AcademicYear[]): boolean {
  return otherYears.some(
    ({ label, cycle }) =>
      label === year.label && (cycle === year.cycle || [cycle, year.cycle].includes('agregation')),
  );
}

/** The engine trusts these two flags, so the editor refuses them where the path contradicts them. */
function findSituationError(
  year: AcademicYear,
  otherYears: AcademicYear[],
  rules: EligibilityRules,
): YearFieldError | undefined {
  const breakYearCount = getParameter(rules, 'breakYearCount');
  const hasRecentEnrolment = otherYears.some(({ label, cycle }) => {
    const yearCount = getStartYear(year.label) - getStartYear(label);
    return cycle === year.cycle && yearCount > 0 && yearCount <= breakYearCount;
  });
  if (year.situations.includes('return5y') && hasRecentEnrolment) {
    return { code: 'breakTooShort', limit: breakYearCount };
  }
  const veterinaryCredits = getParameter(rules, 'veterinaryMinCredits');
  if (year.situations.includes('veterinary_extension') && year.creditsEarned < veterinaryCredits) {
    return { code: 'veterinaryCredits', limit: veterinaryCredits };
  }
  return undefined;
}

/** The bounds of each credit field, or false for a field that the editor does not show. */
function listCreditBounds(
  values: YearFormValues,
  year: AcademicYear,
  summary: YearSummary,
  passed: Credits,
  rules: EligibilityRules,
): [CreditFieldName, Bound[] | false][] {
  const sizes = getProgrammeSizes(summary.programme, rules);
  const createRange = (maximum: number): Bound[] => [
    { code: 'belowMinimum', limit: 1 },
    { code: 'aboveMaximum', limit: maximum },
  ];
  const createShareBounds = (block: 'block_1' | 'bridging'): Bound[] => [
    { code: 'aboveGained', limit: year.creditsEarned + year.creditsRecognised },
    { code: 'aboveRemaining', limit: sizes[block] - summary.heldBefore[block] },
    { code: 'belowSubjects', limit: passed[block] },
  ];
  const earnedBounds: Bound[] = [
    { code: 'aboveEnrolled', limit: year.creditsEnrolled || MAX_ANNUAL_CREDITS },
    { code: 'belowSubjects', limit: Math.min(passed.total, year.creditsEnrolled) },
  ];
  return [
    ['creditsEnrolled', createRange(MAX_ANNUAL_CREDITS)],
    ['creditsEarned', earnedBounds],
    ['creditsRecognised', values.hasRecognisedCredits && createRange(sizes.total)],
    ['bridgingCreditsRequired', year.situations.includes('passerelle') && createRange(MAX_BRIDGING_CREDITS)],
    ['blockOneCreditsEarned', summary.requiresBlockOneCredits && createShareBounds('block_1')],
    ['bridgingCreditsEarned', summary.requiresBridgingCredits && createShareBounds('bridging')],
  ];
}

/** Derives the record, the questions that apply and the errors from the form as it stands. */
export function evaluateYearForm(values: YearFormValues, context: YearFormContext): YearFormResult {
  const { yearId, path, rules } = context;
  const otherYears = path.years.filter(({ id }) => id !== yearId);
  const totalYear = toTotalYear(values, context);
  const summary = summarizeDraft(toStoredFigures(totalYear, path.subjects), otherYears, context);
  const { passed } = sumSubjectCredits(path.subjects, yearId);
  const requiresReducedLoadBasis = hasReducedLoadAndReorientation(totalYear);

  const errors: YearFormErrors = {};
  if (isDuplicate(totalYear, otherYears)) errors.startYear = { code: 'duplicateYear' };
  if (totalYear.programme === '') errors.programme = { code: 'programmeRequired' };
  for (const [name, bounds] of listCreditBounds(values, totalYear, summary, passed, rules)) {
    const error = bounds && findCreditError(values[name], bounds);
    if (error) errors[name] = error;
  }
  if (requiresReducedLoadBasis && values.reducedLoadBasis === null) {
    errors.reducedLoadBasis = { code: 'basisRequired' };
  }
  const situationError = findSituationError(totalYear, otherYears, rules);
  if (situationError) errors.situations = situationError;

  const shares = {
    blockOneCreditsEarned: summary.requiresBlockOneCredits
      ? parseCredits(values.blockOneCreditsEarned)
      : null,
    bridgingCreditsEarned: summary.requiresBridgingCredits
      ? parseCredits(values.bridgingCreditsEarned)
      : null,
  };
  const year = toStoredFigures({ ...totalYear, ...shares }, path.subjects);
  const programmeSituations = listProgrammeSituations(values, otherYears);
  return { year, summary, subjectCredits: passed, requiresReducedLoadBasis, programmeSituations, errors };
}
