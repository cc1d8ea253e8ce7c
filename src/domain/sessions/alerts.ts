import { SESSION_REMINDER_PREFIX } from '@/domain/reminders/reminder';

import { getCurrentPhase, type RunningSession } from './runningSession';
import { applyTransition, getNextTransition, type Transition } from './timeline';

type AlertKind =
  'work_end' | 'break_end' | 'strict_break_end' | 'session_end' | 'pause_end' | 'warning' | 'abandoned';

interface SessionAlert {
  id: string;
  kind: AlertKind;
  /** In device time. */
  fireAt: number;
  /** The 1-based cycle in progress after the alert. */
  cycleNumber: number;
}

function getAlertKind(session: RunningSession, transition: Transition): AlertKind {
  if (transition.kind === 'pause_end') return 'pause_end';
  if (transition.kind === 'grace_end') return 'abandoned';
  const phase = getCurrentPhase(session);
  if (phase.kind === 'work') return phase.isLast ? 'session_end' : 'work_end';
  return session.leftAt === null ? 'break_end' : 'strict_break_end';
}

function createAlert(kind: AlertKind, session: RunningSession): SessionAlert {
  const cycleNumber = getCurrentPhase(session).cycleIndex + 1;
  return {
    id: `${SESSION_REMINDER_PREFIX}${kind}:${cycleNumber}`,
    kind,
    fireAt: session.accountedAt - session.clockOffsetMs,
    cycleNumber,
  };
}

/** The alerts that are due if the student does nothing more, in chronological order. */
export function listSessionAlerts(session: RunningSession): SessionAlert[] {
  if (session.end) return [];
  const hasJustLeft = session.leftAt === session.accountedAt;
  const isGraceRunning = getNextTransition(session)?.kind === 'grace_end';
  const alerts = hasJustLeft && isGraceRunning ? [createAlert('warning', session)] : [];

  let state = session;
  for (let transition = getNextTransition(state); transition; transition = getNextTransition(state)) {
    const kind = getAlertKind(state, transition);
    state = applyTransition(state, transition);
    alerts.push(createAlert(kind, state));
  }
  return alerts;
}
