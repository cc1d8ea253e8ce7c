import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';

import { TextField } from '@/components/ui/TextField';
import type { CreditFieldName } from '@/domain/path/yearFormValues';
import type { YearForm } from '@/hooks/path/useYearForm';

interface CreditFieldProps {
  form: YearForm;
  name: CreditFieldName;
  label: string;
  hint?: string;
}

export function CreditField({ form, name, label, hint }: CreditFieldProps): ReactNode {
  return (
    <Controller
      control={form.control}
      name={name}
      render={({ field }) => (
        <TextField
          ref={field.ref}
          label={label}
          hint={hint}
          error={form.getErrorMessage(name)}
          value={field.value}
          onChangeText={field.onChange}
          inputMode="numeric"
          maxLength={6}
          selectTextOnFocus
        />
      )}
    />
  );
}
