import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { parsePlainDate, type PlainDate } from '@/domain/calendar/plainDate';
import { useFormatters } from '@/hooks/app/useFormatters';

export function DateTile({ date }: { date: PlainDate }): ReactNode {
  const { formatDate } = useFormatters();
  return (
    <View className="min-w-12 items-center rounded-button bg-background px-2 py-1">
      <Text variant="heading">{parsePlainDate(date).getDate()}</Text>
      <Text variant="caption" color="link" className="-mt-1">
        {formatDate(date, 'month')}
      </Text>
    </View>
  );
}
