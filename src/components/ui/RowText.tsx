import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorName } from '@/theme/tokens';

import { Text } from './Text';

interface RowTextProps {
  title: string;
  subtitle?: string;
  color?: ColorName;
}

export function RowText({ title, subtitle, color }: RowTextProps): ReactNode {
  return (
    <View className="flex-1">
      <Text weight="semibold" color={color}>
        {title}
      </Text>
      {subtitle !== undefined && (
        <Text variant="caption" color="onSurfaceVariant">
          {subtitle}
        </Text>
      )}
    </View>
  );
}
