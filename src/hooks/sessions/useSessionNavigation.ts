import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useRunnerValue } from './useSessionValue';

/** Covers the tabs with the run screen whenever a session exists, whether just started or restored at launch. */
export function useSessionNavigation(): void {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const hasSession = useRunnerValue(({ session }) => session !== null);

  useEffect(() => {
    if (isFocused && hasSession) navigation.navigate('SessionRun', undefined, { pop: true });
  }, [navigation, isFocused, hasSession]);
}
