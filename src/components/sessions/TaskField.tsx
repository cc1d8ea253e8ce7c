import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { TextField } from '@/components/ui/TextField';
import type { SessionTask } from '@/domain/sessions/runningSession';
import type { TaskDraft } from '@/hooks/sessions/useTaskDraft';

interface TaskFieldProps {
  draft: TaskDraft;
  onAdd: (task: SessionTask) => void;
  hasAutoFocus?: boolean;
}

export function TaskField({ draft, onAdd, hasAutoFocus = false }: TaskFieldProps): ReactNode {
  const { t } = useTranslation('sessions');

  function submitTask(): void {
    const task = draft.takeTask();
    if (task) onAdd(task);
  }

  return (
    <TextField
      label={t('tasks.new')}
      isLabelHidden
      placeholder={t('tasks.placeholder')}
      value={draft.text}
      error={draft.error}
      onChangeText={draft.setText}
      onSubmitEditing={submitTask}
      autoFocus={hasAutoFocus}
      returnKeyType="done"
      submitBehavior="submit"
      trailing={
        <IconButton
          icon="add-circle"
          variant="plain"
          color="link"
          label={t('tasks.add')}
          onPress={submitTask}
        />
      }
    />
  );
}
