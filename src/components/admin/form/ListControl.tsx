import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { toFormValue } from '@/domain/rules/entryForm';
import { toList } from '@/domain/rules/values';

import { getChildError, type ControlProps } from './controlProps';

interface ListControlProps extends ControlProps<'list'> {
  renderItem: (props: ControlProps) => ReactNode;
}

export function ListControl({
  field,
  label,
  value,
  onChange,
  error,
  wording,
  renderItem,
}: ListControlProps): ReactNode {
  const items = toList(value);
  return (
    <Field label={label} hint={wording.getFieldHint(field.name)}>
      {items.map((item, index) => (
        <View key={index} className="gap-3 rounded-tile border border-outline px-3 pb-3">
          <View className="-mb-3 min-h-11 flex-row items-center pl-1">
            <Text variant="caption" weight="semibold" color="link" className="flex-1">
              {wording.getListLabel(field.name, 'item', index + 1)}
            </Text>
            {items.length > field.minCount && (
              <IconButton
                icon="trash-outline"
                variant="plain"
                label={wording.getListLabel(field.name, 'remove', index + 1)}
                onPress={() => onChange(items.filter((_, otherIndex) => otherIndex !== index))}
              />
            )}
          </View>
          {renderItem({
            field: field.item,
            label: wording.getListLabel(field.name, 'item', index + 1),
            isLabelHidden: true,
            value: item,
            onChange: (newItem) =>
              onChange(items.map((other, otherIndex) => (otherIndex === index ? newItem : other))),
            error: getChildError(error, index),
            wording,
          })}
        </View>
      ))}
      {items.length < field.maxCount && (
        <Button
          variant="secondary"
          icon="add"
          label={wording.getListLabel(field.name, 'add')}
          onPress={() => onChange([...items, toFormValue(field.item)])}
        />
      )}
    </Field>
  );
}
