import { getParentReference, type Change } from '@/domain/records';
import type { RecordStore } from '@/services/storage/recordStore';
import { toTypedEntity, type StoredRecord } from '@/services/storage/storedRecord';

import { findUneditedRecord, rejectRecord, type Receipt } from './outcomes';

/** Flags the deferred records whose parent is neither on the server nor about to be sent. */
export function flagOrphans(store: RecordStore, deferrals: Receipt[]): Promise<void> {
  return store.writeRecords(() =>
    deferrals.flatMap(({ sentRecord, result }) => {
      const record = findUneditedRecord(store, sentRecord);
      if (result.reason !== 'parent_missing' || !record?.entity) return [];
      const parentReference = getParentReference(toTypedEntity(record.type, record.entity));
      const parent = parentReference && store.getStoredRecord(parentReference);
      const isParentQueued = parent?.syncState === 'pending' && parent.entity !== null;
      // The pull since the push skipped this record, so the copy in `result` may be outdated.
      return isParentQueued
        ? []
        : [{ ...rejectRecord(record, result, 'parent_deleted'), needsRefetch: true }];
    }),
  );
}

/**
 * The records that the student did not see when deleting `parentIds`. A local deletion leaves no descendant,
 * so any that is here was pulled from another device since.
 */
function listUnseenDescendants(store: RecordStore, parentIds: string[]): StoredRecord[] {
  return store.listDescendants(parentIds).filter(({ syncState }) => syncState === 'synced');
}

function flagRecord(record: StoredRecord): StoredRecord {
  return { ...record, syncState: 'rejected', rejection: { reason: 'parent_deleted', entity: record.entity } };
}

/** Keeps the content of the unseen descendants that the server has removed with the deletions of a push. */
export function flagPushedCascade(store: RecordStore, receipts: Receipt[]): Promise<void> {
  const deletedIds = receipts
    .filter(({ sentRecord }) => sentRecord.entity === null && findUneditedRecord(store, sentRecord))
    // A deletion that loses is still carried out if an ancestor's deletion in the same batch wins.
    .filter(({ result }) => result.outcome === 'applied' || result.record?.data === null)
    .map(({ sentRecord }) => sentRecord.id);
  return store.writeRecords(() => listUnseenDescendants(store, deletedIds).map(flagRecord));
}

/** Does the same when the response to that push was lost, and the descendants' tombstones arrive in a pull. */
export function flagPulledCascade(store: RecordStore, changes: Change[]): Promise<void> {
  const tombstoneIds = new Set(changes.filter(({ data }) => data === null).map(({ id }) => id));
  return store.writeRecords(() => {
    const pendingDeletions = store.listPendingRecords().filter(({ entity }) => entity === null);
    return listUnseenDescendants(
      store,
      pendingDeletions.map(({ id }) => id),
    )
      .filter(({ id }) => tombstoneIds.has(id))
      .map(flagRecord);
  });
}
