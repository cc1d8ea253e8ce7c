import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import type { ColorName } from '@/theme/tokens';

import { Icon, type IconName } from './Icon';

const VARIANTS = {
  surface: { fillClass: 'bg-surface', color: 'onSurface' },
  primary: { fillClass: 'bg-primary', color: 'onPrimary' },
  inset: { fillClass: 'bg-background', color: 'onSurface' },
  plain: { fillClass: '', color: 'onSurfaceVariant' },
} satisfies Record<string, { fillClass: string; color: ColorName }>;

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  color?: ColorName;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'surface',
  color,
  isDisabled = false,
}: IconButtonProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={`h-11 w-11 items-center justify-center rounded-full active:opacity-60 ${VARIANTS[variant].fillClass} ${isDisabled ? 'opacity-40' : ''}`}
    >
      <Icon name={icon} size={22} color={color ?? VARIANTS[variant].color} />
    </Pressable>
  );
}
