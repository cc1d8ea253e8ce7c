import { useTranslation } from 'react-i18next';

import { useServices } from '@/contexts/ServicesContext';
import { useShowToast } from '@/contexts/ToastContext';
import type { Subject } from '@/domain/records';
import type { SessionTask } from '@/domain/sessions/runningSession';
import { suggestTasks } from '@/domain/sessions/suggestions';
import { appendTasks, MAX_TASK_COUNT, removeObsoleteTasks } from '@/domain/sessions/tasks';
import { useReportFailure } from '@/hooks/app/useAction';
import { useToday } from '@/hooks/calendar/useToday';
import { useRecords } from '@/hooks/records/useRecords';

import { usePlannedTasks } from './usePlannedTasks';
import { useTaskDraft, type TaskDraft } from './useTaskDraft';

export interface SetupTasks {
  tasks: SessionTask[];
  draft: TaskDraft;
  addTask: (task: SessionTask) => void;
  removeTask: (taskId: string) => void;
  addSuggestions: () => void;
}

export function useSetupTasks(subject: Subject | undefined, rankedSubjects: Subject[]): SetupTasks {
  const { t } = useTranslation('sessions');
  const { createId } = useServices();
  const showToast = useShowToast();
  const reportFailure = useReportFailure();
  const today = useToday();
  const todos = useRecords('todo');
  const [plannedTasks, setPlannedTasks] = usePlannedTasks();
  const tasks = removeObsoleteTasks(plannedTasks, todos);
  const draft = useTaskDraft(tasks.length);

  function updateTasks(computeTasks: (current: SessionTask[]) => SessionTask[]): void {
    setPlannedTasks((current) => computeTasks(removeObsoleteTasks(current, todos))).catch(reportFailure);
  }

  function createSuggestedTasks(current: SessionTask[]): SessionTask[] {
    return suggestTasks({
      subject,
      rankedSubjects,
      todos,
      today,
      tasks: current,
      getIdeaText: (code) => t(`ideas.${code}`),
    }).map((suggestion) => ({ ...suggestion, id: createId(), done: false }));
  }

  function addSuggestions(): void {
    if (tasks.length >= MAX_TASK_COUNT)
      showToast({ message: t('tasks.limitReached', { count: MAX_TASK_COUNT }) });
    else if (createSuggestedTasks(tasks).length === 0) showToast({ message: t('tasks.noMoreSuggestions') });
    else updateTasks((current) => appendTasks(current, createSuggestedTasks(current)));
  }

  return {
    tasks,
    draft,
    addTask: (task) => updateTasks((current) => appendTasks(current, [task])),
    removeTask: (taskId) => updateTasks((current) => current.filter((task) => task.id !== taskId)),
    addSuggestions,
  };
}
