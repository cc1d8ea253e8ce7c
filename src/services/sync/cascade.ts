// The server deletes a record with all its descendants, including those that another device has added since
// the student confirmed the deletion. This device flags them with their content when their tombstones arrive.
// The server defers the deletion until the device has pulled them all.
import type { Change } from '@/domain/records';
import { INTERNAL_KEY_PREFIX, type LocalValueStore } from '@/services/storage/localValueStore';
import type { StoredRecord } from '@/services/storage/storedRecord';

import type { SyncDependencies } from './changes';

const UNSEEN_IDS_KEY = `${INTERNAL_KEY_PREFIX}unseenDescendantIds`;

/**
 * A local deletion leaves no descendant, so any that is here was pulled since. Their ids are stored before the
 * push, because its response can be lost and their parents can be moved before the next pull.
 */
export async function trackUnseenDescendants({ store, localValues }: SyncDependencies): Promise<void> {
  const deletions = store.listPendingRecords().filter(({ entity }) => entity === null);
  const ids = store.listDescendants(deletions.map(({ id }) => id)).map(({ id }) => id);
  if (ids.length === 0) return;
  await localValues.update<string[]>(UNSEEN_IDS_KEY, (trackedIds = []) => [
    ...new Set([...trackedIds, ...ids]),
  ]);
}

/** Flags the tracked records whose tombstones are in `changes`. Call it before applying them. */
export function flagUnseenDescendants(
  { store, localValues }: SyncDependencies,
  changes: Change[],
): Promise<void> {
  const trackedIds = new Set(localValues.get<string[]>(UNSEEN_IDS_KEY));
  const tombstones = changes.filter(({ id, data }) => data === null && trackedIds.has(id));
  return store.writeRecords(() =>
    tombstones.flatMap((tombstone): StoredRecord[] => {
      const record = store.getStoredRecord(tombstone);
      if (record?.syncState !== 'synced' || !record.entity) return [];
      const { entity } = record;
      return [{ ...record, syncState: 'rejected', rejection: { reason: 'parent_deleted', entity } }];
    }),
  );
}

/** Call it once a complete pull has followed the last push. */
export function clearUnseenDescendants(localValues: LocalValueStore): Promise<void> {
  return localValues.set(UNSEEN_IDS_KEY, undefined);
}
