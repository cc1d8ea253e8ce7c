import { useTranslation } from 'react-i18next';

import { useAccount } from '@/contexts/AccountContext';
import { useAuth } from '@/contexts/AuthContext';
import { useConfirm } from '@/contexts/ConfirmContext';
import { useSessionRunner } from '@/contexts/RunningSessionContext';
import { useServices } from '@/contexts/ServicesContext';
import { useShowToast } from '@/contexts/ToastContext';
import { toPlainDate } from '@/domain/calendar/plainDate';
import { useRuleDraft } from '@/hooks/admin/useRuleDraft';
import { useAction } from '@/hooks/app/useAction';
import { unwrapResponse } from '@/services/api/client';
import { listUnsentReports } from '@/services/reports/reportQueue';
import { collectDeviceData } from '@/services/storage/dataExport';

type Action = ReturnType<typeof useAction<[]>>;

export function useSignOut(): Action {
  const { t } = useTranslation('settings');
  const { store, localValues, syncClient } = useAccount();
  const { signOut } = useAuth();
  const runner = useSessionRunner();
  const { differences: draftChanges } = useRuleDraft();
  const confirm = useConfirm();

  return useAction(async () => {
    await syncClient.syncNow();
    const refusedRecords = store.listFlaggedRecords().filter(({ rejection }) => rejection.entity);
    const unsentRecords = new Set([...store.listPendingRecords(), ...refusedRecords]);
    const unsavedSessionCount = runner.state.get().isSaveDeferred ? 1 : 0;
    const count =
      unsentRecords.size + unsavedSessionCount + listUnsentReports(localValues).length + draftChanges.length;
    const isConfirmed = await confirm(
      count === 0
        ? { title: t('signOut.title'), message: t('signOut.message'), confirmLabel: t('signOut.confirm') }
        : {
            title: t('signOut.unsentTitle', { count }),
            message: t('signOut.unsentMessage', { count }),
            confirmLabel: t('signOut.unsentConfirm'),
            isDestructive: true,
          },
    );
    if (isConfirmed) await signOut();
  });
}

export function useDeleteAccount(): Action {
  const { t } = useTranslation('settings');
  const { user } = useAccount();
  const { deleteAccount } = useAuth();
  const confirm = useConfirm();

  return useAction(async () => {
    const isConfirmed = await confirm({
      title: t('deleteAccount.title'),
      message: t('deleteAccount.message', { email: user.email }),
      confirmLabel: t('deleteAccount.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) await deleteAccount();
  }, t('deleteAccount.failure'));
}

export function useExportData(): Action {
  const { t } = useTranslation('settings');
  const { user, api, store, localValues, syncClient } = useAccount();
  const { clock, documents } = useServices();
  const showToast = useShowToast();

  return useAction(async () => {
    // Sent reports exist only on the server.
    const [reports] = await Promise.all([
      unwrapResponse(api.GET('/reports/mine')).catch(() => null),
      syncClient.syncNow(),
    ]);
    const exportedAt = new Date(clock.now());
    const data = { exportedAt, account: user, ...(await collectDeviceData(store, localValues)), reports };
    await documents.shareText({
      fileName: `jalon-${toPlainDate(exportedAt)}.json`,
      text: JSON.stringify(data, null, 2),
      mimeType: 'application/json',
    });
    if (reports === null) showToast({ message: t('export.partial') });
  }, t('export.failure'));
}
