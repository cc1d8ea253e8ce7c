import * as fc from 'fast-check';

import { createTestAccount } from '../../support/device';
import { createAcademicYear, createSubject, createTodo, DEFAULT_NOW } from '../../support/factories';

const DEVICE_COUNT = 3;
const TYPES = ['year', 'subject', 'todo'];
const PARENT_FIELDS = { subject: ['year', 'yearId'], todo: ['subject', 'subjectId'] };
const TEXT_FIELDS = { year: 'programme', subject: 'name', todo: 'text' };
const FACTORIES = { year: createAcademicYear, subject: createSubject, todo: createTodo };
const SKEWS_MS = [0, 2000, -2000, 240_000, -240_000, 3_600_000, -3_600_000, 400 * 86_400_000];

function createStepArbitrary(actions) {
  return fc.record({
    action: fc.constantFrom(...actions),
    deviceIndex: fc.nat(DEVICE_COUNT - 1),
    type: fc.constantFrom(...TYPES),
    recordIndex: fc.nat(20),
    parentIndex: fc.nat(20),
    skewMs: fc.constantFrom(...SKEWS_MS),
    fault: fc.constantFrom(null, null, null, 'lostResponse', 'serverError'),
  });
}

function sortById(entities) {
  return [...entities].sort((left, right) => left.id.localeCompare(right.id));
}

function syncDevice(device) {
  return device.sync().catch((error) => expect(error.name).toBe('ApiError'));
}

/** Runs the steps, lets the network recover, and returns the devices and each text saved, by record id. */
async function runScenario(steps) {
  let now = DEFAULT_NOW;
  const account = createTestAccount(() => now);
  const skewsMs = Array(DEVICE_COUNT).fill(0);
  const devices = await Promise.all(
    skewsMs.map((_, index) => account.addDevice({ clock: { now: () => now + skewsMs[index] } })),
  );
  const savesById = new Map();
  const deletedIds = new Set();

  for (const [stepIndex, step] of steps.entries()) {
    now += 1000;
    const { action, deviceIndex, type } = step;
    const { store } = devices[deviceIndex];
    const selectEntity = (entityType, index) => store.list(entityType)[index % store.list(entityType).length];
    const target = selectEntity(type, step.recordIndex);
    const [parentType, parentField] = PARENT_FIELDS[type] ?? [];
    const parent = parentType && selectEntity(parentType, step.parentIndex);
    const text = `step ${stepIndex}`;
    const saveEntity = async (entity) => {
      await store.saveRecord(type, { ...entity, [TEXT_FIELDS[type]]: text });
      savesById.set(entity.id, [...(savesById.get(entity.id) ?? []), { type, text, deviceIndex }]);
    };

    if (action === 'create' && (parent || !parentType)) {
      const id = `00000000-0000-4000-8000-${String(stepIndex).padStart(12, '0')}`;
      await saveEntity(FACTORIES[type]({ id, ...(parent && { [parentField]: parent.id }) }));
    }
    if (action === 'edit' && target) await saveEntity(target);
    if (action === 'move' && target && parent) await saveEntity({ ...target, [parentField]: parent.id });
    if (action === 'delete' && target) {
      for (const { id } of [target, ...store.listDescendants([target.id])]) deletedIds.add(id);
      await store.deleteRecord(type, target.id);
    }
    if (action === 'skew') skewsMs[deviceIndex] = step.skewMs;
    if (action === 'restart') devices[deviceIndex] = await devices[deviceIndex].restart();
    if (action === 'sync') {
      account.server.setFault(step.fault, 'POST /sync');
      await syncDevice(devices[deviceIndex]);
    }
    if (action === 'overlappingSync') {
      account.server.setFault(step.fault, 'POST /sync');
      const rotatedDevices = devices.map((_, index) => devices[(deviceIndex + index) % DEVICE_COUNT]);
      await Promise.all(rotatedDevices.map(syncDevice));
    }
  }

  account.server.setFault(null);
  for (const device of [...devices, ...devices]) {
    now += 1000;
    await device.sync();
  }
  const restartedDevices = await Promise.all(devices.map((device) => device.restart()));
  return { account, devices: restartedDevices, savesById, deletedIds };
}

function assertForAllScenarios(actions, checkResult) {
  const steps = fc.array(createStepArbitrary(actions), { minLength: 30, maxLength: 90 });
  return fc.assert(
    fc.asyncProperty(steps, async (scenario) => checkResult(await runScenario(scenario))),
    { seed: 20270110, numRuns: 100 },
  );
}

const SYNC_ACTIONS = ['sync', 'sync', 'overlappingSync'];
const EDIT_ACTIONS = ['create', 'create', 'edit', 'edit', 'move', 'restart', ...SYNC_ACTIONS];

test('three devices converge with the server under clock skew, lost responses and restarts', () =>
  assertForAllScenarios([...EDIT_ACTIONS, 'delete', 'skew'], ({ account, devices }) => {
    for (const { store } of devices) {
      expect(store.listPendingRecords()).toEqual([]);
      for (const type of TYPES)
        expect(sortById(store.list(type))).toEqual(sortById(account.listServerRecords(type)));
    }
  }));

test('a record that no device deleted is on the server, or flagged with its content', () =>
  assertForAllScenarios(
    [...EDIT_ACTIONS, 'delete', 'skew'],
    ({ account, devices, savesById, deletedIds }) => {
      const keptEntities = [
        ...TYPES.flatMap(account.listServerRecords),
        ...devices.flatMap(({ store }) =>
          store.listFlaggedRecords().map(({ rejection }) => rejection.entity),
        ),
      ];
      const keptIds = new Set(keptEntities.map((entity) => entity?.id));
      expect([...savesById.keys()].filter((id) => !deletedIds.has(id) && !keptIds.has(id))).toEqual([]);
    },
  ));

test('without deletions, each record ends as the last save of one of the devices, whatever their clocks', () =>
  assertForAllScenarios([...EDIT_ACTIONS, 'skew'], ({ account, savesById }) => {
    for (const [id, saves] of savesById) {
      const { type } = saves[0];
      const lastTexts = [...new Map(saves.map(({ deviceIndex, text }) => [deviceIndex, text])).values()];
      const stored = account.listServerRecords(type).find((entity) => entity.id === id);
      expect(lastTexts).toContain(stored[TEXT_FIELDS[type]]);
    }
  }));

test('with correct clocks and without deletions, each record ends as its latest save', () =>
  assertForAllScenarios(EDIT_ACTIONS, ({ account, savesById }) => {
    for (const [id, saves] of savesById) {
      const { type, text } = saves.at(-1);
      expect(account.listServerRecords(type).find((entity) => entity.id === id)[TEXT_FIELDS[type]]).toBe(
        text,
      );
    }
  }));
