import { SESSION_REMINDER_PREFIX, type Reminder } from '@/domain/reminders/reminder';
import { listSessionAlerts } from '@/domain/sessions/alerts';
import type { RunningSession } from '@/domain/sessions/runningSession';
import { i18n } from '@/i18n';
import type { Notifier } from '@/services/device/services';

// The Study tab leads on to the running session or to its summary, whichever applies when the alert is opened.
const ALERT_PATH = '/study';

function listSessionReminders(session: RunningSession): Reminder[] {
  return listSessionAlerts(session).map(({ id, kind, fireAt, cycleNumber }) => {
    const values = { cycle: cycleNumber, cycles: session.cycles, breakMin: session.breakMin };
    return {
      id,
      fireAt,
      title: i18n.t(`sessions:alerts.${kind}.title`),
      body: i18n.t(`sessions:alerts.${kind}.body`, values),
      path: ALERT_PATH,
    };
  });
}

async function replaceReminders(notifier: Notifier, reminders: Reminder[]): Promise<void> {
  // Scheduling comes first: the Strict warning must be out before the system suspends the app.
  await Promise.all(reminders.map((reminder) => notifier.schedule(reminder)));
  const obsoleteIds = (await notifier.listScheduledIds()).filter(
    (id) => id.startsWith(SESSION_REMINDER_PREFIX) && !reminders.some((reminder) => reminder.id === id),
  );
  await Promise.all(obsoleteIds.map((id) => notifier.cancel(id)));
}

/** Returns a function that makes the scheduled notifications match a session. Its calls run in order. */
export function createAlertScheduler(notifier: Notifier): (session: RunningSession) => void {
  let queue = Promise.resolve();
  return (session) => {
    queue = queue
      .then(() => replaceReminders(notifier, listSessionReminders(session)))
      // No session state depends on a notification, and the next call schedules them all again.
      .catch(() => undefined);
  };
}
