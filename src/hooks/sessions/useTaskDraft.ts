import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/contexts/ServicesContext';
import { normalizeText } from '@/domain/input/text';
import type { SessionTask } from '@/domain/sessions/runningSession';
import { MAX_TASK_COUNT, MAX_TASK_LENGTH } from '@/domain/sessions/tasks';

export interface TaskDraft {
  text: string;
  setText: (text: string) => void;
  error: string | undefined;
  /** Returns the typed task and clears the field. Returns null, and keeps the text, if it is blank or invalid. */
  takeTask: () => SessionTask | null;
}

/** The state of a new-task field, for a list that already holds `taskCount` tasks. */
export function useTaskDraft(taskCount: number): TaskDraft {
  const { t } = useTranslation('sessions');
  const { createId } = useServices();
  const [text, setText] = useState('');
  const taskText = normalizeText(text);

  function getError(): string | undefined {
    if (taskText !== '' && taskCount >= MAX_TASK_COUNT)
      return t('tasks.limitReached', { count: MAX_TASK_COUNT });
    return taskText.length > MAX_TASK_LENGTH ? t('tasks.tooLong', { count: MAX_TASK_LENGTH }) : undefined;
  }
  const error = getError();

  function takeTask(): SessionTask | null {
    if (taskText === '' || error !== undefined) return null;
    setText('');
    return { id: createId(), text: taskText, done: false, todoId: null };
  }

  return { text, setText, error, takeTask };
}
