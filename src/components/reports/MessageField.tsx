import type { ReactNode } from 'react';
import { useController, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TextField } from '@/components/ui/TextField';
import { MAX_TEXT_LENGTH, type TextProblem } from '@/domain/reports/forms';

interface MessageFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  label: string;
  placeholder: string;
  hint: string;
}

/** It has no `maxLength`, which would cut a pasted text without a word. */
export function MessageField<Values extends FieldValues>({
  control,
  name,
  ...fieldProps
}: MessageFieldProps<Values>): ReactNode {
  const { t } = useTranslation('reports');
  const { field, fieldState } = useController({ control, name });
  const text: string = field.value;
  const problem = fieldState.error?.message as TextProblem | undefined;
  return (
    <TextField
      {...fieldProps}
      multiline
      value={text}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={problem && t(`textProblems.${problem}`, { length: text.length, max: MAX_TEXT_LENGTH })}
    />
  );
}
