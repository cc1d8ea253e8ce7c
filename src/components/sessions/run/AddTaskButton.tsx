import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet } from '@/components/ui/Sheet';
import { useSessionRunner } from '@/contexts/RunningSessionContext';
import type { SessionTask } from '@/domain/sessions/runningSession';
import { useSessionValue } from '@/hooks/sessions/useSessionValue';
import { useTaskDraft } from '@/hooks/sessions/useTaskDraft';

import { TaskField } from '../TaskField';
import { GlassButton } from './glass';

export function AddTaskButton(): ReactNode {
  const { t } = useTranslation('sessions');
  const runner = useSessionRunner();
  const draft = useTaskDraft(useSessionValue((session) => session.tasks.length));
  const [isOpen, setIsOpen] = useState(false);

  function addTask(task: SessionTask): void {
    runner.dispatch({ type: 'add_task', task });
    setIsOpen(false);
  }

  return (
    <>
      <GlassButton icon="add" label={t('run.task')} onPress={() => setIsOpen(true)} />
      <Sheet isOpen={isOpen} title={t('tasks.new')} onClose={() => setIsOpen(false)}>
        <TaskField draft={draft} onAdd={addTask} hasAutoFocus />
      </Sheet>
    </>
  );
}
