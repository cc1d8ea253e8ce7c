import { createStaticNavigation, type StaticParamList } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import { RecordsProvider } from '@/contexts/RecordsContext';
import { useTheme } from '@/contexts/ThemeContext';
import { NAVIGATION_THEMES } from '@/theme/navigationTheme';

import { ScreenLayout } from './ScreenLayout';
import { adminScreens } from './screens/admin';
import { coursesScreens } from './screens/courses';
import { deadlinesScreens } from './screens/deadlines';
import { libraryScreens } from './screens/library';
import { pathScreens } from './screens/path';
import { recoveryScreens } from './screens/recovery';
import { reportsScreens } from './screens/reports';
import { sessionsScreens } from './screens/sessions';
import { settingsScreens } from './screens/settings';
import { verdictScreens } from './screens/verdict';
import { whatIfScreens } from './screens/whatIf';
import { Tabs } from './Tabs';

const RootStack = createNativeStackNavigator({
  screenOptions: { headerShown: false },
  screenLayout: ({ children }) => (
    <RecordsProvider>
      <ScreenLayout>{children}</ScreenLayout>
    </RecordsProvider>
  ),
  screens: {
    Tabs: { screen: Tabs },
    ...pathScreens,
    ...verdictScreens,
    ...coursesScreens,
    ...whatIfScreens,
    ...deadlinesScreens,
    ...sessionsScreens,
    ...libraryScreens,
    ...recoveryScreens,
    ...settingsScreens,
    ...reportsScreens,
    ...adminScreens,
  },
});

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StaticParamList<typeof RootStack> {}
  }
}

const Navigation = createStaticNavigation(RootStack);
const LINKING = { prefixes: ['jalon://'], config: { initialRouteName: 'Tabs' as const } };

export function RootNavigator(): ReactNode {
  return <Navigation theme={NAVIGATION_THEMES[useTheme().name]} linking={LINKING} />;
}
