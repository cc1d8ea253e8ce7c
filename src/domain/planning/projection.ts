import {
  computeVerdict,
  getParameter,
  sumSubjectCredits,
  type CurriculumBlock,
  type EligibilityRules,
  type SubjectResult,
  type Verdict,
  type YearSummary,
} from '@/domain/eligibility';
import { parseDecimal } from '@/domain/input/number';
import type { Simulation, Subject } from '@/domain/records';

import { isOpenSubject, listCurrentYears, listYearSubjects, type PlanningInput } from './subjects';

export type Grades = Simulation['grades'];

/** Credits whose result is still open: one subject, or a block's credits that no subject lists. */
export interface OpenUnit {
  /** The key of its grade in `Grades`. */
  key: string;
  yearId: string;
  credits: number;
  curriculumBlock: CurriculumBlock;
  subject: Subject | null;
}

function listUnlistedUnits(summary: YearSummary, subjects: readonly Subject[]): OpenUnit[] {
  const yearId = summary.year.id;
  const listed = sumSubjectCredits(subjects, yearId).open;
  let remainingCredits = summary.open.total - listed.total;
  return summary.curriculumBlocks.flatMap((curriculumBlock) => {
    const credits =
      curriculumBlock === 'after_block_1'
        ? remainingCredits
        : Math.min(remainingCredits, summary.open[curriculumBlock] - listed[curriculumBlock]);
    if (credits <= 0) return [];
    remainingCredits -= credits;
    const key = `unlisted:${yearId}:${curriculumBlock}`;
    return [{ key, yearId, credits, curriculumBlock, subject: null }];
  });
}

export function listYearOpenUnits(summary: YearSummary, subjects: readonly Subject[]): OpenUnit[] {
  const subjectUnits = listYearSubjects(subjects, [summary])
    .filter(isOpenSubject)
    .map((subject) => {
      const { id, yearId, credits, curriculumBlock } = subject;
      return { key: id, yearId, credits, curriculumBlock, subject };
    });
  return [...subjectUnits, ...listUnlistedUnits(summary, subjects)];
}

/** Everything that can still take a grade this year. */
export function listOpenUnits(input: PlanningInput, rules: EligibilityRules): OpenUnit[] {
  return listCurrentYears(input, rules)
    .filter(({ hasExamsRemaining }) => hasExamsRemaining)
    .flatMap((summary) => listYearOpenUnits(summary, input.subjects));
}

/** A failure here is final: it has no resit. */
export function toFinalResult(
  { yearId, credits, curriculumBlock }: Pick<OpenUnit, 'yearId' | 'credits' | 'curriculumBlock'>,
  isPassed: boolean,
): SubjectResult {
  return { yearId, credits, curriculumBlock, status: isPassed ? 'passed' : 'failed', hasResit: false };
}

export function isPassingGrade(grade: number, rules: EligibilityRules): boolean {
  return grade >= getParameter(rules, 'passGrade');
}

/** The verdict once `grades` are results. A unit without a grade stays open. */
export function projectVerdict(
  input: PlanningInput,
  units: readonly OpenUnit[],
  grades: Grades,
  rules: EligibilityRules,
): Verdict {
  const results = new Map<string, SubjectResult>(input.subjects.map((subject) => [subject.id, subject]));
  for (const unit of units) {
    const grade = grades[unit.key];
    if (grade !== undefined) results.set(unit.key, toFinalResult(unit, isPassingGrade(grade, rules)));
  }
  return computeVerdict({ ...input, subjects: [...results.values()] }, rules);
}

/** The credits that `projected` holds beyond `current`, in the scope of the milestone that it shows. */
export function countGainedCredits(current: Verdict, projected: Verdict): number {
  const scope = projected.milestone?.scope ?? 'total';
  const isSameCycle = current.programme?.cycle === projected.programme?.cycle;
  if (!current.programme || !projected.programme || !isSameCycle) return 0;
  return projected.programme.held[scope] - current.programme.held[scope];
}

/** Reads "9,5", "9.5" or "9,5/20". Returns null unless `text` is a grade from 0 to `maxGrade`. */
export function parseGrade(text: string, rules: EligibilityRules): number | null {
  const maxGrade = getParameter(rules, 'maxGrade');
  const grade = parseDecimal(text.replace(new RegExp(`/\\s*${maxGrade}\\s*$`), ''));
  return grade !== null && grade >= 0 && grade <= maxGrade ? grade : null;
}

/** Keeps every decimal: rounding 9.96 would turn a failure into a pass. */
export function formatGrade(grade: number, language: 'fr' | 'en'): string {
  return String(grade).replace('.', language === 'fr' ? ',' : '.');
}

/** The lowest passing grade for `passedUnits`, and one point less for the other `units`. */
export function createBorderlineGrades(
  units: readonly OpenUnit[],
  passedUnits: readonly OpenUnit[],
  rules: EligibilityRules,
): Grades {
  const passGrade = getParameter(rules, 'passGrade');
  const passedKeys = new Set(passedUnits.map(({ key }) => key));
  return Object.fromEntries(units.map(({ key }) => [key, passedKeys.has(key) ? passGrade : passGrade - 1]));
}
