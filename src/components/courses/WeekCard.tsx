import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { Priority } from '@/domain/planning/priorities';
import { isOverloaded, sumWeeklyHours, type Workload } from '@/domain/planning/workload';
import { useHasLargeText } from '@/hooks/app/useHasLargeText';
import { useProfile } from '@/hooks/records/useProfile';
import { useRuleSet } from '@/hooks/records/useRuleSet';

import { GoalRing } from './GoalRing';
import { PriorityList } from './PriorityList';

interface WeekCardProps {
  workloads: Workload[];
  priorities: Priority[];
}

/** The hours that this week needs, the overload banner when they exceed the target, and the priorities. */
export const WeekCard = memo(function WeekCard({ workloads, priorities }: WeekCardProps): ReactNode {
  const { t } = useTranslation('courses');
  const navigation = useNavigation();
  const { weeklyTargetHours } = useProfile();
  const hasLargeText = useHasLargeText();
  const requiredHours = sumWeeklyHours(workloads);
  const hasOverload = isOverloaded(requiredHours, weeklyTargetHours, useRuleSet());
  const undatedCount = workloads.filter(({ state }) => state === 'no_date').length;
  const hasUnstudiedSubject = workloads.some(
    ({ weeklyHours, studiedHours }) => weeklyHours > 0 && studiedHours === 0,
  );
  const color = hasOverload ? 'notEligible' : 'link';

  return (
    <Card tone={hasOverload ? 'notEligible' : undefined}>
      <View className={hasLargeText ? 'gap-3' : 'flex-row items-center gap-3'}>
        <View className={hasLargeText ? '' : 'flex-1'}>
          <View className="flex-row items-center gap-2">
            <Icon name={hasOverload ? 'flame' : 'calendar-clear'} size={17} color={color} />
            <Text weight="semibold" color={color} role="heading" className="shrink">
              {t(hasOverload ? 'week.overloaded' : 'week.title')}
            </Text>
          </View>
          <View className="flex-row flex-wrap items-baseline gap-x-1.5">
            <Text variant="display">{t('hours', { hours: Math.round(requiredHours) })}</Text>
            <Text variant="caption" color="onSurfaceVariant" className="shrink">
              {t('week.needed', { target: weeklyTargetHours })}
            </Text>
          </View>
        </View>
        <Pressable
          role="button"
          aria-label={t('week.editTarget')}
          onPress={() => navigation.navigate('WeeklyTarget')}
          className="self-start active:opacity-60"
        >
          <GoalRing targetHours={weeklyTargetHours} />
          <View className="absolute -bottom-1 -right-1 h-6 w-6 items-center justify-center rounded-full bg-primary">
            <Icon name="pencil" size={12} color="onPrimary" />
          </View>
        </Pressable>
      </View>
      {hasOverload && hasUnstudiedSubject && (
        <Text variant="caption" color="onSurfaceVariant">
          {t('week.priorHoursHint')}
        </Text>
      )}
      {undatedCount > 0 && (
        <Text variant="caption" color="onSurfaceVariant">
          {t('week.undated', { count: undatedCount })}
        </Text>
      )}
      {priorities.length > 0 && <PriorityList priorities={priorities} />}
    </Card>
  );
});
