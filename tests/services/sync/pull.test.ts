import { randomUUID } from 'node:crypto';

import { createTestAccount } from '../../support/device';
import { createRecordTree, createStudySession, createTodo } from '../../support/factories';

const { subject, todo, records } = createRecordTree();

let account;
let server;
let phone;

beforeEach(async () => {
  account = createTestAccount();
  server = account.server;
  server.putRecords(account.userId, records);
  phone = await account.addDevice();
});

function restoreDatabase(snapshot) {
  server.state.accounts.set(account.userId, snapshot);
  server.state.epoch = randomUUID();
}

function takeSnapshot() {
  const stored = server.state.accounts.get(account.userId);
  return { ...stored, rows: new Map(stored.rows) };
}

test('after a database restore, a device sends back a synced session that it has not loaded', async () => {
  const snapshot = takeSnapshot();
  const session = createStudySession();
  await phone.store.saveRecord('session', session);
  await phone.sync();
  restoreDatabase(snapshot);
  await (await phone.restart()).sync();
  expect(account.listServerRecords('session')).toEqual([session]);
});

test('after a database restore, a deleted record stays deleted', async () => {
  const snapshot = takeSnapshot();
  await phone.store.deleteRecord('todo', todo.id);
  await phone.sync();
  restoreDatabase(snapshot);
  await (await phone.restart()).sync();
  expect(account.listServerRecords('todo')).toEqual([]);
});

test('a restore between a pull and a push does not flag a child of a lost parent', async () => {
  const newTodo = createTodo({ subjectId: subject.id });
  const { fetch } = phone.services;
  phone.services.fetch = (request) => {
    if (request.method === 'POST') {
      restoreDatabase({ ...takeSnapshot(), rows: new Map(), cursor: 0 });
      phone.services.fetch = fetch;
    }
    return fetch(request);
  };
  await phone.store.saveRecord('todo', newTodo);
  await phone.sync();
  expect(account.listServerRecords('todo')).toContainEqual(newTodo);
});

test('a page whose storage write failed is pulled again', async () => {
  server.putRecords(account.userId, [{ type: 'subject', entity: { ...subject, name: 'Edited' } }]);
  jest.spyOn(phone.services.storage, 'multiSet').mockRejectedValueOnce(new Error('Disk full'));
  await expect(phone.sync()).rejects.toThrow('Disk full');
  await phone.sync();
  expect(phone.store.list('subject')[0].name).toBe('Edited');
});

test('a corrupt record is fetched again', async () => {
  await phone.services.storage.setItem(
    `user/${account.userId}/record/subject/${subject.id}`,
    '{"updatedAt":17',
  );
  const restartedPhone = await phone.restart();
  await restartedPhone.sync();
  expect(restartedPhone.store.list('subject')).toEqual([subject]);
});
