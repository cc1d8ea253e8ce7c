import * as Notifications from 'expo-notifications';

import type { Reminder } from '@/domain/reminders/reminder';
import { i18n } from '@/i18n';

import type { NotificationPermission, Notifier } from './services';

const CHANNEL_ID = 'reminders';

/** Android needs a channel before it shows a notification or the permission prompt. A no-op on iOS. */
async function registerChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: i18n.t('deadlines:reminders.title'),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

function toPermission({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (granted) return 'granted';
  // Android 13 reports the status `denied` before the first prompt.
  return canAskAgain ? 'undetermined' : 'denied';
}

async function scheduleReminder({ id, title, body, fireAt, path }: Reminder): Promise<void> {
  await registerChannel();
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: true, data: { path } },
    // iOS rejects a date trigger that is not in the future.
    trigger:
      fireAt > Date.now() + 1000
        ? { type: Notifications.SchedulableTriggerInputTypes.DATE, date: fireAt, channelId: CHANNEL_ID }
        : { channelId: CHANNEL_ID },
  });
}

function subscribeToOpen(listener: (path: string) => void): () => void {
  function handleResponse(response: Notifications.NotificationResponse | null): void {
    const path = response?.notification.request.content.data?.path;
    if (typeof path !== 'string') return;
    Notifications.clearLastNotificationResponse();
    listener(path);
  }
  handleResponse(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}

export function createNotifier(): Notifier {
  Notifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
  });
  let lastScheduling = Promise.resolve();
  return {
    schedule(reminder) {
      const scheduling = lastScheduling.then(() => scheduleReminder(reminder));
      lastScheduling = scheduling.catch(() => undefined);
      return scheduling;
    },
    cancel: Notifications.cancelScheduledNotificationAsync,
    async cancelAll() {
      await lastScheduling;
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
    },
    permission: async () => toPermission(await Notifications.getPermissionsAsync()),
    async requestPermission() {
      await registerChannel();
      const { granted } = await Notifications.requestPermissionsAsync();
      return granted ? 'granted' : 'denied';
    },
    async listScheduledIds() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.map((request) => request.identifier);
    },
    subscribeToOpen,
  };
}
