import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { SectionTitle } from './SectionTitle';

export function ListGroup({ title, children }: PropsWithChildren<{ title?: string }>): ReactNode {
  return (
    <View className="gap-2">
      {title !== undefined && <SectionTitle>{title}</SectionTitle>}
      <View className="overflow-hidden rounded-tile bg-surface py-1">{children}</View>
    </View>
  );
}
