import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { useSessionRunner } from '@/contexts/RunningSessionContext';
import { canCancel, canPause, type RunningSession } from '@/domain/sessions/runningSession';
import { hasReachedCompletion } from '@/domain/sessions/sessionRecord';
import { useRunnerValue, useSessionValue } from '@/hooks/sessions/useSessionValue';
import { useStopRequest } from '@/hooks/sessions/useStopRequest';

import { AddTaskButton } from './AddTaskButton';
import { GlassButton } from './glass';

const PAUSE_ICONS = {
  resume: 'play',
  pause: 'pause',
  onePause: 'pause',
  pauseUsed: 'pause',
  noPause: 'lock-closed',
} as const;

function getStopAction(session: RunningSession): 'cancel' | 'finish' | 'giveUp' {
  if (canCancel(session)) return 'cancel';
  return hasReachedCompletion(session) ? 'finish' : 'giveUp';
}

function getPauseAction(session: RunningSession): keyof typeof PAUSE_ICONS {
  if (session.pausedAt !== null) return 'resume';
  if (session.commitment === 'committed') return canPause(session) ? 'onePause' : 'pauseUsed';
  return canPause(session) ? 'pause' : 'noPause';
}

export function RunControls(): ReactNode {
  const { t } = useTranslation(['sessions', 'common']);
  const runner = useSessionRunner();
  const requestStop = useStopRequest();
  const stopAction = useSessionValue(getStopAction);
  const pauseAction = useSessionValue(getPauseAction);
  const isAwaitingRetry = useRunnerValue(
    ({ session, hasSaveFailed }) => hasSaveFailed && Boolean(session?.end),
  );

  if (isAwaitingRetry) {
    return (
      <View className="gap-1 px-4 py-2">
        <Button label={t('common:actions.retry')} onPress={() => void runner.save()} />
        <Button variant="ghost" label={t('run.saveLater')} onPress={() => runner.deferSave()} />
      </View>
    );
  }
  return (
    <View className="flex-row items-start px-4 py-3">
      <GlassButton
        icon={stopAction === 'finish' ? 'checkmark' : 'close'}
        label={t(`run.${stopAction}`)}
        onPress={requestStop}
      />
      <GlassButton
        isLarge
        icon={PAUSE_ICONS[pauseAction]}
        label={t(`run.${pauseAction}`)}
        isDisabled={pauseAction === 'pauseUsed' || pauseAction === 'noPause'}
        onPress={() => runner.dispatch({ type: pauseAction === 'resume' ? 'resume' : 'pause' })}
      />
      <AddTaskButton />
    </View>
  );
}
