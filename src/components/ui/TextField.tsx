import { useState, type ReactNode, type Ref } from 'react';
import { Platform, TextInput, View, type TextInputProps } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';
import { applyAlpha } from '@/theme/color';
import { TEXT_STYLES } from '@/theme/tokens';

import { Field, type FieldProps } from './Field';

const { lineHeight, maxScale } = TEXT_STYLES.body;
const VERTICAL_PADDING = 12;
const SELECTION_ALPHA = 0.35;

interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style'> {
  ref?: Ref<TextInput>;
  trailing?: ReactNode;
  /** The minimum height of a multiline field. It grows beyond that, so that the screen scrolls to the caret. */
  numberOfLines?: number;
}

export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  trailing,
  numberOfLines = 5,
  className = '',
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const { name, colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderClass = isFocused ? 'border-link' : 'border-outline';
  // iOS draws a single line off centre when it has a line height.
  const sizeStyle = inputProps.multiline
    ? { minHeight: numberOfLines * lineHeight + 2 * VERTICAL_PADDING }
    : { minHeight: 48, lineHeight: undefined };
  return (
    <Field label={label} isLabelHidden={isLabelHidden} hint={hint} error={error}>
      <View
        className={`flex-row items-center rounded-button border bg-surface ${error === undefined ? validBorderClass : 'border-notEligible'}`}
      >
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.onSurfaceVariant}
          // iOS lightens the selection itself, and Android paints it as given.
          selectionColor={Platform.OS === 'android' ? applyAlpha(colors.link, SELECTION_ALPHA) : colors.link}
          cursorColor={colors.link}
          selectionHandleColor={colors.link}
          maxFontSizeMultiplier={maxScale}
          keyboardAppearance={name}
          textAlignVertical={inputProps.multiline ? 'top' : 'center'}
          className={`min-w-0 flex-1 px-4 font-poppins-regular text-body outline-none ${className}`}
          style={{ color: colors.onSurface, paddingVertical: VERTICAL_PADDING, ...sizeStyle }}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {trailing}
      </View>
    </Field>
  );
}
