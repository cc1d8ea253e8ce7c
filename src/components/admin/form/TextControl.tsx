import type { ReactNode } from 'react';
import type { TextInputProps } from 'react-native';

import { TextField } from '@/components/ui/TextField';
import type { TextFormat } from '@/domain/rules/fields';
import { toText } from '@/domain/rules/values';

import { describeControlError, type ControlProps } from './controlProps';

const KEYBOARD_TYPES: Record<TextFormat, TextInputProps['keyboardType']> = {
  plain: 'default',
  code: 'ascii-capable',
  url: 'url',
  phone: 'phone-pad',
  academicYear: 'numbers-and-punctuation',
};

export function TextControl(props: ControlProps<'text' | 'number'>): ReactNode {
  const { field, label, value, onChange, wording, inputRef } = props;
  const numberKeyboardType = field.kind === 'number' && field.isInteger ? 'number-pad' : 'decimal-pad';
  return (
    <TextField
      ref={inputRef}
      label={label}
      hint={wording.getFieldHint(field.name)}
      error={describeControlError(props)}
      value={toText(value)}
      onChangeText={onChange}
      keyboardType={field.kind === 'text' ? KEYBOARD_TYPES[field.format] : numberKeyboardType}
      autoCapitalize="none"
      autoCorrect={false}
    />
  );
}
