import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { GoalRing } from '@/components/courses/GoalRing';
import { IntegerField } from '@/components/courses/IntegerField';
import { Button } from '@/components/ui/Button';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { MAX_WEEKLY_TARGET_HOURS, MIN_WEEKLY_TARGET_HOURS } from '@/domain/planning/limits';
import { isOverloaded, sumWeeklyHours } from '@/domain/planning/workload';
import { useAction } from '@/hooks/app/useAction';
import { useDiscardGuard } from '@/hooks/app/useDiscardGuard';
import { useFormatters } from '@/hooks/app/useFormatters';
import { useCurrentWorkloads } from '@/hooks/courses/useWorkloads';
import { useProfile, useUpdateProfile } from '@/hooks/records/useProfile';
import { useRuleSet } from '@/hooks/records/useRuleSet';

const PRESETS = [
  { hours: 10, name: 'light' },
  { hours: 20, name: 'steady' },
  { hours: 30, name: 'intense' },
  { hours: 50, name: 'blocus' },
] as const;

export function WeeklyTargetScreen(): ReactNode {
  const { t } = useTranslation(['courses', 'common']);
  const { formatDuration } = useFormatters();
  const navigation = useNavigation();
  const updateProfile = useUpdateProfile();
  const savedHours = useProfile().weeklyTargetHours;
  const [hours, setHours] = useState(savedHours);
  const allowExit = useDiscardGuard(hours !== savedHours);
  const shownHours = Number.isNaN(hours) ? savedHours : hours;
  const requiredHours = sumWeeklyHours(useCurrentWorkloads());
  const hasOverload = isOverloaded(requiredHours, shownHours, useRuleSet());

  const submit = useAction(async () => {
    await updateProfile({ weeklyTargetHours: hours });
    allowExit();
    navigation.goBack();
  });

  return (
    <Screen
      title={t('target.title')}
      exit="close"
      footer={
        <Button
          label={t('common:actions.save')}
          isDisabled={Number.isNaN(hours)}
          isLoading={submit.isPending}
          onPress={submit.run}
        />
      }
    >
      <View className="items-center py-4">
        <GoalRing targetHours={shownHours} isLarge />
      </View>
      <IntegerField
        label={t('target.label')}
        subtitle={t('target.perDay', { duration: formatDuration((shownHours * 60) / 7) })}
        min={MIN_WEEKLY_TARGET_HOURS}
        max={MAX_WEEKLY_TARGET_HOURS}
        value={hours}
        onChange={setHours}
      />
      <ChoiceChips
        label={t('target.presets')}
        options={PRESETS.map((preset) => ({
          value: preset.hours,
          label: t('target.preset', { hours: preset.hours, name: t(`target.presetName.${preset.name}`) }),
        }))}
        value={hours}
        onChange={setHours}
      />
      {requiredHours > 0 && (
        <Notice
          icon={hasOverload ? 'flame' : 'checkmark-circle'}
          tone={hasOverload ? 'notEligible' : 'eligible'}
          message={t(hasOverload ? 'target.overloaded' : 'target.fits', { hours: Math.round(requiredHours) })}
        />
      )}
    </Screen>
  );
}
