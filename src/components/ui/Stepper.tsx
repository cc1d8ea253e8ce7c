import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { clampNumber } from '@/domain/input/number';
import { playTapHaptic } from '@/services/device/haptics';

import { IconButton } from './IconButton';
import { Text } from './Text';

interface StepperProps {
  /** Read by screen readers. */
  label: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  onChange: (value: number) => void;
  formatValue?: (value: number) => string;
  /** Replaces the displayed value, for example with a text input. */
  children?: ReactNode;
}

/** Designed for a surface background: a `Tile`, or the `trailing` slot of a `ListRow`. */
export function Stepper({
  label,
  value,
  min,
  max,
  step = 1,
  onChange,
  formatValue = String,
  children,
}: StepperProps): ReactNode {
  const { t } = useTranslation();
  function changeBy(difference: number): void {
    playTapHaptic();
    onChange(clampNumber(value + difference, min, max));
  }
  return (
    <View className="flex-row items-center gap-1">
      <IconButton
        icon="remove"
        variant="inset"
        label={t('stepper.decrease', { label })}
        isDisabled={value <= min}
        onPress={() => changeBy(-step)}
      />
      {children ?? (
        <Text variant="heading" aria-live="polite" className="min-w-11 px-1 text-center">
          {formatValue(value)}
        </Text>
      )}
      <IconButton
        icon="add"
        variant="inset"
        label={t('stepper.increase', { label })}
        isDisabled={value >= max}
        onPress={() => changeBy(step)}
      />
    </View>
  );
}
