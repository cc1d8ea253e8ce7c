import { createStrokePaint, type Drawing, type LayerShape, type Paint } from '../drawing';
import { formatPoint, projectOutline, tracePolyline, type Outline, type Point } from '../geometry';
import { palette } from '../palette';
import {
  FACELETS,
  FACES,
  listSolutionSteps,
  rotateVector,
  SOLVED_STATE,
  type Axis,
  type CubeState,
  type Vector,
} from './cubeModel';
import type { CubeStyle } from './cubeStyles';

const PIECE_SIZE = 28;
const CENTER: Point = [100, 94];
const UNIT_VECTORS: readonly Vector[] = [
  [1, 0, 0],
  [0, 1, 0],
  [0, 0, 1],
];

/** A rigid group of layers, from coordinate `start` to `end` on `axis`, rotated about that axis. */
interface Block {
  axis: Axis;
  start: number;
  end: number;
  quarterTurnCount: number;
}

/** Isometric projection for a viewer at (1, 1, 1), relative to the centre of the cube. */
function projectVector(vector: Vector, block: Block): Point {
  'worklet';
  const [x, y, z] = rotateVector(vector, block.axis, block.quarterTurnCount);
  return [(x - z) * 0.866 * PIECE_SIZE, ((x + z) / 2 - y) * PIECE_SIZE];
}

function projectPosition(position: Vector, block: Block): Point {
  'worklet';
  const [x, y] = projectVector(position, block);
  return [CENTER[0] + x, CENTER[1] + y];
}

/** The side of `block` that faces like `face`; an inner side is visible during a turn. */
function traceSide(block: Block, face: (typeof FACES)[number]): string {
  'worklet';
  const corners = [
    [-1, -1],
    [1, -1],
    [1, 1],
    [-1, 1],
  ].map((signs) => {
    const [x = 0, y = 0, z = 0] = [0, 1, 2].map((axis) => {
      const sign = axis === face.axis ? face.layer : (signs[(axis - face.axis + 2) % 3] ?? 0);
      if (axis !== block.axis) return sign * 1.5;
      return sign > 0 ? block.end + 0.5 : block.start - 0.5;
    });
    return projectPosition([x, y, z], block);
  });
  return `${tracePolyline(corners)}Z`;
}

function projectSticker(shape: { outline: Outline; scale: number }, block: Block, faceAxis: Axis): string {
  'worklet';
  const [xAxis, yAxis] = [1, 2].map((offset): Point => {
    const [x, y] = projectVector(UNIT_VECTORS[(faceAxis + offset) % 3]!, block);
    return [x * shape.scale, y * shape.scale];
  });
  return projectOutline(shape.outline, xAxis!, yAxis!);
}

/** Returns the body, six sticker colours, the sticker details and one shade for each axis. */
function drawBlock(block: Block, state: CubeState, style: CubeStyle): LayerShape[] {
  'worklet';
  const body = { d: '' };
  const details = { d: '' };
  const colors = FACES.map(() => ({ d: '' }));
  const shades = UNIT_VECTORS.map(() => ({ d: '', opacity: 0 }));

  FACES.forEach((face, faceIndex) => {
    const [x, y, z] = rotateVector(face.normal, block.axis, block.quarterTurnCount);
    if (x + y + z < 0.001) return;
    body.d += traceSide(block, face);
    const shade = shades[face.axis]!;
    shade.opacity = Math.max(0, 0.07 + 0.1 * x - 0.07 * y - 0.03 * z);
    const sticker = projectSticker(style.sticker, block, face.axis);
    const detail = style.detail && projectSticker(style.detail, block, face.axis);

    FACELETS.forEach(({ position, normal, faceIndex: slotFaceIndex }, index) => {
      const layer = position[block.axis];
      if (slotFaceIndex !== faceIndex || layer < block.start || layer > block.end) return;
      const center = projectPosition(
        [position[0] + normal[0] / 2, position[1] + normal[1] / 2, position[2] + normal[2] / 2],
        block,
      );
      const origin = `M${formatPoint(center[0], center[1])}`;
      colors[state[index]!]!.d += origin + sticker;
      shade.d += origin + sticker;
      if (detail) details.d += origin + detail;
    });
  });
  return [body, ...colors, details, ...shades];
}

function listBlockPaints({ bodyColor, faceColors, isOutlined, detail }: CubeStyle): Paint[] {
  return [
    { ...createStrokePaint(bodyColor, 4), fill: bodyColor },
    ...faceColors.map((fill) =>
      isOutlined ? { ...createStrokePaint(fill, 2.2), fill, fillOpacity: 0.22 } : { fill },
    ),
    detail?.paint ?? {},
    ...UNIT_VECTORS.map(() => ({ fill: palette.ink })),
  ];
}

let cachedSteps: ReturnType<typeof listSolutionSteps> | undefined;

export function createCubeDrawing(style: CubeStyle): Drawing {
  // Computed on first use, to keep it out of the app's launch.
  const steps = (cachedSteps ??= listSolutionSteps());
  const blockPaints = listBlockPaints(style);

  function computeFrame(progress: number): LayerShape[] {
    'worklet';
    // The epsilon keeps a whole step from rounding down into the end of the previous turn.
    const stepIndex = Math.floor(progress * steps.length + 1e-6);
    const turnPhase = progress * steps.length - stepIndex;
    const step = steps[stepIndex];
    if (!step || turnPhase < 1e-6) {
      const state = step?.state ?? SOLVED_STATE;
      return [
        ...drawBlock({ axis: 0, start: -1, end: 1, quarterTurnCount: 0 }, state, style),
        ...blockPaints.map(() => ({ d: '' })),
      ];
    }
    // The viewer is on the positive side of every axis, so the block with the lower coordinates is behind.
    const { axis, layer } = step.move;
    const turn = step.move.quarterTurnCount * turnPhase;
    const farBlock = { axis, start: -1, end: layer > 0 ? 0 : -1, quarterTurnCount: layer > 0 ? 0 : turn };
    const nearBlock = { axis, start: farBlock.end + 1, end: 1, quarterTurnCount: layer > 0 ? turn : 0 };
    return [...drawBlock(farBlock, step.state, style), ...drawBlock(nearBlock, step.state, style)];
  }

  return { paints: [...blockPaints, ...blockPaints], computeFrame, stepCount: steps.length };
}
