import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useFormatters } from '@/hooks/app/useFormatters';

import { StepButtons } from './StepButtons';

interface SelectionRowProps {
  title: string;
  minuteCount: number;
  index: number;
  itemCount: number;
  onSelect: (index: number) => void;
}

/** The value of a chart's selected mark. The buttons reach marks that are too narrow for a thumb. */
export function SelectionRow({
  title,
  minuteCount,
  index,
  itemCount,
  onSelect,
}: SelectionRowProps): ReactNode {
  const { t } = useTranslation('statistics');
  const { formatDuration } = useFormatters();
  return (
    <View className="flex-row items-center gap-2 border-t border-outline pt-3">
      <View accessible aria-live="polite" className="flex-1">
        <Text variant="caption" color="onSurfaceVariant">
          {title}
        </Text>
        <Text variant="heading">{formatDuration(minuteCount)}</Text>
      </View>
      <StepButtons
        previousLabel={t('selection.previous')}
        nextLabel={t('selection.next')}
        hasPrevious={index > 0}
        hasNext={index < itemCount - 1}
        onStep={(step) => onSelect(index + step)}
      />
    </View>
  );
}
