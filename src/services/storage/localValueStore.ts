import { createObservable } from '@/services/observable';

import { parseJson } from './parseJson';
import type { StorageEntry, UserStorage } from './userStorage';

const KEY_PREFIX = 'value/';
/** Marks caches and bookkeeping, as opposed to the student's own data. */
export const INTERNAL_KEY_PREFIX = 'internal/';
const UNREADABLE_TEXTS_KEY = 'unreadableTexts';
const NO_TEXTS: Record<string, string> = {};
/** Stands for `undefined`, which has no JSON form. */
const ABSENT_TEXT = '';

function serializeValue(key: string, value: unknown): StorageEntry {
  return { key: KEY_PREFIX + key, value: JSON.stringify(value) ?? ABSENT_TEXT, isLoadedAtLaunch: true };
}

/** JSON values that belong to one user and stay on this device. */
export class LocalValueStore {
  private readonly values = createObservable<Readonly<Record<string, unknown>>>({});
  readonly subscribe = this.values.subscribe;

  constructor(private readonly storage: UserStorage) {}

  /** An unreadable value becomes absent. Unless it is internal, its text goes to `getUnreadableTexts`. */
  async load(entries: Map<string, string>): Promise<void> {
    const values: Record<string, unknown> = {};
    const unreadableTexts: Record<string, string> = {};
    for (const [storageKey, text] of entries) {
      if (!storageKey.startsWith(KEY_PREFIX) || text === ABSENT_TEXT) continue;
      const key = storageKey.slice(KEY_PREFIX.length);
      values[key] = parseJson(text);
      if (values[key] === undefined && !key.startsWith(INTERNAL_KEY_PREFIX)) unreadableTexts[key] = text;
    }
    this.values.set(values);

    const unreadableKeys = Object.keys(unreadableTexts);
    if (unreadableKeys.length === 0) return;
    await this.storage.runExclusive(() =>
      this.write({
        ...Object.fromEntries(unreadableKeys.map((key) => [key, undefined])),
        [UNREADABLE_TEXTS_KEY]: { ...this.getUnreadableTexts(), ...unreadableTexts },
      }),
    );
  }

  get<Value>(key: string): Value | undefined {
    return this.values.get()[key] as Value | undefined;
  }

  getPersonalValues(): Record<string, unknown> {
    const entries = Object.entries(this.values.get());
    return Object.fromEntries(entries.filter(([key]) => !key.startsWith(INTERNAL_KEY_PREFIX)));
  }

  /** The stored text of each value that could not be read, by key, until it is dismissed. */
  getUnreadableTexts(): Record<string, string> {
    return this.get(UNREADABLE_TEXTS_KEY) ?? NO_TEXTS;
  }

  dismissUnreadableTexts(): Promise<void> {
    return this.set(UNREADABLE_TEXTS_KEY, undefined);
  }

  set(key: string, value: unknown): Promise<void> {
    return this.update(key, () => value);
  }

  /** `computeValue` runs after every earlier write, so concurrent updates do not overwrite each other. */
  update<Value>(key: string, computeValue: (current: Value | undefined) => Value): Promise<void> {
    return this.storage.runExclusive(async () => {
      const value = computeValue(this.get<Value>(key));
      if (value !== this.get(key)) await this.write({ [key]: value });
    });
  }

  private async write(values: Record<string, unknown>): Promise<void> {
    await this.storage.write(Object.entries(values).map(([key, value]) => serializeValue(key, value)));
    this.values.set({ ...this.values.get(), ...values });
  }
}
