import type { ReactNode } from 'react';

import { AccountGate } from '@/components/settings/AccountGate';
import { LoadingState } from '@/components/ui/LoadingState';
import { useAuth } from '@/contexts/AuthContext';
import { RunningSessionProvider } from '@/contexts/RunningSessionContext';

import { RootNavigator } from './RootNavigator';
import { SignInNavigator } from './SignInNavigator';

export function AppNavigator(): ReactNode {
  const { state } = useAuth();
  if (state.status === 'loading') return <LoadingState />;
  if (state.status === 'signedOut') return <SignInNavigator state={state} />;
  return (
    <AccountGate user={state.user} scope={state.scope}>
      <RunningSessionProvider>
        <RootNavigator />
      </RunningSessionProvider>
    </AccountGate>
  );
}
