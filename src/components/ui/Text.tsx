import { memo, type ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';
import { TEXT_STYLES, type ColorName, type FONT_FAMILIES } from '@/theme/tokens';

type Variant = keyof typeof TEXT_STYLES;
type Weight = keyof typeof FONT_FAMILIES;

const SIZE_CLASSES: Record<Variant, string> = {
  caption: 'text-caption',
  body: 'text-body',
  heading: 'text-heading',
  title: 'text-title',
  display: 'text-display',
  figure: 'text-figure',
  timer: 'text-timer',
};

const WEIGHT_CLASSES: Record<Weight, string> = {
  regular: 'font-poppins-regular',
  medium: 'font-poppins-medium',
  semibold: 'font-poppins-semibold',
};

interface TextProps extends NativeTextProps {
  variant?: Variant;
  /** By default regular for `caption` and `body`, and semibold above. */
  weight?: Weight;
  color?: ColorName;
}

export const Text = memo(function Text({
  variant = 'body',
  weight,
  color = 'onSurface',
  className = '',
  style,
  ...props
}: TextProps): ReactNode {
  const { colors } = useTheme();
  const defaultWeight = variant === 'caption' || variant === 'body' ? 'regular' : 'semibold';
  return (
    <NativeText
      className={`${SIZE_CLASSES[variant]} ${WEIGHT_CLASSES[weight ?? defaultWeight]} ${className}`}
      style={[{ color: colors[color] }, style]}
      maxFontSizeMultiplier={TEXT_STYLES[variant].maxScale}
      {...props}
    />
  );
});
