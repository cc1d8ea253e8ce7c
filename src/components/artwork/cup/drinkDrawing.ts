import { createStrokePaint, type Drawing } from '../drawing';
import { formatPoint, getPhase, parseOutline, projectOutline, traceEllipse } from '../geometry';
import type { CupShape } from './cupStyles';

export type Drink = 'tea' | 'coffee';

/** The ratio of the vertical to the horizontal radius of a horizontal circle, from the viewing angle. */
export const FORESHORTENING = 0.38;
export const WALL_THICKNESS = 4;

const DRINK_COLORS = {
  tea: { edge: '#EBA94E', surface: '#CF7F2A', motif: '#F5CE8A' },
  coffee: { edge: '#B9814F', surface: '#4F2C1A', motif: '#F3DFC0' },
};
const MOTIFS = {
  tea: parseOutline('m-1.5,0 q0.2,-0.9 1.3,-1.1 q-0.8,0.4 -0.9,1.2 z'),
  coffee: parseOutline('m0,1 c-1.9,-1.2 -0.8,-2.6 0,-1.5 c0.8,-1.1 1.9,0.3 0,1.5 z'),
};

/** The part of the opening that shows a surface lying `depth` below the rim: two ellipses intersected. */
function traceVisibleSurface(rimY: number, radius: number, depth: number): string {
  'worklet';
  const radiusY = radius * FORESHORTENING;
  if (depth >= 2 * radiusY) return '';
  const halfWidth = radius * Math.sqrt(1 - (depth / (2 * radiusY)) ** 2);
  const left = formatPoint(100 - halfWidth, rimY + depth / 2);
  const arc = `A${formatPoint(radius, radiusY)} 0 0 1 `;
  return `M${left}${arc}${formatPoint(100 + halfWidth, rimY + depth / 2)}${arc}${left}Z`;
}

/** The drink seen through the opening of an opaque cup. It leaves rings on the wall as it goes down. */
export function createSurfaceDrawing(drink: Drink, { rimY, rimRadius }: CupShape): Drawing {
  const colors = DRINK_COLORS[drink];
  const motif = MOTIFS[drink];
  const radius = rimRadius - WALL_THICKNESS;
  const radiusY = radius * FORESHORTENING;
  return {
    paints: [
      createStrokePaint(colors.edge, 0.8),
      { fill: colors.edge },
      { fill: colors.surface },
      { fill: colors.motif },
    ],
    computeFrame: (progress) => {
      'worklet';
      // The exponent makes the visible area, not the depth, shrink about linearly.
      const depth = 3 + progress ** 1.5 * (2 * radiusY - 3);
      const rings = [0.3, 0.8, 1.3]
        .filter((ratio) => ratio * radiusY < depth)
        // The first arc of a surface is its edge on the far wall.
        .map((ratio) =>
          traceVisibleSurface(rimY, radius, ratio * radiusY)
            .split('A', 2)
            .join('A'),
        );
      const motifSize = radius * 0.4 * (1 - progress ** 1.5);
      return [
        { d: rings.join(''), opacity: 0.45 },
        { d: traceVisibleSurface(rimY, radius, depth) },
        { d: traceVisibleSurface(rimY, radius, depth + 3) },
        {
          d: `M${formatPoint(100, rimY + depth / 2 + 2)}${projectOutline(motif, [motifSize, 0], [0, motifSize * 0.45])}`,
          opacity: 1 - getPhase(progress, 0.6, 0.8),
        },
      ];
    },
  };
}

/** The drink seen from the side, whose surface falls from `topY` to `bottomY`. The caller clips it. */
export function createLevelDrawing(drink: Drink, topY: number, bottomY: number): Drawing {
  const colors = DRINK_COLORS[drink];
  return {
    paints: [{ fill: colors.surface }, { fill: colors.edge }],
    computeFrame: (progress) => {
      'worklet';
      const y = topY + progress * (bottomY - topY);
      const radius = 38 - progress * 9;
      const opacity = 1 - getPhase(progress, 0.94, 1);
      return [
        { d: `M${formatPoint(50, y)}H150V180H50Z`, opacity },
        { d: traceEllipse(100, y, radius, radius * 0.3), opacity },
      ];
    },
  };
}
