import { useSyncExternalStore } from 'react';

import { useAccount } from '@/contexts/AccountContext';
import type { SyncStatus } from '@/services/sync/syncClient';

export type SyncState = 'saved' | 'waiting' | 'offline' | NonNullable<SyncStatus['failure']>;

export interface SyncSummary extends Pick<SyncStatus, 'isSyncing' | 'lastSyncedAt'> {
  state: SyncState;
  pendingCount: number;
}

function getSyncState({ isOnline, failure }: SyncStatus, pendingCount: number): SyncState {
  if (!isOnline && failure !== 'device') return 'offline';
  return failure ?? (pendingCount > 0 ? 'waiting' : 'saved');
}

export function useSyncSummary(): SyncSummary {
  const { store, syncClient } = useAccount();
  const status = useSyncExternalStore(syncClient.status.subscribe, syncClient.status.get);
  const pendingCount = useSyncExternalStore(store.subscribe, () => store.listPendingRecords().length);
  const { isSyncing, lastSyncedAt } = status;
  return { state: getSyncState(status, pendingCount), pendingCount, isSyncing, lastSyncedAt };
}
