import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';

import type { FieldSpec } from '@/domain/rules/fields';
import type { RuleValue } from '@/domain/rules/values';
import type { RuleWording } from '@/domain/rules/wording';

import { FieldControl } from './FieldControl';

interface FormFieldProps {
  control: Control;
  field: FieldSpec;
  wording: RuleWording;
}

/** Subscribes to one top-level field and its descendants, so that a keystroke renders that field alone. */
export function FormField({ control, field, wording }: FormFieldProps): ReactNode {
  const {
    field: { onChange, ref, ...state },
    fieldState: { error },
  } = useController({ control, name: field.name, exact: false });
  return (
    <FieldControl
      field={field}
      label={wording.getFieldLabel(field.name)}
      value={state.value as RuleValue}
      onChange={onChange}
      error={error}
      wording={wording}
      inputRef={ref}
    />
  );
}
