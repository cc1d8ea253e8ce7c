import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/contexts/ThemeContext';
import type { Tone } from '@/theme/tokens';

interface TimelineItemProps {
  /** A number, or the name of an icon. */
  marker: number | IconName;
  tone: Tone;
  isLast: boolean;
}

export function TimelineItem({
  marker,
  tone,
  isLast,
  children,
}: PropsWithChildren<TimelineItemProps>): ReactNode {
  const { tints } = useTheme();
  return (
    <View className="flex-row gap-3">
      <View className="items-center" aria-hidden>
        <View
          className="h-8 w-8 items-center justify-center rounded-full"
          style={{ backgroundColor: tints[tone] }}
        >
          {typeof marker === 'number' ? (
            <Text weight="semibold" color={tone} maxFontSizeMultiplier={1.3}>
              {marker}
            </Text>
          ) : (
            <Icon name={marker} size={16} color={tone} />
          )}
        </View>
        {!isLast && <View className="w-0.5 grow bg-outline" />}
      </View>
      <View className={`flex-1 ${isLast ? '' : 'pb-3'}`}>{children}</View>
    </View>
  );
}
