import { createTestAccount } from '../../support/device';
import { createAcademicYear, DEFAULT_NOW } from '../../support/factories';

const year = createAcademicYear();

let account;
let server;
let device;

function countRequests(requestLine) {
  return server.requestLog.filter((line) => line === requestLine).length;
}

beforeEach(async () => {
  jest.useFakeTimers({ now: DEFAULT_NOW, doNotFake: ['nextTick', 'queueMicrotask'] });
  account = createTestAccount();
  server = account.server;
  device = await account.addDevice();
  device.syncClient.start();
  await jest.advanceTimersByTimeAsync(0);
});

afterEach(() => device.close());

test('a burst of edits is sent in one push', async () => {
  await device.store.saveRecord('year', year);
  await device.store.saveRecord('year', createAcademicYear());
  await jest.advanceTimersByTimeAsync(1000);
  expect(account.listServerRecords('year')).toHaveLength(2);
  expect(countRequests('POST /sync')).toBe(1);
});

test('on a full account, a deletion is sent without waiting for the backoff', async () => {
  await device.store.saveRecord('year', year);
  await jest.advanceTimersByTimeAsync(1000);
  server.state.maxRecordCount = 1;
  await device.store.saveRecord('year', createAcademicYear());
  await jest.advanceTimersByTimeAsync(3_600_000);
  await device.syncClient.syncNow();
  await device.store.deleteRecord('year', year.id);
  await jest.advanceTimersByTimeAsync(1000);
  expect(account.listServerRecords('year')).toEqual([]);
});

test('an idle client makes no request', async () => {
  server.requestLog.length = 0;
  await jest.advanceTimersByTimeAsync(3_600_000);
  expect(server.requestLog).toEqual([]);
});

test("a signal pulls another device's edit", async () => {
  server.putRecords(account.userId, [{ type: 'year', entity: year }]);
  await jest.advanceTimersByTimeAsync(0);
  expect(device.store.list('year')).toEqual([year]);
});

test('leaving the foreground sends pending edits without waiting for a timer', async () => {
  await device.store.saveRecord('year', year);
  device.services.appState.setForeground(false);
  await jest.advanceTimersByTimeAsync(0);
  expect(account.listServerRecords('year')).toEqual([year]);
});

test('returning to the foreground pulls what was missed', async () => {
  device.services.appState.setForeground(false);
  server.putRecords(account.userId, [{ type: 'year', entity: year }]);
  await jest.advanceTimersByTimeAsync(0);
  expect(device.store.list('year')).toEqual([]);
  device.services.appState.setForeground(true);
  await jest.advanceTimersByTimeAsync(0);
  expect(device.store.list('year')).toEqual([year]);
});

test('concurrent calls share one cycle', async () => {
  server.requestLog.length = 0;
  await Promise.all([device.syncClient.syncNow(), device.syncClient.syncNow(), device.syncClient.syncNow()]);
  expect(server.requestLog).toEqual(['GET /sync']);
});

test('a failing server gets ever fewer attempts', async () => {
  server.setFault('serverError', 'POST /sync');
  await device.store.saveRecord('year', year);
  await jest.advanceTimersByTimeAsync(60_000);
  expect([5, 6]).toContain(countRequests('POST /sync'));
});

test('the queue is sent once the server recovers', async () => {
  server.setFault('serverError');
  await device.store.saveRecord('year', year);
  await jest.advanceTimersByTimeAsync(3_600_000);
  server.setFault(null);
  await jest.advanceTimersByTimeAsync(300_000);
  expect(account.listServerRecords('year')).toEqual([year]);
});

test('a retry waits for Retry-After', async () => {
  server.setFault('rateLimited', 'POST /sync');
  await device.store.saveRecord('year', year);
  await jest.advanceTimersByTimeAsync(59_000);
  expect(countRequests('POST /sync')).toBe(1);
});

test('a request that times out is reported as a server failure', async () => {
  const controller = new AbortController();
  jest.spyOn(AbortSignal, 'timeout').mockReturnValueOnce(controller.signal);
  server.delayMs = 3_600_000;
  void device.syncClient.syncNow();
  await jest.advanceTimersByTimeAsync(0);
  controller.abort();
  await jest.advanceTimersByTimeAsync(0);
  expect(device.syncClient.status.get()).toMatchObject({ isSyncing: false, failure: 'server' });
});

test('a lost socket reconnects and pulls what was missed', async () => {
  const createWebSocket = jest.spyOn(device.services, 'createWebSocket');
  device.services.appState.setForeground(true);
  await jest.advanceTimersByTimeAsync(0);
  const socket = createWebSocket.mock.results[0].value;
  socket.close();
  socket.onclose({ code: 1006 });
  server.putRecords(account.userId, [{ type: 'year', entity: year }]);
  await jest.advanceTimersByTimeAsync(2000);
  expect(device.store.list('year')).toEqual([year]);
});
