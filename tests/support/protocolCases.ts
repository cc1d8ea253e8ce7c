import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';

import {
  createAcademicYear,
  createProfile,
  createStudySession,
  createSubject,
  createTodo,
} from './factories';

const PAST = Date.parse('2020-01-01T00:00:00Z');
const MINUTE_MS = 60_000;

function createUpsert(type, { id, ...data }, updatedAt = PAST) {
  return { type, id, updatedAt, data };
}

function createDeletion({ type, id }, updatedAt = PAST + 10) {
  return { type, id, updatedAt, data: null };
}

function editChange(change, fields, updatedAt = change.updatedAt + 1) {
  return { ...change, updatedAt, data: { ...change.data, ...fields } };
}

function createTree() {
  const year = createUpsert('year', createAcademicYear());
  const subject = createUpsert('subject', createSubject({ yearId: year.id }));
  return { year, subject, todo: createUpsert('todo', createTodo({ subjectId: subject.id })) };
}

/** A client for one account, over any server with an `apiUrl` and a `fetch`. */
export function createProtocolClient({ apiUrl, fetch }, token) {
  async function send(method, path, body = undefined) {
    const headers = { Authorization: `Bearer ${token}`, 'Content-Type': 'application/json' };
    const response = await fetch(new Request(apiUrl + path, { method, headers, body: JSON.stringify(body) }));
    return { status: response.status, body: JSON.parse((await response.text()) || 'null') };
  }
  const pull = async (since = 0) => (await send('GET', `/sync?since=${since}`)).body;
  return {
    send,
    pull,
    push: async (...changes) => (await send('POST', '/sync', { changes })).body.results,
    pushWithCursor: async (cursor, ...changes) =>
      (await send('POST', '/sync', { changes, cursor })).body.results,
    findChange: async ({ id }) => (await pull()).changes.find((change) => change.id === id),
  };
}

function assertResult(result, change, outcome, { reason = null, record = null } = {}) {
  assert.deepEqual(result, { type: change.type, id: change.id, outcome, reason, record });
}

/** The real server also writes verdicts in the background. */
function listPushedIds(page) {
  return page.changes.filter(({ type }) => type !== 'verdict').map(({ id }) => id);
}

/** Run against both the in-memory and the real server. Each takes a client and a factory of further accounts. */
export const PROTOCOL_CASES = {
  async 'a pushed record is applied and pulled back unchanged'(client) {
    const { year } = createTree();
    assertResult((await client.push(year))[0], year, 'applied');
    assert.deepEqual(await client.findChange(year), year);
  },
  async 'the fields of a credit deduction are pulled back unchanged'(client) {
    const { year, subject } = createTree();
    const figuresId = randomUUID();
    const changes = [
      editChange(year, { figuresId, excludedSubjectIds: [subject.id] }),
      editChange(subject, { figuresId, deduction: { credits: 5, curriculumBlock: 'block_1' } }),
    ];
    await client.push(...changes);
    assert.deepEqual(await Promise.all(changes.map(client.findChange)), changes);
  },
  async 'the fields of a credit deduction are optional'(client) {
    const { year, subject } = createTree();
    const results = await client.push(
      editChange(year, { figuresId: undefined, excludedSubjectIds: undefined }),
      editChange(subject, { figuresId: undefined, deduction: undefined }),
    );
    assertResult(results[0], year, 'applied');
    assertResult(results[1], subject, 'applied');
  },
  async 'a pull from a cursor returns only later changes'(client) {
    const { year, subject } = createTree();
    await client.push(year);
    const { cursor } = await client.pull();
    await client.push(subject);
    assert.deepEqual(listPushedIds(await client.pull(cursor)), [subject.id]);
  },
  async 'a repeated push is superseded and returns the stored copy'(client) {
    const { year } = createTree();
    await client.push(year);
    assertResult((await client.push(year))[0], year, 'superseded', { record: year });
  },
  async 'an earlier updatedAt is superseded'(client) {
    const { year } = createTree();
    await client.push(year);
    const [result] = await client.push(editChange(year, { programme: 'Chimie' }, PAST - 1));
    assertResult(result, year, 'superseded', { record: year });
  },
  async 'a later updatedAt replaces the record'(client) {
    const { year } = createTree();
    const edit = editChange(year, { programme: 'Chimie' });
    await client.push(year);
    await client.push(edit);
    assert.deepEqual(await client.findChange(year), edit);
  },
  async 'an edit earlier than a deletion is superseded by the tombstone'(client) {
    const { year } = createTree();
    await client.push(year);
    await client.push(createDeletion(year));
    assertResult((await client.push(editChange(year, {})))[0], year, 'superseded', {
      record: createDeletion(year),
    });
  },
  async 'an edit later than a deletion restores the record'(client) {
    const { year } = createTree();
    const edit = editChange(year, {}, PAST + 20);
    await client.push(createDeletion(year));
    await client.push(edit);
    assert.deepEqual(await client.findChange(year), edit);
  },
  async 'the deletion of an unknown record is stored'(client) {
    const deletion = createDeletion(createTree().todo);
    assertResult((await client.push(deletion))[0], deletion, 'applied');
    assert.deepEqual(await client.findChange(deletion), deletion);
  },
  async 'a deletion leaves tombstones for the descendants'(client) {
    const { year, subject, todo } = createTree();
    await client.push(year, subject, todo);
    await client.push(createDeletion(year));
    assert.deepEqual(await client.findChange(subject), createDeletion(subject));
    assert.deepEqual(await client.findChange(todo), createDeletion(todo));
  },
  async 'a cascaded tombstone is later than the version that it replaces'(client) {
    const { year, subject } = createTree();
    await client.push(year, editChange(subject, {}, PAST + 50));
    await client.push(createDeletion(year));
    assert.deepEqual(await client.findChange(subject), createDeletion(subject, PAST + 51));
  },
  async "a superseded deletion returns the tombstone left by its parent's deletion"(client) {
    const { year, subject } = createTree();
    await client.push(year, editChange(subject, {}, PAST + 20));
    const [result] = await client.push(createDeletion(subject), createDeletion(year));
    assertResult(result, subject, 'superseded', { record: createDeletion(subject, PAST + 21) });
  },
  async 'a deletion is deferred for each ancestor of a record written after the cursor'(client) {
    const { year, subject, todo } = createTree();
    await client.push(year, subject);
    const { cursor } = await client.pull();
    await client.push(todo);
    const results = await client.pushWithCursor(cursor, createDeletion(subject), createDeletion(year));
    assertResult(results[0], subject, 'deferred', { reason: 'descendant_changed', record: subject });
    assertResult(results[1], year, 'deferred', { reason: 'descendant_changed', record: year });
    assert.deepEqual(await client.findChange(todo), todo);
  },
  async "a deletion is deferred when a descendant's deletion is superseded"(client) {
    const { year, subject } = createTree();
    const edit = editChange(subject, {}, PAST + 20);
    await client.push(year, edit);
    const { cursor } = await client.pull();
    const results = await client.pushWithCursor(cursor, createDeletion(subject), createDeletion(year));
    assertResult(results[0], subject, 'superseded', { record: edit });
    assertResult(results[1], year, 'deferred', { reason: 'descendant_changed', record: year });
  },
  async 'a deferred deletion blocks no other deletion'(client) {
    const { year, subject, todo } = createTree();
    await client.push(year, subject, todo);
    const { cursor } = await client.pull();
    await client.push(createUpsert('subject', createSubject({ yearId: year.id })));
    const results = await client.pushWithCursor(cursor, createDeletion(subject), createDeletion(year));
    assertResult(results[0], subject, 'applied');
    assert.deepEqual(await client.findChange(todo), createDeletion(todo));
  },
  async 'a deletion is applied when the cursor covers every descendant'(client) {
    const { year, subject, todo } = createTree();
    await client.push(year, subject, todo);
    const { cursor } = await client.pull();
    assertResult((await client.pushWithCursor(cursor, createDeletion(year)))[0], year, 'applied');
  },
  async 'a deletion is applied when its batch also deletes the changed descendant'(client) {
    const { year, subject } = createTree();
    await client.push(year, subject);
    const results = await client.pushWithCursor(0, createDeletion(subject), createDeletion(year));
    assertResult(results[1], year, 'applied');
  },
  async 'a session outlives its subject'(client) {
    const { year, subject } = createTree();
    const session = createUpsert('session', createStudySession({ subjectId: subject.id }));
    await client.push(year, subject, session);
    await client.push(createDeletion(subject));
    assert.deepEqual(await client.findChange(session), session);
  },
  async 'a subject moved to another year survives the deletion of its old year'(client) {
    const { year, subject } = createTree();
    const otherYear = createTree().year;
    const move = editChange(subject, { yearId: otherYear.id });
    await client.push(year, subject);
    await client.push(otherYear, move, createDeletion(year));
    assert.deepEqual(await client.findChange(subject), move);
  },
  async 'a child of an unknown parent is deferred'(client) {
    const { subject } = createTree();
    assertResult((await client.push(subject))[0], subject, 'deferred', { reason: 'parent_missing' });
  },
  async 'a child of a deleted parent is rejected'(client) {
    const { year, subject } = createTree();
    await client.push(createDeletion(year));
    assertResult((await client.push(subject))[0], subject, 'rejected', { reason: 'parent_deleted' });
  },
  async 'a stamp over five minutes ahead is deferred, with the stored copy'(client) {
    const { year } = createTree();
    await client.push(year);
    const { serverTime } = await client.pull();
    const [result] = await client.push(editChange(year, {}, serverTime + 10 * MINUTE_MS));
    assertResult(result, year, 'deferred', { reason: 'clock_ahead', record: year });
  },
  async 'a stamp under five minutes ahead is applied'(client) {
    const { serverTime } = await client.pull();
    const year = createUpsert('year', createAcademicYear(), serverTime + 4 * MINUTE_MS);
    assertResult((await client.push(year))[0], year, 'applied');
  },
  async 'an invalid record is rejected, with the stored copy, and blocks no other'(client) {
    const { year, subject, todo } = createTree();
    await client.push(year, subject);
    const results = await client.push(editChange(subject, { credits: 31 }), todo);
    assertResult(results[0], subject, 'rejected', { reason: 'invalid', record: subject });
    assertResult(results[1], todo, 'applied');
  },
  async 'a year with creditsEarned above creditsEnrolled is rejected'(client) {
    const year = createUpsert('year', createAcademicYear({ creditsEarned: 70 }));
    assertResult((await client.push(year))[0], year, 'rejected', { reason: 'invalid' });
  },
  async 'a profile under another id is rejected'(client) {
    const profile = createUpsert('profile', createProfile({ id: randomUUID() }));
    assertResult((await client.push(profile))[0], profile, 'rejected', { reason: 'invalid' });
  },
  async 'a pushed verdict is rejected'(client) {
    const verdict = createDeletion({ type: 'verdict', id: randomUUID() });
    assertResult((await client.push(verdict))[0], verdict, 'rejected', { reason: 'forbidden' });
  },
  async 'a pull returns 500 changes a page'(client) {
    const sessions = Array.from({ length: 501 }, () => createUpsert('session', createStudySession()));
    await client.push(...sessions.slice(0, 500));
    await client.push(sessions[500]);
    const firstPage = await client.pull();
    const lastPage = await client.pull(firstPage.cursor);
    assert.deepEqual([firstPage.changes.length, firstPage.hasMore, lastPage.hasMore], [500, true, false]);
    assert.equal(new Set([...listPushedIds(firstPage), ...listPushedIds(lastPage)]).size, 501);
  },
  async 'a push of over 500 changes gets 422'(client) {
    const changes = Array.from({ length: 501 }, () => createDeletion({ type: 'todo', id: randomUUID() }));
    assert.equal((await client.send('POST', '/sync', { changes })).status, 422);
  },
  async 'a pull names the active rule set version'(client) {
    const { body: ruleSet } = await client.send('GET', '/rulesets/active');
    assert.equal((await client.pull()).ruleSetVersion, ruleSet.version);
  },
  async "an account sees none of another's records"(client, createOtherClient) {
    await client.push(createTree().year);
    assert.deepEqual(listPushedIds(await (await createOtherClient()).pull()), []);
  },
  async 'a revoked token gets 401 unauthorized'(client) {
    await client.send('POST', '/auth/sign-out');
    const { status, body } = await client.send('GET', '/sync?since=0');
    assert.deepEqual([status, body.code], [401, 'unauthorized']);
  },
  async "a deleted account's token gets 401 account_deleted"(client) {
    await client.send('DELETE', '/account');
    const { status, body } = await client.send('GET', '/sync?since=0');
    assert.deepEqual([status, body.code], [401, 'account_deleted']);
  },
};
