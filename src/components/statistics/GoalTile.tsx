import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { ProgressRing } from '@/components/ui/ProgressRing';
import { useTheme } from '@/contexts/ThemeContext';
import { useFormatters } from '@/hooks/app/useFormatters';
import { useChartLabels } from '@/hooks/statistics/useChartLabels';
import type { PeriodStatistics } from '@/hooks/statistics/useStatistics';

import { AxisLabel } from './AxisLabel';

export function GoalTile({ period, isCurrentPeriod, pace }: Omit<PeriodStatistics, 'statistics'>): ReactNode {
  const { t } = useTranslation('statistics');
  const navigation = useNavigation();
  const { fills } = useTheme();
  const { formatDuration } = useFormatters();
  const { formatPercent } = useChartLabels();
  const share = pace.weeklyMinutes / pace.targetMinutes;
  const done = formatDuration(pace.weeklyMinutes);
  const target = formatDuration(pace.targetMinutes);

  function describeGoal(): string {
    if (period.kind !== 'week') return t('goal.averageHint', { target });
    if (share >= 1) return t('goal.reached');
    const remaining = formatDuration(pace.targetMinutes - pace.weeklyMinutes);
    return t(isCurrentPeriod ? 'goal.remaining' : 'goal.missed', { remaining });
  }

  return (
    <ListGroup>
      <ListRow
        title={period.kind === 'week' ? t('goal.week', { done, target }) : t('goal.average', { done })}
        subtitle={describeGoal()}
        leading={
          <ProgressRing
            progress={share}
            size={56}
            color={share >= 1 ? fills.eligible : fills.link}
            label={t('goal.ring', { percent: formatPercent(share) })}
          >
            <AxisLabel isActive>{formatPercent(share)}</AxisLabel>
          </ProgressRing>
        }
        onPress={() => navigation.navigate('WeeklyTarget')}
      />
    </ListGroup>
  );
}
