import { randomUUID } from 'node:crypto';

import { createTestAccount } from '../../support/device';
import {
  createAcademicYear,
  createLetter,
  createRecordTree,
  createStudySession,
  createSubject,
  createTodo,
  DEFAULT_NOW,
  toTypedEntities,
} from '../../support/factories';

const DAY_MS = 86_400_000;
const { year, subject, todo, records } = createRecordTree();

let now;
let account;
let server;
let phone;
let tablet;

/** Runs `action` once, after the server has handled the next push and before the device has its response. */
function runDuringNextPush(device, action) {
  const { fetch } = device.services;
  device.services.fetch = async (request) => {
    const response = await fetch(request);
    if (request.method !== 'POST') return response;
    device.services.fetch = fetch;
    await action();
    return response;
  };
}

/** Runs `action` once, after the device's pull and before the server has its next push. */
function runBeforeNextPush(device, action) {
  const { fetch } = device.services;
  device.services.fetch = async (request) => {
    if (request.method === 'POST') {
      device.services.fetch = fetch;
      await action();
    }
    return fetch(request);
  };
}

beforeEach(async () => {
  now = DEFAULT_NOW;
  account = createTestAccount(() => ++now);
  server = account.server;
  server.putRecords(account.userId, records);
  phone = await account.addDevice({ clock: { now: () => ++now } });
  tablet = await account.addDevice({ clock: { now: () => ++now } });
});

describe('conflicts', () => {
  test('the latest edit wins, whichever device pushes first', async () => {
    await phone.store.saveRecord('subject', { ...subject, name: 'Earlier' });
    await tablet.store.saveRecord('subject', { ...subject, name: 'Later' });
    await tablet.sync();
    await phone.sync();
    expect(phone.store.list('subject')).toEqual([{ ...subject, name: 'Later' }]);
  });

  test('a pull does not overwrite a pending record', async () => {
    await tablet.store.saveRecord('subject', { ...subject, name: 'Earlier' });
    await tablet.sync();
    await phone.store.saveRecord('subject', { ...subject, name: 'Later' });
    await phone.sync();
    expect(account.listServerRecords('subject')).toEqual([{ ...subject, name: 'Later' }]);
  });

  test('an edit made while its previous version is in flight is sent too', async () => {
    await phone.store.saveRecord('subject', { ...subject, name: 'First' });
    runDuringNextPush(phone, () => phone.store.saveRecord('subject', { ...subject, name: 'Second' }));
    await phone.sync();
    expect(account.listServerRecords('subject')).toEqual([{ ...subject, name: 'Second' }]);
  });

  test('the same year created on two devices is kept twice', async () => {
    await phone.store.saveRecord('year', createAcademicYear({ label: '2025-2026' }));
    await tablet.store.saveRecord('year', createAcademicYear({ label: '2025-2026' }));
    await tablet.sync();
    await phone.sync();
    expect(phone.store.list('year').filter(({ label }) => label === '2025-2026')).toHaveLength(2);
  });

  test('the echo of a pushed record keeps the identity of the list', async () => {
    await phone.store.saveRecord('subject', { ...subject, name: 'Edited' });
    const subjects = phone.store.list('subject');
    await phone.sync();
    expect(phone.store.list('subject')).toBe(subjects);
  });
});

describe('order', () => {
  test('a moved subject keeps its to-do when its old year is deleted, across batches', async () => {
    const newYear = createAcademicYear();
    await phone.store.saveRecords(
      toTypedEntities({ session: Array.from({ length: 600 }, () => createStudySession()) }),
    );
    await phone.store.saveRecords(
      toTypedEntities({ subject: [{ ...subject, yearId: newYear.id }], year: [newYear] }),
    );
    await phone.store.deleteRecord('year', year.id);
    await phone.sync();
    expect(account.listServerRecords('todo')).toEqual([todo]);
  });

  test('a deletion waits for a move that is deferred', async () => {
    const newYear = createAcademicYear();
    await phone.store.saveRecord('year', newYear);
    phone.services.clock.now = () => now + DAY_MS;
    await phone.store.saveRecord('subject', { ...subject, yearId: newYear.id });
    phone.services.clock.now = () => now;
    await phone.store.deleteRecord('year', year.id);
    await phone.sync();
    expect(account.listServerRecords('todo')).toEqual([todo]);
  });

  test('a deletion and the edits that go with it take one storage write', async () => {
    const editedYear = { ...year, creditsEarned: 5 };
    const multiSet = jest.spyOn(phone.services.storage, 'multiSet');
    await phone.store.deleteRecord('subject', subject.id, [{ type: 'year', entity: editedYear }]);
    expect(multiSet).toHaveBeenCalledTimes(1);
    expect([phone.store.list('year'), phone.store.list('subject')]).toEqual([[editedYear], []]);
  });

  test('a deletion undone after its push restores the descendants', async () => {
    await phone.store.deleteRecord('year', year.id);
    await phone.sync();
    await phone.store.saveRecords(toTypedEntities({ todo: [todo], subject: [subject], year: [year] }));
    await phone.sync();
    expect(account.listServerRecords('todo')).toEqual([todo]);
  });

  test('long letters are split over several requests', async () => {
    const letters = Array.from({ length: 20 }, () => createLetter({ body: 'a'.repeat(20_000) }));
    await phone.store.saveRecords(toTypedEntities({ letter: letters }));
    await phone.sync();
    expect(server.requestLog.filter((line) => line === 'POST /sync')).toHaveLength(2);
    expect(account.listServerRecords('letter')).toEqual(letters);
  });
});

describe('a deletion that takes records from another device', () => {
  const newTodo = createTodo({ subjectId: subject.id });

  async function addTodoOnTablet() {
    await tablet.store.saveRecord('todo', newTodo);
    await tablet.sync();
  }

  function listFlaggedEntities(device) {
    return device.store.listFlaggedRecords().map(({ rejection }) => rejection.entity);
  }

  test('a subject whose move loses to a later edit is flagged, with its to-do', async () => {
    const newYear = createAcademicYear();
    const edit = { ...subject, name: 'Later' };
    await phone.store.saveRecords(
      toTypedEntities({ year: [newYear], subject: [{ ...subject, yearId: newYear.id }] }),
    );
    await phone.store.deleteRecord('year', year.id);
    await tablet.store.saveRecord('subject', edit);
    await tablet.sync();
    await phone.sync();
    expect(listFlaggedEntities(phone)).toEqual([edit, todo]);
  });

  test('a to-do added elsewhere is deleted and flagged', async () => {
    await phone.store.deleteRecord('year', year.id);
    await addTodoOnTablet();
    await phone.sync();
    expect(phone.store.listFlaggedRecords()).toMatchObject([
      { entity: null, rejection: { reason: 'parent_deleted', entity: newTodo } },
    ]);
  });

  test.each([
    ['subject', subject],
    ['year', year],
  ])('it is flagged if it arrives between the pull and the deletion of its %s', async (type, { id }) => {
    await phone.store.deleteRecord(type, id);
    runBeforeNextPush(phone, addTodoOnTablet);
    await phone.sync();
    expect(account.listServerRecords('todo')).toEqual([]);
    expect(listFlaggedEntities(phone)).toEqual([newTodo]);
  });

  test("it is flagged, with its subject's later edit, when only its year's deletion wins", async () => {
    const edit = { ...subject, name: 'Later' };
    await phone.store.deleteRecord('year', year.id);
    await tablet.store.saveRecord('subject', edit);
    await addTodoOnTablet();
    await phone.sync();
    expect(listFlaggedEntities(phone)).toEqual([edit, newTodo]);
  });

  test('it is flagged even if the response to the deletion is lost', async () => {
    await phone.store.deleteRecord('year', year.id);
    await addTodoOnTablet();
    server.setFault('lostResponse', 'POST /sync');
    await expect(phone.sync()).rejects.toThrow();
    server.setFault(null);
    await phone.sync();
    expect(listFlaggedEntities(phone)).toEqual([newTodo]);
  });

  test('it is flagged if the response is lost and a later edit restores its subject', async () => {
    await phone.store.deleteRecord('subject', subject.id);
    await addTodoOnTablet();
    server.setFault('lostResponse', 'POST /sync');
    await expect(phone.sync()).rejects.toThrow();
    server.setFault(null);
    await tablet.store.saveRecord('subject', { ...subject, name: 'Later' });
    await tablet.sync();
    await phone.sync();
    expect(listFlaggedEntities(phone)).toEqual([newTodo]);
  });

  describe('when its subject is moved out of the deleted year too late', () => {
    const newYear = createAcademicYear();
    const newSubject = createSubject({ yearId: year.id });
    const newSubjectTodo = createTodo({ subjectId: newSubject.id });

    function moveSubject(device) {
      return device.store.saveRecord('subject', { ...newSubject, yearId: newYear.id });
    }

    beforeEach(async () => {
      await phone.store.deleteRecord('year', year.id);
      await tablet.store.saveRecords(
        toTypedEntities({ year: [newYear], subject: [newSubject], todo: [newSubjectTodo] }),
      );
      await tablet.sync();
    });

    test('a to-do is flagged if the move follows a lost response and a restart', async () => {
      server.setFault('lostResponse', 'POST /sync');
      await expect(phone.sync()).rejects.toThrow();
      server.setFault(null);
      const restartedPhone = await phone.restart();
      await moveSubject(restartedPhone);
      await restartedPhone.sync();
      expect(listFlaggedEntities(restartedPhone)).toEqual([newSubjectTodo]);
    });

    test('a to-do is flagged if the move is made while the deletion is in flight', async () => {
      runDuringNextPush(phone, () => moveSubject(phone));
      await phone.sync();
      expect(listFlaggedEntities(phone)).toEqual([newSubjectTodo]);
    });

    test('a to-do is flagged if the move is made while the upserts are in flight', async () => {
      await phone.store.saveRecord('letter', createLetter());
      runDuringNextPush(phone, () => moveSubject(phone));
      await phone.sync();
      expect(listFlaggedEntities(phone)).toEqual([newSubjectTodo]);
    });
  });

  test('a to-do that outlived the deletion is not flagged when another device deletes it', async () => {
    await phone.store.deleteRecord('subject', subject.id);
    await tablet.store.saveRecord('subject', { ...subject, name: 'Later' });
    await addTodoOnTablet();
    await phone.sync();
    await tablet.store.deleteRecord('todo', newTodo.id);
    await tablet.sync();
    await phone.sync();
    expect(listFlaggedEntities(phone)).toEqual([]);
  });

  test('nothing is flagged when the deletion loses', async () => {
    await phone.store.deleteRecord('subject', subject.id);
    await tablet.store.saveRecord('subject', { ...subject, name: 'Later' });
    await addTodoOnTablet();
    await phone.sync();
    expect(listFlaggedEntities(phone)).toEqual([]);
  });

  test('nothing is flagged when the deleting device knew every descendant', async () => {
    await phone.store.deleteRecord('year', year.id);
    await phone.sync();
    await tablet.sync();
    expect([phone, tablet].flatMap(listFlaggedEntities)).toEqual([]);
  });
});

describe('a full account', () => {
  const newSubject = createSubject({ yearId: year.id });

  beforeEach(async () => {
    server.state.maxRecordCount = records.length;
    await phone.store.saveRecord('subject', newSubject);
  });

  function syncFullAccount() {
    return expect(phone.sync()).rejects.toMatchObject({ code: 'limit_exceeded' });
  }

  test('a new record stays queued', async () => {
    await syncFullAccount();
    expect(phone.store.listPendingRecords()).toMatchObject([{ entity: newSubject }]);
  });

  test('an edit in the same batch is sent', async () => {
    await phone.store.saveRecord('subject', { ...subject, name: 'Edited' });
    await syncFullAccount();
    expect(account.listServerRecords('subject')).toEqual([{ ...subject, name: 'Edited' }]);
  });

  test('a deletion is sent, even behind the deferred children of a new record', async () => {
    const newTodos = Array.from({ length: 500 }, () => createTodo({ subjectId: newSubject.id }));
    await phone.store.saveRecords(toTypedEntities({ todo: newTodos }));
    await phone.store.deleteRecord('todo', todo.id);
    await syncFullAccount();
    expect(account.listServerRecords('todo')).toEqual([]);
  });
});

describe('clocks', () => {
  test('a device that is a day behind stamps its edits with the server time', async () => {
    const slowDevice = await account.addDevice({ clock: { now: () => now - DAY_MS } });
    await phone.store.saveRecord('subject', { ...subject, name: 'Earlier' });
    await phone.sync();
    await slowDevice.store.saveRecord('subject', { ...subject, name: 'Later' });
    await slowDevice.sync();
    expect(account.listServerRecords('subject')[0].name).toBe('Later');
  });

  test('an edit stamped in the future does not override later edits', async () => {
    phone.services.clock.now = () => now + DAY_MS;
    await phone.store.saveRecord('subject', { ...subject, name: 'Earlier' });
    await phone.sync();
    await tablet.store.saveRecord('subject', { ...subject, name: 'Later' });
    await tablet.sync();
    expect(account.listServerRecords('subject')[0].name).toBe('Later');
  });

  test('a restamped edit follows a stored version that is a few minutes ahead', async () => {
    tablet.services.clock.now = () => now + 240_000;
    await tablet.store.saveRecord('subject', { ...subject, name: 'Earlier' });
    await tablet.sync();
    await phone.sync();
    phone.services.clock.now = () => now + DAY_MS;
    await phone.store.saveRecord('subject', { ...subject, name: 'Later' });
    await phone.sync();
    expect(account.listServerRecords('subject')[0].name).toBe('Later');
  });
});

describe('refusals', () => {
  test("an invalid edit is flagged with its content and replaced by the server's copy", async () => {
    const edit = { ...subject, credits: 99 };
    await phone.store.saveRecord('subject', edit);
    await phone.sync();
    expect(phone.store.listFlaggedRecords()).toMatchObject([
      { syncState: 'rejected', entity: subject, rejection: { reason: 'invalid', entity: edit } },
    ]);
  });

  test('a flag survives a later version from another device and a restart', async () => {
    await phone.store.saveRecord('subject', { ...subject, credits: 99 });
    await phone.sync();
    await tablet.store.saveRecord('subject', { ...subject, credits: 6 });
    await tablet.sync();
    await phone.sync();
    const { store } = await phone.restart();
    expect(store.listFlaggedRecords()).toMatchObject([
      { entity: { credits: 6 }, rejection: { entity: { credits: 99 } } },
    ]);
  });

  test('a to-do added to a subject deleted elsewhere is flagged', async () => {
    const newTodo = createTodo({ subjectId: subject.id });
    await tablet.store.deleteRecord('subject', subject.id);
    await tablet.sync();
    await phone.store.saveRecord('todo', newTodo);
    await phone.sync();
    expect(phone.store.listFlaggedRecords()).toMatchObject([
      { rejection: { reason: 'parent_deleted', entity: newTodo } },
    ]);
  });

  test('a child whose parent will never be sent is flagged and holds back no deletion', async () => {
    await phone.store.saveRecord('subject', createSubject({ yearId: randomUUID() }));
    await phone.store.deleteRecord('todo', todo.id);
    await phone.sync();
    expect(phone.store.listFlaggedRecords()).toHaveLength(1);
    expect(account.listServerRecords('todo')).toEqual([]);
  });

  test("a 403 from the API drops and flags the batch, and the server's copy returns", async () => {
    const edit = { ...subject, name: 'Refused' };
    server.setFault('forbidden', 'POST /sync');
    await phone.store.saveRecord('subject', edit);
    await phone.sync();
    expect(phone.store.listFlaggedRecords()).toMatchObject([
      { syncState: 'rejected', entity: subject, rejection: { reason: 'forbidden', entity: edit } },
    ]);
  });

  test.each([
    'offline',
    'lostResponse',
    'serverError',
    'unauthorized',
    'proxyForbidden',
    'rateLimited',
    'captivePortal',
  ])('the fault %s during a push keeps the queue', async (fault) => {
    server.setFault(fault, 'POST /sync');
    await phone.store.saveRecord('subject', { ...subject, name: 'Kept' });
    await expect(phone.sync()).rejects.toMatchObject({ name: 'ApiError' });
    expect(phone.store.listPendingRecords()).toMatchObject([{ entity: { name: 'Kept' } }]);
  });
});
