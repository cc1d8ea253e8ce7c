import { AuthService } from '@/services/auth/authService';
import { runSyncCycle } from '@/services/sync/cycle';

import { createDeviceServices, openDevice, storeCredentials } from '../support/device';
import { createRecordTree, createStudySession } from '../support/factories';
import { createAccount } from './support/accounts';
import { expect, test } from './support/fixtures';

const { year, subject, todo, records } = createRecordTree();

test.use({ hasOwnStack: true });

function createServices({ apiUrl }) {
  return createDeviceServices({ apiUrl, fetch, createWebSocket: undefined });
}

async function openSyncedDevice(services, account) {
  const device = await openDevice(services, account);
  await device.sync();
  return device;
}

test('after a restore, a device sends back what was written since the backup', async ({ stack }) => {
  const account = await createAccount(stack, { records });
  const restoreDatabase = stack.backUpDatabase();
  const phone = await openSyncedDevice(createServices(stack), account);
  const session = createStudySession();
  const editedSubject = { ...subject, name: 'Edited' };
  await phone.store.saveRecord('session', session);
  await phone.store.saveRecord('subject', editedSubject);
  await phone.store.deleteRecord('todo', todo.id);
  await phone.sync();

  await restoreDatabase();
  const tablet = await openSyncedDevice(createServices(stack), account);
  expect(tablet.store.list('todo')).toEqual([todo]);
  await (await phone.restart()).sync();
  await tablet.sync();

  expect(['subject', 'todo', 'session'].map((type) => tablet.store.list(type))).toEqual([
    [editedSubject],
    [],
    [session],
  ]);
});

test('after a restore, an account created since the backup gets its records back', async ({ stack }) => {
  const restoreDatabase = stack.backUpDatabase();
  const lostAccount = await createAccount(stack, { records });
  const services = createServices(stack);
  await storeCredentials(services, lostAccount);
  await (await openSyncedDevice(services, lostAccount)).close();

  await restoreDatabase();
  const auth = new AuthService(services);
  await auth.requestCode(lostAccount.email, 'en');
  await expect.poll(() => stack.listMails(lostAccount.email)).toHaveLength(2);
  await auth.verifyCode(lostAccount.email, await stack.waitForCode(lostAccount.email));
  const { scope, user } = auth.state.get();
  await scope.open();
  await runSyncCycle({ ...scope, clock: services.clock });

  const token = await services.tokenStore.read();
  const { store } = await openSyncedDevice(createServices(stack), { user, token });
  expect(user.id).not.toBe(lostAccount.user.id);
  expect(['year', 'subject', 'todo'].map((type) => store.list(type))).toEqual([[year], [subject], [todo]]);
});
