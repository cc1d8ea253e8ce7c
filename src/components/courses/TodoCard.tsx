import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { CheckRow } from '@/components/ui/CheckRow';
import { IconButton } from '@/components/ui/IconButton';
import { TextField } from '@/components/ui/TextField';
import { useServices } from '@/contexts/ServicesContext';
import { normalizeText } from '@/domain/input/text';
import { MAX_TODO_LENGTH } from '@/domain/planning/limits';
import { useAction, useReportFailure } from '@/hooks/app/useAction';
import { useDiscardGuard } from '@/hooks/app/useDiscardGuard';
import { useDeleteWithUndo } from '@/hooks/courses/useDeleteWithUndo';
import { useRecordActions } from '@/hooks/records/useRecordActions';
import { useRecords } from '@/hooks/records/useRecords';

function NewTodoField({ subjectId, hint }: { subjectId: string; hint?: string }): ReactNode {
  const { t } = useTranslation('courses');
  const { clock, createId } = useServices();
  const { saveRecord } = useRecordActions();
  const [typedText, setTypedText] = useState('');
  const text = normalizeText(typedText);
  const isTooLong = text.length > MAX_TODO_LENGTH;
  const isValid = text !== '' && !isTooLong;
  useDiscardGuard(text !== '');

  const addTodo = useAction(async () => {
    if (!isValid) return;
    await saveRecord('todo', { id: createId(), subjectId, text, done: false, createdAt: clock.now() });
    setTypedText((currentText) => currentText.replace(typedText, ''));
  });

  return (
    <TextField
      label={t('todos.label')}
      isLabelHidden
      placeholder={t('todos.label')}
      hint={hint}
      error={isTooLong ? t('todos.tooLong', { length: text.length, max: MAX_TODO_LENGTH }) : undefined}
      value={typedText}
      onChangeText={setTypedText}
      onSubmitEditing={() => addTodo.run()}
      submitBehavior="submit"
      returnKeyType="done"
      trailing={
        <IconButton
          icon="add-circle"
          variant="plain"
          color="link"
          label={t('todos.add')}
          isDisabled={!isValid}
          onPress={addTodo.run}
        />
      }
    />
  );
}

export function TodoCard({ subjectId }: { subjectId: string }): ReactNode {
  const { t } = useTranslation('courses');
  const { saveRecord } = useRecordActions();
  const deleteWithUndo = useDeleteWithUndo();
  const reportFailure = useReportFailure();
  const todos = useRecords('todo')
    .filter((todo) => todo.subjectId === subjectId)
    .sort((first, second) => first.createdAt - second.createdAt || (first.id < second.id ? -1 : 1));

  return (
    <Card title={t('todos.title')}>
      {todos.length > 0 && (
        <View className="-my-1 -mr-2">
          {todos.map((todo) => (
            <CheckRow
              key={todo.id}
              label={todo.text}
              isChecked={todo.done}
              onChange={(done) => void saveRecord('todo', { ...todo, done }).catch(reportFailure)}
              trailing={
                <IconButton
                  icon="close"
                  variant="plain"
                  label={t('todos.delete', { text: todo.text })}
                  onPress={() =>
                    deleteWithUndo({ record: { type: 'todo', entity: todo }, message: t('todos.deleted') })
                  }
                />
              }
            />
          ))}
        </View>
      )}
      <NewTodoField subjectId={subjectId} hint={todos.length === 0 ? t('todos.empty') : undefined} />
    </Card>
  );
}
