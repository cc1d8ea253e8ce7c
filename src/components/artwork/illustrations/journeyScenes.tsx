import type { ReactElement } from 'react';
import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import { palette } from '../palette';
import { CheckMark, GroundShadow, Sprout } from '../shapes';

export function MilestoneScene(): ReactElement {
  return (
    <>
      <Circle cx={76} cy={84} r={19} fill={palette.yellow} />
      <Path d="M15 122L50 84Q55 79 60 84L104 134L40 164Q21 146 15 122Z" fill={palette.violet} />
      <Path
        d="M22 141Q70 128 100 108Q128 92 152 104Q168 112 186 118A88 88 0 0 1 22 141Z"
        fill={palette.purple}
      />
      <Path d="M126 108Q150 100 186 118A88 88 0 0 1 120 186Q164 150 126 108Z" fill={palette.purpleShade} />
      <Path
        d="M62 179Q76 164 104 154Q120 147 102 139Q80 128 116 109L125 110Q102 126 126 135Q156 148 128 168Q114 178 110 187Q84 190 62 179Z"
        fill={palette.lilacTint}
      />
      <Ellipse cx={126} cy={108} rx={17} ry={4.5} fill={palette.ink} opacity={0.25} />
      <Rect x={121} y={30} width={8} height={79} rx={3} fill={palette.paper} />
      <Path d="M121 40h8v11h-8zM121 62h8v11h-8zM121 84h8v11h-8z" fill={palette.coral} />
      <Path d="M129 33Q142 28 152 34T174 36L165 48L174 60Q162 64 152 58T129 57Z" fill={palette.teal} />
      <Path d="M152 34Q162 40 174 36L165 48L174 60Q162 64 152 58Z" fill={palette.tealShade} />
      <Circle cx={125} cy={28} r={6} fill={palette.yellow} />
      <Sprout x={56} y={156} color={palette.green} scale={0.9} />
      <Sprout x={160} y={142} color={palette.teal} scale={0.65} />
    </>
  );
}

export function PathScene(): ReactElement {
  return (
    <>
      <GroundShadow y={172} radius={70} />
      <Path d="M28 138h48v32H34a6 6 0 0 1-6-6z" fill={palette.lilac} />
      <Path d="M76 112h48v58H76z" fill={palette.violet} />
      <Path d="M124 84h48v80a6 6 0 0 1-6 6h-42z" fill={palette.purple} />
      <Rect x={25} y={131} width={53} height={10} rx={5} fill={palette.teal} />
      <Rect x={73} y={105} width={53} height={10} rx={5} fill={palette.yellow} />
      <Rect x={121} y={77} width={54} height={10} rx={5} fill={palette.coral} />
      <CheckMark x={52} y={155} color={palette.white} scale={1.1} />
      <CheckMark x={100} y={141} color={palette.white} scale={1.1} />
      <Circle cx={148} cy={126} r={9} stroke={palette.lilacTint} strokeWidth={3} fill="none" />
      <Path
        d="M50 120Q58 76 92 94Q94 54 120 58"
        stroke={palette.lilac}
        strokeWidth={3.5}
        strokeLinecap="round"
        strokeDasharray="0.1 8"
        fill="none"
      />
      <G transform="translate(148 50) rotate(10)">
        <Path d="M-17 2v13q17 11 34 0V2z" fill={palette.blueShade} />
        <Path d="M0-15L31-2L0 11L-31-2Z" fill={palette.blue} />
        <Path d="M0-2L24 3V17" stroke={palette.yellow} strokeWidth={2.5} strokeLinecap="round" fill="none" />
        <Circle cx={24} cy={19} r={3.5} fill={palette.yellow} />
      </G>
    </>
  );
}

const CALENDAR_CELLS = [0, 1, 2].flatMap((row) =>
  [0, 1, 2, 3].map((column) => ({ x: 53 + column * 25, y: 90 + row * 23 })),
);

export function CalendarScene(): ReactElement {
  return (
    <>
      <GroundShadow y={172} radius={62} />
      <Rect x={40} y={52} width={120} height={118} rx={14} fill={palette.paperShade} />
      <Rect x={40} y={46} width={120} height={117} rx={14} fill={palette.paper} />
      <Path d="M40 78V60a14 14 0 0 1 14-14h92a14 14 0 0 1 14 14v18z" fill={palette.coral} />
      <Path d="M70 38v20M130 38v20" stroke={palette.purple} strokeWidth={8} strokeLinecap="round" />
      {CALENDAR_CELLS.map(({ x, y }) => (
        <Rect key={`${x}:${y}`} x={x} y={y} width={19} height={16} rx={5} fill={palette.paperShade} />
      ))}
      <Rect x={76} y={111} width={23} height={20} rx={6} fill={palette.teal} />
      <CheckMark x={87.5} y={121} color={palette.white} scale={0.8} />
      <G transform="translate(154 148) rotate(14)">
        <Circle cy={21} r={6} fill={palette.clayShade} />
        <Path d="M-24 19Q-16 11-16-4A16 16 0 0 1 16-4Q16 11 24 19Z" fill={palette.yellow} />
        <Path d="M5-19A16 16 0 0 1 16-4Q16 11 24 19H10Q11-8 5-19Z" fill={palette.yellowShade} />
        <Circle cy={-21} r={4} fill={palette.yellow} />
      </G>
    </>
  );
}

export function OfflineScene(): ReactElement {
  return (
    <>
      <GroundShadow y={170} radius={48} />
      <Path d="M122 62a17 17 0 0 1 32-6a14 14 0 0 1 6 28h-32z" fill={palette.violet} />
      <Path d="M58 140a29 29 0 0 1-5-57a42 42 0 0 1 81-6a32 32 0 0 1 10 63z" fill={palette.white} />
      <Path d="M31 120q70 16 139-12a32 32 0 0 1-26 32H58a29 29 0 0 1-27-20z" fill={palette.lilac} />
      <Path
        d="M72 97q7 8 14 0M104 97q7 8 14 0M91 111q4 3 8 0"
        stroke={palette.purpleShade}
        strokeWidth={4}
        strokeLinecap="round"
        fill="none"
      />
      <Circle cx={66} cy={108} r={5} fill={palette.coral} opacity={0.55} />
      <Circle cx={124} cy={108} r={5} fill={palette.coral} opacity={0.55} />
      <Circle cx={148} cy={140} r={21} fill={palette.coral} />
      <Path
        d="M136 136q12-10 24 0M141 142q7-6 14 0M148 149v.1M138 128l21 23"
        stroke={palette.white}
        strokeWidth={3}
        strokeLinecap="round"
        fill="none"
      />
    </>
  );
}

export function ErrorScene(): ReactElement {
  return (
    <>
      <GroundShadow y={168} radius={64} />
      <Path d="M92 44q8-9 16 0l32 112H60z" fill={palette.coral} />
      <Path d="M102 40q4 1 6 4l32 112h-24z" fill={palette.coralShade} />
      <Path d="M83.4 74h33.2l5.7 20H77.7zM72 114h56l5.7 20H66.3z" fill={palette.paper} />
      <Path d="M106 74h10.6l5.7 20H108.5zM111 114h17l5.7 20H113.4z" fill={palette.paperShade} />
      <Rect x={46} y={153} width={108} height={14} rx={7} fill={palette.purple} />
      <Circle cx={150} cy={72} r={19} fill={palette.yellow} />
      <Path d="M150 62v11M150 82v.1" stroke={palette.purpleShade} strokeWidth={5} strokeLinecap="round" />
      <Sprout x={38} y={160} color={palette.green} scale={0.85} />
    </>
  );
}
