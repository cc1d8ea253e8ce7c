import type { Change, PullResponse } from '@/domain/records';
import { unwrapResponse } from '@/services/api/client';
import type { RecordStore } from '@/services/storage/recordStore';
import { NO_VERSION, type StoredRecord } from '@/services/storage/storedRecord';

import { flagUnseenDescendants } from './cascade';
import { fromChange, type SyncDependencies } from './changes';
import { INITIAL_CURSOR, readCheckpoint, updateCheckpoint } from './checkpoint';

/** Differences below this come from network latency, and are not worth a storage write. */
const OFFSET_TOLERANCE_MS = 1000;

async function applyPulledChanges(store: RecordStore, changes: Change[]): Promise<void> {
  await store.writeRecords(() =>
    changes.flatMap((change) => {
      const record = store.getStoredRecord(change);
      return record?.syncState === 'pending' ? [] : [fromChange(change, record?.rejection)];
    }),
  );
}

async function rewindForRefetch({ store, localValues }: SyncDependencies): Promise<void> {
  if (store.listRecordsToRefetch().length === 0) return;
  await updateCheckpoint(localValues, { cursor: INITIAL_CURSOR });
  await store.writeRecords(() =>
    store.listRecordsToRefetch().map((record) => ({ ...record, needsRefetch: undefined })),
  );
}

/** A restored database may lack any version that this device holds, so all are sent again. */
async function requeueAllRecords(store: RecordStore): Promise<void> {
  await store.loadHistory();
  await store.writeRecords(() =>
    store
      .listStoredRecords()
      .filter((record) => record.updatedAt !== NO_VERSION)
      .map((record): StoredRecord =>
        // Only the server writes verdicts; the pull that follows brings those that it still has.
        record.type === 'verdict' ? { ...record, entity: null } : { ...record, syncState: 'pending' },
      ),
  );
}

/** Returns the last page. */
export async function pullChanges(dependencies: SyncDependencies): Promise<PullResponse> {
  const { api, store, localValues, clock } = dependencies;
  await rewindForRefetch(dependencies);

  while (true) {
    const checkpoint = readCheckpoint(localValues);
    const page = await unwrapResponse(api.GET('/sync', { params: { query: { since: checkpoint.cursor } } }));

    const serverOffsetMs = page.serverTime - clock.now();
    if (Math.abs(serverOffsetMs - checkpoint.serverOffsetMs) > OFFSET_TOLERANCE_MS) {
      await updateCheckpoint(localValues, { serverOffsetMs });
    }

    if (page.epoch !== checkpoint.epoch) {
      await requeueAllRecords(store);
      await updateCheckpoint(localValues, { epoch: page.epoch, cursor: INITIAL_CURSOR });
      // A page that follows the old epoch's cursor lacks the changes before it.
      if (checkpoint.cursor !== INITIAL_CURSOR) continue;
    }

    await flagUnseenDescendants(dependencies, page.changes);
    await applyPulledChanges(store, page.changes);
    await updateCheckpoint(localValues, {
      cursor: page.cursor,
      hasCompletedPull: checkpoint.hasCompletedPull || !page.hasMore,
    });
    if (!page.hasMore) return page;
  }
}
