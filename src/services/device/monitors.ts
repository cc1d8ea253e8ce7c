import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import type { AppStateMonitor, NetworkMonitor } from './services';

export function createNetworkMonitor(apiUrl: string): NetworkMonitor {
  // The default reachability probe is a third-party address.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: (response) => Promise.resolve(response.ok),
  });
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
