import { useSyncExternalStore } from 'react';

import { useAccount } from '@/contexts/AccountContext';
import type { SyncStatus } from '@/services/sync/syncClient';

import { useFlaggedRecordCount } from './useFlaggedRecords';

type SyncState = 'saved' | 'savedExceptFlagged' | 'waiting' | 'offline' | NonNullable<SyncStatus['failure']>;

interface SyncSummary extends Pick<SyncStatus, 'isSyncing' | 'lastSyncedAt'> {
  state: SyncState;
  pendingCount: number;
}

function getSyncState(
  { isOnline, failure }: SyncStatus,
  pendingCount: number,
  flaggedCount: number,
): SyncState {
  if (!isOnline && failure !== 'device') return 'offline';
  if (failure) return failure;
  if (pendingCount > 0) return 'waiting';
  return flaggedCount > 0 ? 'savedExceptFlagged' : 'saved';
}

export function useSyncSummary(): SyncSummary {
  const { store, syncClient } = useAccount();
  const status = useSyncExternalStore(syncClient.status.subscribe, syncClient.status.get);
  const pendingCount = useSyncExternalStore(store.subscribe, () => store.listPendingRecords().length);
  const flaggedCount = useFlaggedRecordCount();
  const { isSyncing, lastSyncedAt } = status;
  return { state: getSyncState(status, pendingCount, flaggedCount), pendingCount, isSyncing, lastSyncedAt };
}
