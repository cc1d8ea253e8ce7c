import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { useHasLargeText } from '@/hooks/app/useHasLargeText';
import { playTapHaptic } from '@/services/device/haptics';

import type { ChoiceProps, ChoiceValue } from './choice';
import { Field, type FieldProps } from './Field';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { RowText } from './RowText';

/** A single choice among options that need a description. */
export function ChoiceList<Value extends ChoiceValue>({
  options,
  value,
  onChange,
  ...fieldProps
}: ChoiceProps<Value> & FieldProps): ReactNode {
  const hasLargeText = useHasLargeText();
  return (
    <Field {...fieldProps}>
      <View role="radiogroup" aria-label={fieldProps.label} className="gap-2">
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Pressable
              key={String(option.value)}
              role="radio"
              aria-checked={isSelected}
              onPress={() => {
                playTapHaptic();
                onChange(option.value);
              }}
              className={`min-h-14 flex-row items-center gap-3 rounded-tile border bg-surface px-4 py-3 active:opacity-70 ${isSelected ? 'border-link' : 'border-surface'}`}
            >
              {option.icon && !hasLargeText && <IconTile name={option.icon} />}
              <RowText title={option.label} subtitle={option.description} />
              <Icon
                name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
                size={22}
                color={isSelected ? 'link' : 'onSurfaceVariant'}
              />
            </Pressable>
          );
        })}
      </View>
    </Field>
  );
}
