import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import type { Verdict } from '@/domain/eligibility';
import { describeNeed, describeReason } from '@/domain/eligibility/wording';
import { useProgrammeLabel } from '@/hooks/verdict/useProgrammeLabel';

import { CompletionActions } from './CompletionActions';
import { Disclaimer } from './Disclaimer';
import { SourceLink } from './SourceLink';
import { StatusBadge } from './StatusBadge';
import { STATUS_STYLES } from './statusStyles';

export function ReasonCard({ verdict }: { verdict: Verdict }): ReactNode {
  const { t } = useTranslation('verdict');
  const formatProgramme = useProgrammeLabel();
  const { status, programme, sourceId, articleRef } = verdict;
  return (
    <Card tone={STATUS_STYLES[status].tone}>
      <View className="flex-row flex-wrap items-center gap-x-3 gap-y-1">
        <StatusBadge status={status} />
        {status !== 'incomplete' && (
          <Text variant="caption" color="onSurfaceVariant">
            {t('home.overline', { year: verdict.targetYear })}
          </Text>
        )}
      </View>
      <View className="gap-1">
        {verdict.otherCycleVerdict && programme && (
          <Text variant="heading">{formatProgramme(programme)}</Text>
        )}
        <Text weight="semibold">{describeReason(verdict, t)}</Text>
        <Text color="onSurfaceVariant">{describeNeed(verdict, t)}</Text>
        {sourceId !== null && <SourceLink sourceId={sourceId} articleRef={articleRef} className="-mb-1" />}
      </View>
      {status === 'incomplete' && <CompletionActions verdict={verdict} />}
      <Disclaimer />
    </Card>
  );
}
