import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';

import { SessionRunScreen } from '@/screens/sessions/SessionRunScreen';
import { SessionSetupScreen } from '@/screens/sessions/SessionSetupScreen';
import { SessionSummaryScreen } from '@/screens/sessions/SessionSummaryScreen';

const RUN_OPTIONS: NativeStackNavigationOptions = { animation: 'fade', gestureEnabled: false };

export const sessionsTabs = {
  Study: { screen: SessionSetupScreen, linking: 'study' },
};

export const sessionsScreens = {
  SessionRun: { screen: SessionRunScreen, linking: 'session', options: RUN_OPTIONS },
  SessionSummary: { screen: SessionSummaryScreen, linking: 'session/:sessionId' },
};
