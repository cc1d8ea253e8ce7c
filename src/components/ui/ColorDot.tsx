import type { ReactNode } from 'react';
import { View } from 'react-native';

export function ColorDot({ color }: { color: string }): ReactNode {
  return <View className="h-2.5 w-2.5 rounded" style={{ backgroundColor: color }} />;
}
