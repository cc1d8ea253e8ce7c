import { NewerFormatError } from '@/services/storage/userStorage';

import { createMemoryStorage } from '../../../dev/fakes/memoryStorage';
import storageFormat1 from '../../fixtures/storageFormat1.json';
import { createDeviceServices, createTestAccount, openDevice } from '../../support/device';
import {
  createAcademicYear,
  createRecordTree,
  createStudySession,
  createSubject,
  createTodo,
  DEFAULT_NOW,
  toTypedEntities,
} from '../../support/factories';

const { year, subject, todo } = createRecordTree();
const session = createStudySession({ subjectId: subject.id });

let account;
let device;
let storage;

function getStorageKey(suffix) {
  return `user/${account.userId}/${suffix}`;
}

beforeEach(async () => {
  account = createTestAccount(() => DEFAULT_NOW);
  device = await account.addDevice({ clock: { now: () => DEFAULT_NOW } });
  storage = device.services.storage;
  await device.store.saveRecords(
    toTypedEntities({ year: [year], subject: [subject], todo: [todo], session: [session] }),
  );
  await device.sync();
});

describe('writes', () => {
  test('a saved record is pending after a restart', async () => {
    await device.store.saveRecord('subject', { ...subject, name: 'Edited' });
    const { store } = await device.restart();
    expect(store.listPendingRecords()).toMatchObject([{ entity: { name: 'Edited' } }]);
  });

  test('a save keeps the identity of other entities and of other lists', async () => {
    const [storedSubject] = device.store.list('subject');
    const years = device.store.list('year');
    await device.store.saveRecord('subject', createSubject({ yearId: year.id }));
    expect(device.store.list('subject')[0]).toBe(storedSubject);
    expect(device.store.list('year')).toBe(years);
  });

  test('saving unchanged content queues nothing', async () => {
    await device.store.saveRecord('subject', { ...subject });
    expect(device.store.listPendingRecords()).toEqual([]);
  });

  test('a stamp exceeds the previous one when the clock goes back', async () => {
    device.services.clock.now = () => DEFAULT_NOW - 60_000;
    await device.store.saveRecord('subject', { ...subject, name: 'Edited' });
    expect(device.store.listPendingRecords()[0].updatedAt).toBe(DEFAULT_NOW + 1);
  });

  test('concurrent saves all survive a restart', async () => {
    const todos = Array.from({ length: 20 }, () => createTodo({ subjectId: subject.id }));
    await Promise.all(todos.map((entity) => device.store.saveRecord('todo', entity)));
    expect((await device.restart()).store.list('todo')).toEqual([todo, ...todos]);
  });

  test('deleting a year deletes its subjects and to-dos but no session', async () => {
    await device.store.deleteRecord('year', year.id);
    const counts = ['year', 'subject', 'todo', 'session'].map((type) => device.store.list(type).length);
    expect(counts).toEqual([0, 0, 0, 1]);
  });

  test('a failed write rejects and changes nothing', async () => {
    jest.spyOn(storage, 'multiSet').mockRejectedValueOnce(new Error('Disk full'));
    await expect(device.store.deleteRecord('year', year.id)).rejects.toThrow('Disk full');
    expect(device.store.list('todo')).toEqual([todo]);
  });

  test('a record saved again after a failed write survives a restart', async () => {
    const newYear = createAcademicYear();
    jest.spyOn(storage, 'multiSet').mockRejectedValueOnce(new Error('Disk full'));
    await expect(device.store.saveRecord('year', newYear)).rejects.toThrow();
    await device.store.saveRecord('year', newYear);
    expect((await device.restart()).store.list('year')).toEqual([year, newYear]);
  });

  test('a closed store refuses writes', async () => {
    await device.close();
    await expect(device.store.saveRecord('year', createAcademicYear())).rejects.toThrow('closed');
  });
});

describe('history', () => {
  test('synced sessions load on demand', async () => {
    const { store } = await device.restart();
    expect(store.list('session')).toEqual([]);
    await store.loadHistory();
    expect(store.list('session')).toEqual([session]);
  });

  test('a pending session is pushed after a restart without loading the history', async () => {
    const newSession = createStudySession();
    await device.store.saveRecord('session', newSession);
    const restartedDevice = await device.restart();
    await restartedDevice.sync();
    expect(account.listServerRecords('session')).toEqual([session, newSession]);
    expect(restartedDevice.store.isLoaded('session')).toBe(false);
  });
});

describe('corruption', () => {
  test.each(['', '{"updatedAt":1', 'null', '[]', '{"updatedAt":1,"syncState":"synced","entity":{}}'])(
    'the value %p is flagged with its text, and the other records load',
    async (text) => {
      await storage.setItem(getStorageKey(`record/todo/${todo.id}`), text);
      const { store } = await device.restart();
      expect(store.listFlaggedRecords()).toMatchObject([
        { id: todo.id, rejection: { reason: 'corrupt', unreadableText: text } },
      ]);
      expect(store.list('subject')).toEqual([subject]);
    },
  );

  test('a corrupt session is fetched again after the history loads', async () => {
    await storage.setItem(getStorageKey(`record/session/${session.id}`), '?');
    const { store, sync } = await device.restart();
    await store.loadHistory();
    await sync();
    expect(store.list('session')).toEqual([session]);
  });

  test('a corrupt index is rebuilt, without the synced sessions', async () => {
    await storage.setItem(getStorageKey('index'), '["rec');
    const { store } = await (await device.restart()).restart();
    expect(store.list('todo')).toEqual([todo]);
    expect(store.list('session')).toEqual([]);
  });
});

describe('format', () => {
  test('a newer format version is refused', async () => {
    await storage.setItem(getStorageKey('format'), '2');
    await expect(device.restart()).rejects.toThrow(NewerFormatError);
  });

  test('a store written in format version 1 opens', async () => {
    const services = {
      ...createDeviceServices(account.server),
      storage: createMemoryStorage(new Map(Object.entries(storageFormat1))),
    };
    const { store, localValues } = await openDevice(services, {
      ...JSON.parse(storageFormat1.account),
      token: 'token',
    });
    await store.loadHistory();
    expect({
      years: store.list('year').map(({ label }) => label),
      sessions: store.list('session').map(({ focusedMin }) => focusedMin),
      pending: store.listPendingRecords().map(({ type, entity }) => [type, entity?.name]),
      flagged: store
        .listFlaggedRecords()
        .map(({ rejection }) => [rejection.reason, rejection.entity.credits]),
      values: localValues.getPersonalValues(),
    }).toEqual({
      years: ['2026-2027'],
      sessions: [25],
      pending: [
        ['subject', 'Droit des biens'],
        ['todo', undefined],
      ],
      flagged: [['invalid', 99]],
      values: { profileLanguage: 'fr' },
    });
  });
});
