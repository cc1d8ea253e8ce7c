import { getProgrammeSizes, isSameProgramme, toProgrammeKey } from './programmes';
import { listMilestoneRules } from './rules';
import { createEmptyCredits } from './subjectCredits';
import type {
  Credits,
  Cycle,
  EligibilityRules,
  NextProgramme,
  Programme,
  ProgrammeCredits,
  YearSummary,
} from './types';

/** A programme that the student may enrol in for the target year. */
export interface Target {
  programme: Programme;
  /** The years of the programme's cycle, oldest first. */
  cycleYears: YearSummary[];
  /** The latest year of the cycle, if the student stays in its programme. */
  continuedYear: YearSummary | null;
  held: Credits;
  open: Credits;
}

function createProgramme(name: string | null, cycle: Cycle, programmeCredits: ProgrammeCredits): Programme {
  return {
    name,
    nameKey: toProgrammeKey(name ?? ''),
    cycle,
    programmeCredits,
    bridgingCreditsRequired: 0,
    externalSituation: null,
    hasDegree: false,
  };
}

function createTarget(programme: Programme, path: YearSummary[]): Target {
  const cycleYears = path.filter(({ year }) => year.cycle === programme.cycle);
  const latestYear = cycleYears.filter((summary) => summary.programme === programme).at(-1);
  const continuedYear = latestYear && latestYear === cycleYears.at(-1) ? latestYear : null;
  return {
    programme,
    cycleYears,
    continuedYear,
    held: latestYear?.held ?? createEmptyCredits(),
    open: continuedYear?.open ?? createEmptyCredits(),
  };
}

/** A year abroad or in adult education is followed by a new programme, with nothing recognised. */
function createDefaultTarget({ programme }: YearSummary, path: YearSummary[]): Target {
  return createTarget(
    programme.externalSituation
      ? createProgramme(null, programme.cycle, programme.programmeCredits)
      : programme,
    path,
  );
}

function createSimulatedTarget(
  next: NextProgramme,
  cycle: Cycle,
  path: YearSummary[],
  rules: EligibilityRules,
): Target {
  const candidate = createProgramme(next.programme, cycle, next.programmeCredits);
  const existing = path.filter(({ programme }) => isSameProgramme(programme, candidate)).at(-1);
  const target = createTarget(existing?.programme ?? candidate, path);
  const blockOneSize = getProgrammeSizes(target.programme, rules).block_1;
  const held = {
    total: target.held.total + next.creditsRecognised,
    block_1: Math.min(target.held.block_1 + next.creditsRecognised, blockOneSize),
    bridging: target.held.bridging,
  };
  return { ...target, held };
}

/** Art. 5 §8: each cycle of the latest year is evaluated on its own. */
export function listTargets(
  path: YearSummary[],
  next: NextProgramme | null,
  rules: EligibilityRules,
): Target[] {
  const latestYears = path.filter(({ startYear }) => startYear === path.at(-1)?.startYear);
  if (!next) return latestYears.map((summary) => createDefaultTarget(summary, path));

  // nextProgramme names no cycle: it stays in the current one if that has programmes of its size.
  const { programmeCredits } = next;
  const replacedYear = latestYears.find(
    ({ year }) => listMilestoneRules(rules, { cycle: year.cycle, programmeCredits }).length > 0,
  );
  if (!replacedYear) {
    const rule = rules.milestones.find((entry) => entry.programmeCredits === programmeCredits);
    if (!rule) throw new Error(`No milestone has programmeCredits ${programmeCredits}`);
    return [createSimulatedTarget(next, rule.cycle, path, rules)];
  }
  return latestYears.map((summary) =>
    summary === replacedYear
      ? createSimulatedTarget(next, summary.year.cycle, path, rules)
      : createDefaultTarget(summary, path),
  );
}
