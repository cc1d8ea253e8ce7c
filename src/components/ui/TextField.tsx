import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';

import { Field, type FieldProps } from './Field';

interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style'> {
  ref?: Ref<TextInput>;
  trailing?: ReactNode;
}

export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  trailing,
  className = '',
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const { name, colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderClass = isFocused ? 'border-link' : 'border-outline';
  return (
    <Field label={label} isLabelHidden={isLabelHidden} hint={hint} error={error}>
      <View
        className={`flex-row items-center rounded-button border bg-surface ${error === undefined ? validBorderClass : 'border-notEligible'}`}
      >
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.onSurfaceVariant}
          selectionColor={colors.link}
          keyboardAppearance={name}
          textAlignVertical={inputProps.multiline ? 'top' : 'center'}
          className={`min-w-0 flex-1 px-4 py-3 font-poppins-regular text-body text-onSurface outline-none ${inputProps.multiline ? 'min-h-32' : 'min-h-12'} ${className}`}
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
