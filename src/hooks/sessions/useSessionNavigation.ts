import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useRunnerValue } from './useSessionValue';

/** Covers the tabs with the run screen when a session starts, is restored at launch, or is saved after a deferral. */
export function useSessionNavigation(): void {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const needsRunScreen = useRunnerValue(({ session, isSaveDeferred }) => session !== null && !isSaveDeferred);

  useEffect(() => {
    if (isFocused && needsRunScreen) navigation.navigate('SessionRun', undefined, { pop: true });
  }, [navigation, isFocused, needsRunScreen]);
}
