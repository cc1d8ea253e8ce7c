import { StackActions, useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useSessionRunner } from '@/contexts/RunningSessionContext';
import { useReportFailure } from '@/hooks/app/useAction';

import { usePlannedTasks } from './usePlannedTasks';
import { useRunnerValue } from './useSessionValue';

/** Leaves the run screen: for the summary of a recorded session, or backwards on a cancellation or a deferred save. */
export function useSessionExit(): void {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const runner = useSessionRunner();
  const [, setPlannedTasks] = usePlannedTasks();
  const reportFailure = useReportFailure();
  const isOver = useRunnerValue(({ session, isFinalized }) => isFinalized || session === null);
  const isSaveDeferred = useRunnerValue((state) => state.isSaveDeferred);

  useEffect(() => {
    if (isSaveDeferred && isFocused) navigation.goBack();
  }, [isSaveDeferred, isFocused, navigation]);

  useEffect(() => {
    if (!isOver || !isFocused) return;
    const { session } = runner.state.get();
    runner.dismiss();
    // Unfinished tasks carry over to the next session.
    if (session) setPlannedTasks(session.tasks.filter((task) => !task.done)).catch(reportFailure);

    if (!session?.end || session.end.reason === 'cancelled') navigation.goBack();
    else
      navigation.dispatch(
        StackActions.replace('SessionSummary', { sessionId: session.id, endReason: session.end.reason }),
      );
  }, [isOver, isFocused, navigation, runner, setPlannedTasks, reportFailure]);
}
