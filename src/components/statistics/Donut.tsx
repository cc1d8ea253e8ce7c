import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { stackValues } from '@/domain/statistics/scale';
import type { SubjectSeries } from '@/hooks/statistics/useSubjectSeries';

const SIZE = 124;
const THICKNESS = 22;
const CENTER = SIZE / 2;
const RADIUS = (SIZE - THICKNESS) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const ARC_GAP = 3;

/** The legend beside the donut is its text alternative. */
export function Donut({ series, children }: PropsWithChildren<{ series: SubjectSeries[] }>): ReactNode {
  const total = series.reduce((sum, { minuteCount }) => sum + minuteCount, 0) || 1;
  const arcs = stackValues(series.map(({ minuteCount }) => minuteCount / total));
  const gap = series.length > 1 ? ARC_GAP : 0;
  return (
    <View style={{ width: SIZE, height: SIZE }}>
      <View aria-hidden>
        <Svg width={SIZE} height={SIZE}>
          {arcs.map(({ start, size }, index) => (
            <Circle
              key={index}
              cx={CENTER}
              cy={CENTER}
              r={RADIUS}
              fill="none"
              stroke={series[index]?.color}
              strokeWidth={THICKNESS}
              strokeDasharray={[Math.max(1, size * CIRCUMFERENCE - gap), CIRCUMFERENCE]}
              transform={`rotate(${start * 360 - 90} ${CENTER} ${CENTER})`}
            />
          ))}
        </Svg>
      </View>
      <View accessible className="absolute inset-0 items-center justify-center">
        {children}
      </View>
    </View>
  );
}
