import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { palette } from '../palette';
import { CheckMark, GroundShadow, TextLines } from '../shapes';

function Sheet({ x, y, width, height }: Record<'x' | 'y' | 'width' | 'height', number>): ReactElement {
  return (
    <>
      <Rect x={x} y={y + 4} width={width + 3} height={height} rx={10} fill={palette.paperShade} />
      <Rect x={x} y={y} width={width} height={height} rx={10} fill={palette.paper} />
    </>
  );
}

export function DecreeScene(): ReactElement {
  return (
    <>
      <GroundShadow y={174} radius={58} />
      <Rect
        x={44}
        y={42}
        width={96}
        height={124}
        rx={10}
        fill={palette.purple}
        transform="rotate(-9 92 104)"
      />
      <Sheet x={52} y={36} width={96} height={128} />
      <G stroke={palette.purple} strokeWidth={3} strokeLinecap="round" strokeLinejoin="round" fill="none">
        <Path d="M100 50v34M90 85h20M80 57h40" />
        <Path d="M80 57l-8 15h16zM120 57l-8 15h16z" strokeWidth={2} />
      </G>
      <Path d="M71 72a9 7 0 0 0 18 0zM111 72a9 7 0 0 0 18 0z" fill={palette.yellowShade} />
      <Rect x={62} y={109} width={58} height={12} rx={4} fill={palette.yellow} opacity={0.6} />
      <TextLines d="M67 102h66M67 115h48M67 128h44M67 141h30" />
      <Path d="M154 148l18 20" stroke={palette.coral} strokeWidth={10} strokeLinecap="round" />
      <Circle
        cx={140}
        cy={132}
        r={20}
        fill={palette.white}
        fillOpacity={0.55}
        stroke={palette.teal}
        strokeWidth={6}
      />
    </>
  );
}

export function MailScene(): ReactElement {
  return (
    <>
      <GroundShadow y={170} radius={66} />
      <Path d="M36 92L93 42q7-6 14 0l57 50v60H36z" fill={palette.purpleShade} />
      <Sheet x={51} y={54} width={95} height={84} />
      <TextLines d="M66 69h36" />
      {[0, 1, 2, 3, 4, 5].map((index) => (
        <Circle key={index} cx={69 + index * 12} cy={89} r={4.2} fill={palette.purple} />
      ))}
      <Path d="M36 92l64 42l64-42v62a12 12 0 0 1-12 12H48a12 12 0 0 1-12-12z" fill={palette.purple} />
      <Path d="M39 162l54-40q7-5 14 0l54 40q-4 4-9 4H48q-5 0-9-4z" fill={palette.violet} />
      <Circle cx={150} cy={56} r={17} fill={palette.teal} />
      <CheckMark x={150} y={56} color={palette.white} scale={1.15} />
    </>
  );
}

export function LetterScene(): ReactElement {
  return (
    <>
      <GroundShadow y={174} radius={62} />
      <G transform="rotate(-12 70 130)">
        <Rect x={24} y={98} width={90} height={62} rx={9} fill={palette.purple} />
        <Path d="M27 101l42 32l42-32z" fill={palette.violet} />
      </G>
      <G transform="rotate(4 104 100)">
        <Sheet x={58} y={36} width={92} height={126} />
        <TextLines d="M72 56h28" color={palette.violet} />
        <TextLines d="M72 76h62M72 89h62M72 102h44" />
        <TextLines d="M73 141q10-24 13-14t-1 14q8-14 12-7t12 2h8" color={palette.purple} />
      </G>
      <G transform="translate(118 138) rotate(34)">
        <Path d="M0 0l-8-17v-6H8v6z" fill={palette.yellow} />
        <Path d="M0-2v-12" stroke={palette.clayShade} strokeWidth={1.6} strokeLinecap="round" />
        <Path d="M-9-23v-60a9 9 0 0 1 18 0v60z" fill={palette.coral} />
        <Path d="M2-23v-69a9 9 0 0 1 7 9v60z" fill={palette.coralShade} />
        <Path d="M-9-62H9v6H-9z" fill={palette.yellow} />
      </G>
    </>
  );
}

export function InboxScene(): ReactElement {
  return (
    <>
      <GroundShadow y={170} radius={68} />
      <Path d="M54 92h92q6 0 8 5l14 33H32l14-33q2-5 8-5z" fill={palette.purpleShade} />
      <G transform="rotate(-6 92 100)">
        <Sheet x={58} y={66} width={74} height={80} />
        <TextLines d="M71 84h30" color={palette.violet} />
        <TextLines d="M71 98h48M71 111h38" />
      </G>
      <Path
        d="M32 128h36q4 0 6 4q4 10 12 10h28q8 0 12-10q2-4 6-4h36v26a12 12 0 0 1-12 12H44a12 12 0 0 1-12-12z"
        fill={palette.violet}
      />
      <Path d="M32 154h136a12 12 0 0 1-12 12H44a12 12 0 0 1-12-12z" fill={palette.purple} />
      <Path
        d="M126 36h32a12 12 0 0 1 12 12v14a12 12 0 0 1-12 12h-18l-13 11V74a12 12 0 0 1-13-12V48a12 12 0 0 1 12-12z"
        fill={palette.teal}
      />
      <Path d="M130 55v.1M142 55v.1M154 55v.1" stroke={palette.white} strokeWidth={7} strokeLinecap="round" />
    </>
  );
}
