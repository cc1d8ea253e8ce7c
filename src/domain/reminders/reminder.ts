export interface Reminder {
  id: string;
  title: string;
  body: string;
  /** Epoch milliseconds. */
  fireAt: number;
  /** Link path of the screen that a tap opens, such as `/deadlines`. */
  path: string;
}

/** A running session schedules and cancels the reminders with this id prefix itself. */
export const SESSION_REMINDER_PREFIX = 'session:';
