import { useLocales } from 'expo-localization';
import { useEffect, useLayoutEffect, useMemo, useState, type PropsWithChildren, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { i18n, selectLanguage, type Language } from '@/i18n';
import {
  readPreferences,
  writePreferences,
  DEFAULT_PREFERENCES,
  type Preferences,
} from '@/services/device/preferences';
import type { ThemeName } from '@/theme/tokens';

import { createRequiredContext } from './createRequiredContext';
import { useServices } from './ServicesContext';

interface PreferencesValue {
  preferences: Preferences;
  updatePreferences: (changes: Partial<Preferences>) => Promise<void>;
  /** The language and theme in effect, with `system` resolved. */
  language: Language;
  themeName: ThemeName;
}

const [PreferencesContext, usePreferences] = createRequiredContext<PreferencesValue>('PreferencesContext');
export { usePreferences };

export function PreferencesProvider({ children }: PropsWithChildren): ReactNode {
  const { storage } = useServices();
  const [storedPreferences, setStoredPreferences] = useState<Preferences | null>(null);
  const systemLanguage = selectLanguage(useLocales().map((locale) => locale.languageCode));
  const systemThemeName = useColorScheme() === 'light' ? 'light' : 'dark';

  const preferences = storedPreferences ?? DEFAULT_PREFERENCES;
  const language = preferences.language === 'system' ? systemLanguage : preferences.language;
  const themeName = preferences.theme === 'system' ? systemThemeName : preferences.theme;

  useEffect(() => {
    void readPreferences(storage).then(setStoredPreferences);
  }, [storage]);

  useLayoutEffect(() => {
    void i18n.changeLanguage(language);
  }, [language]);

  const value = useMemo<PreferencesValue>(
    () => ({
      preferences,
      language,
      themeName,
      async updatePreferences(changes) {
        const nextPreferences = { ...preferences, ...changes };
        await writePreferences(storage, nextPreferences);
        setStoredPreferences(nextPreferences);
      },
    }),
    [preferences, language, themeName, storage],
  );

  return storedPreferences && <PreferencesContext value={value}>{children}</PreferencesContext>;
}
