import { useId, useMemo, type ReactElement } from 'react';
import { ClipPath, Defs, Ellipse, G, Path } from 'react-native-svg';

import { ArtworkStage, type Motion } from '../ArtworkStage';
import { createStrokePaint, type PlaybackProps, type SceneProps } from '../drawing';
import { getPhase, traceEllipse } from '../geometry';
import { palette } from '../palette';
import { ProgressLayers } from '../ProgressLayers';
import type { CupStyle, Decoration } from './cupStyles';
import {
  createLevelDrawing,
  createSurfaceDrawing,
  FORESHORTENING,
  WALL_THICKNESS,
  type Drink,
} from './drinkDrawing';
import { Garnish } from './Garnish';

const RISE: Motion = {
  durationMs: 4200,
  computeStyle: (phase, size) => {
    'worklet';
    return {
      opacity: Math.sqrt(Math.sin(phase * Math.PI)),
      transform: [
        { translateY: (0.4 - phase) * size * 0.09 },
        { translateX: Math.sin(phase * 2 * Math.PI) * size * 0.012 },
      ],
    };
  },
};

interface CupProps extends PlaybackProps {
  drink: Drink;
  cupStyle: CupStyle;
}

function Decorations({ items = [] }: { items?: Decoration[] }): ReactElement[] {
  return items.map((decoration) => <Path key={decoration.d} {...decoration} />);
}

function Cup({ drink, cupStyle, ...playback }: CupProps): ReactElement {
  const { shape, color, rimColor, handleColor = color, windowPath, isTransparent } = cupStyle;
  const { rimY, rimRadius } = shape;
  const clipId = useId();
  const surface = useMemo(() => createSurfaceDrawing(drink, shape), [drink, shape]);
  const level = useMemo(
    () => createLevelDrawing(drink, isTransparent ? 88 : 98, 160),
    [drink, isTransparent],
  );
  const openingRadius = rimRadius - WALL_THICKNESS / 2;
  const opening = traceEllipse(100, rimY, openingRadius, openingRadius * FORESHORTENING);

  return (
    <>
      <Defs>
        <ClipPath id={`${clipId}body`}>
          <Path d={shape.body} />
        </ClipPath>
        <ClipPath id={`${clipId}window`}>
          <Path d={windowPath ?? shape.body} />
        </ClipPath>
      </Defs>
      <Ellipse cx={100} cy={169} rx={78} ry={19} fill={cupStyle.saucerColor} />
      <Ellipse cx={103} cy={168} rx={50} ry={11} fill={palette.ink} opacity={0.22} />
      <Decorations items={cupStyle.attachments} />
      {shape.handle && <Path d={shape.handle} {...createStrokePaint(handleColor, isTransparent ? 6 : 9)} />}
      <Path d={shape.body} fill={color} opacity={isTransparent ? 0.4 : 1} />
      <G clipPath={`url(#${clipId}body)`}>
        <Decorations items={cupStyle.decorations} />
        <Path d="M132 60Q136 150 104 180H180V60Z" fill={palette.ink} opacity={0.12} />
      </G>
      <Path d={opening} fill={isTransparent ? color : '#EFE8D8'} opacity={isTransparent ? 0.25 : 1} />
      {!isTransparent && <ProgressLayers drawing={surface} {...playback} />}
      {windowPath && (
        <G clipPath={`url(#${clipId}window)`}>
          <ProgressLayers drawing={level} {...playback} />
        </G>
      )}
      <Path d={opening} {...createStrokePaint(rimColor, WALL_THICKNESS)} />
      {!cupStyle.decorations && (
        <Path
          d={`M${116 - rimRadius} 112q1 14 6 26`}
          {...createStrokePaint(palette.white, 5)}
          opacity={0.4}
        />
      )}
      <Garnish drink={drink} shape={shape} />
    </>
  );
}

export function CupScene({ size, ...cup }: SceneProps & CupProps): ReactElement {
  const steamOpacity = 0.85 * (1 - getPhase(cup.progress, 0.7, 1));
  const steam = (
    <Path
      transform={`translate(100 ${cup.cupStyle.shape.rimY - 26})`}
      d="M-20 0c-9-9 8-15 0-25M0-2c-11-11 11-19 0-32M20 0c-9-9 8-15 0-25"
      {...createStrokePaint(palette.steam, 5)}
      opacity={steamOpacity}
    />
  );
  return (
    <ArtworkStage size={size} isAnimated={cup.isAnimated} motion={RISE} moving={steam}>
      <Cup {...cup} />
    </ArtworkStage>
  );
}
