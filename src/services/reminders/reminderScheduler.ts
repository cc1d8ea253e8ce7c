import type { Reminder } from '@/domain/reminders/reminder';
import type { Notifier } from '@/services/device/services';

/**
 * Returns a function that makes the scheduled reminders with an owned id equal to the given list. Calls run
 * in order, a call that is superseded stops early, and an unchanged reminder is not scheduled again.
 * Each call returns a function that stops it early, and leaves what it has already scheduled.
 */
export function createReminderScheduler(
  notifier: Notifier,
  isOwnedId: (id: string) => boolean,
): (reminders: Reminder[]) => () => void {
  const scheduledContents = new Map<string, string>();
  let latestReminders: Reminder[] = [];
  let queue = Promise.resolve();

  async function applyReminders(reminders: Reminder[]): Promise<void> {
    const expectedIds = new Set(reminders.map(({ id }) => id));
    const currentIds = (await notifier.listScheduledIds()).filter(isOwnedId);
    await Promise.all(currentIds.filter((id) => !expectedIds.has(id)).map((id) => notifier.cancel(id)));

    for (const reminder of reminders) {
      if (reminders !== latestReminders) return;
      const content = JSON.stringify(reminder);
      if (currentIds.includes(reminder.id) && scheduledContents.get(reminder.id) === content) continue;
      await notifier.schedule(reminder);
      scheduledContents.set(reminder.id, content);
    }
  }

  return (reminders) => {
    latestReminders = reminders;
    // No state depends on a notification, and the next call repairs a failed one.
    queue = queue.then(() => applyReminders(reminders)).catch(() => undefined);
    return () => {
      if (latestReminders === reminders) latestReminders = [];
    };
  };
}
