import type { PushResult } from '@/domain/records';
import type { RecordStore } from '@/services/storage/recordStore';
import { NO_VERSION, type RejectionReason, type StoredRecord } from '@/services/storage/storedRecord';

import { fromChange } from './changes';

/** The server's answer for a record, with the version that was sent. */
export interface Receipt {
  sentRecord: StoredRecord;
  result: PushResult;
}

/** The stored record, unless it was edited after `sentRecord` was sent. */
export function findUneditedRecord(store: RecordStore, sentRecord: StoredRecord): StoredRecord | undefined {
  const record = store.getStoredRecord(sentRecord);
  return record?.syncState === 'pending' && record.updatedAt === sentRecord.updatedAt ? record : undefined;
}

export function rejectRecord(
  record: StoredRecord,
  result: PushResult,
  reason: RejectionReason,
): StoredRecord {
  const rejection = { reason, entity: record.entity };
  if (result.record) return fromChange(result.record, rejection);
  return { ...record, updatedAt: NO_VERSION, entity: null, syncState: 'rejected', rejection };
}

export function applyOutcome(record: StoredRecord, result: PushResult, serverTime: number): StoredRecord[] {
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
