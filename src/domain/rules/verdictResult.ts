import type { Verdict } from '@/domain/eligibility';
import type { StoredVerdict } from '@/domain/records';

/** The part of a verdict that the server stores, and whose change is announced. */
export type VerdictResult = Omit<
  StoredVerdict,
  'id' | 'ruleSetVersion' | 'previousRuleSetVersion' | 'computedAt'
>;

export function getVerdictResult(verdict: Verdict): VerdictResult {
  const { status, reason, targetYear, milestoneCode, creditsCounted, creditsRequired, articleRef, missing } =
    verdict;
  return { status, reason, targetYear, milestoneCode, creditsCounted, creditsRequired, articleRef, missing };
}
