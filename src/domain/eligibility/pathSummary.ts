import type { AcademicYear } from '@/domain/records';

import { getCurrentStartYear, getStartYear } from './academicYear';
import { findExternalSituation, getProgrammeSizes, isSameProgramme, toProgrammeKey } from './programmes';
import { getParameter } from './rules';
import {
  createEmptyCredits,
  createEmptySubjectCredits,
  sumSubjectCreditsByYear,
  type SubjectCredits,
} from './subjectCredits';
import type { Credits, EligibilityRules, PathInput, Programme, YearSummary } from './types';

const CYCLE_ORDER = { bachelor: 0, master: 1, agregation: 2 };
const BLOCKS = ['block_1', 'bridging'] as const;
type Block = (typeof BLOCKS)[number];

interface YearEntry {
  year: AcademicYear;
  programme: Programme;
  subjectCredits: SubjectCredits;
  creditsEarned: number;
}

interface ProgrammeState {
  programme: Programme;
  heldCredits: number;
  isFlaggedDegree: boolean;
}

/** Oldest first. The id breaks ties, so that the order of the input never matters. */
export function sortYears(years: readonly AcademicYear[]): AcademicYear[] {
  return [...years].sort(
    (first, second) =>
      getStartYear(first.label) - getStartYear(second.label) ||
      CYCLE_ORDER[first.cycle] - CYCLE_ORDER[second.cycle] ||
      (first.id < second.id ? -1 : 1),
  );
}

/** Attaches each year to its programme, whose size and degree follow from its latest year. */
function listYearEntries({ years, subjects }: PathInput): YearEntry[] {
  const subjectCreditsByYearId = sumSubjectCreditsByYear(subjects);
  const nameKeysByName = new Map<string, string>();
  const statesByNameKey = new Map<string, ProgrammeState[]>();
  return sortYears(years).map((year) => {
    const nameKey = nameKeysByName.get(year.programme) ?? toProgrammeKey(year.programme);
    nameKeysByName.set(year.programme, nameKey);
    const candidate: Programme = {
      name: year.programme,
      nameKey,
      cycle: year.cycle,
      programmeCredits: year.programmeCredits,
      bridgingCreditsRequired: 0,
      externalSituation: findExternalSituation(year),
      hasDegree: false,
    };
    const states = statesByNameKey.get(nameKey) ?? [];
    let state = states.find(({ programme }) => isSameProgramme(programme, candidate));
    if (!state) {
      state = { programme: candidate, heldCredits: 0, isFlaggedDegree: false };
      statesByNameKey.set(nameKey, [state, ...states]);
    }
    const subjectCredits = subjectCreditsByYearId.get(year.id) ?? createEmptySubjectCredits();
    const creditsEarned = Math.min(year.creditsEarned + subjectCredits.passed.total, year.creditsEnrolled);
    const { programme } = state;
    state.heldCredits += creditsEarned + year.creditsRecognised;
    state.isFlaggedDegree ||= year.situations.includes('prior_degree');
    programme.name = year.programme;
    programme.programmeCredits = year.programmeCredits;
    programme.bridgingCreditsRequired = year.bridgingCreditsRequired || programme.bridgingCreditsRequired;
    programme.hasDegree =
      state.isFlaggedDegree ||
      state.heldCredits >= programme.programmeCredits + programme.bridgingCreditsRequired;
    return { year, programme, subjectCredits, creditsEarned };
  });
}

/** Paysage art. 100 §1: such an annual programme holds all that is left of block 1, or only that. */
function isBlockOneFirst(
  { year, creditsEarned }: YearEntry,
  heldBefore: Credits,
  rules: EligibilityRules,
): boolean {
  const isLimitedToBlockOne =
    heldBefore.total < getParameter(rules, 'blockOnePriorityCredits') && year.creditsRecognised === 0;
  const isWhollyPassed = creditsEarned >= year.creditsEnrolled && !year.situations.includes('allegement');
  return isLimitedToBlockOne || isWhollyPassed;
}

/** The open credits that are not listed as subjects may belong to any unfinished block. */
function computeOpenCredits(entry: YearEntry, held: Credits, sizes: Credits): Credits {
  const { open, lost } = entry.subjectCredits;
  const total = Math.max(entry.year.creditsEnrolled - entry.creditsEarned - lost.total, 0);
  const unlistedCredits = Math.max(total - open.total, 0);
  const computeShare = (block: Block): number =>
    Math.max(Math.min(open[block] + unlistedCredits, total, sizes[block] - held[block] - lost[block]), 0);
  return { total, block_1: computeShare('block_1'), bridging: computeShare('bridging') };
}

function summarizeYear(
  entry: YearEntry,
  heldBefore: Credits,
  sizes: Credits,
  currentStartYear: number,
  rules: EligibilityRules,
): YearSummary {
  const { year, programme, creditsEarned } = entry;
  const { passed, lost } = entry.subjectCredits;
  const gainedCredits = creditsEarned + year.creditsRecognised;
  const storedCredits = year.creditsEarned + year.creditsRecognised;
  const isDerivable = isBlockOneFirst(entry, heldBefore, rules);

  const computeHeldShare = (block: Block, storedShare: number): number => {
    const gainedShare = Math.min(storedShare, storedCredits) + passed[block];
    return Math.min(heldBefore[block] + Math.min(gainedShare, gainedCredits), sizes[block]);
  };
  const isShareRelevant = (block: Block): boolean =>
    !programme.hasDegree && storedCredits > 0 && heldBefore[block] + passed[block] < sizes[block];

  const held = {
    total: heldBefore.total + gainedCredits,
    block_1: computeHeldShare('block_1', year.blockOneCreditsEarned ?? (isDerivable ? storedCredits : 0)),
    bridging: computeHeldShare('bridging', year.bridgingCreditsEarned ?? 0),
  };
  const startYear = getStartYear(year.label);
  const hasExamsRemaining = year.hasExamsRemaining && startYear >= currentStartYear;
  return {
    year,
    startYear,
    programme,
    creditsEarned,
    hasExamsRemaining,
    hasFinalFailure: lost.total > year.creditsEarned,
    heldBefore,
    held,
    open: hasExamsRemaining ? computeOpenCredits(entry, held, sizes) : createEmptyCredits(),
    curriculumBlocks: [...BLOCKS.filter((block) => heldBefore[block] < sizes[block]), 'after_block_1'],
    defaultCurriculumBlock: BLOCKS.find((block) => held[block] < sizes[block]) ?? 'after_block_1',
    requiresBlockOneCredits: !isDerivable && isShareRelevant('block_1'),
    requiresBridgingCredits: isShareRelevant('bridging'),
  };
}

/** Returns one summary per year, oldest first. */
export function summarizePath(input: PathInput, rules: EligibilityRules): YearSummary[] {
  const currentStartYear = getCurrentStartYear(input.currentDate, rules);
  const creditsByProgramme = new Map<Programme, { held: Credits; sizes: Credits }>();
  return listYearEntries(input).map((entry) => {
    const { programme } = entry;
    const { held, sizes } = creditsByProgramme.get(programme) ?? {
      held: createEmptyCredits(),
      sizes: getProgrammeSizes(programme, rules),
    };
    const summary = summarizeYear(entry, held, sizes, currentStartYear, rules);
    creditsByProgramme.set(programme, { held: summary.held, sizes });
    return summary;
  });
}
