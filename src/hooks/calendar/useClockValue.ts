import { useCallback, useSyncExternalStore } from 'react';

import { useServices } from '@/contexts/ServicesContext';

const CHECK_INTERVAL_MS = 60_000;

/** Returns `selectValue(now)`, checked each minute and on a return to the foreground. Re-renders on a change. */
export function useClockValue<Value extends string | number>(selectValue: (now: number) => Value): Value {
  const { clock, appState } = useServices();
  const subscribe = useCallback(
    (notify: () => void) => {
      const interval = setInterval(notify, CHECK_INTERVAL_MS);
      const unsubscribe = appState.subscribe(notify);
      return () => {
        clearInterval(interval);
        unsubscribe();
      };
    },
    [appState],
  );
  return useSyncExternalStore(subscribe, () => selectValue(clock.now()));
}
