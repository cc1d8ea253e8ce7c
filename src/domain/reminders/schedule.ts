import { startOfISOWeek } from 'date-fns/startOfISOWeek';

import { addPlainDays, parsePlainDate, toPlainDate, type PlainDate } from '@/domain/calendar/plainDate';

import type { PlannedReminder } from './reminder';

/** iOS keeps 64 pending notifications, and a running session needs up to 16. */
const MAX_SCHEDULED_COUNT = 48;
const MORNING_MINUTE = 9 * 60;
const EVENING_MINUTE = 18 * 60;
const WEEKLY_REMINDER_COUNT = 4;
const DAILY_REMINDER_COUNT = 14;

export const DEADLINE_LEAD_DAYS = [14, 7, 2];
export const EXAM_LEAD_DAYS = [7, 1];

type ReminderContent = Omit<PlannedReminder, 'fireAt' | 'expiresAt'>;

function getLocalInstant(date: PlainDate, minuteOfDay: number): number {
  return parsePlainDate(date).setHours(0, minuteOfDay);
}

function planSameDayReminder(
  content: ReminderContent,
  date: PlainDate,
  minuteOfDay: number,
): PlannedReminder {
  return {
    ...content,
    id: `${content.id}:${date}`,
    fireAt: getLocalInstant(date, minuteOfDay),
    expiresAt: getLocalInstant(addPlainDays(date, 1), 0),
  };
}

/** One reminder for each of `leadDays` (descending). Each lasts until the next, and the last until `eventDate` ends. */
export function planEventReminders(
  content: ReminderContent,
  eventDate: PlainDate,
  leadDays: readonly number[],
): PlannedReminder[] {
  const fireInstants = leadDays.map((dayCount) =>
    getLocalInstant(addPlainDays(eventDate, -dayCount), MORNING_MINUTE),
  );
  return fireInstants.map((fireAt, index) => ({
    ...content,
    id: `${content.id}:${eventDate}:${leadDays[index]}`,
    fireAt,
    expiresAt: fireInstants[index + 1] ?? getLocalInstant(addPlainDays(eventDate, 1), 0),
  }));
}

/** Monday evenings, from the current week on. */
export function planWeeklyReminders(content: ReminderContent, today: PlainDate): PlannedReminder[] {
  const monday = toPlainDate(startOfISOWeek(parsePlainDate(today)));
  return Array.from({ length: WEEKLY_REMINDER_COUNT }, (_, index) =>
    planSameDayReminder(content, addPlainDays(monday, 7 * index), EVENING_MINUTE),
  );
}

export function planDailyReminders(
  content: ReminderContent,
  today: PlainDate,
  minuteOfDay: number,
): PlannedReminder[] {
  return Array.from({ length: DAILY_REMINDER_COUNT }, (_, index) =>
    planSameDayReminder(content, addPlainDays(today, index), minuteOfDay),
  );
}

/** The rolling window: the earliest reminders after `now` that the system can hold. */
export function selectUpcomingReminders(
  reminders: readonly PlannedReminder[],
  now: number,
): PlannedReminder[] {
  return reminders
    .filter(({ fireAt }) => fireAt > now)
    .sort((first, second) => first.fireAt - second.fireAt)
    .slice(0, MAX_SCHEDULED_COUNT);
}

/** The reminders that have fired and not expired, the first to expire first. */
export function selectActiveReminders(reminders: readonly PlannedReminder[], now: number): PlannedReminder[] {
  return reminders
    .filter(({ fireAt, expiresAt }) => fireAt <= now && now < expiresAt)
    .sort((first, second) => first.expiresAt - second.expiresAt);
}
