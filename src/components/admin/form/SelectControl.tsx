import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { Field } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { toText } from '@/domain/rules/values';

import { describeControlError, type ControlProps } from './controlProps';
import { OptionSheet } from './OptionSheet';

const NO_VALUE = '';

/** One value among many, chosen in a sheet. */
export function SelectControl(props: ControlProps<'reference' | 'choice'>): ReactNode {
  const { field, label, value, onChange, wording } = props;
  const { t } = useTranslation('admin');
  const [isOpen, setIsOpen] = useState(false);
  const error = describeControlError(props);
  const options =
    field.kind === 'reference'
      ? wording.listOptions(field.target)
      : field.options.map((option) => ({
          value: String(option),
          label: wording.getChoiceLabel(field.name, option),
        }));
  const valueLabel =
    value === null && !field.isNullable ? t('form.choose') : wording.formatValue(field, value);

  return (
    <Field label={label} hint={wording.getFieldHint(field.name)} error={error}>
      <Pressable
        role="button"
        aria-label={`${label}, ${valueLabel}`}
        onPress={() => setIsOpen(true)}
        className={`min-h-12 flex-row items-center gap-3 rounded-button border bg-surface px-4 py-3 active:opacity-70 ${error ? 'border-notEligible' : 'border-outline'}`}
      >
        <Text color={value === null ? 'onSurfaceVariant' : 'onSurface'} className="flex-1">
          {valueLabel}
        </Text>
        <Icon name="chevron-down" size={18} color="link" />
      </Pressable>
      {isOpen && (
        <OptionSheet
          title={label}
          options={field.isNullable ? [{ value: NO_VALUE, label: t('values.none') }, ...options] : options}
          value={toText(value)}
          onSelect={(selectedValue) => onChange(selectedValue === NO_VALUE ? null : selectedValue)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}
