import { screen } from '@testing-library/react-native';

import { openDevice } from '../../support/device';
import { createAcademicYear, createLetter } from '../../support/factories';
import { advanceTime, renderApp, STUDENT_EMAIL } from '../../support/renderApp';

const letter = createLetter({ body: 'Je sollicite une dérogation.' });

/** Launches on the sync screen with a pending letter, which the server refuses with a 403. */
function renderWithRefusedLetter() {
  return renderApp({
    path: 'settings/sync',
    async prepare({ server, services }) {
      const device = await openDevice(services, server.signIn(STUDENT_EMAIL));
      await device.store.saveRecord('letter', letter);
      server.setFault('forbidden', 'POST /sync');
    },
  });
}

async function renderWithCorruptYear(path) {
  const year = createAcademicYear();
  const app = await renderApp({ records: { year: [year] } });
  await app.setOnline(false);
  await app.services.storage.setItem(`user/${app.userId}/record/year/${year.id}`, '{"upd');
  await app.restart({ path });
  return app;
}

test('a refused change is listed with its content', async () => {
  await renderWithRefusedLetter();
  expect(screen.getByText(/The server refused this change/)).toBeOnTheScreen();
  expect(screen.getByText(letter.body)).toBeOnTheScreen();
});

test('a refused change can be copied', async () => {
  const app = await renderWithRefusedLetter();
  await app.user.press(screen.getByRole('button', { name: 'Copy' }));
  expect(app.services.documents.clipboardText).toBe(letter.body);
});

test('a refused change can be sent again', async () => {
  const app = await renderWithRefusedLetter();
  app.server.setFault(null);
  await app.user.press(screen.getByRole('button', { name: 'Send again' }));
  expect(await app.listServerRecords('letter')).toEqual([letter]);
  expect(screen.getByText('Nothing to check')).toBeOnTheScreen();
});

test('a refused change leaves the list only after a confirmation', async () => {
  const app = await renderWithRefusedLetter();
  await app.user.press(screen.getByRole('button', { name: 'Dismiss' }));
  expect(screen.queryByText('Nothing to check')).toBeNull();
  await app.user.press(screen.getByRole('button', { name: 'Remove' }));
  await advanceTime();
  expect(screen.getByText('Nothing to check')).toBeOnTheScreen();
});

test('Home warns of a corrupt record', async () => {
  await renderWithCorruptYear();
  expect(screen.getByText('1 item to check')).toBeOnTheScreen();
});

test("a corrupt record shows the account's copy after a reconnection", async () => {
  const app = await renderWithCorruptYear('settings/sync');
  await app.setOnline(true);
  expect(screen.getByText(/Here is the copy from your account/)).toBeOnTheScreen();
  expect(screen.getByText(/2026-2027 · Droit/)).toBeOnTheScreen();
});

test('a full account says so, and counts the change that stays on the device', async () => {
  await renderApp({
    path: 'settings/sync',
    async prepare({ server, services }) {
      const device = await openDevice(services, server.signIn(STUDENT_EMAIL));
      await device.store.saveRecord('letter', letter);
      server.state.maxRecordCount = 0;
    },
  });
  expect(screen.getByText('Your account is full')).toBeOnTheScreen();
  expect(screen.getByText('1 change to send')).toBeOnTheScreen();
});

test('Home names an unreadable unsent report until the notice is dismissed', async () => {
  const app = await renderApp({
    prepare: ({ services, userId }) =>
      services.storage.setItem(`user/${userId}/value/unsentReports`, '[{"id'),
  });
  expect(screen.getByText(/Your unsent reports could not be read/)).toBeOnTheScreen();
  await app.user.press(screen.getByRole('button', { name: 'Got it' }));
  await app.restart();
  expect(screen.queryByText(/could not be read/)).toBeNull();
});
