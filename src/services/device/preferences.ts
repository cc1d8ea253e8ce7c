import type { Language } from '@/i18n';
import type { ThemeName } from '@/theme/tokens';

import type { KeyValueStorage } from './services';

/** Settings of the device, which apply before sign-in and to every account. */
export interface Preferences {
  language: Language | 'system';
  theme: ThemeName | 'system';
}

const PREFERENCES_KEY = 'preferences';
export const DEFAULT_PREFERENCES: Preferences = { language: 'system', theme: 'dark' };

/** Unreadable preferences give the defaults: they must not prevent the launch. */
export async function readPreferences(storage: KeyValueStorage): Promise<Preferences> {
  try {
    const storedPreferences = JSON.parse(
      (await storage.getItem(PREFERENCES_KEY)) ?? '{}',
    ) as Partial<Preferences>;
    return { ...DEFAULT_PREFERENCES, ...storedPreferences };
  } catch {
    return DEFAULT_PREFERENCES;
  }
}

export function writePreferences(storage: KeyValueStorage, preferences: Preferences): Promise<void> {
  return storage.setItem(PREFERENCES_KEY, JSON.stringify(preferences));
}
