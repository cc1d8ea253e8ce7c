import type { ReactNode } from 'react';

import { useHasLargeText } from '@/hooks/app/useHasLargeText';

import { Text } from './Text';

/** The header drops its overline under large text. This repeats an essential one in the scrolling content. */
export function OverlineFallback({ children }: { children: string }): ReactNode {
  if (!useHasLargeText()) return null;
  return (
    <Text variant="caption" color="onSurfaceVariant">
      {children}
    </Text>
  );
}
