import { useIsFocused } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { Deferred } from '@/components/ui/Deferred';
import { OverlayHost } from '@/components/ui/OverlayHost';
import { ScreenBoundary } from '@/components/ui/ScreenBoundary';
import { ToastHost } from '@/components/ui/ToastHost';

function FocusedToastHost(): ReactNode {
  return useIsFocused() && <ToastHost />;
}

/**
 * Wraps each stack screen. An iOS modal has its own insets and covers the root view, so insets, dialogs
 * and toasts are provided per screen. The content is deferred, so that the transition starts at once.
 */
export function ScreenLayout({ children }: PropsWithChildren): ReactNode {
  return (
    <Deferred>
      <SafeAreaProvider>
        <OverlayHost>
          <ScreenBoundary>{children}</ScreenBoundary>
          <FocusedToastHost />
        </OverlayHost>
      </SafeAreaProvider>
    </Deferred>
  );
}
