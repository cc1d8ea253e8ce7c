import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useShowToast } from '@/contexts/ToastContext';

interface Action<Arguments extends unknown[]> {
  run: (...parameters: Arguments) => void;
  isPending: boolean;
}

/**
 * Wraps an asynchronous handler of a single control. A rejection shows `errorMessage` (by default, that
 * saving failed), and calls are ignored while one is pending, so that a double tap saves once.
 */
export function useAction<Arguments extends unknown[]>(
  handler: (...parameters: Arguments) => Promise<unknown>,
  errorMessage?: string,
): Action<Arguments> {
  const reportFailure = useReportFailure(errorMessage);
  const [isPending, setIsPending] = useState(false);
  const isRunning = useRef(false);

  function run(...parameters: Arguments): void {
    if (isRunning.current) return;
    isRunning.current = true;
    setIsPending(true);
    handler(...parameters)
      .catch(reportFailure)
      .finally(() => {
        isRunning.current = false;
        setIsPending(false);
      });
  }

  return { run, isPending };
}

/** Returns a rejection handler that shows `errorMessage`, for writes that may overlap. */
export function useReportFailure(errorMessage?: string): () => void {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const message = errorMessage ?? t('errors.save');
  return useCallback(() => showToast({ message, isError: true }), [showToast, message]);
}
