import type { PropsWithChildren, ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

export const TILE_ARTWORK_SIZE = 80;

interface GridTileProps {
  title: string;
  caption: string;
  /** Read by screen readers. */
  label: string;
  width: number;
  isLocked?: boolean;
  onPress: () => void;
}

/** A collection item; its child is the artwork. */
export function GridTile({
  title,
  caption,
  label,
  width,
  isLocked,
  onPress,
  children,
}: PropsWithChildren<GridTileProps>): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      className={`items-center rounded-tile border px-1.5 pb-3 pt-2 active:opacity-70 ${isLocked ? 'border-outline bg-transparent' : 'border-surface bg-surface'}`}
      style={{ width }}
    >
      <View className={isLocked ? 'opacity-40' : 'opacity-100'}>{children}</View>
      <Text variant="caption" weight="semibold" numberOfLines={1} className="pt-1">
        {title}
      </Text>
      <Text variant="caption" color="onSurfaceVariant" numberOfLines={2} className="max-w-full text-center">
        {caption}
      </Text>
      {isLocked && (
        <View className="absolute right-2.5 top-2.5">
          <Icon name="lock-closed" size={14} color="onSurfaceVariant" />
        </View>
      )}
    </Pressable>
  );
}
