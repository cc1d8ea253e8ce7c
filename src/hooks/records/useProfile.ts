import { useCallback } from 'react';

import { useAccount } from '@/contexts/AccountContext';
import { DEFAULT_PROFILE, type Profile } from '@/domain/records';

import { useRecords } from './useRecords';

export function useProfile(): Profile {
  return useRecords('profile')[0] ?? DEFAULT_PROFILE;
}

export function useUpdateProfile(): (fields: Partial<Omit<Profile, 'id'>>) => Promise<void> {
  const { store } = useAccount();
  return useCallback(
    (fields) =>
      store.saveRecords(() => [
        { type: 'profile', entity: { ...(store.list('profile')[0] ?? DEFAULT_PROFILE), ...fields } },
      ]),
    [store],
  );
}
