import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Illustration } from '@/components/artwork/Illustration';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import type { Verdict } from '@/domain/eligibility';
import { describeMilestone, describeNeed } from '@/domain/eligibility/wording';

import { CompletionActions } from './CompletionActions';
import { CreditGauge } from './CreditGauge';
import { Disclaimer } from './Disclaimer';
import { SourceLink } from './SourceLink';
import { StatusBadge } from './StatusBadge';
import { STATUS_STYLES } from './statusStyles';
import { VerdictCaveats } from './VerdictCaveats';

const ILLUSTRATIONS = {
  eligible: 'milestone',
  at_risk: 'letter',
  not_eligible: 'letter',
  incomplete: 'path',
} as const;

export function VerdictCard({ verdict }: { verdict: Verdict }): ReactNode {
  const { t } = useTranslation('verdict');
  const navigation = useNavigation();
  const { status, milestone, sourceId, articleRef } = verdict;
  const { tone } = STATUS_STYLES[status];
  return (
    <Card tone={tone}>
      <View className="items-center gap-3">
        <StatusBadge status={status} />
        {status !== 'incomplete' && <VerdictCaveats verdict={verdict} />}
        {verdict.reason === 'jury_decision' && (
          <Text variant="heading" className="text-center">
            {t('home.juryLead')}
          </Text>
        )}
        {milestone ? (
          <CreditGauge milestone={milestone} tone={tone} />
        ) : (
          <Illustration name={ILLUSTRATIONS[status]} size={160} />
        )}
        <Text weight="medium" className="text-center">
          {describeNeed(verdict, t)}
        </Text>
      </View>
      {sourceId !== null && (
        <View className="-mb-3 -mt-1 items-center">
          {milestone && (
            <Text variant="caption" color="onSurfaceVariant" className="text-center">
              {t(milestone.isDue ? 'home.milestone' : 'home.nextMilestone', {
                milestone: describeMilestone(milestone, t),
                year: milestone.dueYear,
              })}
            </Text>
          )}
          <SourceLink sourceId={sourceId} articleRef={articleRef} isCompact className="-mt-2" />
        </View>
      )}
      {status === 'incomplete' ? (
        <CompletionActions verdict={verdict} />
      ) : (
        <View className="flex-row flex-wrap gap-2">
          {status !== 'eligible' && (
            <Button
              label={t('home.plan')}
              className="min-w-28 grow"
              onPress={() => navigation.navigate('RecoveryPlan')}
            />
          )}
          <Button
            label={t('home.why')}
            variant="secondary"
            className="min-w-28 grow"
            onPress={() => navigation.navigate('Explanation')}
          />
        </View>
      )}
      <Disclaimer />
    </Card>
  );
}
