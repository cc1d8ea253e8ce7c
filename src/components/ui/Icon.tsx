import Ionicons from '@expo/vector-icons/Ionicons';
import { memo, type ReactNode } from 'react';

import { useTheme } from '@/contexts/ThemeContext';
import type { ColorName } from '@/theme/tokens';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the text or the control around it carries the label. */
export const Icon = memo(function Icon({ name, size = 20, color = 'onSurface' }: IconProps): ReactNode {
  return <Ionicons name={name} size={size} color={useTheme().colors[color]} aria-hidden />;
});
