import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Rect } from 'react-native-svg';

import { stackValues } from '@/domain/statistics/scale';
import { MOTION_DURATION_MS } from '@/theme/tokens';

const SEGMENT_GAP = 2;
const MIN_SEGMENT_HEIGHT = 2;
const BAR_WIDTH_RATIO = 0.68;

interface Column {
  /** Read by screen readers. */
  label: string;
  /** From the bottom up. */
  segments: { value: number; color: string }[];
}

interface ColumnChartProps {
  columns: Column[];
  maximum: number;
  height: number;
  selectedIndex: number | null;
  /** Receives null when the selected column is pressed again. */
  onSelect: (index: number | null) => void;
}

/**
 * Stacked columns that grow when they mount. Horizontal positions are percentages, so nothing is measured.
 * The child is the axis, whose labels are part of the columns' targets.
 */
export function ColumnChart({
  columns,
  maximum,
  height,
  selectedIndex,
  onSelect,
  children,
}: PropsWithChildren<ColumnChartProps>): ReactNode {
  const growth = useSharedValue(0);
  useEffect(() => {
    growth.set(withTiming(1, { duration: MOTION_DURATION_MS, easing: Easing.out(Easing.cubic) }));
  }, [growth]);
  const growthStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: ((1 - growth.get()) * height) / 2 }, { scaleY: growth.get() }],
  }));

  const columnPercent = 100 / columns.length;
  const bars = columns.map(({ segments }, columnIndex) =>
    stackValues(segments.map(({ value }) => (value / maximum) * height)).map(({ start, size }, index) => {
      if (size === 0) return null;
      const barHeight = Math.max(MIN_SEGMENT_HEIGHT, size - (start > 0 ? SEGMENT_GAP : 0));
      return (
        <Rect
          key={`${columnIndex}:${index}`}
          x={`${(columnIndex + (1 - BAR_WIDTH_RATIO) / 2) * columnPercent}%`}
          y={Math.min(height - start - size, height - barHeight)}
          width={`${BAR_WIDTH_RATIO * columnPercent}%`}
          height={barHeight}
          rx={Math.min(barHeight / 2, Math.max(3, columnPercent / 2))}
          fill={segments[index]?.color}
          opacity={selectedIndex === null || selectedIndex === columnIndex ? 1 : 0.3}
        />
      );
    }),
  );

  return (
    <View>
      <Animated.View aria-hidden style={[{ height }, growthStyle]}>
        <Svg width="100%" height={height}>
          {bars}
        </Svg>
      </Animated.View>
      {children}
      <View className="absolute inset-0 flex-row">
        {columns.map(({ label }, index) => (
          <Pressable
            key={index}
            role="button"
            aria-label={label}
            onPress={() => onSelect(index === selectedIndex ? null : index)}
            className={`flex-1 rounded-lg active:bg-link/20 ${index === selectedIndex ? 'bg-link/10' : 'bg-transparent'}`}
          />
        ))}
      </View>
    </View>
  );
}
