import { screen } from '@testing-library/react-native';

import { getUnlockId } from '@/domain/sessions/unlocks';

import { createStudySession } from '../../support/factories';
import { MINUTE, renderSetup, skipTime } from './actions';

const FIRST_ITEMS = [
  { kind: 'cube_style', itemCode: 'pastel' },
  { kind: 'cup', itemCode: 'stoneware' },
];
const UNLOCK_TITLE = 'Two new styles unlocked';

const createSessions = (count) => Array.from({ length: count }, () => createStudySession());

async function completeSession(app) {
  await app.press('button', 'Start');
  await skipTime(120 * MINUTE);
  await screen.findByRole('heading', { name: 'Session completed' });
}

/** Completes a session offline after `previousCount` others, then receives `remoteRecords` on reconnection. */
async function completeOnTwoDevices(previousCount, remoteRecords) {
  const app = await renderSetup({ records: { session: createSessions(previousCount) } });
  await app.setOnline(false);
  await completeSession(app);
  await app.receiveRecords(remoteRecords);
  await app.setOnline(true);
  await app.listServerRecords('session');
  return app;
}

async function listServerUnlocks(app) {
  const unlocks = await app.listServerRecords('unlock');
  return unlocks.sort((a, b) => a.kind.localeCompare(b.kind));
}

test('4 + 1 + 1 sessions on two devices unlock one cube and one cup', async () => {
  const unlock = FIRST_ITEMS.map((item) => ({ ...item, id: getUnlockId(item), unlockedAt: 1 }));
  const app = await completeOnTwoDevices(4, { session: [createStudySession()], unlock });
  expect(screen.getByText(UNLOCK_TITLE)).toBeOnTheScreen();
  await app.press('button', 'Open my library');
  expect(await screen.findByText('6 completed sessions')).toBeOnTheScreen();
  expect(await listServerUnlocks(app)).toMatchObject(FIRST_ITEMS);
});

test('3 + 1 + 1 sessions on two devices unlock one cube and one cup', async () => {
  const app = await completeOnTwoDevices(3, { session: [createStudySession()] });
  await app.press('button', 'Open my library');
  expect(await screen.findByText('5 completed sessions')).toBeOnTheScreen();
  expect(await listServerUnlocks(app)).toMatchObject(FIRST_ITEMS);
});

test('an unlock reached across two devices is announced once, in the Library', async () => {
  const app = await completeOnTwoDevices(3, { session: [createStudySession()] });
  await app.press('button', 'Open my library');
  expect(await screen.findByText(UNLOCK_TITLE)).toBeOnTheScreen();

  await app.press('tab', 'Study');
  await app.press('tab', 'Library');
  expect(screen.getByText('5 completed sessions')).toBeOnTheScreen();
  expect(screen.queryByText(UNLOCK_TITLE)).toBeNull();
});

test('the next summary announces an unlock that the Library has not shown', async () => {
  await completeOnTwoDevices(5, {});
  expect(screen.getByText(UNLOCK_TITLE)).toBeOnTheScreen();
  expect(screen.getByText('Pastel')).toBeOnTheScreen();
});

test('a Library that is already mounted does not repeat the unlock of a summary', async () => {
  const app = await renderSetup({ records: { session: createSessions(4) } });
  await app.press('tab', 'Library');
  await screen.findByText('4 completed sessions');
  await app.press('tab', 'Study');
  await completeSession(app);
  expect(screen.getByText(UNLOCK_TITLE)).toBeOnTheScreen();

  await app.press('button', 'Open my library');
  expect(await screen.findByText('5 completed sessions')).toBeOnTheScreen();
  expect(screen.queryByText(UNLOCK_TITLE)).toBeNull();
});

test('a link to an unknown session says so and leads to the library', async () => {
  const app = await renderSetup({ path: 'session/unknown' });
  expect(await screen.findByText('This session no longer exists')).toBeOnTheScreen();
  await app.press('button', 'Open my library');
  expect(await screen.findByText('Your library starts here')).toBeOnTheScreen();
});
