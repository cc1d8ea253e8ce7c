import { randomUUID } from 'node:crypto';

import { AuthService } from '@/services/auth/authService';
import { runSyncCycle } from '@/services/sync/cycle';

import { MemoryServer } from '../../../dev/memoryServer/memoryServer';
import { createDeviceServices } from '../../support/device';
import { createAcademicYear, DEFAULT_NOW } from '../../support/factories';

const EMAIL = 'student@example.org';
const year = createAcademicYear();
const reminder = { id: 'exam', title: 'Droit romain', body: '', fireAt: DEFAULT_NOW + 1000, path: 'courses' };

let server;
let services;
let auth;

async function launchService() {
  auth?.dispose();
  auth = new AuthService(services);
  await auth.restore();
}

async function signIn(email = EMAIL) {
  await auth.requestCode(email, 'fr');
  await auth.verifyCode(email, server.state.codesByEmail.get(email));
  const { scope } = auth.state.get();
  await scope.open();
  return scope;
}

/** Signs in, and leaves a pending year, a local value, a reminder and an exported file on the device. */
async function signInWithData() {
  const scope = await signIn();
  await scope.store.saveRecord('year', year);
  await scope.localValues.set('runningSession', { startedAt: DEFAULT_NOW });
  await services.notifier.schedule(reminder);
  await services.documents.sharePdf({ fileName: 'record.pdf', html: '' });
  return scope;
}

async function sendRequest(scope) {
  await scope.api.GET('/account').catch(() => undefined);
  await jest.advanceTimersByTimeAsync(0);
}

async function listDeviceContent() {
  return [
    ...(await services.storage.getAllKeys()),
    ...services.notifier.scheduled.keys(),
    ...services.documents.sharedPdfs,
    await services.tokenStore.read(),
  ].filter(Boolean);
}

beforeEach(async () => {
  jest.useFakeTimers({ now: DEFAULT_NOW, doNotFake: ['nextTick', 'queueMicrotask'] });
  server = new MemoryServer();
  services = createDeviceServices(server);
  await launchService();
});

describe('sign-in', () => {
  test('a wrong code is reported as such', async () => {
    await auth.requestCode(EMAIL, 'fr');
    expect(await auth.verifyCode(EMAIL, '000000')).toEqual({ kind: 'wrongCode' });
  });

  test('a 429 is reported with its delay', async () => {
    server.setFault('rateLimited');
    expect(await auth.requestCode(EMAIL, 'fr')).toEqual({ kind: 'rateLimited', retryAfterSeconds: 60 });
  });

  test.each(['offline', 'serverError', 'proxyForbidden', 'captivePortal'])(
    'the fault %s is reported as unreachable',
    async (fault) => {
      server.setFault(fault);
      expect(await auth.requestCode(EMAIL, 'fr')).toEqual({ kind: 'unreachable' });
    },
  );

  test('a launch restores the account without a request', async () => {
    await signIn();
    server.requestLog.length = 0;
    await launchService();
    expect(auth.state.get()).toMatchObject({ status: 'signedIn', user: { email: EMAIL } });
    expect(server.requestLog).toEqual([]);
  });

  test('a token without a local account is discarded', async () => {
    await services.tokenStore.write(server.signIn(EMAIL).token);
    await launchService();
    expect(await services.tokenStore.read()).toBeNull();
  });
});

describe('401', () => {
  test('the address is kept for the next sign-in, across a restart', async () => {
    const scope = await signIn();
    server.state.userIdsByToken.clear();
    await sendRequest(scope);
    await launchService();
    expect(auth.state.get()).toEqual({ status: 'signedOut', reason: 'expired', email: EMAIL });
  });

  test('the queue and the running session are kept for the same user', async () => {
    const expiredScope = await signInWithData();
    server.state.userIdsByToken.clear();
    await sendRequest(expiredScope);
    const { store, localValues } = await signIn();
    expect(store.listPendingRecords()).toMatchObject([{ entity: year }]);
    expect(localValues.get('runningSession')).toEqual({ startedAt: DEFAULT_NOW });
  });

  test("another user gets none of the first user's data", async () => {
    const expiredScope = await signInWithData();
    server.state.userIdsByToken.clear();
    await sendRequest(expiredScope);
    const { store, localValues } = await signIn('other@example.org');
    expect(store.listStoredRecords()).toEqual([]);
    expect(localValues.getPersonalValues()).toEqual({});
    expect([...services.notifier.scheduled, ...services.documents.sharedPdfs]).toEqual([]);
  });

  test('a user unknown to the server keeps the records', async () => {
    const scope = await signInWithData();
    server.state.accounts.clear();
    await sendRequest(scope);
    expect(await listDeviceContent()).toContainEqual(expect.stringContaining(year.id));
  });

  test('account_deleted erases the device', async () => {
    const scope = await signInWithData();
    server.state.deletedUserIds.add(auth.state.get().user.id);
    server.state.accounts.clear();
    await sendRequest(scope);
    expect(await listDeviceContent()).toEqual([]);
    expect(auth.state.get().reason).toBe('deleted');
  });

  test("a proxy's 401 does not sign out", async () => {
    const scope = await signIn();
    services.fetch = async () => new Response('Authorization required', { status: 401 });
    await sendRequest(scope);
    expect(auth.state.get().status).toBe('signedIn');
  });
});

describe('an address that signs in under a new id', () => {
  let lostUserId;

  beforeEach(async () => {
    const scope = await signInWithData();
    await runSyncCycle({ ...scope, clock: services.clock });
    lostUserId = auth.state.get().user.id;
    server.state.accounts.clear();
    server.state.epoch = randomUUID();
    await sendRequest(scope);
  });

  test('after a restore, the records reach the new account', async () => {
    await runSyncCycle({ ...(await signIn()), clock: services.clock });
    expect(server.listRecords(auth.state.get().user.id, 'year')).toEqual([year]);
  });

  test('after a restore, nothing remains under the lost id', async () => {
    await signIn();
    expect(await listDeviceContent()).not.toContainEqual(expect.stringContaining(lostUserId));
  });

  test.each(['multiSet', 'multiRemove', 'setItem'])(
    'the next sign-in finishes a move whose %s failed',
    async (method) => {
      jest.spyOn(services.storage, method).mockRejectedValueOnce(new Error('Disk full'));
      await auth.requestCode(EMAIL, 'fr');
      expect(await auth.verifyCode(EMAIL, server.state.codesByEmail.get(EMAIL))).toEqual({ kind: 'storage' });
      expect((await signIn()).store.list('year')).toEqual([year]);
    },
  );

  test('another address gets none of the records', async () => {
    expect((await signIn('other@example.org')).store.list('year')).toEqual([]);
  });

  test('after an account deletion, the records are erased and not recovered', async () => {
    server.state.deletedUserIds.add(lostUserId);
    await signIn();
    expect(await listDeviceContent()).not.toContainEqual(expect.stringContaining(year.id));
  });
});

describe('sign-out and deletion', () => {
  test('sign-out revokes the token and erases the device', async () => {
    await signInWithData();
    await auth.signOut();
    expect(server.state.userIdsByToken.size).toBe(0);
    expect(await listDeviceContent()).toEqual([]);
  });

  test('sign-out works offline', async () => {
    await signInWithData();
    services.network.setOnline(false);
    await auth.signOut();
    expect(await listDeviceContent()).toEqual([]);
  });

  test('the next launch finishes a failed erase', async () => {
    await signInWithData();
    jest.spyOn(services.storage, 'multiRemove').mockRejectedValueOnce(new Error('Database locked'));
    await auth.signOut();
    await launchService();
    expect(await listDeviceContent()).toEqual([]);
  });

  test('a deletion that does not reach the server changes nothing', async () => {
    const { store } = await signInWithData();
    server.setFault('offline');
    await expect(auth.deleteAccount()).rejects.toMatchObject({ status: null });
    expect(auth.state.get().status).toBe('signedIn');
    expect(store.list('year')).toEqual([year]);
  });

  test('a deletion whose response was lost erases the device on the second attempt', async () => {
    await signInWithData();
    server.setFault('lostResponse');
    await expect(auth.deleteAccount()).rejects.toThrow();
    server.setFault(null);
    await auth.deleteAccount();
    await jest.advanceTimersByTimeAsync(0);
    expect(await listDeviceContent()).toEqual([]);
  });
});
