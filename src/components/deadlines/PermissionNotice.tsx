import { openSettings } from 'expo-linking';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useAction } from '@/hooks/app/useAction';
import { useNotificationPermission } from '@/hooks/deadlines/useNotificationPermission';

export function PermissionNotice(): ReactNode {
  const { t } = useTranslation(['deadlines', 'common']);
  const { permission, requestPermission } = useNotificationPermission();
  const enable = useAction(
    permission === 'denied' ? openSettings : requestPermission,
    t('common:errors.action'),
  );
  if (permission === undefined || permission === 'granted') return null;
  return (
    <Notice
      icon="notifications-off-outline"
      tone="atRisk"
      title={t('permission.title')}
      message={t('permission.message')}
    >
      <Button
        label={permission === 'denied' ? t('permission.openSettings') : t('invitation.accept')}
        onPress={enable.run}
        className="mt-2"
      />
    </Notice>
  );
}
