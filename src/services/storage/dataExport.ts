import type { Entity, RecordType } from '@/domain/records';

import type { LocalValueStore } from './localValueStore';
import type { RecordStore } from './recordStore';

/** Everything that the device holds about its user, unsent changes included. */
export async function collectDeviceData(store: RecordStore, localValues: LocalValueStore): Promise<object> {
  await store.loadHistory();
  const records: Partial<Record<RecordType, Entity[]>> = {};
  for (const { type, entity } of store.listStoredRecords()) if (entity) (records[type] ??= []).push(entity);
  return {
    records,
    flaggedChanges: store.listFlaggedRecords().map(({ type, id, rejection }) => ({ type, id, ...rejection })),
    deviceOnly: localValues.getPersonalValues(),
  };
}
