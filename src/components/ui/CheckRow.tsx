import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { playTapHaptic } from '@/services/device/haptics';

import { Icon } from './Icon';
import { Text } from './Text';

interface CheckRowProps {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  /** A separate control, such as a delete button. */
  trailing?: ReactNode;
}

export function CheckRow({ label, isChecked, onChange, trailing }: CheckRowProps): ReactNode {
  function toggleCheck(): void {
    playTapHaptic();
    onChange(!isChecked);
  }
  return (
    <View className="flex-row items-center">
      <Pressable
        role="checkbox"
        aria-label={label}
        aria-checked={isChecked}
        onPress={toggleCheck}
        className="min-h-11 flex-1 flex-row items-center gap-3 py-2 active:opacity-60"
      >
        <Icon
          name={isChecked ? 'checkmark-circle' : 'ellipse-outline'}
          size={24}
          color={isChecked ? 'eligible' : 'onSurfaceVariant'}
        />
        <Text
          color={isChecked ? 'onSurfaceVariant' : 'onSurface'}
          className={`flex-1 ${isChecked ? 'line-through' : ''}`}
        >
          {label}
        </Text>
      </Pressable>
      {trailing}
    </View>
  );
}
