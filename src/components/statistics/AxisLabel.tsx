import type { ReactNode } from 'react';
import { Text, View } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';
import { FONT_FAMILIES, TEXT_STYLES, type ColorName } from '@/theme/tokens';

interface AxisLabelProps {
  children: string;
  isActive?: boolean;
  color?: ColorName;
}

/** Labels inside a chart share its fixed geometry, so they barely scale; the text around a chart does. */
export function AxisLabel({
  children,
  isActive,
  color = isActive ? 'onSurface' : 'onSurfaceVariant',
}: AxisLabelProps): ReactNode {
  const { colors } = useTheme();
  const { fontSize, lineHeight } = TEXT_STYLES.caption;
  const fontFamily = isActive ? FONT_FAMILIES.semibold : FONT_FAMILIES.regular;
  return (
    <Text maxFontSizeMultiplier={1.1} style={{ fontFamily, fontSize, lineHeight, color: colors[color] }}>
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
