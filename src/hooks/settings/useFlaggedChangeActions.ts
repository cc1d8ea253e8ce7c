import { useTranslation } from 'react-i18next';

import { useAccount } from '@/contexts/AccountContext';
import { useConfirm } from '@/contexts/ConfirmContext';
import { useServices } from '@/contexts/ServicesContext';
import { useShowToast } from '@/contexts/ToastContext';
import { useAction } from '@/hooks/app/useAction';
import { toTypedEntity, type FlaggedRecord } from '@/services/storage/storedRecord';

interface FlaggedChangeActions {
  resend: () => void;
  copy: (content: string) => void;
  dismiss: () => void;
}

export function useFlaggedChangeActions(record: FlaggedRecord): FlaggedChangeActions {
  const { t } = useTranslation(['settings', 'common']);
  const { store } = useAccount();
  const { documents } = useServices();
  const confirm = useConfirm();
  const showToast = useShowToast();
  const { type, id, rejection } = record;

  const resend = useAction(async () => {
    const change = rejection.entity && toTypedEntity(type, rejection.entity);
    if (type === 'verdict' || change?.type === 'verdict') return;
    await (change ? store.saveRecords([change]) : store.deleteRecord(type, id));
    await store.dismissRejection(record);
  });

  const copy = useAction(async (content: string) => {
    await documents.copyText(content);
    showToast({ message: t('flagged.copied') });
  }, t('common:errors.action'));

  const dismiss = useAction(async () => {
    const isConfirmed =
      rejection.entity === null ||
      (await confirm({
        title: t('flagged.dismissTitle'),
        message: t('flagged.dismissMessage'),
        confirmLabel: t('flagged.dismissConfirm'),
        isDestructive: true,
      }));
    if (isConfirmed) await store.dismissRejection(record);
  });

  return { resend: resend.run, copy: copy.run, dismiss: dismiss.run };
}
