import { useIsFocused } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { OverlayHost } from '@/components/ui/OverlayHost';
import { ScreenBoundary } from '@/components/ui/ScreenBoundary';
import { ToastHost } from '@/components/ui/ToastHost';

/**
 * Wraps each stack screen. An iOS modal has its own insets and covers the root view, so insets, dialogs
 * and toasts are provided per screen.
 */
export function ScreenLayout({ children }: PropsWithChildren): ReactNode {
  const isFocused = useIsFocused();
  return (
    <SafeAreaProvider>
      <OverlayHost>
        <ScreenBoundary>{children}</ScreenBoundary>
        {isFocused && <ToastHost />}
      </OverlayHost>
    </SafeAreaProvider>
  );
}
