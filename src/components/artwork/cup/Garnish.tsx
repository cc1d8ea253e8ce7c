import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { createStrokePaint } from '../drawing';
import { palette } from '../palette';
import type { CupShape } from './cupStyles';
import { FORESHORTENING, type Drink } from './drinkDrawing';

/** What tells the drinks apart once the cup is empty: a tea-bag tag and lemon, or a speculoos and beans. */
export function Garnish({ drink, shape }: { drink: Drink; shape: CupShape }): ReactElement {
  if (drink === 'coffee') {
    return (
      <>
        <G transform="translate(48 167) rotate(18)">
          <Rect x={-19} y={-7} width={38} height={18} rx={4} fill="#A9652F" />
          <Rect x={-19} y={-10} width={38} height={17} rx={4} fill="#DB9A5B" />
          <Path d="M-12-4h24M-12 1h24" {...createStrokePaint('#A9652F', 1.6)} />
        </G>
        <Path d="M136 178c-3-9 12-15 16-7s-13 15-16 7zM155 168c1-8 15-6 14 2s-15 6-14-2z" fill="#6B3E26" />
        <Path d="M139 177q6 0 10-5M158 168q4 3 8 2" {...createStrokePaint('#C9976B', 1.2)} />
      </>
    );
  }
  const x = 100 - shape.rimRadius * 0.8;
  const y = shape.rimY + shape.rimRadius * FORESHORTENING * 0.6;
  return (
    <>
      <G transform={`translate(${x} ${y})`}>
        <Path d="M7-3Q-2-9-6 6T-12 26" {...createStrokePaint(palette.pencil, 1.6)} />
        <G transform="translate(-12 25) rotate(10)">
          <Path d="M-4 0h8l5 5v17H-9V5z" fill={palette.green} />
          <Path d="M-4 17q-1-9 8-9q1 9-8 9z" fill={palette.paper} />
        </G>
      </G>
      <G transform="translate(148 168) rotate(-14) scale(1 0.72)">
        <Circle r={15} fill="#F2C21F" />
        <Circle r={11.5} fill="#FFE680" stroke={palette.paper} strokeWidth={1.8} />
        <Path d="M-11 0h22M-6-10L6 10M6-10L-6 10" {...createStrokePaint(palette.paper, 1.4)} />
      </G>
    </>
  );
}
