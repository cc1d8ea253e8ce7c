import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import type { Verdict } from '@/domain/eligibility';
import { describeExtraEnrolment } from '@/domain/eligibility/wording';

import { SourceLink } from './SourceLink';

export function ExtraEnrolmentsCard({ verdict }: { verdict: Verdict }): ReactNode {
  const { t } = useTranslation('verdict');
  return (
    <Card title={t('why.extras')}>
      {verdict.trace.extraEnrolments.map((extra) => (
        <View key={extra.situation + extra.yearLabel}>
          <Text weight="medium">{describeExtraEnrolment(extra, t)}</Text>
          <SourceLink sourceId={extra.sourceId} articleRef={extra.articleRef} isCompact className="-my-1.5" />
        </View>
      ))}
      <Text variant="caption" color="onSurfaceVariant">
        {t('why.extraEffect', { count: verdict.extraEnrolmentCount })}
      </Text>
    </Card>
  );
}
