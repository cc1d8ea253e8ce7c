import { isAppUpdateRequired, readRuleSet } from '@/services/sync/ruleSet';

import { createTestAccount } from '../../support/device';
import { createAcademicYear } from '../../support/factories';

let server;
let phone;

beforeEach(async () => {
  const account = createTestAccount();
  server = account.server;
  phone = await account.addDevice();
});

test('an unchanged rule set is not fetched again', async () => {
  server.requestLog.length = 0;
  await (await phone.restart()).sync();
  expect(server.requestLog).toEqual(['GET /sync']);
});

test('a new version is stored, even while pushes fail', async () => {
  server.publishRuleSet();
  server.setFault('serverError', 'POST /sync');
  await phone.store.saveRecord('year', createAcademicYear());
  await expect(phone.sync()).rejects.toMatchObject({ status: 503 });
  expect(readRuleSet(phone.localValues).version).toBe(2);
});

test('a newer schemaVersion keeps the last usable rule set and requires an update', async () => {
  server.publishRuleSet({ schemaVersion: 2 });
  await phone.sync();
  expect(readRuleSet(phone.localValues).version).toBe(1);
  expect(isAppUpdateRequired(phone.localValues)).toBe(true);
});
