import { NavigationContext } from '@react-navigation/native';
import { useQueryErrorResetBoundary } from '@tanstack/react-query';
import { Suspense, use, type PropsWithChildren, type ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { LoadingState } from './LoadingState';
import { Screen } from './Screen';

function ErrorScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
  const { t } = useTranslation();
  const navigation = use(NavigationContext);
  return (
    <Screen exit={navigation?.canGoBack() ? 'back' : 'none'}>
      <EmptyState illustration="error" title={t('errors.screenTitle')} message={t('errors.screenMessage')}>
        <Button label={t('actions.retry')} onPress={resetErrorBoundary} />
      </EmptyState>
    </Screen>
  );
}

/** Gives the content its loading and error states. */
export function ScreenBoundary({ children }: PropsWithChildren): ReactNode {
  const { reset } = useQueryErrorResetBoundary();
  return (
    <ErrorBoundary FallbackComponent={ErrorScreen} onReset={reset}>
      <Suspense fallback={<LoadingState />}>{children}</Suspense>
    </ErrorBoundary>
  );
}
