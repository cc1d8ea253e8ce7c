import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { Field } from '@/components/ui/Field';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { toList, toText } from '@/domain/rules/values';

import { describeControlError, getChildError, type ControlProps } from './controlProps';
import { OptionSheet } from './OptionSheet';

export function ReferencesControl({
  field,
  label,
  value,
  onChange,
  error,
  wording,
}: ControlProps<'references'>): ReactNode {
  const { t } = useTranslation('admin');
  const [isOpen, setIsOpen] = useState(false);
  const codes = toList(value).map(toText);
  const firstError = codes.map((_, index) => getChildError(error, index)).find(Boolean) ?? error;

  return (
    <Field label={label} error={describeControlError({ error: firstError, field, wording })}>
      {codes.map((code) => {
        const name = wording.getReferenceLabel(field.target, code);
        return (
          <View key={code} className="flex-row items-center rounded-button bg-surface pl-4">
            <Text className="flex-1 py-2">{name}</Text>
            <IconButton
              icon="close"
              variant="plain"
              label={t('form.remove', { name })}
              onPress={() => onChange(codes.filter((other) => other !== code))}
            />
          </View>
        );
      })}
      {codes.length < field.maxCount && (
        <View className="flex-row">
          <Chip icon="add" label={wording.getListLabel(field.name, 'add')} onPress={() => setIsOpen(true)} />
        </View>
      )}
      {isOpen && (
        <OptionSheet
          title={wording.getListLabel(field.name, 'add')}
          options={wording.listOptions(field.target).filter((option) => !codes.includes(option.value))}
          value={null}
          onSelect={(code) => onChange([...codes, code])}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}
