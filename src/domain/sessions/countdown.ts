import { millisecondsInSecond, secondsInHour, secondsInMinute } from 'date-fns/constants';

import { getAutoResumeAt, getPhaseRemainingMs, type RunningSession } from './runningSession';
import { getNextTransition } from './timeline';

/** Rounded up, so that the display reads 00:00 only when the time is over. */
function toWholeSeconds(durationMs: number): number {
  return Math.ceil(durationMs / millisecondsInSecond);
}

export function getPhaseRemainingSeconds(session: RunningSession): number {
  return toWholeSeconds(getPhaseRemainingMs(session));
}

/** Null outside a pause that ends by itself. */
export function getPauseRemainingSeconds(session: RunningSession): number | null {
  const autoResumeAt = getAutoResumeAt(session);
  return autoResumeAt === null ? null : toWholeSeconds(autoResumeAt - session.accountedAt);
}

/** The delay until the running countdown reaches its next whole second, so that ticks never drift or skip a digit. */
export function getTickDelayMs(session: RunningSession): number {
  const transition = getNextTransition(session);
  const remainingMs = transition ? transition.at - session.accountedAt : 0;
  return remainingMs % millisecondsInSecond || millisecondsInSecond;
}

/** `08:42`, or `1:29:05` from one hour up. */
export function formatCountdown(totalSeconds: number): string {
  const hours = Math.floor(totalSeconds / secondsInHour);
  const minutesAndSeconds = [
    Math.floor((totalSeconds % secondsInHour) / secondsInMinute),
    totalSeconds % secondsInMinute,
  ]
    .map((value) => String(value).padStart(2, '0'))
    .join(':');
  return hours > 0 ? `${hours}:${minutesAndSeconds}` : minutesAndSeconds;
}
