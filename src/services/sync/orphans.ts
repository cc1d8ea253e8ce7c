import { getParentReference, type RecordReference } from '@/domain/records';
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
 * Keeps the content of the records that this device's deletions remove although the student did not see them.
 *
 * A local deletion leaves no descendant, so any that is here now was pulled from another device since.
 * `serverTombstones` are the records that the server is known to have deleted.
 */
export function flagUnseenDescendants(
  store: RecordStore,
  serverTombstones: RecordReference[],
): Promise<void> {
  return store.writeRecords(() => {
    const deletedIds = serverTombstones
      .filter((reference) => isPendingDeletion(store.getStoredRecord(reference)))
      .map(({ id }) => id);
    return store
      .listDescendants(deletedIds)
      .filter(({ syncState }) => syncState === 'synced')
      .map((record) => ({
        ...record,
        syncState: 'rejected',
        rejection: { reason: 'parent_deleted', entity: record.entity },
      }));
  });
}

function isPendingDeletion(record: StoredRecord | undefined): boolean {
  return record?.syncState === 'pending' && record.entity === null;
}
