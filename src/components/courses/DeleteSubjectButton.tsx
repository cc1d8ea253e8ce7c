import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { useServices } from '@/contexts/ServicesContext';
import { restateFigures } from '@/domain/planning/deductions';
import { listDeductedYears, toStoredYear } from '@/domain/planning/storedCredits';
import { isPassedSubject } from '@/domain/planning/subjects';
import type { Subject, TypedEntity } from '@/domain/records';
import { useDeleteWithUndo } from '@/hooks/courses/useDeleteWithUndo';
import { usePathSummary } from '@/hooks/path/usePathSummary';
import { useRecords } from '@/hooks/records/useRecords';

export function DeleteSubjectButton({ subject }: { subject: Subject }): ReactNode {
  const { t } = useTranslation('courses');
  const navigation = useNavigation();
  const { createId } = useServices();
  const deleteWithUndo = useDeleteWithUndo();
  const summary = usePathSummary().find(({ year }) => year.id === subject.yearId);
  const subjects = useRecords('subject');
  const otherSubjects = subjects.filter(({ id }) => id !== subject.id);
  const todos = useRecords('todo').filter(({ subjectId }) => subjectId === subject.id);
  const [isAskingCredits, setIsAskingCredits] = useState(false);

  function deleteSubject(keepsCredits: boolean): void {
    const changedYears = keepsCredits && summary ? [summary] : [];
    // Undo keeps this id, since a subject that is passed in between refers to it.
    const figuresId = createId();
    setIsAskingCredits(false);
    navigation.goBack();
    deleteWithUndo({
      record: { type: 'subject', entity: subject },
      message: t('subject.deleted'),
      updatedRecords: keepsCredits
        ? changedYears.map((entry) => ({
            type: 'year',
            entity: restateFigures(toStoredYear(entry, otherSubjects), otherSubjects, figuresId),
          }))
        : listDeductedYears(subject, summary ? [summary.year] : []),
      restoredRecords: [
        ...changedYears.map(({ year }): TypedEntity => ({
          type: 'year',
          entity: restateFigures(year, subjects, figuresId),
        })),
        ...todos.map((entity): TypedEntity => ({ type: 'todo', entity })),
      ],
    });
  }

  return (
    <>
      <Button
        variant="danger"
        icon="trash-outline"
        label={t('subject.delete')}
        onPress={() => (isPassedSubject(subject) ? setIsAskingCredits(true) : deleteSubject(false))}
      />
      <Sheet
        isOpen={isAskingCredits}
        title={t('subject.deletePassed')}
        onClose={() => setIsAskingCredits(false)}
      >
        <Button variant="secondary" label={t('subject.deleteKeeping')} onPress={() => deleteSubject(true)} />
        <Button
          variant="danger"
          label={t('subject.deleteWithCredits')}
          onPress={() => deleteSubject(false)}
        />
      </Sheet>
    </>
  );
}
