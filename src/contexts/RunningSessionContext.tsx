import { useEffect, useMemo, type PropsWithChildren, type ReactNode } from 'react';

import type { RunningSession } from '@/domain/sessions/runningSession';
import { createAlertScheduler } from '@/services/sessions/alertScheduler';
import { SessionRunner } from '@/services/sessions/sessionRunner';

import { useAccount } from './AccountContext';
import { createRequiredContext } from './createRequiredContext';
import { useServices } from './ServicesContext';

const STORAGE_KEY = 'runningSession';

const [RunningSessionContext, useSessionRunner] =
  createRequiredContext<SessionRunner>('RunningSessionContext');
export { useSessionRunner };

/** Reads only the running session, never the session history, so it adds nothing to the launch time. */
export function RunningSessionProvider({ children }: PropsWithChildren): ReactNode {
  const { clock, appState, createId, notifier } = useServices();
  const { store, localValues } = useAccount();

  const runner = useMemo(
    () =>
      new SessionRunner({
        clock,
        appState,
        createId,
        storedSession: localValues.get<RunningSession | null>(STORAGE_KEY) ?? null,
        persistSession: (session) => localValues.set(STORAGE_KEY, session),
        saveRecord: (record) => store.saveRecord('session', record),
        scheduleAlerts: createAlertScheduler(notifier),
      }),
    [clock, appState, createId, notifier, store, localValues],
  );
  useEffect(() => runner.connect(), [runner]);

  return <RunningSessionContext value={runner}>{children}</RunningSessionContext>;
}
