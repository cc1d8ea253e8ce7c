import { createAccountScope } from '@/services/auth/accountScope';
import { writeLocalAccount } from '@/services/auth/localAccount';
import { runSyncCycle } from '@/services/sync/cycle';

import { createFakeServices } from '../../dev/fakes/fakeServices';
import { MemoryServer } from '../../dev/memoryServer/memoryServer';

/** Fake services whose requests fail while `services.network` is offline. */
export function createDeviceServices({ apiUrl, fetch, createWebSocket }) {
  let isOnline = true;
  const services = createFakeServices({
    apiUrl,
    createWebSocket,
    fetch: (request) => (isOnline ? fetch(request) : Promise.reject(new TypeError('Network request failed'))),
  });
  services.network.subscribe((value) => (isOnline = value));
  return services;
}

/** Leaves the device as a completed sign-in does. */
export async function storeCredentials(services, { user, token }) {
  await writeLocalAccount(services.storage, { user });
  await services.tokenStore.write(token);
}

/** Opens an account on a device without starting its sync client, so that a test runs each cycle itself. */
export async function openDevice(services, { user, token }) {
  const scope = createAccountScope(services, { userId: user.id, token, onUnauthorized() {}, onRefresh() {} });
  await scope.open();
  return {
    ...scope,
    services,
    sync: () => runSyncCycle({ ...scope, clock: services.clock }),
    async restart() {
      await scope.close();
      return openDevice(services, { user, token });
    },
  };
}

/** An account on a new in-memory server, and a function that signs a new device in to it. */
export function createTestAccount(now = () => Date.now()) {
  const server = new MemoryServer(now);
  const credentials = server.signIn('student@example.org');
  return {
    server,
    credentials,
    userId: credentials.user.id,
    listServerRecords: (type) => server.listRecords(credentials.user.id, type),
    async addDevice(overrides = {}) {
      const device = await openDevice({ ...createDeviceServices(server), ...overrides }, credentials);
      await device.sync();
      return device;
    },
  };
}
