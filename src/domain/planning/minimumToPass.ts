import {
  computeVerdict,
  type EligibilityRules,
  type SubjectResult,
  type YearSummary,
} from '@/domain/eligibility';

import { findUnfinishedBlock } from './listing';
import { listYearOpenUnits, toFinalResult, type OpenUnit } from './projection';
import { isOpenSubject, listCurrentYears, sumCredits, type PlanningInput } from './subjects';
import { findFirstIndex, listSelections, type Selection } from './subsetSums';

/** One way to pass `totalCredits`, of which `blockCredits` belong to the year's unfinished block. */
interface Split {
  totalCredits: number;
  blockCredits: number;
  block: Selection;
  other: Selection;
}

type SplitPredicate = (split: Split) => boolean;

interface SelectionTables {
  block: (Selection | undefined)[];
  other: (Selection | undefined)[];
}

/** From the most block credits to the fewest; at most `limit` of them. */
function listSplits(tables: SelectionTables, totalCredits: number, limit = Infinity): Split[] {
  const splits: Split[] = [];
  let blockCredits = Math.min(totalCredits, tables.block.length - 1);
  for (; blockCredits >= 0 && splits.length < limit; blockCredits--) {
    const block = tables.block[blockCredits];
    const other = tables.other[totalCredits - blockCredits];
    if (block && other) splits.push({ totalCredits, blockCredits, block, other });
  }
  return splits;
}

/**
 * Eligibility never decreases with more credits, or with more of them in the unfinished block.
 * Each total is thus decided by its split with the most block credits. Those splits that hold at
 * least as many block credits as every smaller total form a chain, which a binary search covers.
 */
function findLowestTotal(tables: SelectionTables, isEligible: SplitPredicate): number | null {
  const candidates: Split[] = [];
  const chain: Split[] = [];
  for (let total = 0; total < tables.block.length + tables.other.length - 1; total++) {
    const [split] = listSplits(tables, total, 1);
    if (!split) continue;
    candidates.push(split);
    if (split.blockCredits >= (chain.at(-1)?.blockCredits ?? 0)) chain.push(split);
  }
  const index = findFirstIndex(chain, isEligible);
  const failedTotal = chain[index - 1]?.totalCredits ?? -1;
  const lowest = candidates.find(
    (split) => split.totalCredits > failedTotal && (split === chain[index] || isEligible(split)),
  );
  return lowest?.totalCredits ?? null;
}

/** Named subjects are more useful to the student than unlisted credits. The first of `splits` is eligible. */
function selectPreferredSplit(splits: Split[], isEligible: SplitPredicate): Split | undefined {
  const countUnlisted = ({ block, other }: Split): number => block.unlistedCredits + other.unlistedCredits;
  const [firstSplit] = splits;
  if (!firstSplit) return undefined;
  const betterSplits = splits.filter((split) => countUnlisted(split) < countUnlisted(firstSplit));
  const eligibleCount = findFirstIndex(betterSplits, (split) => !isEligible(split));
  const eligibleSplits = [firstSplit, ...betterSplits.slice(0, eligibleCount)];
  return eligibleSplits.sort((first, second) => countUnlisted(first) - countUnlisted(second))[0];
}

function findYearMinimum(
  summary: YearSummary,
  units: OpenUnit[],
  isEligibleWith: (results: SubjectResult[]) => boolean,
): OpenUnit[] | null {
  const yearId = summary.year.id;
  const unfinishedBlock = findUnfinishedBlock(summary) ?? 'after_block_1';
  const openCredits = sumCredits(units);
  const tables = {
    block: listSelections(units.filter(({ curriculumBlock }) => curriculumBlock === unfinishedBlock)),
    other: listSelections(units.filter(({ curriculumBlock }) => curriculumBlock !== unfinishedBlock)),
  };
  const isEligible: SplitPredicate = ({ totalCredits, blockCredits }) =>
    isEligibleWith([
      toFinalResult({ yearId, credits: blockCredits, curriculumBlock: unfinishedBlock }, true),
      toFinalResult({ yearId, credits: totalCredits - blockCredits, curriculumBlock: 'after_block_1' }, true),
      toFinalResult({ yearId, credits: openCredits - totalCredits, curriculumBlock: 'after_block_1' }, false),
    ]);

  const totalCredits = findLowestTotal(tables, isEligible);
  if (totalCredits === null) return null;
  const split = selectPreferredSplit(listSplits(tables, totalCredits), isEligible);
  if (!split) return null;
  const selectedUnits = [...split.block.units, ...split.other.units];
  return units.flatMap(({ key }) => selectedUnits.find((unit) => unit.key === key) ?? []);
}

export interface MinimumToPass {
  /** Empty for a student who is already eligible. An unlisted unit holds only the credits needed. */
  units: OpenUnit[];
  credits: number;
}

/** The open units with the fewest credits that make the student eligible, or null if none do. */
export function findMinimumToPass(input: PlanningInput, rules: EligibilityRules): MinimumToPass | null {
  const { status } = computeVerdict(input, rules);
  if (status === 'eligible') return { units: [], credits: 0 };
  if (status !== 'at_risk') return null;

  const settledSubjects = input.subjects.filter((subject) => !isOpenSubject(subject));
  const years = listCurrentYears(input, rules)
    .filter(({ hasExamsRemaining }) => hasExamsRemaining)
    .map((summary) => ({ summary, units: listYearOpenUnits(summary, input.subjects) }));
  const minimumUnits: OpenUnit[] = [];
  for (const { summary, units } of years) {
    // Each cycle must be eligible on its own, so each is searched with the other wholly passed.
    const otherResults = years
      .filter((year) => year.summary !== summary)
      .flatMap((year) => year.units.map((unit) => toFinalResult(unit, true)));
    const yearMinimum = findYearMinimum(summary, units, (results) => {
      const subjects = [...settledSubjects, ...otherResults, ...results];
      return computeVerdict({ ...input, subjects }, rules).status === 'eligible';
    });
    if (!yearMinimum) return null;
    minimumUnits.push(...yearMinimum);
  }
  return { units: minimumUnits, credits: sumCredits(minimumUnits) };
}
