import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useAction } from '@/hooks/app/useAction';
import { useNotificationPermission } from '@/hooks/deadlines/useNotificationPermission';
import { useLocalValue } from '@/hooks/records/useLocalValue';
import { needsExactAlarmConsent, openExactAlarmSettings } from '@/services/device/exactAlarms';

/** With `isDismissible`, the notice disappears for good once either button is pressed. */
export function ExactAlarmNotice({ isDismissible = false }: { isDismissible?: boolean }): ReactNode {
  const { t } = useTranslation(['deadlines', 'common']);
  const { permission } = useNotificationPermission();
  const [isAnswered, setIsAnswered] = useLocalValue('hasAnsweredExactAlarmNotice', false);
  const answer = useAction(async (isAccepted: boolean) => {
    if (isAccepted) await openExactAlarmSettings();
    await setIsAnswered(true);
  }, t('common:errors.action'));
  if (!needsExactAlarmConsent() || permission === 'denied' || (isDismissible && isAnswered)) return null;

  return (
    <Notice icon="alarm-outline" title={t('exactAlarms.title')} message={t('exactAlarms.message')}>
      <View className="flex-row flex-wrap gap-2 pt-2">
        <Button label={t('permission.openSettings')} onPress={() => answer.run(true)} className="grow" />
        {isDismissible && (
          <Button label={t('exactAlarms.dismiss')} variant="ghost" onPress={() => answer.run(false)} />
        )}
      </View>
    </Notice>
  );
}
