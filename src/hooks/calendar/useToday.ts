import { useCallback, useSyncExternalStore } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { toPlainDate, type PlainDate } from '@/domain/calendar/plainDate';

const CHECK_INTERVAL_MS = 60_000;

/** Returns the local day, and re-renders when it changes at midnight or during a stay in the background. */
export function useToday(): PlainDate {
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
  return useSyncExternalStore(subscribe, () => toPlainDate(clock.now()));
}
