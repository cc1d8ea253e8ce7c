import { useEffect } from 'react';

import { usePreferences } from '@/contexts/PreferencesContext';
import { useLocalValue } from '@/hooks/records/useLocalValue';
import { useProfile, useUpdateProfile } from '@/hooks/records/useProfile';
import type { Language } from '@/i18n';

import { useSyncSummary } from './useSyncSummary';

/**
 * Copies the app's language to the profile, which sets the language of the server's e-mails.
 *
 * It writes once for each change on this device, so that two devices in different languages do not take
 * turns, and only while in sync, so that it never overrides profile edits that it has not pulled.
 */
export function useProfileLanguageSync(): void {
  const { language } = usePreferences();
  const profileLanguage = useProfile().language;
  const updateProfile = useUpdateProfile();
  const { state, lastSyncedAt } = useSyncSummary();
  const [copiedLanguage, setCopiedLanguage] = useLocalValue<Language | null>('profileLanguage', null);

  useEffect(() => {
    if (state !== 'saved' || lastSyncedAt === null || copiedLanguage === language) return;
    // Without a profile language, the server uses the one given at sign-in.
    const isKnownToServer = copiedLanguage === null && profileLanguage === null;
    const update = isKnownToServer ? Promise.resolve() : updateProfile({ language });
    // After a storage error, the next cycle runs this effect again.
    update.then(() => setCopiedLanguage(language)).catch(() => undefined);
  }, [state, lastSyncedAt, language, copiedLanguage, profileLanguage, updateProfile, setCopiedLanguage]);
}
