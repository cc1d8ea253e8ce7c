import type { SessionTask } from '@/domain/sessions/runningSession';
import { useLocalValue } from '@/hooks/records/useLocalValue';

/** The task list of the next session, kept on the device. */
export function usePlannedTasks(): ReturnType<typeof useLocalValue<SessionTask[]>> {
  return useLocalValue<SessionTask[]>('plannedSessionTasks', []);
}
