import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useSessionRunner } from '@/contexts/RunningSessionContext';
import { useNotificationPermission } from '@/hooks/deadlines/useNotificationPermission';
import { useRunnerValue, useSessionValue } from '@/hooks/sessions/useSessionValue';

export function SaveFailureNotice(): ReactNode {
  const { t } = useTranslation(['sessions', 'common']);
  const runner = useSessionRunner();
  const hasEnded = useSessionValue((session) => session.end !== null);
  if (!useRunnerValue((state) => state.hasSaveFailed)) return null;
  return (
    <Notice icon="warning" tone="notEligible" message={t('run.saveFailed')}>
      {/* After the end, the retry button takes the position of the controls. */}
      {!hasEnded && (
        <Button label={t('common:actions.retry')} onPress={() => void runner.save()} className="mt-2" />
      )}
    </Notice>
  );
}

export function NotificationsOffNotice(): ReactNode {
  const { t } = useTranslation('sessions');
  if (useNotificationPermission().permission !== 'denied') return null;
  return (
    <Text variant="caption" color="onSurfaceVariant" className="px-4 text-center">
      {t('run.notificationsOff')}
    </Text>
  );
}
