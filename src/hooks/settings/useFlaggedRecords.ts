import { useSyncExternalStore } from 'react';

import { useAccount } from '@/contexts/AccountContext';
import type { FlaggedRecord } from '@/services/storage/storedRecord';

export function useFlaggedRecords(): FlaggedRecord[] {
  const { store } = useAccount();
  useSyncExternalStore(store.subscribe, store.revision.get);
  return store.listFlaggedRecords();
}
