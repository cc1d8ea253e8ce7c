import './theme/global.css';

import { useFonts } from 'expo-font';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { AppTheme } from '@/components/app/AppTheme';
import { ScreenBoundary } from '@/components/ui/ScreenBoundary';
import { AuthProvider } from '@/contexts/AuthContext';
import { PreferencesProvider } from '@/contexts/PreferencesContext';
import { ServicesContext } from '@/contexts/ServicesContext';
import { ToastProvider } from '@/contexts/ToastContext';
import { AppNavigator } from '@/navigation/AppNavigator';
import type { Services } from '@/services/device/services';
import { FONT_ASSETS } from '@/theme/fonts';

export function App({ services }: { services: Services }): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  if (!areFontsLoaded && !fontError) return null;

  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView style={styles.root}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <KeyboardProvider>
            <PreferencesProvider>
              <AppTheme>
                <ToastProvider>
                  <ScreenBoundary>
                    <AuthProvider>
                      <AppNavigator />
                    </AuthProvider>
                  </ScreenBoundary>
                </ToastProvider>
              </AppTheme>
            </PreferencesProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
