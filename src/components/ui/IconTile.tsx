import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';
import { applyAlpha } from '@/theme/color';
import type { Tone } from '@/theme/tokens';

import { Icon, type IconName } from './Icon';

export function IconTile({ name, tone = 'link' }: { name: IconName; tone?: Tone }): ReactNode {
  const backgroundColor = applyAlpha(useTheme().fills[tone], 0.16);
  return (
    <View className="h-10 w-10 items-center justify-center rounded-xl" style={{ backgroundColor }}>
      <Icon name={name} color={tone} />
    </View>
  );
}
