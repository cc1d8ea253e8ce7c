import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ExactAlarmNotice } from '@/components/deadlines/ExactAlarmNotice';
import { PermissionNotice } from '@/components/deadlines/PermissionNotice';
import { ListGroup } from '@/components/ui/ListGroup';
import { Screen } from '@/components/ui/Screen';
import { Stepper } from '@/components/ui/Stepper';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { useReportFailure } from '@/hooks/app/useAction';
import { useReminderSettings } from '@/hooks/deadlines/useReminderSettings';

const CATEGORIES = [
  { name: 'deadlines', icon: 'calendar' },
  { name: 'exams', icon: 'school' },
  { name: 'atRisk', icon: 'alert-circle' },
  { name: 'studyTime', icon: 'alarm' },
] as const;
const STUDY_TIME_RANGE = { min: 5 * 60, max: 23 * 60 + 30, step: 30 };

function formatMinuteOfDay(minuteOfDay: number): string {
  return [Math.floor(minuteOfDay / 60), minuteOfDay % 60]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
}

export function ReminderSettingsScreen(): ReactNode {
  const { t } = useTranslation('deadlines');
  const [settings, updateSettings] = useReminderSettings();
  const reportFailure = useReportFailure();
  return (
    <Screen title={t('reminders.title')}>
      <PermissionNotice />
      <ListGroup>
        {CATEGORIES.map(({ name, icon }) => (
          <SwitchRow
            key={name}
            icon={icon}
            title={t(`reminders.${name}.title`)}
            subtitle={t(`reminders.${name}.subtitle`)}
            value={settings[name]}
            onChange={(isEnabled) => void updateSettings({ [name]: isEnabled }).catch(reportFailure)}
          />
        ))}
        {settings.studyTime && (
          <View className="flex-row flex-wrap items-center justify-between gap-2 px-4 pb-3">
            <Text weight="medium">{t('reminders.studyMinute')}</Text>
            <Stepper
              {...STUDY_TIME_RANGE}
              label={t('reminders.studyMinute')}
              value={settings.studyMinuteOfDay}
              formatValue={formatMinuteOfDay}
              onChange={(studyMinuteOfDay) => void updateSettings({ studyMinuteOfDay }).catch(reportFailure)}
            />
          </View>
        )}
      </ListGroup>
      <ExactAlarmNotice />
      <Text variant="caption" color="onSurfaceVariant" className="px-1">
        {t('reminders.footnote')}
      </Text>
    </Screen>
  );
}
