import type { ReactNode } from 'react';

import { Text } from '@/components/ui/Text';
import { TEXT_STYLES } from '@/theme/tokens';

// Android applies the last span's line height to the whole line, which would clip the figure.
const UNIT_STYLE = { lineHeight: TEXT_STYLES.title.lineHeight };

/** The figure that a chart is about, followed by its unit. */
export function Headline({ value, unit }: { value: string; unit: string }): ReactNode {
  return (
    <Text variant="title" role="heading">
      {value}{' '}
      <Text variant="caption" color="onSurfaceVariant" style={UNIT_STYLE}>
        {unit}
      </Text>
    </Text>
  );
}
