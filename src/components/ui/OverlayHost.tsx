import type { PropsWithChildren, ReactNode } from 'react';
import { Portal } from 'react-native-paper';

import { ConfirmProvider } from './ConfirmProvider';

/** Displays the dialogs that its content opens above that content. */
export function OverlayHost({ children }: PropsWithChildren): ReactNode {
  return (
    <Portal.Host>
      <ConfirmProvider>{children}</ConfirmProvider>
    </Portal.Host>
  );
}
