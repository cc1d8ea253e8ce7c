import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import type { ColorName } from '@/theme/tokens';

import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';

const VARIANTS = {
  primary: { fillClass: 'bg-primary', color: 'onPrimary' },
  secondary: { fillClass: 'border border-outline bg-surface', color: 'onSurface' },
  ghost: { fillClass: '', color: 'link' },
  danger: { fillClass: 'border border-notEligible/40 bg-surface', color: 'notEligible' },
} satisfies Record<string, { fillClass: string; color: ColorName }>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isLoading = false,
  isDisabled = false,
  className = '',
}: ButtonProps): ReactNode {
  const { fillClass, color } = VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      className={`min-h-12 flex-row items-center justify-center gap-2 rounded-button px-4 py-2.5 active:opacity-70 ${fillClass} ${isDisabled ? 'opacity-40' : ''} ${className}`}
    >
      {isLoading ? <Spinner color={color} /> : icon && <Icon name={icon} color={color} size={18} />}
      <Text weight="semibold" color={color} className="shrink text-center">
        {label}
      </Text>
    </Pressable>
  );
}
