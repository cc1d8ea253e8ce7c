import { useEffect, useMemo, useState, useSyncExternalStore, type ReactElement, type ReactNode } from 'react';

import { AuthService, type AuthState } from '@/services/auth/authService';

import { createRequiredContext } from './createRequiredContext';
import { useServices } from './ServicesContext';

type Auth = { state: AuthState } & Pick<
  AuthService,
  'requestCode' | 'verifyCode' | 'signOut' | 'deleteAccount'
>;

const [AuthContext, useAuth] = createRequiredContext<Auth>('AuthContext');
export { useAuth };

export function AuthProvider({ children }: { children: ReactNode }): ReactElement {
  const services = useServices();
  const [service] = useState(() => new AuthService(services));
  const state = useSyncExternalStore(service.state.subscribe, service.state.get);

  useEffect(() => {
    void service.restore();
    return () => service.dispose();
  }, [service]);

  const auth = useMemo(() => {
    const { requestCode, verifyCode, signOut, deleteAccount } = service;
    return { state, requestCode, verifyCode, signOut, deleteAccount };
  }, [service, state]);
  return <AuthContext value={auth}>{children}</AuthContext>;
}
