import type { ReactElement } from 'react';
import { Ellipse, Path, Rect } from 'react-native-svg';

import { ArtworkStage, type Motion } from '../ArtworkStage';
import type { SceneProps } from '../drawing';
import { palette } from '../palette';
import { ProgressLayers } from '../ProgressLayers';
import { GroundShadow } from '../shapes';
import { PLANT_DRAWING, SOIL_Y } from './plantDrawing';

const SWAY: Motion = {
  durationMs: 7000,
  computeStyle: (phase, size) => {
    'worklet';
    const pivotOffset = (SOIL_Y / 200 - 0.5) * size;
    return {
      transform: [
        { translateY: pivotOffset },
        { rotate: `${(Math.sin(phase * 2 * Math.PI) * 2).toFixed(3)}deg` },
        { translateY: -pivotOffset },
      ],
    };
  },
};

export function TomatoScene({ size, ...playback }: SceneProps): ReactElement {
  return (
    <ArtworkStage
      size={size}
      isAnimated={playback.isAnimated}
      motion={SWAY}
      moving={<ProgressLayers drawing={PLANT_DRAWING} {...playback} />}
    >
      <GroundShadow y={191} radius={44} />
      <Ellipse cx={100} cy={SOIL_Y + 4} rx={31} ry={9} fill={palette.soil} />
      <Path d="M70 158h60l-6 29q-1 6-7 6H83q-6 0-7-6z" fill={palette.clayShade} />
      <Path d="M70 158h60l-2 9H72zM116 167h12l-4 20q-1 6-7 6h-6z" fill={palette.ink} opacity={0.13} />
      <Rect x={64} y={148} width={72} height={15} rx={5} fill={palette.clay} />
    </ArtworkStage>
  );
}
