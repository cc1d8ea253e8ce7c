import { replaceEqualDeep } from '@tanstack/react-query';

import {
  getParentReference,
  type Entity,
  type RecordReference,
  type RecordType,
  type TypedEntity,
  type WritableRecordType,
} from '@/domain/records';
import { createObservable } from '@/services/observable';

import {
  getRecordKey,
  isLoadedAtLaunch,
  NO_VERSION,
  parseRecord,
  RECORD_KEY_PREFIX,
  serializeRecord,
  toTypedEntity,
  type FlaggedRecord,
  type StoredRecord,
} from './storedRecord';
import { splitKeys, type UserStorage } from './userStorage';

/**
 * The student's records on this device.
 *
 * Reads come from memory, which changes only after the storage write has succeeded. An entity keeps its
 * identity until its content changes, and so does the list of a type.
 */
export class RecordStore {
  private readonly recordsByType = new Map<RecordType, Map<string, StoredRecord>>();
  private readonly entityLists = new Map<RecordType, { id: string }[]>();
  private readonly unsyncedRecords = new Map<string, StoredRecord>();
  /** Changes with each write or load. */
  readonly revision = createObservable(0);
  /** Counts local edits, as opposed to changes made by synchronisation. */
  readonly editCount = createObservable(0);
  readonly subscribe = this.revision.subscribe;
  private hasLoadedHistory = false;

  constructor(
    private readonly storage: UserStorage,
    private readonly getServerTime: () => number,
  ) {}

  load(launchEntries: Map<string, string>): Promise<void> {
    return this.storage.runExclusive(() => this.loadEntries(launchEntries, true));
  }

  /** Loads the records that a launch skips. */
  loadHistory(): Promise<void> {
    return this.storage.runExclusive(async () => {
      if (this.hasLoadedHistory) return;
      const loadedKeys = new Set(this.listStoredRecords().map(getRecordKey));
      // Filtering and parsing one chunk at a time leaves the JavaScript thread free between reads.
      for (const chunk of splitKeys(await this.storage.listKeys())) {
        const keys = chunk.filter((key) => key.startsWith(RECORD_KEY_PREFIX) && !loadedKeys.has(key));
        if (keys.length > 0) await this.loadEntries(await this.storage.read(keys), false);
      }
      this.hasLoadedHistory = true;
    });
  }

  /** Whether `list(type)` is complete. */
  isLoaded(type: RecordType): boolean {
    return type !== 'session' || this.hasLoadedHistory;
  }

  /** The entities of a type, in no guaranteed order. The array is shared and must not be mutated. */
  list<Type extends RecordType>(type: Type): Entity<Type>[] {
    let entities = this.entityLists.get(type);
    if (!entities) {
      entities = [];
      for (const { entity } of this.getRecordMap(type).values()) if (entity) entities.push(entity);
      this.entityLists.set(type, entities);
    }
    return entities as Entity<Type>[];
  }

  getStoredRecord({ type, id }: RecordReference): StoredRecord | undefined {
    return this.getRecordMap(type).get(id);
  }

  listStoredRecords(): StoredRecord[] {
    return [...this.recordsByType.values()].flatMap((records) => [...records.values()]);
  }

  listPendingRecords(): StoredRecord[] {
    return [...this.unsyncedRecords.values()].filter((record) => record.syncState === 'pending');
  }

  listFlaggedRecords(): FlaggedRecord[] {
    return [...this.unsyncedRecords.values()].filter((record): record is FlaggedRecord => !!record.rejection);
  }

  listRecordsToRefetch(): StoredRecord[] {
    return [...this.unsyncedRecords.values()].filter((record) => record.needsRefetch);
  }

  /** The records under `parentIds`, at any depth, that are not deleted. */
  listDescendants(parentIds: string[]): StoredRecord[] {
    if (parentIds.length === 0) return [];
    const parentIdSet = new Set(parentIds);
    const children = this.listStoredRecords().filter(({ type, entity }) => {
      const parent = entity && getParentReference(toTypedEntity(type, entity));
      return parent && parentIdSet.has(parent.id);
    });
    return [...children, ...this.listDescendants(children.map(({ id }) => id))];
  }

  saveRecord<Type extends WritableRecordType>(type: Type, entity: Entity<Type>): Promise<void> {
    return this.saveRecords([{ type, entity } as TypedEntity]);
  }

  /** Writes all entities in one storage operation. A function is evaluated after every earlier write. */
  saveRecords(entities: TypedEntity[] | (() => TypedEntity[])): Promise<void> {
    return this.writeEdits(() => this.createUpserts(Array.isArray(entities) ? entities : entities()));
  }

  /**
   * Leaves a tombstone for the record and for each of its descendants.
   *
   * `updatedEntities` are saved in the same storage operation, and must not be among those descendants.
   */
  deleteRecord(type: WritableRecordType, id: string, updatedEntities: TypedEntity[] = []): Promise<void> {
    return this.writeEdits(() => [
      ...this.createUpserts(updatedEntities),
      ...[{ type, id }, ...this.listDescendants([id])].map((reference) => this.createEdit(reference, null)),
    ]);
  }

  dismissRejection(reference: RecordReference): Promise<void> {
    return this.writeRecords(() => {
      const record = this.getStoredRecord(reference);
      if (!record) return [];
      const syncState = record.syncState === 'pending' ? 'pending' : 'synced';
      return [{ ...record, syncState, rejection: undefined }];
    });
  }

  /** Writes what `computeRecords` returns. No other write happens between that call and this write. */
  writeRecords(computeRecords: () => StoredRecord[]): Promise<void> {
    return this.storage.runExclusive(async () => {
      const records = computeRecords();
      if (records.length === 0) return;
      await this.storage.write(records.map(serializeRecord));
      this.cacheRecords(records);
    });
  }

  private async writeEdits(computeEdits: () => StoredRecord[]): Promise<void> {
    await this.writeRecords(computeEdits);
    this.editCount.set(this.editCount.get() + 1);
  }

  private createUpserts(entities: TypedEntity[]): StoredRecord[] {
    return entities.flatMap(({ type, entity }) => {
      const currentEntity = this.getStoredRecord({ type, id: entity.id })?.entity;
      // A new stamp on unchanged content would override a real edit from another device.
      const isUnchanged = replaceEqualDeep(currentEntity, entity) === currentEntity;
      return isUnchanged ? [] : [this.createEdit({ type, id: entity.id }, entity)];
    });
  }

  private createEdit({ type, id }: RecordReference, entity: Entity | null): StoredRecord {
    const previous = this.getStoredRecord({ type, id });
    const updatedAt = Math.max(this.getServerTime(), (previous?.updatedAt ?? NO_VERSION) + 1);
    return { type, id, updatedAt, syncState: 'pending', entity, rejection: previous?.rejection };
  }

  /** Rewrites each record that is corrupt, or on the wrong side of the index after an interrupted write. */
  private async loadEntries(entries: Map<string, string>, isIndexed: boolean): Promise<void> {
    const results = [...entries]
      .filter(([key]) => key.startsWith(RECORD_KEY_PREFIX))
      .map(([key, text]) => parseRecord(key, text));
    const repairs = results
      .filter(({ record, isCorrupt }) => isCorrupt || isLoadedAtLaunch(record) !== isIndexed)
      .map(({ record }) => serializeRecord(record));
    if (repairs.length > 0) await this.storage.write(repairs);
    this.cacheRecords(results.map(({ record }) => record));
  }

  private cacheRecords(records: StoredRecord[]): void {
    for (const record of records) {
      const recordMap = this.getRecordMap(record.type);
      const previousEntity = recordMap.get(record.id)?.entity ?? null;
      const entity = previousEntity ? replaceEqualDeep(previousEntity, record.entity) : record.entity;
      const cachedRecord = entity === record.entity ? record : { ...record, entity };
      recordMap.set(record.id, cachedRecord);
      if (entity !== previousEntity) this.entityLists.delete(record.type);
      if (record.syncState !== 'synced' || record.needsRefetch) {
        this.unsyncedRecords.set(getRecordKey(record), cachedRecord);
      } else {
        this.unsyncedRecords.delete(getRecordKey(record));
      }
    }
    this.revision.set(this.revision.get() + 1);
  }

  private getRecordMap(type: RecordType): Map<string, StoredRecord> {
    const recordMap = this.recordsByType.get(type) ?? new Map<string, StoredRecord>();
    this.recordsByType.set(type, recordMap);
    return recordMap;
  }
}
