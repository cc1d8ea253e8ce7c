import type { Todo } from '@/domain/records';

import type { SessionTask } from './runningSession';

export const MAX_TASK_COUNT = 30;
export const MAX_TASK_LENGTH = 200;

export function appendTasks(tasks: readonly SessionTask[], added: readonly SessionTask[]): SessionTask[] {
  return [...tasks, ...added].slice(0, MAX_TASK_COUNT);
}

export function setTaskDone(tasks: readonly SessionTask[], taskId: string, done: boolean): SessionTask[] {
  return tasks.map((task) => (task.id === taskId ? { ...task, done } : task));
}

/** Removes the tasks whose to-do has been ticked or deleted since they were listed. */
export function removeObsoleteTasks(tasks: readonly SessionTask[], todos: readonly Todo[]): SessionTask[] {
  return tasks.filter(
    ({ todoId }) => todoId === null || todos.some((todo) => todo.id === todoId && !todo.done),
  );
}
