import {
  sumSubjectCredits,
  type CreditScope,
  type CurriculumBlock,
  type EligibilityRules,
  type SubjectResult,
  type YearSummary,
} from '@/domain/eligibility';
import { getProgrammeSizes } from '@/domain/eligibility/programmes';

/** How many credits of one scope a year can list as subjects, and how many it does. */
interface ListingCapacity {
  scope: CreditScope;
  listedCredits: number;
  availableCredits: number;
}

export function getListingCapacity(
  summary: YearSummary,
  scope: CreditScope,
  subjects: readonly SubjectResult[],
  rules: EligibilityRules,
): ListingCapacity {
  const { passed, open, lost } = sumSubjectCredits(subjects, summary.year.id);
  const availableCredits =
    scope === 'total'
      ? summary.year.creditsEnrolled
      : getProgrammeSizes(summary.programme, rules)[scope] - summary.heldBefore[scope];
  return { scope, listedCredits: passed[scope] + open[scope] + lost[scope], availableCredits };
}

/** Block 1 or the bridging programme, if the year began with it unfinished. */
export function findUnfinishedBlock(summary: YearSummary): 'block_1' | 'bridging' | undefined {
  return summary.curriculumBlocks.find((block) => block !== 'after_block_1');
}

/** The scopes whose subjects exceed what the year can hold. Passing those would inflate the verdict. */
export function listExceededCapacities(
  summary: YearSummary,
  subjects: readonly SubjectResult[],
  rules: EligibilityRules,
): ListingCapacity[] {
  const block = findUnfinishedBlock(summary);
  const scopes: CreditScope[] = block ? ['total', block] : ['total'];
  return scopes
    .map((scope) => getListingCapacity(summary, scope, subjects, rules))
    .filter(({ listedCredits, availableCredits }) => listedCredits > availableCredits);
}

/** The unfinished block, unless `addedCredits` more would not fit in what is left of it. */
export function selectDefaultBlock(
  summary: YearSummary,
  subjects: readonly SubjectResult[],
  addedCredits: number,
  rules: EligibilityRules,
): CurriculumBlock {
  const block = summary.defaultCurriculumBlock;
  if (block === 'after_block_1') return block;
  const { listedCredits, availableCredits } = getListingCapacity(summary, block, subjects, rules);
  const isWholeYearInBlock = availableCredits >= summary.year.creditsEnrolled;
  return isWholeYearInBlock || listedCredits + addedCredits <= availableCredits ? block : 'after_block_1';
}
