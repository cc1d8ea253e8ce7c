import * as Notifications from 'expo-notifications';

import { createNotifier } from '@/services/device/notifier';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));

const REMINDER = { id: 'id', title: 'Title', body: 'Body', path: '/', fireAt: 0 };

async function getScheduledTrigger(fireAt) {
  await createNotifier().schedule({ ...REMINDER, fireAt });
  return Notifications.scheduleNotificationAsync.mock.lastCall[0].trigger;
}

test('schedule uses a date trigger for a future reminder', async () => {
  const fireAt = Date.now() + 3_600_000;
  expect(await getScheduledTrigger(fireAt)).toEqual({ type: 'date', date: fireAt, channelId: 'reminders' });
});

test('schedule uses an immediate trigger for a reminder that is due', async () => {
  expect(await getScheduledTrigger(Date.now())).toEqual({ channelId: 'reminders' });
});

test('cancelAll removes the delivered notifications', async () => {
  await createNotifier().cancelAll();
  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
});

test('cancelAll also cancels a reminder whose scheduling is in flight', async () => {
  const scheduledIds = new Set();
  Notifications.scheduleNotificationAsync.mockImplementationOnce(({ identifier }) =>
    scheduledIds.add(identifier),
  );
  Notifications.cancelAllScheduledNotificationsAsync.mockImplementationOnce(() => scheduledIds.clear());
  const notifier = createNotifier();

  await Promise.all([notifier.schedule(REMINDER), notifier.cancelAll()]);

  expect([...scheduledIds]).toEqual([]);
});

test('cancelAll resolves after a failed schedule', async () => {
  Notifications.scheduleNotificationAsync.mockRejectedValueOnce(new Error('scheduling failed'));
  const notifier = createNotifier();
  await expect(notifier.schedule(REMINDER)).rejects.toThrow('scheduling failed');
  await expect(notifier.cancelAll()).resolves.toBeUndefined();
});

test('permission is undetermined while the system can still prompt', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({
    status: 'denied',
    granted: false,
    canAskAgain: true,
  });
  expect(await createNotifier().permission()).toBe('undetermined');
});

test('subscribeToOpen reports the reminder that launched the app', () => {
  Notifications.getLastNotificationResponse.mockReturnValue({
    notification: { request: { content: { data: { path: '/deadlines' } } } },
  });
  const listener = jest.fn();
  createNotifier().subscribeToOpen(listener);
  expect(listener).toHaveBeenCalledWith('/deadlines');
});
