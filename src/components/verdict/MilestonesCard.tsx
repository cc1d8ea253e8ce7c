import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import type { MilestoneResult, Verdict, VerdictStatus } from '@/domain/eligibility';
import { describeMilestone } from '@/domain/eligibility/wording';
import type { Tone } from '@/theme/tokens';

import { CreditBar } from './CreditBar';
import { SourceLink } from './SourceLink';

function selectTone({ isDue, missing }: MilestoneResult, status: VerdictStatus): Tone {
  if (missing === 0) return 'eligible';
  if (!isDue) return 'link';
  return status === 'not_eligible' ? 'notEligible' : 'atRisk';
}

export function MilestonesCard({ verdict }: { verdict: Verdict }): ReactNode {
  const { t } = useTranslation('verdict');
  const { status, extraEnrolmentCount } = verdict;
  const milestones = [...verdict.trace.milestones, ...verdict.upcomingMilestones];
  if (milestones.length === 0) return null;
  return (
    <Card title={t('why.milestones')}>
      {milestones.map((milestone) => (
        <View key={milestone.code} className="-mb-2">
          <CreditBar
            label={describeMilestone(milestone, t)}
            credits={milestone.creditsCounted}
            required={milestone.creditsRequired}
            tone={selectTone(milestone, status)}
          />
          <View className="flex-row flex-wrap items-center justify-between gap-x-3">
            <Text variant="caption" color="onSurfaceVariant" className="shrink">
              {t(milestone.isFixed && extraEnrolmentCount > 0 ? 'why.dueFixed' : 'why.due', {
                year: milestone.dueYear,
              })}
            </Text>
            <SourceLink sourceId={milestone.sourceId} articleRef={milestone.articleRef} isCompact />
          </View>
        </View>
      ))}
      <Text variant="caption" color="onSurfaceVariant">
        {t('why.milestonesHelp')}
      </Text>
    </Card>
  );
}
