import type { ReactNode } from 'react';

import { ExternalLink } from '@/components/ui/ExternalLink';
import { Text } from '@/components/ui/Text';
import { useFormatters } from '@/hooks/app/useFormatters';
import { useRuleSet } from '@/hooks/records/useRuleSet';

interface SourceLinkProps {
  sourceId: string;
  articleRef?: string | null;
  /** Shows the article alone, where the screen names its source elsewhere. */
  isCompact?: boolean;
  className?: string;
}

export function SourceLink({ sourceId, articleRef, isCompact, className }: SourceLinkProps): ReactNode {
  const { localize } = useFormatters();
  const source = useRuleSet().sources.find(({ id }) => id === sourceId);
  if (!source) return null;

  const label =
    isCompact && articleRef
      ? articleRef.charAt(0).toUpperCase() + articleRef.slice(1)
      : [localize(source.title), articleRef].filter(Boolean).join(', ');
  if (source.url) return <ExternalLink label={label} url={source.url} className={className} />;
  return (
    <Text variant="caption" color="onSurfaceVariant" className={className}>
      {label}
    </Text>
  );
}
