import { DeadlinesScreen } from '@/screens/deadlines/DeadlinesScreen';
import { ReminderSettingsScreen } from '@/screens/deadlines/ReminderSettingsScreen';

export const deadlinesScreens = {
  Deadlines: { screen: DeadlinesScreen, linking: 'deadlines' },
  ReminderSettings: { screen: ReminderSettingsScreen, linking: 'settings/reminders' },
};
