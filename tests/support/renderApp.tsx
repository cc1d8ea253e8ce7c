import { act, render, screen, userEvent, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { App } from '@/App';
import { DEFAULT_PREFERENCES, writePreferences } from '@/services/device/preferences';

import { MemoryServer } from '../../dev/memoryServer/memoryServer';
import { createDeviceServices, storeCredentials } from './device';
import { DEFAULT_NOW, toTypedEntities } from './factories';

export const STUDENT_EMAIL = 'student@example.org';

/** Runs the timers due within `durationMs`, and the storage and network calls that they start. */
export async function advanceTime(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Waits out the delay between an edit and its push. */
export function waitForSync() {
  return advanceTime(1000);
}

async function launchApp(services, { path, isWaitingForTabs }) {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(path ? `jalon://${path.replace(/^\//, '')}` : null);
  await render(<App services={services} />);
  if (isWaitingForTabs)
    await waitFor(() => screen.getAllByTestId('tab-label', { includeHiddenElements: true }));
  await advanceTime();
}

/**
 * Renders the whole app on the in-memory server, with fake device services and fake timers.
 *
 * `records` maps a record type to its entities, which the account holds before the launch.
 * `prepare` receives the result before the launch, to set a fault or a notification permission.
 */
export async function renderApp({
  records = {},
  role = 'student',
  now = DEFAULT_NOW,
  path = undefined,
  language = 'en',
  isSignedIn = true,
  isWaitingForTabs = isSignedIn,
  prepare = undefined,
} = {}) {
  // Node's `Response` reads its body through these two.
  jest.useFakeTimers({ now: new Date(now), doNotFake: ['nextTick', 'queueMicrotask'] });
  const server = new MemoryServer();
  const services = createDeviceServices(server);
  const credentials = server.signIn(STUDENT_EMAIL, role);
  const userId = credentials.user.id;
  server.putRecords(userId, toTypedEntities(records));
  await writePreferences(services.storage, { ...DEFAULT_PREFERENCES, language });
  if (isSignedIn) await storeCredentials(services, credentials);

  const app = {
    server,
    services,
    userId,
    user: userEvent.setup({ advanceTimers: jest.advanceTimersByTimeAsync }),
    /** Lets pending edits reach the server, then lists what it holds. */
    async listServerRecords(type) {
      await waitForSync();
      return server.listRecords(userId, type);
    },
    /** Delivers records as an edit made on another device. */
    async receiveRecords(recordsByType) {
      await act(async () => server.putRecords(userId, toTypedEntities(recordsByType)));
      await advanceTime();
    },
    async setOnline(isOnline) {
      await act(async () => services.network.setOnline(isOnline));
      await advanceTime();
    },
    async setForeground(isForeground) {
      await act(async () => services.appState.setForeground(isForeground));
      await advanceTime();
    },
    /** Kills the app and launches it again on the same device, `downtimeMs` later. */
    async restart({ downtimeMs = 0, path = undefined, isWaitingForTabs = true } = {}) {
      await screen.unmount();
      jest.setSystemTime(Date.now() + downtimeMs);
      await launchApp(services, { path, isWaitingForTabs });
    },
  };
  await prepare?.(app);
  await launchApp(services, { path, isWaitingForTabs });
  return app;
}
