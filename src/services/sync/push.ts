import { getRecordDepth, type PushResponse } from '@/domain/records';
import { hasErrorCode, type ApiError } from '@/services/api/apiError';
import { unwrapResponse } from '@/services/api/client';
import { createRefetchPlaceholder, getRecordKey, type StoredRecord } from '@/services/storage/storedRecord';

import { splitIntoBatches } from './batches';
import { trackUnseenDescendants } from './cascade';
import { toChange, type SyncDependencies } from './changes';
import { readCheckpoint } from './checkpoint';
import { applyOutcome, findUneditedRecord, type Receipt } from './outcomes';

interface PushSummary {
  deferrals: Receipt[];
  /** Set if the account is full. The new records stay pending, and the others have been sent. */
  limitError: ApiError | null;
}

/** Returns the receipts of the deferred records. */
async function pushBatch(
  { api, store, localValues }: SyncDependencies,
  batch: StoredRecord[],
): Promise<Receipt[]> {
  const body = { changes: batch.map(toChange), cursor: readCheckpoint(localValues).cursor };
  let response: PushResponse;
  try {
    response = await unwrapResponse(api.POST('/sync', { body }));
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

/** A full account refuses a whole batch, and names its new records in `fields`. */
function omitNewRecords(batch: StoredRecord[], limitError: ApiError): StoredRecord[] {
  const refusedPaths = new Set(limitError.fields.map(({ path }) => path));
  return batch.filter((_, index) => !refusedPaths.has(`changes.${index}`));
}

async function pushRecords(
  dependencies: SyncDependencies,
  records: StoredRecord[],
  summary: PushSummary,
): Promise<void> {
  for (const batch of splitIntoBatches(records)) {
    // A superseded change of the previous batch may have put its record back under a deleted parent.
    await trackUnseenDescendants(dependencies);
    const deferrals = await pushBatch(dependencies, batch).catch((error: unknown) => {
      if (!hasErrorCode(error, 'limit_exceeded')) throw error;
      summary.limitError = error;
      const knownRecords = omitNewRecords(batch, error);
      return knownRecords.length > 0 ? pushBatch(dependencies, knownRecords) : [];
    });
    summary.deferrals.push(...deferrals);
  }
}

/** Sends upserts, parents first, then deletions, children first. */
export async function pushPendingChanges(dependencies: SyncDependencies): Promise<PushSummary> {
  const records = dependencies.store
    .listPendingRecords()
    .sort((left, right) => getRecordDepth(left.type) - getRecordDepth(right.type));
  const upserts = records.filter((record) => record.entity !== null);
  const deletions = records.filter((record) => record.entity === null).reverse();

  const summary: PushSummary = { deferrals: [], limitError: null };
  await pushRecords(dependencies, upserts, summary);
  // A deferred edit may move a record out of a parent whose deletion would otherwise remove it.
  const hasDeferredEdit = summary.deferrals.some(({ result }) => result.record?.data);
  if (!hasDeferredEdit) await pushRecords(dependencies, deletions, summary);
  return summary;
}
