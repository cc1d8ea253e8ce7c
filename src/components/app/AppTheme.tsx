import * as SplashScreen from 'expo-splash-screen';
import * as SystemUI from 'expo-system-ui';
import { colorScheme } from 'nativewind';
import { useEffect, type PropsWithChildren, type ReactNode } from 'react';

import { ThemeScope } from '@/components/ui/ThemeScope';
import { usePreferences } from '@/contexts/PreferencesContext';
import { COLORS } from '@/theme/tokens';

import { SystemBars } from './SystemBars';

// The splash screen stays until the fonts and the preferred theme are known.
void SplashScreen.preventAutoHideAsync();

/** Applies the preferred theme to the app and to the system's own views. */
export function AppTheme({ children }: PropsWithChildren): ReactNode {
  const { themeName, preferences } = usePreferences();

  useEffect(() => SplashScreen.hide(), []);
  useEffect(() => {
    void SystemUI.setBackgroundColorAsync(COLORS[themeName].background);
  }, [themeName]);
  // The keyboard, switches, text menus and the share sheet follow the native colour scheme.
  useEffect(() => colorScheme.set(preferences.theme), [preferences.theme]);

  return (
    <ThemeScope name={themeName}>
      <SystemBars />
      {children}
    </ThemeScope>
  );
}
