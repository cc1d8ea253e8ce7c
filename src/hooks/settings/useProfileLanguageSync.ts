import { useEffect } from 'react';

import { useAccount } from '@/contexts/AccountContext';
import { usePreferences } from '@/contexts/PreferencesContext';
import { useLocalValue } from '@/hooks/records/useLocalValue';
import { useUpdateProfile } from '@/hooks/records/useProfile';
import type { Language } from '@/i18n';

/**
 * Copies the app's language to the profile, which sets the language of the server's e-mails.
 *
 * It writes once for each change on this device, so that two devices in different languages do not take
 * turns, and only right after a pull, so that it never overrides profile edits that it has not pulled.
 */
export function useProfileLanguageSync(): void {
  const { language } = usePreferences();
  const { store, syncClient } = useAccount();
  const updateProfile = useUpdateProfile();
  const [copiedLanguage, setCopiedLanguage] = useLocalValue<Language | null>('profileLanguage', null);

  useEffect(() => {
    if (copiedLanguage === language) return;

    async function copyLanguage(): Promise<void> {
      // Without a profile language, the server uses the one given at sign-in.
      const isKnownToServer = copiedLanguage === null && !store.list('profile')[0]?.language;
      if (!isKnownToServer) await updateProfile({ language });
      await setCopiedLanguage(language);
    }

    void syncClient.syncNow();
    // After a storage error, the next cycle tries again.
    return syncClient.completedCycleCount.subscribe(() => void copyLanguage().catch(() => undefined));
  }, [language, copiedLanguage, store, syncClient, updateProfile, setCopiedLanguage]);
}
