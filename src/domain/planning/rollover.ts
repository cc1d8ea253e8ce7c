import {
  formatAcademicYear,
  getCurrentStartYear,
  isExternalYear,
  summarizePath,
  type EligibilityRules,
  type YearSummary,
} from '@/domain/eligibility';
import { foldText } from '@/domain/input/text';
import type { AcademicYear, Subject, TypedEntity } from '@/domain/records';

import { addDeduction, applyDeductions, findDeduction, keepDeduction, restateFigures } from './deductions';
import { listYearOpenUnits, toFinalResult, type OpenUnit } from './projection';
import { toStoredYear } from './storedCredits';
import { isPassedSubject, listYearSubjects, type PlanningInput } from './subjects';

export interface Rollover {
  /** The latest academic year of the path that is over. */
  pastLabel: string;
  currentLabel: string;
  /** What still has no final result in that year. */
  units: OpenUnit[];
  hasCurrentYear: boolean;
}

/** By `OpenUnit.key`: all or none of a subject's credits, any part of an unlisted unit's. */
export type EarnedCredits = Record<string, number>;

/** What to ask once a new academic year has begun; null when the path is up to date. */
export function findRollover(input: PlanningInput, rules: EligibilityRules): Rollover | null {
  const currentStartYear = getCurrentStartYear(input.currentDate, rules);
  const path = summarizePath(input, rules);
  const latestPast = path.filter(({ startYear }) => startYear < currentStartYear).at(-1);
  if (!latestPast) return null;

  // The engine has no open credits in a past year, so that year is summarised as of its middle.
  const pastYears = summarizePath(
    { ...input, currentDate: `${latestPast.startYear + 1}-01-01` },
    rules,
  ).filter(({ startYear }) => startYear === latestPast.startYear);
  const units = pastYears.flatMap((summary) => listYearOpenUnits(summary, input.subjects));
  const hasCurrentYear = path.some(({ startYear }) => startYear >= currentStartYear);
  const isCurrentYearExpected = !hasCurrentYear && latestPast.startYear === currentStartYear - 1;
  if (units.length === 0 && !isCurrentYearExpected) return null;
  return {
    pastLabel: latestPast.year.label,
    currentLabel: formatAcademicYear(currentStartYear),
    units,
    hasCurrentYear,
  };
}

/** Takes the subjects that `earnedCredits` passes out of the stored figures that already include them. */
export function deductStoredOverlap(
  input: PlanningInput,
  units: readonly OpenUnit[],
  earnedCredits: EarnedCredits,
): PlanningInput {
  const subjects = input.subjects.map((subject) => {
    const year = input.years.find(({ id }) => id === subject.yearId);
    const isPassed = units.some(({ key }) => key === subject.id) && earnedCredits[subject.id];
    return year && isPassed && !findDeduction(subject, year) ? addDeduction(subject, year) : subject;
  });
  return { ...input, years: applyDeductions(input.years, subjects), subjects };
}

/** `input` with a final result for each of `units`. Unchanged records keep their identity. */
export function enterFinalResults(
  input: PlanningInput,
  units: readonly OpenUnit[],
  earnedCredits: EarnedCredits,
  rules: EligibilityRules,
): PlanningInput {
  const subjects = input.subjects.map((subject): Subject => {
    const year = input.years.find(({ id }) => id === subject.yearId);
    if (!year || !units.some(({ key }) => key === subject.id)) return subject;
    const status = earnedCredits[subject.id] ? 'passed' : 'failed';
    return keepDeduction({ ...subject, status, hasResit: false }, subject, year);
  });
  const unlistedResults = units
    .filter(({ subject }) => subject === null)
    .map((unit) => toFinalResult({ ...unit, credits: earnedCredits[unit.key] || 0 }, true));
  const path = summarizePath({ ...input, subjects: [...subjects, ...unlistedResults] }, rules);
  const years = path.map((summary) =>
    units.some(({ yearId }) => yearId === summary.year.id)
      ? { ...toStoredYear(summary, subjects), hasExamsRemaining: false }
      : summary.year,
  );
  return { ...input, years, subjects };
}

/** Final results state the total of each year of `units` anew. */
export function restateClosedYears(
  input: PlanningInput,
  units: readonly OpenUnit[],
  createId: () => string,
): PlanningInput {
  const years = input.years.map((year) =>
    units.some(({ yearId }) => yearId === year.id) ? restateFigures(year, input.subjects, createId()) : year,
  );
  return { ...input, years };
}

export interface Continuation {
  pastYear: YearSummary;
  /** This academic year's row in the same programme, if the student has entered it. */
  currentYear: AcademicYear | null;
  /** Not passed, and not yet in `currentYear`. */
  unpassedSubjects: Subject[];
}

/** The programmes of `rollover` that are unfinished in `input`, and that the student can still be in. */
export function listContinuations(
  input: PlanningInput,
  rollover: Rollover,
  rules: EligibilityRules,
): Continuation[] {
  const path = summarizePath(input, rules);
  return path
    .filter(({ year, programme }) => year.label === rollover.pastLabel && !programme.hasDegree)
    .flatMap((pastYear) => {
      const current = path.find(
        ({ year, programme }) => year.label === rollover.currentLabel && programme === pastYear.programme,
      );
      if (rollover.hasCurrentYear && !current) return [];
      const currentNames = listYearSubjects(input.subjects, current ? [current] : []).map(({ name }) =>
        foldText(name),
      );
      const unpassedSubjects = listYearSubjects(input.subjects, [pastYear]).filter(
        (subject) => !isPassedSubject(subject) && !currentNames.includes(foldText(subject.name)),
      );
      return [{ pastYear, currentYear: current?.year ?? null, unpassedSubjects }];
    });
}

function createFollowingYear(
  pastYear: AcademicYear,
  fields: Pick<AcademicYear, 'id' | 'label' | 'creditsEnrolled'>,
): AcademicYear {
  return {
    ...pastYear,
    ...fields,
    creditsEarned: 0,
    creditsRecognised: 0,
    recognitionSourceProgramme: null,
    blockOneCreditsEarned: null,
    bridgingCreditsEarned: null,
    figuresId: null,
    excludedSubjectIds: [],
    reducedLoadBasis: null,
    hasExamsRemaining: true,
    situations: pastYear.situations.filter(
      (situation) => situation === 'passerelle' || isExternalYear({ situations: [situation] }),
    ),
  };
}

/** A copy, since the failure stays part of the past year. */
function carrySubject(subject: Subject, yearId: string, id: string): Subject {
  return {
    ...subject,
    id,
    yearId,
    status: 'planned',
    hasResit: false,
    examDate: null,
    priorStudyHours: 0,
    figuresId: null,
    deduction: null,
  };
}

interface ContinuationOptions {
  label: string;
  /** By the id of the past year. */
  enrolledCredits: Record<string, number>;
  carriesSubjects: boolean;
  createId: () => string;
}

/** `input` with this year's row for each continuation that lacks one, and the carried subjects. */
export function continueProgrammes(
  input: PlanningInput,
  continuations: readonly Continuation[],
  { label, enrolledCredits, carriesSubjects, createId }: ContinuationOptions,
): PlanningInput {
  const years = [...input.years];
  const subjects = [...input.subjects];
  for (const {
    pastYear: { year: pastYear },
    currentYear,
    unpassedSubjects,
  } of continuations) {
    const creditsEnrolled = enrolledCredits[pastYear.id] ?? pastYear.creditsEnrolled;
    const year = currentYear ?? createFollowingYear(pastYear, { id: createId(), label, creditsEnrolled });
    if (!currentYear) years.push(year);
    if (carriesSubjects) {
      subjects.push(...unpassedSubjects.map((subject) => carrySubject(subject, year.id, createId())));
    }
  }
  return { ...input, years, subjects };
}

export function listChangedRecords(before: PlanningInput, after: PlanningInput): TypedEntity[] {
  return [
    ...after.years
      .filter((year) => !before.years.includes(year))
      .map((entity) => ({ type: 'year' as const, entity })),
    ...after.subjects
      .filter((subject) => !before.subjects.includes(subject))
      .map((entity) => ({ type: 'subject' as const, entity })),
  ];
}
