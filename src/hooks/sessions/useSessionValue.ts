import { useSyncExternalStore } from 'react';

import { useSessionRunner } from '@/contexts/RunningSessionContext';
import type { RunningSession } from '@/domain/sessions/runningSession';
import type { RunnerState } from '@/services/sessions/sessionRunner';

/** Re-renders only when the selected value changes. `select` must return a primitive or a part of the state. */
export function useRunnerValue<Value>(select: (state: RunnerState) => Value): Value {
  const { state } = useSessionRunner();
  return useSyncExternalStore(state.subscribe, () => select(state.get()));
}

/** As `useRunnerValue`, for a component that is mounted only while a session exists. */
export function useSessionValue<Value>(select: (session: RunningSession) => Value): Value {
  return useRunnerValue(({ session }) => {
    if (!session) throw new Error('useSessionValue requires a running session, but session is null');
    return select(session);
  });
}
