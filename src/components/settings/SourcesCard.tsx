import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { SourceLink } from '@/components/verdict/SourceLink';
import { describeSourceState } from '@/domain/eligibility/wording';
import { useFormatters } from '@/hooks/app/useFormatters';
import { useRuleSet } from '@/hooks/records/useRuleSet';

export function SourcesCard(): ReactNode {
  const { t } = useTranslation('settings');
  const { t: translateVerdict } = useTranslation('verdict');
  const { formatDate } = useFormatters();
  const { academicYear, version, publishedAt, sources } = useRuleSet();
  return (
    <Card title={t('about.sources')}>
      <Text color="onSurfaceVariant">
        {t('about.ruleSet', { academicYear, version, date: formatDate(publishedAt) })}
      </Text>
      {sources.map((source) => (
        <View key={source.id} className={`border-t border-outline ${source.url ? '' : 'gap-3 pt-3'}`}>
          <SourceLink sourceId={source.id} />
          <Text variant="caption" color="onSurfaceVariant">
            {describeSourceState(source, translateVerdict, formatDate)}
          </Text>
        </View>
      ))}
    </Card>
  );
}
