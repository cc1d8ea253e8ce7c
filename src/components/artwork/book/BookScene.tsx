import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { ArtworkStage, type Motion } from '../ArtworkStage';
import { createStrokePaint, type SceneProps } from '../drawing';
import { palette } from '../palette';
import { ProgressLayers } from '../ProgressLayers';
import { GroundShadow, Sparkle } from '../shapes';
import { BOOK_DRAWING } from './bookDrawing';

const TWINKLE: Motion = {
  durationMs: 5000,
  computeStyle: (phase, size) => {
    'worklet';
    const wave = Math.sin(phase * 2 * Math.PI);
    return { opacity: 0.65 + 0.35 * wave, transform: [{ translateY: -wave * size * 0.015 }] };
  },
};

export function BookScene({ size, ...playback }: SceneProps): ReactElement {
  const sparkles = (
    <>
      <Sparkle x={44} y={36} color={palette.yellow} />
      <Sparkle x={68} y={20} color={palette.lilac} scale={0.55} />
      <Sparkle x={172} y={34} color={palette.lilac} scale={0.7} />
    </>
  );
  return (
    <ArtworkStage size={size} isAnimated={playback.isAnimated} motion={TWINKLE} moving={sparkles}>
      <GroundShadow y={174} radius={84} />
      <Path
        d="M23 77H177L190 165H114Q100 174 86 165H10Z"
        {...createStrokePaint(palette.purple, 7)}
        fill={palette.purple}
      />
      <Path d="M124 156h13l2 32l-7-6l-6 7z" fill={palette.coral} />
      <ProgressLayers drawing={BOOK_DRAWING} {...playback} />
    </ArtworkStage>
  );
}
