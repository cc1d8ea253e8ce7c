import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SessionArtwork } from '@/components/artwork/SessionArtwork';
import { getCycleProgress, getFocusProgress } from '@/domain/sessions/runningSession';
import { useSessionValue } from '@/hooks/sessions/useSessionValue';

// Progress is rounded down to these steps, so that most ticks re-render neither the artwork nor the bars.
const ARTWORK_STEP_COUNT = 300;
const BAR_STEP_COUNT = 100;

function floorToStep(progress: number, stepCount: number): number {
  return Math.floor(progress * stepCount) / stepCount;
}

export function RunArtwork({ size }: { size: number }): ReactNode {
  const theme = useSessionValue((session) => session.theme);
  const styleCode = useSessionValue((session) => session.styleCode);
  const progress = useSessionValue((session) => floorToStep(getFocusProgress(session), ARTWORK_STEP_COUNT));
  return <SessionArtwork theme={theme} styleCode={styleCode} progress={progress} size={size} isAnimated />;
}

function CycleBar({ cycleIndex }: { cycleIndex: number }): ReactNode {
  const progress = useSessionValue((session) =>
    floorToStep(getCycleProgress(session, cycleIndex), BAR_STEP_COUNT),
  );
  return (
    <View className="h-1.5 flex-1 overflow-hidden rounded-full bg-glassBorder">
      <View className="h-full rounded-full bg-onSurface" style={{ width: `${progress * 100}%` }} />
    </View>
  );
}

/** Decorative: the caption above the bars names the cycle. */
export function CycleBars(): ReactNode {
  const cycles = useSessionValue((session) => session.cycles);
  return (
    <View aria-hidden className="flex-row gap-1.5 self-stretch px-5 pt-4">
      {Array.from({ length: cycles }, (_, cycleIndex) => (
        <CycleBar key={cycleIndex} cycleIndex={cycleIndex} />
      ))}
    </View>
  );
}
