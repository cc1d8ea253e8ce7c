import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

/** Bare figures side by side. They wrap when the text is large. */
export function KpiRow({ items }: { items: { value: string; label: string }[] }): ReactNode {
  return (
    <View className="flex-row flex-wrap gap-x-2 gap-y-3">
      {items.map(({ value, label }) => (
        <View key={label} accessible className="grow items-center">
          <Text variant="title">{value}</Text>
          <Text variant="caption" color="onSurfaceVariant" className="text-center">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}
