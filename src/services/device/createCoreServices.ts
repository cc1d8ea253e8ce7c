import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import * as Linking from 'expo-linking';
import { PixelRatio } from 'react-native';

import { appStateMonitor, createNetworkMonitor } from './monitors';
import type { Services } from './services';

type CoreServices = Omit<Services, 'tokenStore' | 'notifier' | 'documents' | 'attachments'>;

/** Creates the services that need no keychain, notification centre or file system. */
export function createCoreServices(apiUrl: string): CoreServices {
  return {
    apiUrl,
    fetch: (request) => fetch(request),
    createWebSocket: (url) => new WebSocket(url),
    createId: randomUUID,
    getFontScale: () => PixelRatio.getFontScale(),
    async openUrl(url) {
      await Linking.openURL(url);
    },
    storage: AsyncStorage,
    clock: { now: () => Date.now() },
    network: createNetworkMonitor(),
    appState: appStateMonitor,
  };
}
