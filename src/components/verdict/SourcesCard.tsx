import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { describeSourceState, listVerdictSources } from '@/domain/eligibility/wording';
import { useFormatters } from '@/hooks/app/useFormatters';
import { useRuleSet } from '@/hooks/records/useRuleSet';

import { SourceLink } from './SourceLink';

export function SourcesCard(): ReactNode {
  const { t } = useTranslation('verdict');
  const { formatDate, localize } = useFormatters();
  const ruleSet = useRuleSet();
  return (
    <Card title={t('why.sources')}>
      <Text color="onSurfaceVariant">
        {t('ruleVersion', { academicYear: ruleSet.academicYear, version: ruleSet.version })}
      </Text>
      {listVerdictSources(ruleSet).map((source) => (
        <View key={source.id} className="items-start gap-1 border-t border-outline pt-2">
          <SourceLink sourceId={source.id} className="-my-1.5" />
          {source.note && (
            <Text variant="caption" color="onSurfaceVariant">
              {localize(source.note)}
            </Text>
          )}
          <Badge
            label={describeSourceState(source, t, formatDate)}
            tone={source.verifiedOn ? 'eligible' : 'atRisk'}
            icon={source.verifiedOn ? 'checkmark-circle' : 'alert-circle'}
          />
        </View>
      ))}
    </Card>
  );
}
