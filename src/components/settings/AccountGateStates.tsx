import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { Spinner } from '@/components/ui/Spinner';
import { useAuth } from '@/contexts/AuthContext';
import { useConfirm } from '@/contexts/ConfirmContext';
import { useAction } from '@/hooks/app/useAction';
import type { AccountFailure } from '@/hooks/records/useAccountReadiness';

const ILLUSTRATIONS = {
  offline: 'offline',
  unreachable: 'offline',
  storage: 'error',
  updateRequired: 'decree',
} as const;

export function AccountDownloadState(): ReactNode {
  const { t } = useTranslation('settings');
  return (
    <Screen exit="none">
      <EmptyState
        illustration="path"
        title={t('gate.downloading.title')}
        message={t('gate.downloading.message')}
      >
        <Spinner />
      </EmptyState>
    </Screen>
  );
}

export function AccountFailureState({
  failure,
  onRetry,
}: {
  failure: AccountFailure;
  onRetry: () => Promise<void>;
}): ReactNode {
  const { t } = useTranslation(['settings', 'common']);
  const { signOut } = useAuth();
  const confirm = useConfirm();
  const retry = useAction(onRetry);

  async function confirmSignOut(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('signOut.title'),
      message: t('gate.signOutMessage'),
      confirmLabel: t('signOut.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) await signOut();
  }

  const footer = (
    <>
      <Button label={t('common:actions.retry')} isLoading={retry.isPending} onPress={retry.run} />
      <Button label={t('rows.signOut')} variant="ghost" onPress={() => void confirmSignOut()} />
    </>
  );
  return (
    <Screen exit="none" footer={footer}>
      <EmptyState
        illustration={ILLUSTRATIONS[failure]}
        title={t(`gate.${failure}.title`)}
        message={t(`gate.${failure}.message`)}
      />
    </Screen>
  );
}
