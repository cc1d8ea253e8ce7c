import { useSyncExternalStore } from 'react';

import { useAccount } from '@/contexts/AccountContext';
import type { FlaggedRecord } from '@/services/storage/storedRecord';

export function useFlaggedRecords(): FlaggedRecord[] {
  const { store } = useAccount();
  useSyncExternalStore(store.subscribe, store.revision.get);
  return store.listFlaggedRecords();
}

/** Unlike `useFlaggedRecords`, it causes no render when other records are written or loaded. */
export function useFlaggedRecordCount(): number {
  const { store } = useAccount();
  return useSyncExternalStore(store.subscribe, () => store.listFlaggedRecords().length);
}
