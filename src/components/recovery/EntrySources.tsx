import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { SourceLink } from '@/components/verdict/SourceLink';
import { describeSourceState } from '@/domain/eligibility/wording';
import { useFormatters } from '@/hooks/app/useFormatters';
import { useRuleSet } from '@/hooks/records/useRuleSet';

/** The article belongs to the first source. */
export function EntrySources({
  sourceIds,
  articleRef,
}: {
  sourceIds: string[];
  articleRef: string | null;
}): ReactNode {
  const { t } = useTranslation('verdict');
  const { formatDate } = useFormatters();
  const { sources } = useRuleSet();
  return sourceIds.map((sourceId, index) => {
    const source = sources.find(({ id }) => id === sourceId);
    return (
      source && (
        <View key={sourceId}>
          <SourceLink sourceId={sourceId} articleRef={index === 0 ? articleRef : null} />
          <Text variant="caption" color="onSurfaceVariant">
            {describeSourceState(source, t, formatDate)}
          </Text>
        </View>
      )
    );
  });
}
