import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useAction } from '@/hooks/app/useAction';
import { useNotificationPermission } from '@/hooks/deadlines/useNotificationPermission';
import { useReminderSettings } from '@/hooks/deadlines/useReminderSettings';
import { useRecords } from '@/hooks/records/useRecords';

/** Explains the notifications before the system asks for them, once the student has a path. */
export function ReminderInvitation(): ReactNode {
  const { t } = useTranslation('deadlines');
  const { permission, requestPermission } = useNotificationPermission();
  const [settings, updateSettings] = useReminderSettings();
  const hasPath = useRecords('year').length > 0;
  const answer = useAction(async (isAccepted: boolean) => {
    if (isAccepted) await requestPermission();
    await updateSettings({ hasAnsweredInvitation: true });
  });
  if (!hasPath || permission !== 'undetermined' || settings.hasAnsweredInvitation) return null;

  return (
    <Notice icon="notifications-outline" title={t('invitation.title')} message={t('invitation.message')}>
      <View className="flex-row flex-wrap gap-2 pt-2">
        <Button label={t('invitation.accept')} onPress={() => answer.run(true)} className="grow" />
        <Button label={t('invitation.decline')} variant="ghost" onPress={() => answer.run(false)} />
      </View>
    </Notice>
  );
}
