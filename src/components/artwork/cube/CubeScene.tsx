import { useMemo, type ReactElement } from 'react';

import { ArtworkStage, type Motion } from '../ArtworkStage';
import type { SceneProps } from '../drawing';
import { ProgressLayers } from '../ProgressLayers';
import { GroundShadow } from '../shapes';
import { createCubeDrawing } from './cubeDrawing';
import type { CubeStyle } from './cubeStyles';

const FLOAT: Motion = {
  durationMs: 6000,
  computeStyle: (phase, size) => {
    'worklet';
    return { transform: [{ translateY: Math.sin(phase * 2 * Math.PI) * size * 0.014 }] };
  },
};

export function CubeScene({
  cubeStyle,
  size,
  ...playback
}: SceneProps & { cubeStyle: CubeStyle }): ReactElement {
  const drawing = useMemo(() => createCubeDrawing(cubeStyle), [cubeStyle]);
  return (
    <ArtworkStage
      size={size}
      isAnimated={playback.isAnimated}
      motion={FLOAT}
      moving={<ProgressLayers drawing={drawing} {...playback} />}
    >
      <GroundShadow y={184} radius={62} />
    </ArtworkStage>
  );
}
