import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Bar } from 'react-native-progress';
import { useReducedMotion } from 'react-native-reanimated';

import { useTheme } from '@/contexts/ThemeContext';
import { clampNumber } from '@/domain/input/number';
import { MOTION_DURATION_MS } from '@/theme/tokens';

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  /** Read by screen readers. */
  label: string;
  color?: string;
  height?: number;
}

export const ProgressBar = memo(function ProgressBar({
  progress,
  label,
  color,
  height = 8,
}: ProgressBarProps): ReactNode {
  const { colors, fills } = useTheme();
  const isMotionReduced = useReducedMotion();
  const share = clampNumber(progress, 0, 1);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(share * 100)}
      className="self-stretch"
    >
      <Bar
        progress={share}
        width={null}
        height={height}
        borderWidth={0}
        borderRadius={height / 2}
        color={color ?? fills.link}
        unfilledColor={colors.track}
        animated={!isMotionReduced}
        animationType="timing"
        animationConfig={{ duration: MOTION_DURATION_MS }}
        useNativeDriver
      />
    </View>
  );
});
