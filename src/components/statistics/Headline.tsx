import type { ReactNode } from 'react';

import { Text } from '@/components/ui/Text';

/** The figure that a chart is about, followed by its unit. */
export function Headline({ value, unit }: { value: string; unit: string }): ReactNode {
  return (
    <Text variant="title" role="heading">
      {value}{' '}
      <Text variant="caption" color="onSurfaceVariant">
        {unit}
      </Text>
    </Text>
  );
}
