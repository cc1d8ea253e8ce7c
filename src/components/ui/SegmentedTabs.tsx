import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { playTapHaptic } from '@/services/device/haptics';

import type { ChoiceProps, ChoiceValue } from './choice';
import { Text } from './Text';

export function SegmentedTabs<Value extends ChoiceValue>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactNode {
  return (
    <View role="tablist" aria-label={label} className="flex-row flex-wrap rounded-button bg-surface p-1">
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={String(option.value)}
            role="tab"
            aria-selected={isSelected}
            onPress={() => {
              playTapHaptic();
              onChange(option.value);
            }}
            className={`min-h-11 grow items-center justify-center rounded-xl px-3 active:opacity-70 ${isSelected ? 'bg-primary' : 'bg-surface'}`}
          >
            <Text weight="semibold" color={isSelected ? 'onPrimary' : 'onSurfaceVariant'}>
              {option.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
