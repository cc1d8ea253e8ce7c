import { useEffect, useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';

/** Returns the seconds left and a restart function. Derived from the clock: timers stop in the background. */
export function useCountdown(initialSeconds: number): [number, (seconds: number) => void] {
  const { clock } = useServices();
  const [now, setNow] = useState(() => clock.now());
  const [endsAt, setEndsAt] = useState(now + initialSeconds * 1000);
  const remainingSeconds = Math.max(0, Math.ceil((endsAt - now) / 1000));
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) return;
    const interval = setInterval(() => setNow(clock.now()), 1000);
    return () => clearInterval(interval);
  }, [clock, isRunning]);

  function restartCountdown(seconds: number): void {
    const startedAt = clock.now();
    setNow(startedAt);
    setEndsAt(startedAt + seconds * 1000);
  }

  return [remainingSeconds, restartCountdown];
}
