import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useTheme } from '@/contexts/ThemeContext';
import { clampNumber } from '@/domain/input/number';

interface ProgressRingProps {
  /** From 0 to 1. */
  progress: number;
  /** Read by screen readers. */
  label: string;
  size: number;
  strokeWidth?: number;
  color?: string;
}

/** A goal ring, with its children at the centre. */
export function ProgressRing({
  progress,
  label,
  size,
  strokeWidth = size / 10,
  color,
  children,
}: PropsWithChildren<ProgressRingProps>): ReactNode {
  const { colors, fills } = useTheme();
  const centre = size / 2;
  const radius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = { cx: centre, cy: centre, r: radius, strokeWidth, fill: 'none' };
  return (
    <View accessible role="img" aria-label={label} style={{ width: size, height: size }}>
      <Svg width={size} height={size}>
        <Circle {...circleProps} stroke={colors.track} />
        {progress > 0 && (
          <Circle
            {...circleProps}
            stroke={color ?? fills.link}
            strokeLinecap="round"
            strokeDasharray={[circumference * clampNumber(progress, 0, 1), circumference]}
            transform={`rotate(-90 ${centre} ${centre})`}
          />
        )}
      </Svg>
      <View className="absolute inset-0 items-center justify-center">{children}</View>
    </View>
  );
}
