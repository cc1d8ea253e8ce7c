import type { PropsWithChildren, ReactNode } from 'react';
import { Pressable, View } from 'react-native';

interface TileProps {
  onPress?: () => void;
  /** Replaces the tile's content for screen readers. */
  label?: string;
  className?: string;
}

export function Tile({ onPress, label, className = '', children }: PropsWithChildren<TileProps>): ReactNode {
  const tileClass = `rounded-tile bg-surface p-4 ${className}`;
  if (!onPress) return <View className={tileClass}>{children}</View>;
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      className={`${tileClass} active:opacity-70`}
    >
      {children}
    </Pressable>
  );
}
