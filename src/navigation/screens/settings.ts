import { AboutScreen } from '@/screens/settings/AboutScreen';
import { FlaggedChangesScreen } from '@/screens/settings/FlaggedChangesScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';

export const settingsScreens = {
  Settings: { screen: SettingsScreen, linking: 'settings' },
  FlaggedChanges: { screen: FlaggedChangesScreen, linking: 'settings/sync' },
  About: { screen: AboutScreen, linking: 'settings/about' },
};
