import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui/Text';
import { formatCountdown, getPauseRemainingSeconds } from '@/domain/sessions/countdown';
import { getCurrentPhase, type RunningSession } from '@/domain/sessions/runningSession';
import { useFormatters } from '@/hooks/app/useFormatters';
import { useSessionValue } from '@/hooks/sessions/useSessionValue';

export function PhaseCaption(): ReactNode {
  const { t } = useTranslation('sessions');
  const { formatDuration } = useFormatters();

  function describePhase(session: RunningSession): string {
    const pauseSeconds = getPauseRemainingSeconds(session);
    if (pauseSeconds !== null) return t('run.resumesIn', { countdown: formatCountdown(pauseSeconds) });
    if (session.pausedAt !== null) return t('run.paused');

    const { cycles, workMin, breakMin } = session;
    if (cycles === 1) return t('run.block', { duration: formatDuration(workMin) });
    const { kind, cycleIndex, isLast } = getCurrentPhase(session);
    if (kind === 'break') return t('run.break', { cycle: cycleIndex + 2, cycles });
    return t(isLast ? 'run.lastCycle' : 'run.cycle', { cycle: cycleIndex + 1, cycles, breakMin });
  }

  return (
    <Text color="onSurfaceVariant" className="text-center">
      {useSessionValue(describePhase)}
    </Text>
  );
}
