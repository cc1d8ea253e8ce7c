import type { PlannedReminder } from '@/domain/reminders/reminder';
import { selectActiveReminders } from '@/domain/reminders/schedule';
import { useClockValue } from '@/hooks/calendar/useClockValue';
import { useLocalValue } from '@/hooks/records/useLocalValue';

import { useNotificationPermission } from './useNotificationPermission';
import { usePlannedReminders } from './usePlannedReminders';

const MAX_BANNER_COUNT = 2;
const MINUTE_MS = 60_000;

/** The reminders to show in the app, because no notification can. Dismissing one reveals the next. */
export function useReminderBanners(): {
  banners: PlannedReminder[];
  dismissBanner: (id: string) => Promise<void>;
} {
  const { permission } = useNotificationPermission();
  const now = useClockValue((instant) => instant - (instant % MINUTE_MS));
  const activeReminders = selectActiveReminders(usePlannedReminders(), now);
  const [dismissedIds, setDismissedIds] = useLocalValue<string[]>('dismissedReminderIds', []);

  const isReplacingNotifications = permission !== undefined && permission !== 'granted';
  const isActiveId = (id: string): boolean => activeReminders.some((reminder) => reminder.id === id);
  return {
    banners: isReplacingNotifications
      ? activeReminders.filter(({ id }) => !dismissedIds.includes(id)).slice(0, MAX_BANNER_COUNT)
      : [],
    dismissBanner: (id) => setDismissedIds((currentIds) => [...currentIds.filter(isActiveId), id]),
  };
}
