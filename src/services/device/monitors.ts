import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import type { AppStateMonitor, NetworkMonitor } from './services';

export function createNetworkMonitor(): NetworkMonitor {
  // Only `isConnected` is read. The probe would poll a third-party address every minute on iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    subscribe: (listener) => NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
  };
}

export const appStateMonitor: AppStateMonitor = {
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'inactive') listener(state === 'active');
    });
    return () => subscription.remove();
  },
};
