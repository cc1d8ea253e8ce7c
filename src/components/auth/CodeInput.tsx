import type { ReactNode } from 'react';
import { TextInput, View } from 'react-native';

import { Field } from '@/components/ui/Field';
import { Text } from '@/components/ui/Text';
import { SIGN_IN_CODE_LENGTH } from '@/domain/input/signIn';

interface CodeInputProps {
  label: string;
  code: string;
  error?: string;
  onChange: (text: string) => void;
}

/** Draws one cell per digit under a single transparent input, so that autofill and paste work. */
export function CodeInput({ label, code, error, onChange }: CodeInputProps): ReactNode {
  function getBorderClass(index: number): string {
    if (error !== undefined) return 'border-notEligible';
    return index === code.length ? 'border-link' : 'border-outline';
  }
  return (
    <Field label={label} isLabelHidden error={error}>
      <View>
        <View aria-hidden className="flex-row gap-2">
          {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              className={`h-16 flex-1 items-center justify-center rounded-button border bg-surface ${getBorderClass(index)}`}
            >
              <Text variant="display">{code[index]}</Text>
            </View>
          ))}
        </View>
        <TextInput
          aria-label={label}
          value={code}
          onChangeText={onChange}
          autoFocus
          caretHidden
          inputMode="numeric"
          autoComplete="one-time-code"
          textContentType="oneTimeCode"
          // iOS ignores touches on a view with an opacity under 0.01.
          className="absolute inset-0 text-transparent opacity-[0.02] outline-none"
        />
      </View>
    </Field>
  );
}
