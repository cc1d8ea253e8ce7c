import type { StoredVerdict } from '@/domain/records';

export interface HistoryEntry {
  verdict: StoredVerdict;
  /** Whether it is the first entry under a later version of the rules. */
  isAfterRuleChange: boolean;
}

/** Newest first. */
export function listHistoryEntries(verdicts: readonly StoredVerdict[]): HistoryEntry[] {
  return [...verdicts]
    .sort((first, second) => second.computedAt - first.computedAt)
    .map((verdict, index, sortedVerdicts) => ({
      verdict,
      isAfterRuleChange: verdict.ruleSetVersion > (sortedVerdicts[index + 1]?.ruleSetVersion ?? Infinity),
    }));
}
