import type { RuleSet, StoredVerdict } from '@/domain/records';

import { listVersions, type RuleSetVersion } from './announcement';

export function sortNewestFirst(verdicts: readonly StoredVerdict[]): StoredVerdict[] {
  return [...verdicts].sort((first, second) => second.computedAt - first.computedAt);
}

/** The publications that led to `verdict`. Empty if an edit of the path, or the date, did. */
export function listCausingVersions(verdict: StoredVerdict, ruleSet: RuleSet): RuleSetVersion[] {
  const { ruleSetVersion, previousRuleSetVersion } = verdict;
  return listVersions(ruleSet).filter(
    ({ version }) => version > (previousRuleSetVersion ?? ruleSetVersion) && version <= ruleSetVersion,
  );
}
