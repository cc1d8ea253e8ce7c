// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';

import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import * as en from './en';
import * as fr from './fr';

export type Language = 'fr' | 'en';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof fr;
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { fr: { ...fr }, en: { ...en } },
  lng: 'fr',
  fallbackLng: 'fr',
  defaultNS: 'common',
  initAsync: false,
  // Messages are rendered as text. Code that builds HTML escapes them itself.
  interpolation: { escapeValue: false },
});

/** Returns the first supported language among the phone's `languageCodes`, or French. */
export function selectLanguage(languageCodes: (string | null)[]): Language {
  return languageCodes.find((code) => code === 'fr' || code === 'en') ?? 'fr';
}
