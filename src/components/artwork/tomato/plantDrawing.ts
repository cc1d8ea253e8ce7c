import { createStrokePaint, type Drawing, type LayerShape } from '../drawing';
import {
  createStarOutline,
  formatPoint,
  getPhase,
  parseOutline,
  placeOutline,
  traceBlossom,
  traceCircle,
  traceEllipse,
  tracePolyline,
  type Point,
} from '../geometry';
import { palette } from '../palette';

export const SOIL_Y = 146;
const STEM_HEIGHT = 116;
/** The progress at which the stem reaches its full height. */
const FULL_HEIGHT_PROGRESS = 0.56;
const SEEDLING_HEIGHT_RATIO = 0.14;

// A lobed leaf of length 1 that points along the x axis, and its shaded half.
const LOWER_EDGE = 'q0.1,0.3 0.36,0.29 l-0.01,-0.08 q0.16,0.1 0.31,0.01 l-0.02,-0.07 q0.22,0.02 0.36,-0.15';
const UPPER_EDGE =
  'q-0.14,-0.17 -0.36,-0.15 l0.02,-0.07 q-0.15,-0.09 -0.31,0.01 l0.01,-0.08 q-0.26,-0.01 -0.36,0.29';
const LEAF = parseOutline(`m0,0 ${LOWER_EDGE} ${UPPER_EDGE} z`);
const HALF_LEAF = parseOutline(`m0,0 ${LOWER_EDGE} z`);
const CALYX = createStarOutline(5, 0.38);

/** `heightRatio` locates the leaf on the stem; `degrees` is its direction, clockwise from the right. */
const LEAVES = [
  { heightRatio: 0.1, degrees: -18, length: 30 },
  { heightRatio: 0.1, degrees: -162, length: 30 },
  { heightRatio: 0.32, degrees: -26, length: 52 },
  { heightRatio: 0.46, degrees: -158, length: 54 },
  { heightRatio: 0.64, degrees: -30, length: 48 },
  { heightRatio: 0.78, degrees: -150, length: 42 },
  { heightRatio: 1, degrees: -42, length: 30 },
  { heightRatio: 1, degrees: -128, length: 26 },
];

/** `offset` is the fruit's centre relative to the stem; `delay` staggers its stages, in progress. */
const FRUITS = [
  { heightRatio: 0.38, offset: [-33, 12], radius: 14, delay: 0 },
  { heightRatio: 0.56, offset: [36, 17], radius: 15, delay: 0.025 },
  { heightRatio: 0.72, offset: [-25, 12], radius: 11.5, delay: 0.05 },
  { heightRatio: 0.88, offset: [27, 10], radius: 10.5, delay: 0.075 },
] as const;

function getStemPoint(heightRatio: number): Point {
  'worklet';
  return [100 + 5 * Math.sin(heightRatio * 7), SOIL_Y - heightRatio * STEM_HEIGHT];
}

function drawFoliage(progress: number): LayerShape[] {
  'worklet';
  const growth = getPhase(progress, 0, FULL_HEIGHT_PROGRESS);
  const stemRatio = SEEDLING_HEIGHT_RATIO + (1 - SEEDLING_HEIGHT_RATIO) * growth;
  const stem = Array.from({ length: 21 }, (_, index) => getStemPoint((stemRatio * index) / 20));
  const leaves = LEAVES.map(({ heightRatio, degrees, length }) => {
    // The top pair rides on the growing tip; the others open once the tip has passed them.
    const opening =
      heightRatio === 1 ? 0.7 + 0.3 * growth : getPhase(growth, heightRatio - 0.1, heightRatio + 0.2);
    return { origin: getStemPoint(Math.min(heightRatio, stemRatio)), scale: length * opening, degrees };
  });
  return [
    { d: tracePolyline(stem) },
    ...[LEAF, HALF_LEAF].map((outline) => ({
      d: leaves.map(({ origin, scale, degrees }) => placeOutline(outline, origin, scale, degrees)).join(''),
    })),
  ];
}

function drawFruit(
  { heightRatio, offset, radius, delay }: (typeof FRUITS)[number],
  progress: number,
): LayerShape[] {
  'worklet';
  const age = progress - delay;
  const budding = getPhase(age, 0.36, 0.46);
  const flowerRadius = 10 * getPhase(age, 0.42, 0.48) * (1 - getPhase(age, 0.6, 0.66));
  const size = radius * getPhase(age, 0.6, 0.76);
  const [stemX, stemY] = getStemPoint(heightRatio);
  const x = stemX + offset[0] * budding;
  const y = stemY + (offset[1] - radius) * budding;
  const stalk = `M${formatPoint(stemX, stemY)}Q${formatPoint((stemX + x) / 2, y - 10 * budding)} ${formatPoint(x, y)}`;
  const fruit = traceEllipse(x, y + size * 0.85, size, size * 0.92);
  return [
    { d: budding > 0 ? stalk : '' },
    { d: fruit },
    { d: fruit, opacity: getPhase(age, 0.72, 0.82) },
    { d: fruit, opacity: getPhase(age, 0.82, 0.92) },
    { d: traceCircle(x - size * 0.42, y + size * 0.62, size * 0.18), opacity: 0.6 },
    { d: placeOutline(CALYX, [x, y + 1], size * 0.58, 36) },
    { d: traceBlossom([x, y], flowerRadius) },
    { d: traceCircle(x, y, flowerRadius * 0.3) },
  ];
}

const FRUIT_PAINTS = [
  createStrokePaint(palette.greenShade, 2.4),
  { fill: '#B5DB6A' },
  { fill: '#FFAA45' },
  { fill: '#F2505A' },
  { fill: palette.white },
  { fill: '#2B8655' },
  { fill: '#FFDD55' },
  { fill: palette.clayShade },
];

export const PLANT_DRAWING: Drawing = {
  paints: [
    createStrokePaint(palette.greenShade, 4.5),
    { fill: palette.green },
    { fill: palette.greenShade },
    ...FRUITS.flatMap(() => FRUIT_PAINTS),
  ],
  computeFrame: (progress) => {
    'worklet';
    return [...drawFoliage(progress), ...FRUITS.flatMap((fruit) => drawFruit(fruit, progress))];
  },
};
