import type { ReactNode } from 'react';

import { SystemBars } from '@/components/app/SystemBars';
import { RunView } from '@/components/sessions/run/RunView';
import { ThemeScope } from '@/components/ui/ThemeScope';
import { useSessionExit } from '@/hooks/sessions/useSessionExit';
import { useRunnerValue } from '@/hooks/sessions/useSessionValue';

export function SessionRunScreen(): ReactNode {
  useSessionExit();
  const hasSession = useRunnerValue(({ session }) => session !== null);
  return (
    <ThemeScope name="dark">
      <SystemBars />
      {hasSession && <RunView />}
    </ThemeScope>
  );
}
