import type { ReactElement } from 'react';
import { Ellipse, G, Path } from 'react-native-svg';

import { palette } from './palette';

interface PlacedShapeProps {
  x: number;
  y: number;
  color: string;
  scale?: number;
}

export function Sparkle({ x, y, color, scale = 1 }: PlacedShapeProps): ReactElement {
  return (
    <Path
      transform={`translate(${x} ${y}) scale(${scale})`}
      d="M0-8Q1.4-1.4 8 0Q1.4 1.4 0 8Q-1.4 1.4-8 0Q-1.4-1.4 0-8Z"
      fill={color}
    />
  );
}

/** A tuft of three leaves whose base is at (`x`, `y`). */
export function Sprout({ x, y, color, scale = 1 }: PlacedShapeProps): ReactElement {
  return (
    <G transform={`translate(${x} ${y}) scale(${scale})`} fill={color}>
      <Path d="M0 0C-7-8-6-20 1-27C7-19 6-8 0 0Z" />
      <Path d="M-1 0C-11-1-17-8-17-16C-8-15-2-9-1 0ZM1 0C10 0 16-5 17-13C9-13 3-8 1 0Z" opacity={0.75} />
    </G>
  );
}

export function GroundShadow({ y, radius }: { y: number; radius: number }): ReactElement {
  return <Ellipse cx={100} cy={y} rx={radius} ry={radius / 6} fill={palette.shadow} opacity={0.18} />;
}

/** Lines of handwriting; `d` is their path data. */
export function TextLines({ d, color = palette.pencil }: { d: string; color?: string }): ReactElement {
  return <Path d={d} stroke={color} strokeWidth={3.5} strokeLinecap="round" fill="none" />;
}

export function CheckMark({ x, y, color, scale = 1 }: PlacedShapeProps): ReactElement {
  return (
    <Path
      transform={`translate(${x} ${y}) scale(${scale})`}
      d="M-6 0L-2 4.5L6-4.5"
      stroke={color}
      strokeWidth={3.2}
      strokeLinecap="round"
      strokeLinejoin="round"
      fill="none"
    />
  );
}
