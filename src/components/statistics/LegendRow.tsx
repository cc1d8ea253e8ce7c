import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ColorDot } from '@/components/ui/ColorDot';
import { Text } from '@/components/ui/Text';
import type { SubjectSeries } from '@/hooks/statistics/useSubjectSeries';

interface LegendRowProps {
  subject: SubjectSeries;
  value: string;
  /** Puts the value below the name even when both would fit on one line. */
  isStacked?: boolean;
}

export function LegendRow({ subject: { name, color }, value, isStacked }: LegendRowProps): ReactNode {
  return (
    <View accessible className="flex-row items-center gap-2">
      <ColorDot color={color} />
      <View
        className={`flex-1 ${isStacked ? '' : 'flex-row flex-wrap items-center justify-between gap-x-2'}`}
      >
        <Text className="shrink">{name}</Text>
        <Text variant="caption" color="onSurfaceVariant">
          {value}
        </Text>
      </View>
    </View>
  );
}
