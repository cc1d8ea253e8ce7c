import type { PropsWithChildren, ReactNode } from 'react';
import { Pressable } from 'react-native';

import { playTapHaptic } from '@/services/device/haptics';

interface OptionTileProps {
  /** Read by screen readers. */
  label: string;
  isSelected: boolean;
  isDisabled?: boolean;
  onPress: () => void;
  className?: string;
}

/** A radio button whose content is a picture or a figure. */
export function OptionTile({
  label,
  isSelected,
  isDisabled = false,
  onPress,
  className = '',
  children,
}: PropsWithChildren<OptionTileProps>): ReactNode {
  return (
    <Pressable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => {
        playTapHaptic();
        onPress();
      }}
      className={`items-center justify-center rounded-button border-2 bg-surface py-2 active:opacity-70 ${isSelected ? 'border-link' : 'border-surface'} ${className}`}
    >
      {children}
    </Pressable>
  );
}
