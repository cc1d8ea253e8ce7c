import { useCallback, useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';

import { createRequiredContext } from './createRequiredContext';

interface Toast {
  message: string;
  isError?: boolean;
  action?: { label: string; onPress: () => void };
}

const SHORT_DURATION_MS = 3500;
const LONG_DURATION_MS = 7000;

// Two contexts, so that a new toast re-renders only the component that displays it.
const [ShowToastContext, useShowToast] =
  createRequiredContext<(toast: Toast | null) => void>('ShowToastContext');
const [CurrentToastContext, useCurrentToast] = createRequiredContext<Toast | false>('CurrentToastContext');
export { useCurrentToast, useShowToast };

export function ToastProvider({ children }: PropsWithChildren): ReactNode {
  const [toast, setToast] = useState<Toast | null>(null);

  const showToast = useCallback((nextToast: Toast | null) => {
    setToast(nextToast);
    if (nextToast) AccessibilityInfo.announceForAccessibility(nextToast.message);
  }, []);

  useEffect(() => {
    if (!toast) return;
    const timeout = setTimeout(
      () => setToast(null),
      toast.action || toast.isError ? LONG_DURATION_MS : SHORT_DURATION_MS,
    );
    return () => clearTimeout(timeout);
  }, [toast]);

  return (
    <ShowToastContext value={showToast}>
      <CurrentToastContext value={toast ?? false}>{children}</CurrentToastContext>
    </ShowToastContext>
  );
}
