import type { KeyValueStorage } from '@/services/device/services';

import { parseJson } from './parseJson';

const FORMAT_VERSION = 1;
const FORMAT_KEY = 'format';
const INDEX_KEY = 'index';
/** Keeps the index under Android's limit of 2 MB a value. Past it, a launch scans the keys. */
const MAX_INDEX_KEY_COUNT = 20_000;
const READ_CHUNK_SIZE = 250;

export class NewerFormatError extends Error {
  constructor(formatVersion: number) {
    super(`Stored formatVersion (${formatVersion}) exceeds the supported one (${FORMAT_VERSION})`);
  }
}

export interface StorageEntry {
  key: string;
  value: string;
  isLoadedAtLaunch: boolean;
}

/** AsyncStorage's `multiGet` takes time quadratic in its number of keys. */
export function splitKeys(keys: string[]): string[][] {
  return Array.from({ length: Math.ceil(keys.length / READ_CHUNK_SIZE) }, (_, index) =>
    keys.slice(index * READ_CHUNK_SIZE, (index + 1) * READ_CHUNK_SIZE),
  );
}

function isKeyList(value: unknown): value is string[] {
  return Array.isArray(value) && value.every((key) => typeof key === 'string');
}

/**
 * One user's part of the device storage.
 *
 * An index lists the keys to read at launch, so that a launch neither reads nor enumerates the rest.
 */
export class UserStorage {
  private readonly prefix: string;
  private launchKeys = new Set<string>();
  private lastTask: Promise<unknown> = Promise.resolve();
  private isClosed = false;

  constructor(
    private readonly storage: KeyValueStorage,
    userId: string,
  ) {
    this.prefix = `user/${userId}/`;
  }

  /** Returns the entries that were written with `isLoadedAtLaunch`. */
  open(): Promise<Map<string, string>> {
    return this.runExclusive(async () => {
      const header = await this.read([FORMAT_KEY, INDEX_KEY]);
      const formatVersion = Number(header.get(FORMAT_KEY));
      if (formatVersion > FORMAT_VERSION) throw new NewerFormatError(formatVersion);

      const index = parseJson(header.get(INDEX_KEY));
      this.launchKeys = isKeyList(index) ? new Set(index) : await this.rebuildIndex();
      return this.read([...this.launchKeys]);
    });
  }

  /** Runs tasks one at a time, in call order. `write` is only called from such a task. */
  runExclusive<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = this.lastTask.then(() => {
      if (this.isClosed) throw new Error(`Storage with prefix ${this.prefix} is closed`);
      return task();
    });
    this.lastTask = result.catch(() => undefined);
    return result;
  }

  async listKeys(): Promise<string[]> {
    const keys = await this.storage.getAllKeys();
    return keys.filter((key) => key.startsWith(this.prefix)).map((key) => key.slice(this.prefix.length));
  }

  async read(keys: string[]): Promise<Map<string, string>> {
    const values = new Map<string, string>();
    for (const chunk of splitKeys(keys)) {
      for (const [key, value] of await this.storage.multiGet(chunk.map((key) => this.prefix + key))) {
        if (value !== null) values.set(key.slice(this.prefix.length), value);
      }
    }
    return values;
  }

  async write(entries: StorageEntry[]): Promise<void> {
    const pairs = entries.map(({ key, value }): [string, string] => [this.prefix + key, value]);
    if (entries.every(({ key, isLoadedAtLaunch }) => this.launchKeys.has(key) === isLoadedAtLaunch)) {
      return this.storage.multiSet(pairs);
    }
    const launchKeys = new Set(this.launchKeys);
    for (const { key, isLoadedAtLaunch } of entries) {
      if (isLoadedAtLaunch) launchKeys.add(key);
      else launchKeys.delete(key);
    }
    // The index goes first: after an interrupted write, a key without a value is harmless.
    await this.storage.multiSet([this.serializeIndex(launchKeys), ...pairs]);
    this.launchKeys = launchKeys;
  }

  /** Finishes the queued tasks and rejects later ones. */
  async close(): Promise<void> {
    this.lastTask = this.lastTask.then(() => (this.isClosed = true));
    await this.lastTask;
  }

  async erase(): Promise<void> {
    await this.close();
    const keys = await this.listKeys();
    if (keys.length > 0) await this.storage.multiRemove(keys.map((key) => this.prefix + key));
  }

  /** Safe to repeat after an interruption: no key is removed before all are copied. */
  async moveTo(target: UserStorage): Promise<void> {
    const values = await this.read(await this.listKeys());
    if (values.size === 0) return;
    await this.storage.multiSet([...values].map(([key, value]) => [target.prefix + key, value]));
    await this.erase();
  }

  private async rebuildIndex(): Promise<Set<string>> {
    const keys = new Set(await this.listKeys());
    keys.delete(FORMAT_KEY);
    keys.delete(INDEX_KEY);
    await this.storage.multiSet([
      [this.prefix + FORMAT_KEY, String(FORMAT_VERSION)],
      this.serializeIndex(keys),
    ]);
    return keys;
  }

  private serializeIndex(keys: Set<string>): [string, string] {
    return [this.prefix + INDEX_KEY, JSON.stringify(keys.size > MAX_INDEX_KEY_COUNT ? null : [...keys])];
  }
}
