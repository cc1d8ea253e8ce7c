import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';

interface StepButtonsProps {
  previousLabel: string;
  nextLabel: string;
  hasPrevious: boolean;
  hasNext: boolean;
  onStep: (step: -1 | 1) => void;
}

export function StepButtons({
  previousLabel,
  nextLabel,
  hasPrevious,
  hasNext,
  onStep,
}: StepButtonsProps): ReactNode {
  return (
    <View className="flex-row gap-2">
      <IconButton
        icon="chevron-back"
        label={previousLabel}
        isDisabled={!hasPrevious}
        onPress={() => onStep(-1)}
      />
      <IconButton icon="chevron-forward" label={nextLabel} isDisabled={!hasNext} onPress={() => onStep(1)} />
    </View>
  );
}
