import {
  canCancel,
  canPause,
  canSkip,
  getCurrentPhase,
  type RunningSession,
  type SessionTask,
} from './runningSession';
import { appendTasks, setTaskDone } from './tasks';
import { advanceSession, startNextPhase } from './timeline';

export type SessionEvent =
  | {
      type: 'tick' | 'pause' | 'resume' | 'skip' | 'stop' | 'cancel' | 'background' | 'foreground' | 'launch';
    }
  | { type: 'add_task'; task: SessionTask }
  | { type: 'set_task_done'; taskId: string; done: boolean };

const SKIP_DEBOUNCE_MS = 500;

/** A skip this early was aimed at the previous phase: a double tap, or a tap as the countdown ended. */
function isStaleSkip({ pausedAt, phaseElapsedMs }: RunningSession): boolean {
  return pausedAt === null && phaseElapsedMs < SKIP_DEBOUNCE_MS;
}

function markAway(session: RunningSession): RunningSession {
  return session.commitment === 'strict' && session.leftAt === null
    ? { ...session, leftAt: session.accountedAt }
    : session;
}

function applyEvent(session: RunningSession, event: SessionEvent): RunningSession {
  const { accountedAt } = session;
  switch (event.type) {
    case 'tick':
      return session;
    case 'pause':
      return canPause(session)
        ? { ...session, pausedAt: accountedAt, lastPausedCycleIndex: getCurrentPhase(session).cycleIndex }
        : session;
    case 'resume':
      return { ...session, pausedAt: null };
    case 'skip':
      return canSkip(session) && !isStaleSkip(session) ? startNextPhase(session) : session;
    case 'stop':
      return { ...session, end: { reason: 'stopped', at: session.pausedAt ?? accountedAt } };
    case 'cancel':
      return canCancel(session) ? { ...session, end: { reason: 'cancelled', at: accountedAt } } : session;
    case 'background':
      return markAway(session);
    case 'foreground':
    case 'launch':
      return { ...session, leftAt: null };
    case 'add_task':
      return { ...session, tasks: appendTasks(session.tasks, [event.task]) };
    case 'set_task_done':
      return { ...session, tasks: setTaskDone(session.tasks, event.taskId, event.done) };
  }
}

/** Applies `event` at device time `now`. An event that the commitment level forbids only advances time. */
export function reduceSession(session: RunningSession, event: SessionEvent, now: number): RunningSession {
  if (session.end) return session;
  // A killed process may have had no background event: its last persisted instant is then the departure.
  const advanced = advanceSession(event.type === 'launch' ? markAway(session) : session, now);
  return advanced.end ? advanced : applyEvent(advanced, event);
}
