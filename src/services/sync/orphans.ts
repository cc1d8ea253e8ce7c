import { getParentReference } from '@/domain/records';
import type { RecordStore } from '@/services/storage/recordStore';
import { toTypedEntity } from '@/services/storage/storedRecord';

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
