import { SESSION_REMINDER_PREFIX, type Reminder } from '@/domain/reminders/reminder';
import { listSessionAlerts } from '@/domain/sessions/alerts';
import type { RunningSession } from '@/domain/sessions/runningSession';
import { i18n } from '@/i18n';
import type { Notifier } from '@/services/device/services';
import { createReminderScheduler } from '@/services/reminders/reminderScheduler';

function listSessionReminders(session: RunningSession): Reminder[] {
  return listSessionAlerts(session).map(({ id, kind, fireAt, cycleNumber }) => {
    const values = { cycle: cycleNumber, cycles: session.cycles, breakMin: session.breakMin };
    return {
      id,
      fireAt,
      title: i18n.t(`sessions:alerts.${kind}.title`),
      body: i18n.t(`sessions:alerts.${kind}.body`, values),
      // The app opens the run screen or the summary by itself, whichever applies by then.
      path: null,
    };
  });
}

/** Returns a function that makes the scheduled notifications match a session. Its result stops it early. */
export function createAlertScheduler(notifier: Notifier): (session: RunningSession) => () => void {
  const replaceReminders = createReminderScheduler(notifier, (id) => id.startsWith(SESSION_REMINDER_PREFIX));
  return (session) => replaceReminders(listSessionReminders(session));
}
