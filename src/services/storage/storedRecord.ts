import type { Entity, RecordReference, RecordType, TypedEntity } from '@/domain/records';

import { parseJson } from './parseJson';
import type { StorageEntry } from './userStorage';

export const RECORD_KEY_PREFIX = 'record/';
/** The `updatedAt` of a record of which the device knows no version. */
export const NO_VERSION = 0;
const SYNC_STATES = ['synced', 'pending', 'rejected'] as const;

export type RejectionReason = 'forbidden' | 'invalid' | 'parent_deleted' | 'corrupt';

/** A change that did not reach the account. It is kept until the student dismisses it. */
export interface Rejection {
  reason: RejectionReason;
  /** The content of the change. Null for a deletion and for a corrupt record. */
  entity: Entity | null;
  /** The stored text of a corrupt record. */
  unreadableText?: string;
}

export interface StoredRecord extends RecordReference {
  updatedAt: number;
  syncState: (typeof SYNC_STATES)[number];
  /** Null for a tombstone. */
  entity: Entity | null;
  rejection?: Rejection;
  /** The server's version is unknown, so the next pull starts from the first change. */
  needsRefetch?: boolean;
}

export type FlaggedRecord = StoredRecord & { rejection: Rejection };

export function getRecordKey({ type, id }: RecordReference): string {
  return `${RECORD_KEY_PREFIX}${type}/${id}`;
}

export function toTypedEntity(type: RecordType, entity: Entity): TypedEntity<RecordType> {
  return { type, entity } as TypedEntity<RecordType>;
}

/** Synced sessions and tombstones grow without bound and Home needs neither, so they load on demand. */
export function isLoadedAtLaunch(record: StoredRecord): boolean {
  if (record.syncState !== 'synced' || record.needsRefetch) return true;
  return record.entity !== null && record.type !== 'session';
}

/** Replaces a record whose server version is unknown, until a pull brings that version. */
export function createRefetchPlaceholder({ type, id }: RecordReference, rejection: Rejection): StoredRecord {
  return {
    type,
    id,
    updatedAt: NO_VERSION,
    syncState: 'rejected',
    entity: null,
    rejection,
    needsRefetch: true,
  };
}

export function serializeRecord(record: StoredRecord): StorageEntry {
  const { type, id, ...value } = record;
  return {
    key: getRecordKey({ type, id }),
    value: JSON.stringify(value),
    isLoadedAtLaunch: isLoadedAtLaunch(record),
  };
}

/** A value that cannot be read becomes a placeholder that keeps its text. */
export function parseRecord(key: string, text: string): { record: StoredRecord; isCorrupt: boolean } {
  const [, type, id] = key.split('/') as [string, RecordType, string];
  const record: StoredRecord = Object.assign({}, parseJson(text) as StoredRecord, { type, id });
  const isValid =
    Number.isSafeInteger(record.updatedAt) &&
    SYNC_STATES.includes(record.syncState) &&
    (record.entity === null || record.entity?.id === id);
  if (isValid) return { record, isCorrupt: false };

  const rejection: Rejection = { reason: 'corrupt', entity: null, unreadableText: text };
  return { record: createRefetchPlaceholder({ type, id }, rejection), isCorrupt: true };
}
