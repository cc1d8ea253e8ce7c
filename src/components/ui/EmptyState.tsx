import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { Illustration, type IllustrationName } from '@/components/artwork/Illustration';

import { Text } from './Text';

interface EmptyStateProps {
  illustration: IllustrationName;
  title: string;
  message?: string;
}

/** An empty, offline or error state. Its children are the buttons that lead out of it. */
export function EmptyState({
  illustration,
  title,
  message,
  children,
}: PropsWithChildren<EmptyStateProps>): ReactNode {
  return (
    <View className="grow items-center justify-center gap-2 px-4 py-6">
      <Illustration name={illustration} size={200} />
      <Text variant="heading" role="heading" className="pt-2 text-center">
        {title}
      </Text>
      {message !== undefined && (
        <Text color="onSurfaceVariant" className="text-center">
          {message}
        </Text>
      )}
      <View className="gap-2 self-stretch pt-3">{children}</View>
    </View>
  );
}
