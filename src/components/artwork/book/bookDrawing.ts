import { createStrokePaint, type Drawing, type LayerShape, type Paint } from '../drawing';
import { tracePolyline, type Point } from '../geometry';
import { palette } from '../palette';

const PAGE_COUNT = 48;
const PAGE_WIDTH = 80;
const STACK_HEIGHT = 22;
const SEGMENT_COUNT = 16;
/** Between two turns the next page stays lifted by this part of a turn. */
const RESTING_TURN_PHASE = 0.36;

/** A page's cross-section from the spine to its edge, as (distance from the spine, height) pairs. */
type Profile = Point[];

/** A page lying on a stack of `height`; `side` is 1 on the right and -1 on the left. */
function createRestingProfile(side: number, height: number): Profile {
  'worklet';
  return Array.from({ length: SEGMENT_COUNT + 1 }, (_, index): Point => {
    const ratio = index / SEGMENT_COUNT;
    const arch = 11 * Math.sin(Math.PI * ratio ** 0.6);
    return [side * ratio * (PAGE_WIDTH - height * 0.25), arch + height * (1 - (1 - ratio) ** 4)];
  });
}

/** Swings each point about the spine. Points near the edge lag, which curls the page. */
function createTurningProfile(right: Profile, left: Profile, phase: number): Profile {
  'worklet';
  return right.map(([startX, startZ], index): Point => {
    const [endX, endZ] = left[index]!;
    const localPhase = phase - 0.13 * Math.sin(phase * Math.PI) * (index / SEGMENT_COUNT - 0.4);
    const startAngle = Math.atan2(startZ, startX);
    const angle = startAngle + (Math.atan2(endZ, endX) - startAngle) * localPhase;
    const radius = Math.hypot(startX, startZ) * (1 - phase) + Math.hypot(endX, endZ) * phase;
    return [radius * Math.cos(angle), radius * Math.sin(angle)];
  });
}

/** Projects `profile` at `depth`, which runs from 0 at the top of the page to 1 at its bottom. */
function projectRow(profile: Profile, depth: number): Point[] {
  'worklet';
  return profile.map(([x, z]) => [100 + x * (0.88 + 0.14 * depth), 74 + depth * 84 - z * 0.72]);
}

function traceBand(profile: Profile, startDepth: number, endDepth: number): string {
  'worklet';
  return `${tracePolyline([...projectRow(profile, startDepth), ...projectRow(profile, endDepth).reverse()])}Z`;
}

/** Returns the paper, the text, the picture and the gutter shade. `pageNumber` varies the layout. */
function drawPage(profile: Profile, pageNumber: number): LayerShape[] {
  'worklet';
  const pictureRow = [0, 3, -9, 1, 4, -9, 2][pageNumber % 7]!;
  const lines = [0, 1, 2, 3, 4, 5]
    .filter((row) => row !== pictureRow && row !== pictureRow + 1)
    .map((row) => projectRow(profile.slice(3, (row + pageNumber) % 3 === 0 ? 11 : 15), 0.17 + row * 0.135))
    .map(tracePolyline);
  const pictureDepth = 0.15 + pictureRow * 0.135;
  return [
    { d: traceBand(profile, 0, 1) },
    { d: lines.join('') },
    { d: pictureRow < 0 ? '' : traceBand(profile.slice(3, 15), pictureDepth, pictureDepth + 0.17) },
    { d: traceBand(profile.slice(0, 2), 0, 1), opacity: 0.07 },
  ];
}

/** Returns the block of pages of `height` and the lines of its sheets. */
function drawStack(side: number, height: number): LayerShape[] {
  'worklet';
  const top = createRestingProfile(side, height);
  const corner: Profile = [[side * (PAGE_WIDTH + 2), -3]];
  const block = [
    ...projectRow(top, 0),
    ...projectRow(corner, 0),
    ...projectRow(corner, 1),
    ...projectRow([[0, -3]], 1),
  ];
  const sheets = [0, 5, 10, 15]
    .filter((sheetHeight) => sheetHeight < height - 2)
    .map((sheetHeight) => tracePolyline(projectRow(createRestingProfile(side, sheetHeight), 1)));
  return [{ d: `${tracePolyline(block)}Z` }, { d: sheets.join('') }];
}

function computeFrame(progress: number): LayerShape[] {
  'worklet';
  const position = Math.min(PAGE_COUNT, progress * PAGE_COUNT + RESTING_TURN_PHASE);
  const turnedCount = Math.floor(position);
  const phase = position - turnedCount;
  const leftHeight = progress * STACK_HEIGHT;
  const left = createRestingProfile(-1, leftHeight);
  const right = createRestingProfile(1, STACK_HEIGHT - leftHeight);
  const turningPage = drawPage(
    createTurningProfile(right, left, phase),
    2 * turnedCount + (phase < 0.5 ? 1 : 2),
  );
  return [
    ...drawStack(-1, leftHeight),
    ...drawStack(1, STACK_HEIGHT - leftHeight),
    ...drawPage(left, 2 * turnedCount),
    ...drawPage(right, 2 * turnedCount + 3),
    {
      d: traceBand((phase < 0.5 ? right : left).slice(0, 3 + Math.round(40 * Math.abs(phase - 0.5))), 0, 1),
      opacity: 0.09 * Math.sin(phase * Math.PI),
    },
    ...turningPage,
  ];
}

function listPagePaints(paperColor: string): Paint[] {
  return [
    { ...createStrokePaint(palette.paperShade, 0.8), fill: paperColor },
    createStrokePaint(palette.pencil, 2.4),
    { ...createStrokePaint(palette.teal, 3), fill: palette.teal },
    { fill: palette.ink },
  ];
}

const STACK_PAINTS = [{ fill: palette.paperShade }, createStrokePaint(palette.pencil, 0.7)];

export const BOOK_DRAWING: Drawing = {
  paints: [
    ...STACK_PAINTS,
    ...STACK_PAINTS,
    ...listPagePaints(palette.paper),
    ...listPagePaints(palette.paper),
    { fill: palette.ink },
    ...listPagePaints(palette.white),
  ],
  computeFrame,
  stepCount: PAGE_COUNT,
};
