import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';

interface StepCardProps {
  overline: string;
  title: string;
  message: string;
  actionLabel: string;
  onPress: () => void;
}

export function StepCard({ overline, title, message, actionLabel, onPress }: StepCardProps): ReactNode {
  return (
    <Card tone="primary">
      <View className="gap-1">
        <Text variant="caption" weight="medium" color="link">
          {overline}
        </Text>
        <Text variant="heading" role="heading">
          {title}
        </Text>
        <Text color="onSurfaceVariant">{message}</Text>
      </View>
      <Button label={actionLabel} onPress={onPress} />
    </Card>
  );
}
