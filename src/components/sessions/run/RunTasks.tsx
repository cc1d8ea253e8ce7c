import type { ReactNode } from 'react';

import { CheckRow } from '@/components/ui/CheckRow';
import { useSessionRunner } from '@/contexts/RunningSessionContext';
import type { SessionTask } from '@/domain/sessions/runningSession';
import { useReportFailure } from '@/hooks/app/useAction';
import { useRecordActions } from '@/hooks/records/useRecordActions';
import { useRecords } from '@/hooks/records/useRecords';
import { useSessionValue } from '@/hooks/sessions/useSessionValue';

import { GlassPanel } from './glass';

export function RunTasks(): ReactNode {
  const runner = useSessionRunner();
  const { saveRecord } = useRecordActions();
  const reportFailure = useReportFailure();
  const todos = useRecords('todo');
  const tasks = useSessionValue((session) => session.tasks);

  function setDone(task: SessionTask, done: boolean): void {
    runner.dispatch({ type: 'set_task_done', taskId: task.id, done });
    // The to-do may have been deleted, with its subject, since the session started.
    const todo = todos.find(({ id }) => id === task.todoId);
    if (todo) saveRecord('todo', { ...todo, done }).catch(reportFailure);
  }

  if (tasks.length === 0) return null;
  return (
    <GlassPanel className="rounded-tile px-4 py-1.5">
      {tasks.map((task) => (
        <CheckRow
          key={task.id}
          label={task.text}
          isChecked={task.done}
          onChange={(done) => setDone(task, done)}
        />
      ))}
    </GlassPanel>
  );
}
