import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';
import { applyAlpha } from '@/theme/color';
import type { Tone } from '@/theme/tokens';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  size?: 'small' | 'large';
}

export function Badge({ label, tone = 'link', icon, size = 'small' }: BadgeProps): ReactNode {
  const { tints, fills } = useTheme();
  const isLarge = size === 'large';
  return (
    <View
      className={`max-w-full flex-row items-center gap-1.5 rounded-button border ${isLarge ? 'px-3 py-1.5' : 'px-2.5 py-0.5'}`}
      style={{ backgroundColor: tints[tone], borderColor: applyAlpha(fills[tone], 0.3) }}
    >
      {icon && <Icon name={icon} size={isLarge ? 17 : 13} color={tone} />}
      <Text variant={isLarge ? 'body' : 'caption'} weight="semibold" color={tone} className="shrink">
        {label}
      </Text>
    </View>
  );
}
