import type { ReactNode } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { useServices } from '@/contexts/ServicesContext';
import { useTheme } from '@/contexts/ThemeContext';
import { TEXT_STYLES, type ColorName } from '@/theme/tokens';

/** Fits "12,5" at the default text size. */
const BASE_WIDTH = 48;

interface StepperInputProps extends Pick<TextInputProps, 'value' | 'onChangeText' | 'inputMode'> {
  label: string;
  color?: ColorName;
}

/** The value of a `Stepper`, for numbers that are quicker to type than to step to. */
export function StepperInput({ label, color = 'onSurface', ...inputProps }: StepperInputProps): ReactNode {
  const { name, colors } = useTheme();
  const { fontSize, maxScale } = TEXT_STYLES.title;
  const fontScale = useServices().getFontScale();
  return (
    <TextInput
      aria-label={label}
      placeholder="?"
      placeholderTextColor={colors.onSurfaceVariant}
      selectionColor={colors.link}
      keyboardAppearance={name}
      maxFontSizeMultiplier={maxScale}
      selectTextOnFocus
      className="min-h-11 p-0 text-center font-poppins-semibold outline-none"
      style={{
        color: colors[color],
        fontSize,
        width: BASE_WIDTH * Math.min(Math.max(fontScale, 1), maxScale),
      }}
      {...inputProps}
    />
  );
}
