import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { AccountContext } from '@/contexts/AccountContext';
import type { User } from '@/domain/records';
import { useAccountReadiness } from '@/hooks/records/useAccountReadiness';
import type { AccountScope } from '@/services/auth/accountScope';

interface AccountGateProps {
  user: User;
  scope: AccountScope;
  children: ReactNode;
}

/** Provides the account to `children`, once its records and a rule set are on the device. */
export function AccountGate({ user, scope, children }: AccountGateProps): ReactElement {
  const { readiness } = useAccountReadiness(scope);
  const account = useMemo(() => ({ ...scope, user }), [scope, user]);

  if (readiness !== 'ready') return <ActivityIndicator />;
  return (
    <AccountContext value={account}>
      <PersistQueryClientProvider client={scope.queryClient} persistOptions={scope.persistOptions}>
        {children}
      </PersistQueryClientProvider>
    </AccountContext>
  );
}
