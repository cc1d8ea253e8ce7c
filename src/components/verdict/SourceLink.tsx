import type { ReactNode } from 'react';

import { ExternalLink } from '@/components/ui/ExternalLink';
import { Text } from '@/components/ui/Text';
import { getCitation } from '@/domain/eligibility';
import { capitalizeText } from '@/domain/input/text';
import { useFormatters } from '@/hooks/app/useFormatters';
import { useRuleSet } from '@/hooks/records/useRuleSet';

interface SourceLinkProps {
  sourceId: string;
  articleRef?: string | null;
  /** Leaves out the title of the funding decree, which most of a verdict cites. */
  isCompact?: boolean;
  className?: string;
}

export function SourceLink({ sourceId, articleRef, isCompact, className }: SourceLinkProps): ReactNode {
  const { localize } = useFormatters();
  const ruleSet = useRuleSet();
  const source = ruleSet.sources.find(({ id }) => id === sourceId);
  if (!source) return null;

  const title = localize(source.title);
  const isMainSource = sourceId === getCitation(ruleSet, 'counted_enrolment').sourceId;
  let label = title;
  if (articleRef && !title.includes(articleRef)) {
    label = isCompact && isMainSource ? capitalizeText(articleRef) : `${title}, ${articleRef}`;
  }
  if (source.url) return <ExternalLink label={label} url={source.url} className={className} />;
  return (
    <Text variant="caption" color="onSurfaceVariant">
      {label}
    </Text>
  );
}
