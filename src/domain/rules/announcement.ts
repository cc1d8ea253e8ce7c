import { computeVerdict, type EligibilityRules, type Verdict, type VerdictInput } from '@/domain/eligibility';
import type { RuleSet, Schemas } from '@/domain/records';

import { areValuesEqual } from './values';
import { getVerdictResult } from './verdictResult';

export type RuleSetVersion = Schemas['RuleSetVersion'];
/** The rules under which the student last saw their verdict. */
export type AcknowledgedRules = EligibilityRules & Pick<RuleSet, 'schemaVersion'>;

export interface RuleChange {
  before: Verdict;
  after: Verdict;
  /** The versions published since the acknowledged one, newest first. */
  versions: RuleSetVersion[];
}

export function listVersions({
  version,
  publishedAt,
  changeNote,
  earlierVersions,
}: RuleSet): RuleSetVersion[] {
  return [{ version, publishedAt, changeNote }, ...earlierVersions];
}

export function toAcknowledgedRules(ruleSet: RuleSet): AcknowledgedRules {
  const { schemaVersion, version, parameters, citations, milestones, situationAdjustments } = ruleSet;
  return { schemaVersion, version, parameters, citations, milestones, situationAdjustments };
}

/** A milestone that moves to another year is news even while the figures stay the same. */
function summarizeVerdict(verdict: Verdict): Record<string, string | number | null> {
  return { ...getVerdictResult(verdict), articleRef: null, dueYear: verdict.milestone?.dueYear ?? null };
}

/** Evaluates the same path under both rule sets, so that an edit of the path is never blamed on the rules. */
export function findRuleChange(
  input: VerdictInput,
  acknowledged: AcknowledgedRules | null,
  ruleSet: RuleSet,
): RuleChange | null {
  if (acknowledged?.schemaVersion !== ruleSet.schemaVersion || acknowledged.version >= ruleSet.version)
    return null;

  const before = computeVerdict(input, acknowledged);
  const after = computeVerdict(input, ruleSet);
  if (areValuesEqual(summarizeVerdict(before), summarizeVerdict(after))) return null;
  return {
    before,
    after,
    versions: listVersions(ruleSet).filter(({ version }) => version > acknowledged.version),
  };
}
