import { usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/contexts/ConfirmContext';
import { useSessionRunner } from '@/contexts/RunningSessionContext';
import { getCompletionThresholdMin } from '@/domain/sessions/rhythm';
import { getFocusedMin } from '@/domain/sessions/runningSession';
import { hasReachedCompletion } from '@/domain/sessions/sessionRecord';
import { useFormatters } from '@/hooks/app/useFormatters';

import { useRunnerValue } from './useSessionValue';

/** Returns the handler that asks before stopping the session. Android's back button calls it too. */
export function useStopRequest(): () => void {
  const { t } = useTranslation('sessions');
  const { formatDuration } = useFormatters();
  const confirm = useConfirm();
  const runner = useSessionRunner();
  const canLeave = useRunnerValue(({ isFinalized, isSaveDeferred }) => isFinalized || isSaveDeferred);

  async function requestStop(): Promise<void> {
    const { session } = runner.state.get();
    if (!session || session.end) return;
    const request = hasReachedCompletion(session)
      ? { title: t('run.finishTitle'), message: t('run.finishBody'), confirmLabel: t('run.finish') }
      : {
          title: t('run.giveUpTitle'),
          message: t('run.giveUpBody', {
            focused: formatDuration(getFocusedMin(session)),
            threshold: formatDuration(getCompletionThresholdMin(session)),
          }),
          confirmLabel: t('run.giveUp'),
          isDestructive: true,
        };
    if (await confirm({ ...request, cancelLabel: t('run.keepGoing') })) runner.dispatch({ type: 'stop' });
  }

  function cancelOrRequestStop(): void {
    // The reducer accepts a cancellation only in the first seconds, and the session then needs no question.
    runner.dispatch({ type: 'cancel' });
    void requestStop();
  }

  usePreventRemove(!canLeave, ({ data }) => {
    if (data.action.type !== 'GO_BACK') return;
    if (runner.state.get().session?.end) runner.deferSave();
    else cancelOrRequestStop();
  });

  return cancelOrRequestStop;
}
