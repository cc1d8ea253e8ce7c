export interface Reminder {
  id: string;
  title: string;
  body: string;
  /** Epoch milliseconds. */
  fireAt: number;
  /** Link path of the screen that a tap opens, such as `/deadlines`. Null only opens the app. */
  path: string | null;
}

/** A running session schedules and cancels the reminders with this id prefix itself. */
export const SESSION_REMINDER_PREFIX = 'session:';

/** The id from which those of a deadline's reminders derive. */
export function getDeadlineReminderId(deadlineCode: string): string {
  return `deadline:${deadlineCode}`;
}

export function isDeadlineReminder({ id }: Reminder, deadlineCode: string): boolean {
  return id.startsWith(`${getDeadlineReminderId(deadlineCode)}:`);
}

/** A reminder that an in-app banner replaces, from `fireAt` to `expiresAt`, when notifications are off. */
export interface PlannedReminder extends Reminder {
  path: string;
  expiresAt: number;
}
