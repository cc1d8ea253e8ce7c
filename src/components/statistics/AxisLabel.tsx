import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';

/** Tick labels share the chart's fixed geometry, so they barely scale; the text around a chart does. */
export function AxisLabel({ children, isActive }: { children: string; isActive?: boolean }): ReactNode {
  return (
    <Text
      variant="caption"
      weight={isActive ? 'semibold' : 'regular'}
      color={isActive ? 'onSurface' : 'onSurfaceVariant'}
      maxFontSizeMultiplier={1.1}
    >
      {children}
    </Text>
  );
}

/** One equal column for each of `labels`. A label may be wider than its column, and null leaves a gap. */
export function ColumnAxis({
  labels,
  activeIndex,
}: {
  labels: (string | null)[];
  activeIndex?: number;
}): ReactNode {
  return (
    <View aria-hidden className="h-6 flex-row">
      {labels.map((label, index) => (
        <View key={index} className="flex-1">
          {label !== null && (
            <View className="absolute left-1/2 top-1 -ml-6 w-12 items-center">
              <AxisLabel isActive={index === activeIndex}>{label}</AxisLabel>
            </View>
          )}
        </View>
      ))}
    </View>
  );
}
