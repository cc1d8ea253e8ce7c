import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';

import { SessionRunScreen } from '@/screens/sessions/SessionRunScreen';
import { SessionSetupScreen } from '@/screens/sessions/SessionSetupScreen';
import { SessionSummaryScreen } from '@/screens/sessions/SessionSummaryScreen';
import { COLORS } from '@/theme/tokens';

const RUN_OPTIONS: NativeStackNavigationOptions = {
  animation: 'fade',
  gestureEnabled: false,
  // The screen is dark in both themes, and its content mounts after the fade has started.
  contentStyle: { backgroundColor: COLORS.dark.background },
};

export const sessionsTabs = {
  Study: { screen: SessionSetupScreen, linking: 'study' },
};

export const sessionsScreens = {
  SessionRun: { screen: SessionRunScreen, linking: 'session', options: RUN_OPTIONS },
  SessionSummary: { screen: SessionSummaryScreen, linking: 'session/:sessionId' },
};
