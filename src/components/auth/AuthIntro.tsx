import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Illustration, type IllustrationName } from '@/components/artwork/Illustration';
import { Text } from '@/components/ui/Text';

interface AuthIntroProps {
  illustration: IllustrationName;
  illustrationSize: number;
  title: string;
  message: string;
}

export function AuthIntro({ illustration, illustrationSize, title, message }: AuthIntroProps): ReactNode {
  return (
    <View className="items-center gap-3 px-2 pb-3">
      <Illustration name={illustration} size={illustrationSize} />
      <Text variant="display" role="heading" className="text-center">
        {title}
      </Text>
      <Text color="onSurfaceVariant" className="text-center">
        {message}
      </Text>
    </View>
  );
}
