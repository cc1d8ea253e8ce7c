import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { Disclaimer } from '@/components/verdict/Disclaimer';
import { STATUS_STYLES } from '@/components/verdict/statusStyles';
import { useTheme } from '@/contexts/ThemeContext';
import type { Verdict } from '@/domain/eligibility';
import { countGainedCredits } from '@/domain/planning/projection';

import { StatusTransition } from './StatusTransition';

interface ProjectionCardProps {
  current: Verdict;
  projected: Verdict;
  hasGrades: boolean;
}

/** Its height does not depend on the grades, so that the steppers below it stay under the finger. */
export function ProjectionCard({ current, projected, hasGrades }: ProjectionCardProps): ReactNode {
  const { t } = useTranslation('whatIf');
  const { t: tVerdict } = useTranslation('verdict');
  const { t: tPath } = useTranslation('path');
  const { fills } = useTheme();
  const { tone } = STATUS_STYLES[projected.status];
  const { milestone, programme, otherCycleVerdict } = projected;
  const scope = milestone?.scope ?? 'total';
  const gainedCredits = countGainedCredits(current, projected);

  function describeDifference(): string {
    if (!hasGrades) return t('prompt');
    if (projected.reason === 'jury_decision') return tVerdict('home.juryLead');
    return gainedCredits > 0
      ? t('gained', { credits: tVerdict(`scope.${scope}`, { count: gainedCredits }) })
      : t('unchanged');
  }

  return (
    <Card tone={tone} className="items-center">
      <StatusTransition current={current.status} projected={hasGrades ? projected.status : null} />
      {milestone && (
        <>
          <View accessible className="items-center">
            <View className="flex-row items-baseline gap-1.5">
              <Text variant="figure">{milestone.creditsCounted}</Text>
              <Text variant="heading" weight="regular" color="onSurfaceVariant">
                / {milestone.creditsRequired}
              </Text>
            </View>
            <Text variant="caption" color="onSurfaceVariant" className="-mt-1">
              {tVerdict(`unit.${scope}`, { count: milestone.creditsRequired })}
              {otherCycleVerdict && programme && ` · ${tPath(`cycle.${programme.cycle}`)}`}
            </Text>
          </View>
          <ProgressBar
            progress={milestone.creditsCounted / milestone.creditsRequired}
            label={tVerdict(`scope.${scope}`, { count: milestone.creditsCounted })}
            color={fills[tone]}
            height={10}
          />
        </>
      )}
      <View className="gap-1">
        <Text variant="caption" weight="medium" className="text-center">
          {describeDifference()}
        </Text>
        <Disclaimer />
      </View>
    </Card>
  );
}
