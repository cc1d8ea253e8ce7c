import type { StoredRecord } from '@/services/storage/storedRecord';

const MAX_BATCH_RECORD_COUNT = 500;
/** Far under the server's limit on the body size, so that a batch fits the timeout on a slow network. */
const MAX_BATCH_CHARACTER_COUNT = 300_000;

/** Splits records into requests that respect the server's limits, keeping their order. */
export function splitIntoBatches(records: StoredRecord[]): StoredRecord[][] {
  const batches: StoredRecord[][] = [];
  let characterCount = 0;
  for (const record of records) {
    const recordLength = JSON.stringify(record.entity).length;
    const batch = batches.at(-1);
    characterCount += recordLength;
    if (batch && batch.length < MAX_BATCH_RECORD_COUNT && characterCount <= MAX_BATCH_CHARACTER_COUNT) {
      batch.push(record);
    } else {
      batches.push([record]);
      characterCount = recordLength;
    }
  }
  return batches;
}
