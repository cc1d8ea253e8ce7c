import { clearUnseenDescendants } from './cascade';
import type { SyncDependencies } from './changes';
import { flagOrphans } from './orphans';
import { pullChanges } from './pull';
import { pushPendingChanges } from './push';
import { refreshRuleSet } from './ruleSet';

/** Enough for a restamp, for each level of a missing parent, and for the deletions held back meanwhile. */
const MAX_ROUND_COUNT = 5;

async function sendPendingChanges(dependencies: SyncDependencies): Promise<void> {
  const { store, localValues } = dependencies;
  for (let round = 0; round < MAX_ROUND_COUNT && store.listPendingRecords().length > 0; round++) {
    const { deferrals, limitError } = await pushPendingChanges(dependencies);
    await pullChanges(dependencies);
    await flagOrphans(store, deferrals);
    if (limitError) throw limitError;
  }
  await clearUnseenDescendants(localValues);
}

/** A pull precedes each push, so that a database restore and the server's time are known before it. */
export async function runSyncCycle(dependencies: SyncDependencies): Promise<void> {
  const page = await pullChanges(dependencies);
  try {
    await sendPendingChanges(dependencies);
  } finally {
    await refreshRuleSet(dependencies, page);
  }
}
