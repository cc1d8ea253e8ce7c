import { Linking, Platform } from 'react-native';

const ANDROID_14_API_LEVEL = 34;

/** From Android 14, notifications are delayed until the user allows exact alarms. Expo cannot read that setting. */
export function needsExactAlarmConsent(): boolean {
  return Platform.OS === 'android' && Platform.Version >= ANDROID_14_API_LEVEL;
}

export function openExactAlarmSettings(): Promise<void> {
  return Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM');
}
