import type { ReactNode } from 'react';

import { Text } from './Text';

export function SectionTitle({ children }: { children: string }): ReactNode {
  return (
    <Text variant="caption" weight="medium" color="onSurfaceVariant" role="heading" className="px-1 pt-2">
      {children}
    </Text>
  );
}
