import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { Deferred } from '@/components/ui/Deferred';
import { ScreenBoundary } from '@/components/ui/ScreenBoundary';
import { RecordsProvider } from '@/contexts/RecordsContext';

import { BackgroundTasks } from './BackgroundTasks';
import { coursesTabs } from './screens/courses';
import { libraryTabs } from './screens/library';
import { sessionsTabs } from './screens/sessions';
import { statisticsTabs } from './screens/statistics';
import { verdictTabs } from './screens/verdict';
import { TabBar } from './TabBar';

export const Tabs = createBottomTabNavigator({
  screenOptions: { headerShown: false },
  tabBar: (props) => <TabBar {...props} />,
  screenLayout: ({ children }) => (
    <Deferred>
      <RecordsProvider>
        <ScreenBoundary>{children}</ScreenBoundary>
      </RecordsProvider>
    </Deferred>
  ),
  layout: ({ children }) => (
    <>
      {children}
      <BackgroundTasks />
    </>
  ),
  screens: { ...verdictTabs, ...coursesTabs, ...sessionsTabs, ...statisticsTabs, ...libraryTabs },
});
