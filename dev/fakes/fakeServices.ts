import { randomUUID } from 'node:crypto';

import type { AppStateMonitor, NetworkMonitor, Services } from '@/services/device/services';

import { createEmitter } from './emitter';
import {
  createFakeAttachments,
  createFakeDocuments,
  type FakeAttachments,
  type FakeDocuments,
} from './fakeFiles';
import { createFakeNotifier, type FakeNotifier } from './fakeNotifier';
import { createMemoryStorage, createStorageTokenStore } from './memoryStorage';

interface FakeNetwork extends NetworkMonitor {
  setOnline: (isOnline: boolean) => void;
}

interface FakeServices extends Services {
  openedUrls: string[];
  network: FakeNetwork;
  appState: AppStateMonitor & { setForeground: (isForeground: boolean) => void };
  notifier: FakeNotifier;
  documents: FakeDocuments;
  attachments: FakeAttachments;
}

function createFakeNetwork(): FakeNetwork {
  const emitter = createEmitter<boolean>();
  let isCurrentlyOnline = true;
  return {
    subscribe(listener) {
      listener(isCurrentlyOnline);
      return emitter.subscribe(listener);
    },
    setOnline(isOnline) {
      isCurrentlyOnline = isOnline;
      emitter.emit(isOnline);
    },
  };
}

/** Creates one simulated device. Its clock follows `Date.now`, so fake timers control it. */
export function createFakeServices(
  transport: Pick<Services, 'apiUrl' | 'fetch' | 'createWebSocket'>,
): FakeServices {
  const appStateEmitter = createEmitter<boolean>();
  const openedUrls: string[] = [];
  return {
    ...transport,
    createId: randomUUID,
    getFontScale: () => 1,
    openedUrls,
    openUrl: async (url) => void openedUrls.push(url),
    storage: createMemoryStorage(),
    tokenStore: createStorageTokenStore(createMemoryStorage()),
    clock: { now: () => Date.now() },
    network: createFakeNetwork(),
    appState: { subscribe: appStateEmitter.subscribe, setForeground: appStateEmitter.emit },
    notifier: createFakeNotifier(),
    documents: createFakeDocuments(),
    attachments: createFakeAttachments(),
  };
}
