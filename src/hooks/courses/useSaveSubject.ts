import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/contexts/ConfirmContext';
import { isDeductedSubject } from '@/domain/planning/deductions';
import { listSubjectRecords, mayBeStored } from '@/domain/planning/storedCredits';
import { isPassedSubject } from '@/domain/planning/subjects';
import type { AcademicYear, Subject } from '@/domain/records';
import { useRecordActions } from '@/hooks/records/useRecordActions';

import { usePlanningInput } from './usePlanningInput';

/** Saves a subject so that its credits are stored once: in it, or in the figures of its year. */
export function useSaveSubject(): (subject: Subject) => Promise<void> {
  const { t } = useTranslation(['courses', 'common']);
  const { saveRecords } = useRecordActions();
  const confirm = useConfirm();
  const { years, subjects } = usePlanningInput();

  async function isInStoredFigures(subject: Subject, year: AcademicYear): Promise<boolean> {
    const previous = subjects.find(({ id }) => id === subject.id);
    if (!previous) return true;
    const isAccountedFor = isPassedSubject(previous) || isDeductedSubject(previous, year);
    if (isAccountedFor || !mayBeStored(subject, year, subjects)) return false;
    // Dismissing the question takes the answer that cannot inflate the verdict.
    const isAdditional = await confirm({
      title: t('overlap.title'),
      message: t('overlap.message', {
        name: subject.name,
        earned: t('common:credits', { count: year.creditsEarned }),
      }),
      confirmLabel: t('overlap.add'),
      cancelLabel: t('overlap.included'),
    });
    return !isAdditional;
  }

  return async (subject) => {
    const year = years.find(({ id }) => id === subject.yearId);
    const isIncluded = !!year && isPassedSubject(subject) && (await isInStoredFigures(subject, year));
    return saveRecords(listSubjectRecords(subject, isIncluded, { years, subjects }));
  };
}
