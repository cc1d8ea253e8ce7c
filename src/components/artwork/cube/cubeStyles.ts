import type { CubeStyleCode } from '@/domain/sessions/catalogue';

import { createStrokePaint, type Paint } from '../drawing';
import { createStarOutline, parseOutline, type Outline } from '../geometry';
import { palette } from '../palette';

/** An outline centred on a piece whose side is 1. It needs quarter-turn symmetry, as stickers store no rotation. */
interface StickerShape {
  outline: Outline;
  scale: number;
}

export interface CubeStyle {
  bodyColor: string;
  /** In the order of FACES: up, front, right, down, back, left. */
  faceColors: string[];
  sticker: StickerShape;
  /** Stickers are drawn as glowing outlines. */
  isOutlined?: boolean;
  detail?: StickerShape & { paint: Paint };
}

/** A square of half-side 1 with corners of `radius`. */
function createRoundedSquare(radius: number): Outline {
  const side = 2 - 2 * radius;
  return parseOutline(
    `m${radius - 1},-1 l${side},0 q${radius},0 ${radius},${radius} l0,${side} q0,${radius} ${-radius},${radius} ` +
      `l${-side},0 q${-radius},0 ${-radius},${-radius} l0,${-side} q0,${-radius} ${radius},${-radius} z`,
  );
}

const TILE = createRoundedSquare(0.36);
const SHARP_TILE = createRoundedSquare(0.1);
const PEBBLE = createRoundedSquare(0.8);
const DISC = parseOutline(
  'm0,-1 c0.55,0 1,0.45 1,1 c0,0.55 -0.45,1 -1,1 c-0.55,0 -1,-0.45 -1,-1 c0,-0.55 0.45,-1 1,-1 z',
);
const OCTAGON = parseOutline('m-0.5,-1 l1,0 l0.5,0.5 l0,1 l-0.5,0.5 l-1,0 l-0.5,-0.5 l0,-1 z');
const CLOVER = parseOutline(
  'm0,-0.6 c0.6,-1 1.6,0 0.6,0.6 c1,0.6 0,1.6 -0.6,0.6 c-0.6,1 -1.6,0 -0.6,-0.6 c-1,-0.6 0,-1.6 0.6,-0.6 z',
);
const STANDARD_STICKER = { outline: TILE, scale: 0.43 };

function createHighlight(fillOpacity: number): Paint {
  return { fill: palette.white, fillOpacity };
}

export const CUBE_STYLES: Record<CubeStyleCode, CubeStyle> = {
  classic: {
    bodyColor: '#0D0C15',
    faceColors: [palette.yellow, palette.teal, palette.coral, '#F4F1FF', palette.blue, palette.violet],
    sticker: STANDARD_STICKER,
  },
  pastel: {
    bodyColor: '#7C6FA8',
    faceColors: ['#FFD3E4', '#CDBDFF', '#B5F0DC', '#FFF5C2', '#BFE2FF', '#FFCDB0'],
    sticker: { outline: PEBBLE, scale: 0.45 },
  },
  ocean: {
    bodyColor: '#07223F',
    faceColors: ['#9BE8FF', '#3E9BE6', '#22C7C0', '#F3FBFF', '#5560E8', '#F1DDAA'],
    sticker: STANDARD_STICKER,
    detail: {
      outline: DISC,
      scale: 0.19,
      paint: { ...createStrokePaint(palette.white, 1.3), strokeOpacity: 0.6 },
    },
  },
  sunset: {
    bodyColor: '#45164A',
    faceColors: ['#FFC75A', '#FF7F50', '#F0508F', '#FFE9C9', '#A45DE8', '#D93A3A'],
    sticker: { outline: SHARP_TILE, scale: 0.46 },
    detail: { outline: createStarOutline(8, 0.62), scale: 0.25, paint: createHighlight(0.4) },
  },
  forest: {
    bodyColor: '#173B2A',
    faceColors: ['#C4E36B', '#4CC583', '#E9A845', '#F2EBD0', '#3B9A9A', '#C9653F'],
    sticker: STANDARD_STICKER,
    detail: { outline: CLOVER, scale: 0.24, paint: { fill: '#173B2A', fillOpacity: 0.3 } },
  },
  neon: {
    bodyColor: '#07060D',
    faceColors: ['#F6FF4D', '#2BF5FF', '#FF4FD8', '#FFFFFF', '#62FF6B', '#FF8A3D'],
    sticker: { outline: TILE, scale: 0.35 },
    isOutlined: true,
  },
  candy: {
    bodyColor: '#FFDCEB',
    faceColors: ['#FF5C9E', '#38CFC0', '#B07BFF', '#FFC83D', '#54AEFF', '#FF8A5C'],
    sticker: { outline: DISC, scale: 0.43 },
    detail: { outline: DISC, scale: 0.14, paint: createHighlight(0.9) },
  },
  monochrome: {
    bodyColor: '#101014',
    faceColors: ['#FAFAFC', '#B4B6C2', '#7D8090', '#DADBE3', '#575966', '#383943'],
    sticker: { outline: SHARP_TILE, scale: 0.45 },
  },
  wood: {
    bodyColor: '#432817',
    faceColors: ['#EFCB96', '#CE9358', '#B06A3E', '#F8E8C8', '#80502F', '#B9A06A'],
    sticker: { outline: createRoundedSquare(0.2), scale: 0.465 },
    detail: {
      outline: PEBBLE,
      scale: 0.26,
      paint: { ...createStrokePaint('#432817', 1.2), strokeOpacity: 0.35 },
    },
  },
  galaxy: {
    bodyColor: '#0A0724',
    faceColors: ['#7A4DF0', '#2F4BD0', '#C23FB4', '#1C8FB5', '#3A2280', '#E8698C'],
    sticker: STANDARD_STICKER,
    detail: { outline: createStarOutline(4, 0.3), scale: 0.28, paint: { fill: '#FFF3C4' } },
  },
  ice: {
    bodyColor: '#D3EEFC',
    faceColors: ['#A9E2FA', '#6CC0F0', '#8FA8F5', '#CDF7EE', '#4690D6', '#C9BFFA'],
    sticker: { outline: OCTAGON, scale: 0.46 },
    detail: { outline: createStarOutline(4, 0.7), scale: 0.26, paint: createHighlight(0.55) },
  },
  gold: {
    bodyColor: '#7A5210',
    faceColors: ['#FFE48A', '#F5C242', '#EBA82C', '#F1F1F4', '#F0A98C', '#B9793A'],
    sticker: { outline: OCTAGON, scale: 0.46 },
    detail: { outline: OCTAGON, scale: 0.27, paint: createHighlight(0.38) },
  },
  belgian: {
    bodyColor: '#F1E9D8',
    faceColors: ['#FDDA24', '#26242B', '#EF3340', '#FFFFFF', '#D99A4E', '#7A4326'],
    sticker: { outline: TILE, scale: 0.45 },
  },
};
