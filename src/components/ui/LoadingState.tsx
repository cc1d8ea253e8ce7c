import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Spinner } from './Spinner';

export function LoadingState(): ReactNode {
  return (
    <View className="grow items-center justify-center p-8">
      <Spinner size="large" />
    </View>
  );
}
