import { useEffect, useState, useSyncExternalStore } from 'react';

import type { AccountScope } from '@/services/auth/accountScope';
import { NewerFormatError } from '@/services/storage/userStorage';
import { readCheckpoint } from '@/services/sync/checkpoint';
import { isAppUpdateRequired, readRuleSet } from '@/services/sync/ruleSet';

export type AccountFailure = 'offline' | 'unreachable' | 'storage' | 'updateRequired';
type Readiness = 'opening' | 'downloading' | 'ready' | AccountFailure;

function getDownloadState({ localValues, syncClient }: AccountScope): Readiness {
  const hasRuleSet = readRuleSet(localValues) !== undefined;
  if (hasRuleSet && readCheckpoint(localValues).hasCompletedPull) return 'ready';

  const { isOnline, failure } = syncClient.status.get();
  if (!hasRuleSet && isAppUpdateRequired(localValues)) return 'updateRequired';
  if (failure === 'server') return isOnline ? 'unreachable' : 'offline';
  return failure === 'device' ? 'storage' : 'downloading';
}

/** Opens the store and runs the sync client. `ready` means that the first pull and a rule set are stored. */
export function useAccountReadiness(scope: AccountScope): {
  readiness: Readiness;
  retry: () => Promise<void>;
} {
  const [openState, setOpenState] = useState<'opening' | 'open' | AccountFailure>('opening');
  const downloadState = useSyncExternalStore(scope.syncClient.status.subscribe, () =>
    getDownloadState(scope),
  );

  useEffect(() => {
    if (openState === 'opening') {
      scope.open().then(
        () => setOpenState('open'),
        (error: unknown) => setOpenState(error instanceof NewerFormatError ? 'updateRequired' : 'storage'),
      );
    }
    if (openState !== 'open') return;
    scope.syncClient.start();
    return () => scope.syncClient.stop();
  }, [scope, openState]);

  if (openState !== 'open')
    return { readiness: openState, retry: () => Promise.resolve(setOpenState('opening')) };
  return { readiness: downloadState, retry: () => scope.syncClient.refresh() };
}
