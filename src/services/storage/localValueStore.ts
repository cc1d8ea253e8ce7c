import { createObservable } from '@/services/observable';

import { parseJson } from './parseJson';
import type { UserStorage } from './userStorage';

const KEY_PREFIX = 'value/';
/** Marks caches and bookkeeping, as opposed to the student's own data. */
export const INTERNAL_KEY_PREFIX = 'internal/';

/** JSON values that belong to one user and stay on this device. An unreadable value counts as absent. */
export class LocalValueStore {
  private readonly values = createObservable<Readonly<Record<string, unknown>>>({});
  readonly subscribe = this.values.subscribe;

  constructor(private readonly storage: UserStorage) {}

  load(entries: Map<string, string>): void {
    const values = [...entries]
      .filter(([key]) => key.startsWith(KEY_PREFIX))
      .map(([key, text]) => [key.slice(KEY_PREFIX.length), parseJson(text)] as const);
    this.values.set(Object.fromEntries(values));
  }

  get<Value>(key: string): Value | undefined {
    return this.values.get()[key] as Value | undefined;
  }

  getPersonalValues(): Record<string, unknown> {
    const entries = Object.entries(this.values.get());
    return Object.fromEntries(entries.filter(([key]) => !key.startsWith(INTERNAL_KEY_PREFIX)));
  }

  set(key: string, value: unknown): Promise<void> {
    return this.update(key, () => value);
  }

  /** `computeValue` runs after every earlier write, so concurrent updates do not overwrite each other. */
  update<Value>(key: string, computeValue: (current: Value | undefined) => Value): Promise<void> {
    return this.storage.runExclusive(async () => {
      const value = computeValue(this.get<Value>(key));
      if (value === this.get(key)) return;
      await this.storage.write([
        { key: KEY_PREFIX + key, value: JSON.stringify(value) ?? '', isLoadedAtLaunch: true },
      ]);
      this.values.set({ ...this.values.get(), [key]: value });
    });
  }
}
