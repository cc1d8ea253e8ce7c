import { getParentReference, getRecordDepth, type PushResponse, type PushResult } from '@/domain/records';
import { hasErrorCode } from '@/services/api/apiError';
import { unwrapResponse } from '@/services/api/client';
import type { RecordStore } from '@/services/storage/recordStore';
import {
  createRefetchPlaceholder,
  getRecordKey,
  NO_VERSION,
  toTypedEntity,
  type RejectionReason,
  type StoredRecord,
} from '@/services/storage/storedRecord';

import { splitIntoBatches } from './batches';
import { fromChange, toChange, type SyncDependencies } from './changes';

/** The server's answer for a record, with the version that was sent. */
interface Receipt {
  sentRecord: StoredRecord;
  result: PushResult;
}

/** The stored record, unless it was edited after `sentRecord` was sent. */
function findUneditedRecord(store: RecordStore, sentRecord: StoredRecord): StoredRecord | undefined {
  const record = store.getStoredRecord(sentRecord);
  return record?.syncState === 'pending' && record.updatedAt === sentRecord.updatedAt ? record : undefined;
}

function rejectRecord(record: StoredRecord, result: PushResult, reason: RejectionReason): StoredRecord {
  const rejection = { reason, entity: record.entity };
  if (result.record) return fromChange(result.record, rejection);
  return { ...record, updatedAt: NO_VERSION, entity: null, syncState: 'rejected', rejection };
}

function applyOutcome(record: StoredRecord, result: PushResult, serverTime: number): StoredRecord[] {
  switch (result.outcome) {
    case 'applied':
      return [{ ...record, syncState: record.rejection ? 'rejected' : 'synced' }];
    case 'superseded':
      return result.record ? [fromChange(result.record, record.rejection)] : [];
    case 'deferred':
      if (result.reason !== 'clock_ahead') return [];
      // The stored version may itself be a few minutes ahead, and this edit must still follow it.
      return [{ ...record, updatedAt: Math.max(serverTime, (result.record?.updatedAt ?? NO_VERSION) + 1) }];
    case 'rejected':
      return [rejectRecord(record, result, result.reason as RejectionReason)];
  }
}

/** Returns the receipts of the deferred records. */
async function pushBatch({ api, store }: SyncDependencies, batch: StoredRecord[]): Promise<Receipt[]> {
  let response: PushResponse;
  try {
    response = await unwrapResponse(api.POST('/sync', { body: { changes: batch.map(toChange) } }));
  } catch (error) {
    if (!hasErrorCode(error, 'forbidden')) throw error;
    await store.writeRecords(() =>
      batch
        .filter((sentRecord) => findUneditedRecord(store, sentRecord))
        .map((record) => createRefetchPlaceholder(record, { reason: 'forbidden', entity: record.entity })),
    );
    return [];
  }

  const resultsByKey = new Map(response.results.map((result) => [getRecordKey(result), result]));
  const receipts = batch.flatMap((sentRecord) => {
    const result = resultsByKey.get(getRecordKey(sentRecord));
    return result ? [{ sentRecord, result }] : [];
  });
  await store.writeRecords(() =>
    receipts.flatMap(({ sentRecord, result }) => {
      const record = findUneditedRecord(store, sentRecord);
      return record ? applyOutcome(record, result, response.serverTime) : [];
    }),
  );
  return receipts.filter(({ result }) => result.outcome === 'deferred');
}

async function pushRecords(dependencies: SyncDependencies, records: StoredRecord[]): Promise<Receipt[]> {
  const deferrals: Receipt[] = [];
  for (const batch of splitIntoBatches(records)) deferrals.push(...(await pushBatch(dependencies, batch)));
  return deferrals;
}

/** Sends upserts, parents first, then deletions, children first. Returns the deferred records. */
export async function pushPendingChanges(dependencies: SyncDependencies): Promise<Receipt[]> {
  const records = dependencies.store
    .listPendingRecords()
    .sort((left, right) => getRecordDepth(left.type) - getRecordDepth(right.type));

  const deferrals = await pushRecords(
    dependencies,
    records.filter((record) => record.entity !== null),
  );
  // A deferred upsert may move a record out of a parent whose deletion would otherwise remove it.
  if (deferrals.length > 0) return deferrals;
  return pushRecords(dependencies, records.filter((record) => record.entity === null).reverse());
}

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
