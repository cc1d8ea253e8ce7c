import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Chip } from './Chip';
import type { ChoiceProps, ChoiceValue } from './choice';
import { Field, type FieldProps } from './Field';

export function ChoiceChips<Value extends ChoiceValue>({
  options,
  value,
  onChange,
  ...fieldProps
}: ChoiceProps<Value> & FieldProps): ReactNode {
  return (
    <Field {...fieldProps}>
      <View role="radiogroup" aria-label={fieldProps.label} className="flex-row flex-wrap gap-2">
        {options.map((option) => (
          <Chip
            key={String(option.value)}
            role="radio"
            label={option.label}
            icon={option.icon}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
    </Field>
  );
}
