import type { Change, PushChange } from '@/domain/records';
import type { ApiClient } from '@/services/api/client';
import type { Clock } from '@/services/device/services';
import type { LocalValueStore } from '@/services/storage/localValueStore';
import type { RecordStore } from '@/services/storage/recordStore';
import type { Rejection, StoredRecord } from '@/services/storage/storedRecord';

export interface SyncDependencies {
  api: ApiClient;
  store: RecordStore;
  localValues: LocalValueStore;
  clock: Clock;
}

export function toChange({ type, id, updatedAt, entity }: StoredRecord): PushChange {
  const data = entity && Object.fromEntries(Object.entries(entity).filter(([field]) => field !== 'id'));
  return { type, id, updatedAt, data } as PushChange;
}

/** The local record for the server's version. A rejection stays attached until it is dismissed. */
export function fromChange({ type, id, updatedAt, data }: Change, rejection?: Rejection): StoredRecord {
  const entity = data && { ...data, id };
  return { type, id, updatedAt, entity, rejection, syncState: rejection ? 'rejected' : 'synced' };
}
