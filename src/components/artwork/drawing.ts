import type { PathProps } from 'react-native-svg';

export type Paint = Pick<
  PathProps,
  'fill' | 'fillOpacity' | 'stroke' | 'strokeWidth' | 'strokeOpacity' | 'strokeLinecap' | 'strokeLinejoin'
>;

export interface LayerShape {
  /** Path data, empty when the layer has nothing to show. */
  d: string;
  opacity?: number;
}

/** A stack of layers whose paint is fixed and whose shape depends on progress. */
export interface Drawing {
  paints: Paint[];
  /** A worklet that returns one shape for each entry of `paints`, for a progress from 0 to 1. */
  computeFrame: (progress: number) => LayerShape[];
  /** Set when the drawing must rest on whole steps, such as between two turns of a cube. */
  stepCount?: number;
}

export interface PlaybackProps {
  progress: number;
  isAnimated: boolean;
}

export interface SceneProps extends PlaybackProps {
  size: number;
}

export function createStrokePaint(stroke: string, strokeWidth: number): Paint {
  return { fill: 'none', stroke, strokeWidth, strokeLinecap: 'round', strokeLinejoin: 'round' };
}
