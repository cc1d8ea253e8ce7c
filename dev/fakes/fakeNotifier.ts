import type { Reminder } from '@/domain/reminders/reminder';
import type { NotificationPermission, Notifier } from '@/services/device/services';

import { createEmitter } from './emitter';

export interface FakeNotifier extends Notifier {
  scheduled: Map<string, Reminder>;
  calls: ({ method: 'schedule'; reminder: Reminder } | { method: 'cancel'; id: string })[];
  currentPermission: NotificationPermission;
  /** The user's answer to the next permission prompt. */
  promptAnswer: NotificationPermission;
  openReminder: (path: string) => void;
}

/** Records its calls and shows nothing. */
export function createFakeNotifier(): FakeNotifier {
  const openEmitter = createEmitter<string>();
  const notifier: FakeNotifier = {
    scheduled: new Map(),
    calls: [],
    currentPermission: 'undetermined',
    promptAnswer: 'granted',
    async schedule(reminder) {
      notifier.calls.push({ method: 'schedule', reminder });
      notifier.scheduled.set(reminder.id, reminder);
    },
    async cancel(id) {
      notifier.calls.push({ method: 'cancel', id });
      notifier.scheduled.delete(id);
    },
    cancelAll: async () => notifier.scheduled.clear(),
    listScheduledIds: async () => [...notifier.scheduled.keys()],
    permission: async () => notifier.currentPermission,
    async requestPermission() {
      if (notifier.currentPermission === 'undetermined') notifier.currentPermission = notifier.promptAnswer;
      return notifier.currentPermission;
    },
    subscribeToOpen: openEmitter.subscribe,
    openReminder: openEmitter.emit,
  };
  return notifier;
}
