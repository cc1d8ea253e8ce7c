import type { ReactElement } from 'react';
import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import { palette } from '../palette';
import { GroundShadow, Sprout, TextLines } from '../shapes';

interface ClosedBookProps {
  x: number;
  y: number;
  width: number;
  color: string;
}

function ClosedBook({ x, y, width, color }: ClosedBookProps): ReactElement {
  return (
    <G transform={`translate(${x} ${y})`}>
      <Path d={`M13 0H${width}v5h-4v16h4v5H13A13 13 0 0 1 13 0z`} fill={color} />
      <Path d={`M15 5H${width - 3}v16H15a8 8 0 0 1 0-16z`} fill={palette.paper} />
      <Path d={`M26 11H${width - 3}M40 16H${width - 3}`} stroke={palette.paperShade} strokeWidth={1.8} />
    </G>
  );
}

/** A small cup whose base is centred on (`x`, `y`). */
function SmallCup({ x, y }: { x: number; y: number }): ReactElement {
  return (
    <G transform={`translate(${x} ${y})`}>
      <Circle cx={19} cy={-17} r={7.5} stroke={palette.tealShade} strokeWidth={4.5} fill="none" />
      <Path d="M-18-30h36v14Q18 0 2 0h-4Q-18 0-18-16z" fill={palette.teal} />
      <Path d="M8-30h10v14Q18 0 2 0Q9-8 8-30z" fill={palette.tealShade} />
      <Ellipse cy={-30} rx={18} ry={5} fill={palette.paper} />
      <Ellipse cy={-29.6} rx={14} ry={3.2} fill={palette.clayShade} />
      <TextLines d="M-6-41q-4-4 0-8t0-8M6-41q-4-4 0-8t0-8" color={palette.steam} />
    </G>
  );
}

function SmallPlant({ x, y }: { x: number; y: number }): ReactElement {
  return (
    <G transform={`translate(${x} ${y})`}>
      <Sprout x={0} y={-24} color={palette.green} scale={1.25} />
      <Path d="M-13-20h26l-3 17q-.5 3-4 3H-6q-3.5 0-4-3z" fill={palette.clayShade} />
      <Rect x={-16} y={-26} width={32} height={9} rx={3} fill={palette.clay} />
    </G>
  );
}

export function CoursesScene(): ReactElement {
  return (
    <>
      <GroundShadow y={170} radius={68} />
      <ClosedBook x={36} y={142} width={126} color={palette.purple} />
      <G transform="translate(200 0) scale(-1 1)">
        <ClosedBook x={44} y={116} width={112} color={palette.coral} />
      </G>
      <ClosedBook x={50} y={90} width={102} color={palette.blue} />
      <Path d="M124 153h12v24l-6-5l-6 5z" fill={palette.yellow} />
      <SmallPlant x={102} y={90} />
    </>
  );
}

export function StudyScene(): ReactElement {
  return (
    <>
      <GroundShadow y={170} radius={74} />
      <Rect x={93} y={26} width={26} height={9} rx={4.5} fill={palette.coral} />
      <Rect x={102} y={32} width={8} height={12} fill={palette.coralShade} />
      <Circle cx={106} cy={88} r={48} fill={palette.purple} />
      <Circle cx={106} cy={88} r={38} fill={palette.paper} />
      <Path d="M106 88V57a31 31 0 0 1 26.8 46.5z" fill={palette.yellow} />
      <Path
        d="M106 66v22l17 10"
        stroke={palette.purpleShade}
        strokeWidth={5}
        strokeLinecap="round"
        strokeLinejoin="round"
        fill="none"
      />
      <Path d="M24 128h98v40q-24-5-49 3q-25-8-49-3z" fill={palette.coral} />
      <Path d="M30 118q25-6 43 6v41q-18-9-43-4z" fill={palette.white} />
      <Path d="M116 118q-25-6-43 6v41q18-9 43-4z" fill={palette.paperShade} />
      <TextLines d="M39 130q14-1 25 4M39 141q14-1 25 4M107 130q-14-1-25 4M107 141q-14-1-25 4" />
      <SmallCup x={152} y={169} />
    </>
  );
}

const BAR_SEGMENTS = [
  { x: 46, y: 128, height: 22, color: palette.coral },
  { x: 46, y: 113, height: 13, color: palette.teal },
  { x: 72, y: 116, height: 34, color: palette.coral },
  { x: 72, y: 92, height: 22, color: palette.teal },
  { x: 98, y: 124, height: 26, color: palette.coral },
  { x: 98, y: 104, height: 18, color: palette.blue },
  { x: 124, y: 120, height: 30, color: palette.coral },
  { x: 124, y: 100, height: 18, color: palette.teal },
  { x: 124, y: 86, height: 12, color: palette.blue },
];

export function StatisticsScene(): ReactElement {
  return (
    <>
      <GroundShadow y={172} radius={66} />
      <Rect x={32} y={58} width={127} height={110} rx={16} fill={palette.paperShade} />
      <Rect x={32} y={54} width={124} height={109} rx={16} fill={palette.paper} />
      <TextLines d="M48 72h34" color={palette.violet} />
      <TextLines d="M48 82h18" />
      {BAR_SEGMENTS.map(({ x, y, height, color }) => (
        <Rect key={`${x}:${y}`} x={x} y={y} width={18} height={height} rx={5} fill={color} />
      ))}
      <Circle cx={148} cy={52} r={27} fill={palette.purple} />
      <Circle cx={148} cy={52} r={16} stroke={palette.violet} strokeWidth={7} fill="none" />
      <Path
        d="M148 36a16 16 0 1 1-16 16"
        stroke={palette.yellow}
        strokeWidth={7}
        strokeLinecap="round"
        fill="none"
      />
    </>
  );
}

export function LibraryScene(): ReactElement {
  return (
    <>
      <Rect x={30} y={96} width={140} height={9} rx={4.5} fill={palette.purple} />
      <Rect x={30} y={160} width={140} height={9} rx={4.5} fill={palette.purple} />
      <G transform="translate(68 70)" stroke={palette.ink} strokeWidth={2} strokeLinejoin="round">
        <Path d="M0-25L22-13L0-1L-22-13Z" fill={palette.yellow} />
        <Path d="M-22-13L0-1V25L-22 13Z" fill={palette.teal} />
        <Path d="M22-13L0-1V25L22 13Z" fill={palette.coral} />
        <Path d="M-11-19L11-7V19M11-19L-11-7V19M-22 0L0 12L22 0" fill="none" />
      </G>
      <SmallPlant x={132} y={96} />
      <Rect x={44} y={118} width={13} height={42} rx={3} fill={palette.coral} />
      <Rect x={59} y={124} width={12} height={36} rx={3} fill={palette.yellow} />
      <Rect x={82} y={120} width={13} height={40} rx={3} fill={palette.blue} transform="rotate(-15 82 160)" />
      <Path d="M47 127h7M47 151h7M62 132h6" stroke={palette.paper} strokeWidth={2.5} strokeLinecap="round" />
      <G transform="translate(130 160) scale(0.85)">
        <SmallCup x={0} y={0} />
      </G>
    </>
  );
}
