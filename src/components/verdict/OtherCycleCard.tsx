import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import type { Verdict } from '@/domain/eligibility';
import { describeNeed } from '@/domain/eligibility/wording';
import { useProgrammeLabel } from '@/hooks/verdict/useProgrammeLabel';

import { SourceLink } from './SourceLink';
import { StatusBadge } from './StatusBadge';

/** The cycle that does not decide the status still has milestones of its own (art. 5 §8). */
export function OtherCycleCard({ verdict }: { verdict: Verdict }): ReactNode {
  const { t } = useTranslation('verdict');
  const formatProgramme = useProgrammeLabel();
  const { programme, status, sourceId, articleRef } = verdict;
  return (
    <Card title={t('home.otherCycle')}>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
        {programme && (
          <Text weight="semibold" className="shrink">
            {formatProgramme(programme)}
          </Text>
        )}
        <StatusBadge status={status} />
      </View>
      <Text>{describeNeed(verdict, t)}</Text>
      {sourceId !== null && (
        <SourceLink sourceId={sourceId} articleRef={articleRef} isCompact className="-my-2" />
      )}
    </Card>
  );
}
