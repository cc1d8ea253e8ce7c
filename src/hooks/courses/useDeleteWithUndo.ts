import { useTranslation } from 'react-i18next';

import { useShowToast } from '@/contexts/ToastContext';
import type { TypedEntity } from '@/domain/records';
import { useReportFailure } from '@/hooks/app/useAction';
import { useRecordActions } from '@/hooks/records/useRecordActions';

interface Deletion {
  record: TypedEntity;
  message: string;
  /** Saved in the same write as the deletion. */
  updatedRecords?: TypedEntity[];
  /** Saved with `record` on undo: its descendants, and `updatedRecords` as they were. */
  restoredRecords?: TypedEntity[];
}

export function useDeleteWithUndo(): (deletion: Deletion) => void {
  const { t } = useTranslation();
  const { deleteRecord, saveRecords } = useRecordActions();
  const showToast = useShowToast();
  const reportFailure = useReportFailure();

  return ({ record, message, updatedRecords = [], restoredRecords = [] }) => {
    const undoDeletion = (): void => void saveRecords([record, ...restoredRecords]).catch(reportFailure);
    deleteRecord(record.type, record.entity.id, updatedRecords)
      .then(() => showToast({ message, action: { label: t('actions.undo'), onPress: undoDeletion } }))
      .catch(reportFailure);
  };
}
