import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/contexts/ConfirmContext';
import type { AcademicYear } from '@/domain/records';
import { useRecordActions } from '@/hooks/records/useRecordActions';
import { useRecords } from '@/hooks/records/useRecords';

/** The returned function asks first, and resolves to whether the year was deleted. */
export function useDeleteYear(): (year: AcademicYear) => Promise<boolean> {
  const { t } = useTranslation(['path', 'common']);
  const confirm = useConfirm();
  const subjects = useRecords('subject');
  const { deleteRecord } = useRecordActions();

  return async (year) => {
    const count = subjects.filter(({ yearId }) => yearId === year.id).length;
    const isConfirmed = await confirm({
      title: t('editor.deleteTitle', { year: year.label }),
      message: count > 0 ? t('editor.deleteWithSubjects', { count }) : t('editor.deleteMessage'),
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
    });
    if (isConfirmed) await deleteRecord('year', year.id);
    return isConfirmed;
  };
}
