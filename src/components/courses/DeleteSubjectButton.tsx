import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { isPassedSubject, retainSubjectCredits } from '@/domain/planning/subjects';
import type { Subject, TypedEntity } from '@/domain/records';
import { useDeleteWithUndo } from '@/hooks/courses/useDeleteWithUndo';
import { useRecords } from '@/hooks/records/useRecords';

export function DeleteSubjectButton({ subject }: { subject: Subject }): ReactNode {
  const { t } = useTranslation('courses');
  const navigation = useNavigation();
  const deleteWithUndo = useDeleteWithUndo();
  const year = useRecords('year').find(({ id }) => id === subject.yearId);
  const todos = useRecords('todo').filter(({ subjectId }) => subjectId === subject.id);
  const [isAskingCredits, setIsAskingCredits] = useState(false);

  function deleteSubject(keepsCredits: boolean): void {
    const changedYears = keepsCredits && year ? [year] : [];
    setIsAskingCredits(false);
    navigation.goBack();
    deleteWithUndo({
      record: { type: 'subject', entity: subject },
      message: t('subject.deleted'),
      updatedRecords: changedYears.map((entity) => ({
        type: 'year',
        entity: retainSubjectCredits(subject, entity),
      })),
      restoredRecords: [
        ...changedYears.map((entity): TypedEntity => ({ type: 'year', entity })),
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
