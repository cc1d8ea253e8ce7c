import type { CupCode } from '@/domain/sessions/catalogue';

import { createStrokePaint, type Paint } from '../drawing';
import { createStarOutline, placeOutline, traceBlossom, traceCircle, type Point } from '../geometry';
import { palette } from '../palette';

export interface CupShape {
  rimY: number;
  rimRadius: number;
  body: string;
  handle?: string;
}

export type Decoration = Paint & { d: string };

export interface CupStyle {
  shape: CupShape;
  color: string;
  rimColor: string;
  saucerColor: string;
  handleColor?: string;
  /** Painted on the body and clipped to it. */
  decorations?: Decoration[];
  /** Drawn behind the cup, unclipped. */
  attachments?: Decoration[];
  /** The part of the body through which the drink shows. */
  windowPath?: string;
  isTransparent?: boolean;
}

const ROUND: CupShape = {
  rimY: 86,
  rimRadius: 54,
  body: 'M46 86C44 142 64 171 100 171S156 142 154 86Z',
  handle: 'M150 104C188 92 188 148 138 147',
};
const MUG: CupShape = {
  rimY: 78,
  rimRadius: 47,
  body: 'M53 78V155a47 17 0 0 0 94 0V78Z',
  handle: 'M144 102H156C182 102 182 146 156 146H144',
};
const FLARED: CupShape = {
  rimY: 92,
  rimRadius: 58,
  body: 'M42 92Q52 112 56 130Q62 156 84 162L79 169Q100 177 121 169L116 162Q138 156 144 130Q148 112 158 92Z',
  handle: 'M148 112C178 88 190 134 136 146',
};
const TUMBLER: CupShape = { rimY: 72, rimRadius: 43, body: 'M57 72L67 162a33 11 0 0 0 66 0L143 72Z' };
const BOWL: CupShape = {
  rimY: 96,
  rimRadius: 68,
  body: 'M32 96Q34 152 74 164V169Q100 178 126 169V164Q166 152 168 96Z',
};

/** Horizontal rings around the cup, each passing through the front at one of `frontYs`. */
function traceRings(...frontYs: number[]): string {
  return frontYs.map((y) => `M32 ${y - 26}Q100 ${y + 26} 168 ${y - 26}`).join('');
}

function traceEach(coordinates: string, trace: (point: Point) => string): string {
  return coordinates
    .split(' ')
    .map((pair) => pair.split(',').map(Number))
    .map(([x = 0, y = 0]) => trace([x, y]))
    .join('');
}

function traceDots(coordinates: string, radius: number): string {
  return traceEach(coordinates, ([x, y]) => traceCircle(x, y, radius));
}

const FLOWER_CENTERS = '70,126 104,142 134,122';
const STAR = createStarOutline(4, 0.35);

export const CUP_STYLES: Record<CupCode, CupStyle> = {
  classic: { shape: ROUND, color: palette.teal, rimColor: palette.paper, saucerColor: palette.tealShade },
  stoneware: {
    shape: MUG,
    color: '#C98F62',
    rimColor: '#C5DCD0',
    handleColor: '#86B3A3',
    saucerColor: '#8A5A3B',
    decorations: [
      {
        d: 'M50 70V112q6 16 13 6t13 8t14 4t14 6t14-6t14-4t18-14V70Z',
        fill: '#86B3A3',
      },
      { d: traceDots('64,144 76,158 88,149 102,163 114,152 128,157 136,141', 1.4), fill: '#6F452A' },
    ],
  },
  porcelain: {
    shape: FLARED,
    color: '#F2F5FF',
    rimColor: '#4466C9',
    handleColor: '#B9C6EE',
    saucerColor: '#B9C6EE',
    decorations: [
      { d: traceRings(120, 157), ...createStrokePaint('#4466C9', 2) },
      { d: traceEach('72,133 100,139 128,133', (point) => traceBlossom(point, 9)), fill: '#4466C9' },
      { d: traceDots('72,133 100,139 128,133', 2.2), fill: '#F2F5FF' },
    ],
  },
  enamel: {
    shape: MUG,
    color: '#E5484D',
    rimColor: '#27346B',
    saucerColor: '#3D4C91',
    decorations: [
      { d: 'M72 150l19-30l11 16l8-11l18 25q-28 9-56 0z', fill: palette.paper },
      { d: traceCircle(119, 114, 5), fill: palette.yellow },
      { d: traceRings(172), ...createStrokePaint('#27346B', 7) },
    ],
  },
  glass: {
    shape: { ...TUMBLER, handle: 'M142 98C174 94 172 144 138 142' },
    color: '#A8D4F0',
    rimColor: '#BFE2F8',
    saucerColor: '#6E93B5',
    windowPath: 'M61 66L71 158a29 9 0 0 0 58 0L139 66Q100 48 61 66Z',
    isTransparent: true,
  },
  striped: {
    shape: MUG,
    color: palette.paper,
    rimColor: palette.blue,
    handleColor: palette.blue,
    saucerColor: palette.coral,
    decorations: [{ d: traceRings(109, 128, 147, 166), ...createStrokePaint(palette.blueShade, 9) }],
  },
  dotted: {
    shape: ROUND,
    color: palette.coral,
    rimColor: palette.paper,
    saucerColor: palette.coralShade,
    decorations: [
      {
        d: traceDots('56,114 84,120 114,120 142,114 69,140 99,142 129,140 84,163 114,163', 6),
        fill: palette.paper,
      },
    ],
  },
  floral: {
    shape: FLARED,
    color: '#FFC9DA',
    rimColor: palette.paper,
    saucerColor: '#E58AAA',
    decorations: [
      { d: 'M76 134q14-4 18 10q-14 2-18-10zM112 136q2-14 16-10q-2 12-16 10z', fill: palette.greenShade },
      { d: traceEach(FLOWER_CENTERS, (point) => traceBlossom(point, 12)), fill: palette.white },
      { d: traceDots(FLOWER_CENTERS, 3.6), fill: palette.yellowShade },
    ],
  },
  travel: {
    shape: TUMBLER,
    color: palette.violet,
    rimColor: '#3A3560',
    saucerColor: palette.purpleShade,
    decorations: [
      { d: traceRings(92), ...createStrokePaint('#3A3560', 11) },
      { d: traceRings(134), ...createStrokePaint('#DDB083', 34) },
      { d: 'M104 110v46', ...createStrokePaint(palette.paper, 15) },
    ],
    windowPath: 'M99 110a5 5 0 0 1 10 0v46a5 5 0 0 1-10 0z',
  },
  bowl: {
    shape: BOWL,
    color: '#FF9F5A',
    rimColor: palette.paper,
    saucerColor: palette.clayShade,
    decorations: [
      {
        d: 'M34 118l12 16l12-6l10 15l11-8l10 13l11-11l11 11l10-13l11 8l10-15l12 6l12-16',
        ...createStrokePaint(palette.paper, 4),
      },
    ],
  },
  cat: {
    shape: ROUND,
    color: '#A9ABC4',
    rimColor: '#D9DAEA',
    saucerColor: '#F2A0B5',
    attachments: [
      { d: 'M49 84L50 50L78 68ZM151 84L150 50L122 68Z', ...createStrokePaint('#A9ABC4', 6), fill: '#F2A0B5' },
    ],
    decorations: [
      { d: traceDots('69,140 131,140', 6) + 'M95 135h10l-5 6z', fill: '#F2A0B5' },
      {
        d: 'M74 126q7 7 14 0M112 126q7 7 14 0M90 145q6 5 10-3q4 8 10 3M50 128l13 3M52 141l10-3M150 128l-13 3M148 141l-10-3',
        ...createStrokePaint('#33304F', 2.6),
      },
    ],
  },
  starry: {
    shape: MUG,
    color: '#3B3FA8',
    rimColor: palette.yellow,
    saucerColor: '#5B60CF',
    decorations: [
      { d: 'M106 114a18 18 0 1 0 13 27a15 15 0 0 1-13-27z', fill: palette.yellow },
      {
        d: traceEach('68,116 126,118 72,150 132,148', (point) => placeOutline(STAR, point, 6, 0)),
        fill: palette.paper,
      },
      { d: traceDots('84,106 62,134 112,160 138,104 92,160 138,133', 1.4), fill: palette.lilacTint },
    ],
  },
  gold: {
    shape: FLARED,
    color: '#F5C242',
    rimColor: '#FFEDB0',
    saucerColor: '#C48F1E',
    attachments: [{ d: 'M52 112C22 88 10 134 64 146', ...createStrokePaint('#F5C242', 9) }],
    decorations: [
      { d: traceRings(120), ...createStrokePaint('#FFEDB0', 3) },
      { d: placeOutline(createStarOutline(5, 0.48), [100, 141], 14, 0), fill: '#FFF8DE' },
    ],
  },
};
