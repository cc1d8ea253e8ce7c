import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/contexts/ConfirmContext';
import { useAction } from '@/hooks/app/useAction';
import { useRecordActions } from '@/hooks/records/useRecordActions';

/** Returns a handler that asks for confirmation, leaves the record's screen and deletes the record. */
export function useDeletion(type: 'letter' | 'refusal', id: string): () => void {
  const { t } = useTranslation(['recovery', 'common']);
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { deleteRecord } = useRecordActions();
  return useAction(async () => {
    const isConfirmed = await confirm({
      title: t(`${type}s.remove.title`),
      message: t(`${type}s.remove.message`),
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    navigation.goBack();
    await deleteRecord(type, id);
  }).run;
}
