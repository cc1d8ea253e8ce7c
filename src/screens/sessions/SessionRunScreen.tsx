import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';

import { RunView } from '@/components/sessions/run/RunView';
import { ThemeScope } from '@/components/ui/ThemeScope';
import { useSessionExit } from '@/hooks/sessions/useSessionExit';
import { useRunnerValue } from '@/hooks/sessions/useSessionValue';

export function SessionRunScreen(): ReactNode {
  useSessionExit();
  const hasSession = useRunnerValue(({ session }) => session !== null);
  return (
    <ThemeScope name="dark">
      <StatusBar style="light" />
      {hasSession && <RunView />}
    </ThemeScope>
  );
}
