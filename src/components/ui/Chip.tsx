import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import { playTapHaptic } from '@/services/device/haptics';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface ChipProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  leading?: ReactNode;
  role?: 'button' | 'radio' | 'checkbox';
  isSelected?: boolean;
}

export function Chip({
  label,
  onPress,
  icon,
  leading,
  role = 'button',
  isSelected = false,
}: ChipProps): ReactNode {
  const unselectedColor = role === 'button' ? 'link' : 'onSurface';
  const color = isSelected ? 'onPrimary' : unselectedColor;
  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => {
        playTapHaptic();
        onPress();
      }}
      className={`min-h-11 min-w-11 max-w-full flex-row items-center justify-center gap-2 rounded-tile border px-4 py-1.5 active:opacity-70 ${isSelected ? 'border-primary bg-primary' : 'border-outline bg-surface'}`}
    >
      {leading ?? (icon && <Icon name={icon} size={16} color={color} />)}
      <Text weight="medium" color={color} className="shrink">
        {label}
      </Text>
    </Pressable>
  );
}
