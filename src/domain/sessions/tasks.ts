import type { SessionTask } from './runningSession';

export const MAX_TASK_COUNT = 30;
export const MAX_TASK_LENGTH = 200;

export function appendTasks(tasks: readonly SessionTask[], added: readonly SessionTask[]): SessionTask[] {
  return [...tasks, ...added].slice(0, MAX_TASK_COUNT);
}

export function setTaskDone(tasks: readonly SessionTask[], taskId: string, done: boolean): SessionTask[] {
  return tasks.map((task) => (task.id === taskId ? { ...task, done } : task));
}
