import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useMemo, type PropsWithChildren, type ReactNode } from 'react';

import { LoadingState } from '@/components/ui/LoadingState';
import { OverlayHost } from '@/components/ui/OverlayHost';
import { AccountContext } from '@/contexts/AccountContext';
import type { User } from '@/domain/records';
import { useAccountReadiness } from '@/hooks/records/useAccountReadiness';
import { useProfileLanguageSync } from '@/hooks/settings/useProfileLanguageSync';
import type { AccountScope } from '@/services/auth/accountScope';

import { AccountDownloadState, AccountFailureState } from './AccountGateStates';

function ProfileLanguageSync(): ReactNode {
  useProfileLanguageSync();
  return null;
}

/** Provides the account to `children`, once its records and a rule set are on the device. */
export function AccountGate({
  user,
  scope,
  children,
}: PropsWithChildren<{ user: User; scope: AccountScope }>): ReactNode {
  const { readiness, retry } = useAccountReadiness(scope);
  const account = useMemo(() => ({ ...scope, user }), [scope, user]);

  if (readiness === 'opening') return <LoadingState />;
  if (readiness === 'downloading') return <AccountDownloadState />;
  if (readiness !== 'ready') {
    return (
      <OverlayHost>
        <AccountFailureState failure={readiness} onRetry={retry} />
      </OverlayHost>
    );
  }
  return (
    <AccountContext value={account}>
      <PersistQueryClientProvider client={scope.queryClient} persistOptions={scope.persistOptions}>
        {children}
        <ProfileLanguageSync />
      </PersistQueryClientProvider>
    </AccountContext>
  );
}
