import { randomUUID } from 'node:crypto';

import * as fc from 'fast-check';

import { toStoredFigures, toTotalFigures } from '@/domain/eligibility';
import { applyDeductions } from '@/domain/planning/deductions';
import { listSubjectRecords, toEditedYear } from '@/domain/planning/storedCredits';

import { createTestAccount } from '../../support/device';
import { createAcademicYear, createSubject, DEFAULT_NOW, toTypedEntities } from '../../support/factories';

const DEVICE_COUNT = 3;
const INITIAL_TOTAL = 30;
const year = createAcademicYear({ creditsEnrolled: 120, creditsEarned: INITIAL_TOTAL });
const plannedSubject = createSubject({ yearId: year.id, credits: 5 });

async function createDevices() {
  let now = DEFAULT_NOW;
  const account = createTestAccount(() => ++now);
  account.server.putRecords(account.userId, toTypedEntities({ year: [year], subject: [plannedSubject] }));
  const devices = await Promise.all(
    Array.from({ length: DEVICE_COUNT }, () => account.addDevice({ clock: { now: () => ++now } })),
  );
  return { server: account.server, devices };
}

function readPath({ store }) {
  const subjects = store.list('subject');
  return { years: applyDeductions(store.list('year'), subjects), subjects };
}

function readTotalYear(device) {
  const { years, subjects } = readPath(device);
  return toTotalFigures(years[0], subjects);
}

function saveSubject(device, subject, isIncluded = false) {
  return device.store.saveRecords(listSubjectRecords(subject, isIncluded, readPath(device)));
}

function itemiseSubject(device, credits) {
  return saveSubject(device, createSubject({ yearId: year.id, credits, status: 'passed' }), true);
}

/** `fields` holds totals, as the year editor does. */
function editYear(device, fields) {
  const path = readPath(device);
  const storedYear = toStoredFigures({ ...readTotalYear(device), ...fields }, path.subjects);
  return device.store.saveRecord('year', toEditedYear(storedYear, path, randomUUID()));
}

/** Returns the earned total that all devices show once they have converged. */
async function syncAndReadTotal(devices) {
  for (const device of [...devices, ...devices]) await device.sync();
  const [total, ...otherTotals] = devices.map((device) => readTotalYear(device).creditsEarned);
  expect(otherTotals).toEqual(otherTotals.map(() => total));
  return total;
}

describe('the earned total after concurrent edits', () => {
  const passedSubject = { ...plannedSubject, status: 'passed' };
  let devices;
  let phone;
  let tablet;

  beforeEach(async () => {
    ({ devices } = await createDevices());
    [phone, tablet] = devices;
  });

  test('is unchanged when each device itemises another subject', async () => {
    await itemiseSubject(phone, 5);
    await itemiseSubject(tablet, 8);
    expect(await syncAndReadTotal(devices)).toBe(30);
  });

  test('is unchanged when one device itemises and another edits the year later', async () => {
    await itemiseSubject(phone, 5);
    await editYear(tablet, { programme: 'Chimie' });
    expect(await syncAndReadTotal(devices)).toBe(30);
  });

  test('is the corrected total when another device itemises later', async () => {
    await editYear(tablet, { creditsEarned: 20 });
    await itemiseSubject(phone, 5);
    expect(await syncAndReadTotal(devices)).toBe(20);
  });

  test('is the typed total when another device passes a subject', async () => {
    await saveSubject(phone, passedSubject);
    await editYear(tablet, { creditsEarned: 35 });
    expect(await syncAndReadTotal(devices)).toBe(35);
  });

  test('includes a new pass when another device edits the year but not its total', async () => {
    await saveSubject(phone, passedSubject);
    await editYear(tablet, { programme: 'Chimie' });
    expect(await syncAndReadTotal(devices)).toBe(35);
  });

  test('excludes an itemised subject that is then failed, when another device edits the year', async () => {
    await saveSubject(phone, passedSubject, true);
    await saveSubject(phone, { ...passedSubject, status: 'failed' });
    await editYear(tablet, { programme: 'Chimie' });
    expect(await syncAndReadTotal(devices)).toBe(25);
  });

  test("is unchanged when an itemisation loses to a later edit of the subject's name", async () => {
    await saveSubject(phone, passedSubject, true);
    await saveSubject(tablet, { ...plannedSubject, name: 'Later' });
    expect(await syncAndReadTotal(devices)).toBe(30);
  });
});

/** Returns the converged total, and the credits that the student has really earned. */
async function runScenario(steps) {
  const { server, devices } = await createDevices();
  let earnedCredits = INITIAL_TOTAL;
  for (const [stepIndex, { action, deviceIndex, subjectIndex, fault }] of steps.entries()) {
    const device = devices[deviceIndex];
    const { subjects } = readPath(device);
    const text = `step ${stepIndex}`;
    if (action === 'itemise') await itemiseSubject(device, 1);
    if (action === 'pass') {
      earnedCredits += 2;
      await saveSubject(device, createSubject({ yearId: year.id, credits: 2, status: 'passed' }));
    }
    if (action === 'typeTotal') await editYear(device, { creditsEarned: ++earnedCredits });
    if (action === 'editYear') await editYear(device, { programme: text });
    if (action === 'editSubject') {
      await saveSubject(device, { ...subjects[subjectIndex % subjects.length], name: text });
    }
    if (action === 'restart') devices[deviceIndex] = await device.restart();
    if (action === 'changeEpoch') server.state.epoch = randomUUID();
    if (action === 'sync') {
      server.setFault(fault, 'POST /sync');
      await device.sync().catch((error) => expect(error.name).toBe('ApiError'));
    }
  }
  server.setFault(null);
  return { total: await syncAndReadTotal(devices), earnedCredits };
}

function assertForAllScenarios(actions, checkResult) {
  const step = fc.record({
    action: fc.constantFrom(...actions),
    deviceIndex: fc.nat(DEVICE_COUNT - 1),
    subjectIndex: fc.nat(20),
    fault: fc.constantFrom(null, null, null, 'lostResponse', 'serverError'),
  });
  const steps = fc.array(step, { minLength: 15, maxLength: INITIAL_TOTAL });
  return fc.assert(
    fc.asyncProperty(steps, async (scenario) => checkResult(await runScenario(scenario))),
    { seed: 20270110, numRuns: 60 },
  );
}

const ACTIONS = [
  'itemise',
  'pass',
  'editYear',
  'editSubject',
  'sync',
  'sync',
  'sync',
  'restart',
  'changeEpoch',
];

test('three devices count each credit exactly once while no total is typed', () =>
  assertForAllScenarios(ACTIONS, ({ total, earnedCredits }) => expect(total).toBe(earnedCredits)));

test('three devices count no credit twice when totals are typed', () =>
  assertForAllScenarios([...ACTIONS, 'typeTotal'], ({ total, earnedCredits }) =>
    expect(total).toBeLessThanOrEqual(earnedCredits),
  ));
