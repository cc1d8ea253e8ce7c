import type { PullResponse, RuleSet } from '@/domain/records';
import { unwrapResponse } from '@/services/api/client';
import { INTERNAL_KEY_PREFIX, type LocalValueStore } from '@/services/storage/localValueStore';

import type { SyncDependencies } from './changes';

const SUPPORTED_SCHEMA_VERSION = 1;
export const RULE_SET_KEY = `${INTERNAL_KEY_PREFIX}ruleSet`;
const LAST_FETCH_KEY = `${INTERNAL_KEY_PREFIX}lastRuleSetFetch`;

interface RuleSetFetch extends Pick<RuleSet, 'version' | 'schemaVersion'> {
  /** A restored database can reuse a version number. */
  epoch: string;
}

/** The latest rule set that this version of the app can use. */
export function readRuleSet(localValues: LocalValueStore): RuleSet | undefined {
  const ruleSet = localValues.get<RuleSet | null>(RULE_SET_KEY);
  return ruleSet?.schemaVersion === SUPPORTED_SCHEMA_VERSION ? ruleSet : undefined;
}

export function isAppUpdateRequired(localValues: LocalValueStore): boolean {
  return (localValues.get<RuleSetFetch>(LAST_FETCH_KEY)?.schemaVersion ?? 0) > SUPPORTED_SCHEMA_VERSION;
}

/** Fetches the active rule set if a pull names one that the device does not have. */
export async function refreshRuleSet(
  { api, localValues }: SyncDependencies,
  { epoch, ruleSetVersion }: PullResponse,
): Promise<void> {
  const lastFetch = localValues.get<RuleSetFetch>(LAST_FETCH_KEY);
  const wasFetched = lastFetch?.epoch === epoch && lastFetch.version === ruleSetVersion;
  const isStored = readRuleSet(localValues)?.version === ruleSetVersion;
  if (wasFetched && (isStored || isAppUpdateRequired(localValues))) return;

  const ruleSet = await unwrapResponse(api.GET('/rulesets/active'));
  const { version, schemaVersion } = ruleSet;
  if (schemaVersion === SUPPORTED_SCHEMA_VERSION) await localValues.set(RULE_SET_KEY, ruleSet);
  await localValues.set(LAST_FETCH_KEY, { epoch, version, schemaVersion } satisfies RuleSetFetch);
}
