import { useLinkBuilder, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { SESSION_REMINDER_PREFIX } from '@/domain/reminders/reminder';
import { selectUpcomingReminders } from '@/domain/reminders/schedule';
import { createReminderScheduler } from '@/services/reminders/reminderScheduler';

import { useNotificationPermission } from './useNotificationPermission';
import { usePlannedReminders } from './usePlannedReminders';

/** Keeps the system's notifications equal to the planned reminders, and opens the screen of a tapped one. */
export function useReminderScheduling(): void {
  const { notifier, clock } = useServices();
  const { permission } = useNotificationPermission();
  const reminders = usePlannedReminders();
  const navigation = useNavigation();
  const { buildAction } = useLinkBuilder();
  const [scheduleReminders] = useState(() =>
    createReminderScheduler(notifier, (id) => !id.startsWith(SESSION_REMINDER_PREFIX)),
  );

  useEffect(() => {
    if (permission !== 'granted') return;
    // Stops on unmount, so that no reminder is scheduled after the account is erased.
    return scheduleReminders(selectUpcomingReminders(reminders, clock.now()));
  }, [permission, reminders, scheduleReminders, clock]);

  // Not `useLinkTo`: the reminder that launched the app arrives before the container accepts actions.
  useEffect(
    () => notifier.subscribeToOpen((path) => navigation.dispatch(buildAction(path))),
    [notifier, navigation, buildAction],
  );
}
