import { screen } from '@testing-library/react-native';

import { readPreferences } from '@/services/device/preferences';

import { createAcademicYear, createProfile, createStudySession } from '../../support/factories';
import { advanceTime, renderApp, STUDENT_EMAIL } from '../../support/renderApp';

const year = createAcademicYear();

async function pressButton(app, name) {
  await app.user.press(screen.getByRole('button', { name }));
  await advanceTime();
}

async function chooseOption(app, rowName, optionName) {
  await pressButton(app, rowName);
  await app.user.press(screen.getByRole('radio', { name: optionName }));
  await advanceTime();
}

/** Leaves one pending change, the profile, that the server cannot receive. */
async function renderWithUnsentChange() {
  const app = await renderApp({ path: 'settings' });
  app.server.setFault('serverError', 'POST /sync');
  await chooseOption(app, /Language/, 'Français');
  await advanceTime(1000);
  return app;
}

test('a student sees no maintainer row', async () => {
  await renderApp({ path: 'settings' });
  expect(screen.getByText(STUDENT_EMAIL)).toBeOnTheScreen();
  expect(screen.queryByText('Rules admin')).toBeNull();
});

test('a new maintainer sees Rules admin without signing in again', async () => {
  const app = await renderApp({ path: 'settings' });
  app.server.signIn(STUDENT_EMAIL, 'maintainer');
  await app.setForeground(true);
  expect(screen.getByText('Rules admin')).toBeOnTheScreen();
});

test('the chosen theme is stored', async () => {
  const app = await renderApp({ path: 'settings' });
  await chooseOption(app, /Theme/, 'Light');
  expect((await readPreferences(app.services.storage)).theme).toBe('light');
});

describe('language', () => {
  test('a change applies at once and reaches the profile', async () => {
    const app = await renderApp({ path: 'settings' });
    await chooseOption(app, /Language/, 'Français');
    expect(screen.getByText('Réglages')).toBeOnTheScreen();
    expect(await app.listServerRecords('profile')).toMatchObject([{ language: 'fr' }]);
  });

  test("an offline change does not override another device's profile edit", async () => {
    const app = await renderApp({ path: 'settings', records: { profile: [createProfile()] } });
    await app.setOnline(false);
    await app.receiveRecords({ profile: [createProfile({ weeklyTargetHours: 12 })] });
    await advanceTime(60_000);
    await chooseOption(app, /Language/, 'Français');
    await app.setOnline(true);
    expect(await app.listServerRecords('profile')).toMatchObject([{ language: 'fr', weeklyTargetHours: 12 }]);
  });

  test("another device's language is not written back", async () => {
    const app = await renderApp({ path: 'settings' });
    await app.receiveRecords({ profile: [createProfile({ language: 'fr' })] });
    expect(await app.listServerRecords('profile')).toMatchObject([{ language: 'fr' }]);
  });
});

describe('sync status', () => {
  test('offline is shown as such', async () => {
    const app = await renderApp({ path: 'settings' });
    await app.setOnline(false);
    expect(screen.getByText('Offline')).toBeOnTheScreen();
  });

  test('a failing server is shown with the number of unsent changes', async () => {
    await renderWithUnsentChange();
    expect(
      screen.getByRole('button', { name: /Le serveur ne répond pas.*1 modification à envoyer/ }),
    ).toBeOnTheScreen();
  });

  test('a storage failure during a pull is shown', async () => {
    const app = await renderApp({ path: 'settings' });
    jest.spyOn(app.services.storage, 'multiSet').mockRejectedValue(new Error('Disk full'));
    await app.receiveRecords({ year: [year] });
    expect(screen.getByText('Storage unavailable')).toBeOnTheScreen();
  });
});

describe('sign-out', () => {
  test('it erases the records and returns to sign-in', async () => {
    const app = await renderApp({ path: 'settings', records: { year: [year] } });
    await pressButton(app, 'Sign out');
    await pressButton(app, 'Yes, sign out');
    expect(await app.services.storage.getAllKeys()).toEqual(['preferences']);
    expect(screen.getByLabelText(/E-mail/i)).toBeOnTheScreen();
  });

  test('it warns with the number of unsent changes', async () => {
    const app = await renderWithUnsentChange();
    await pressButton(app, 'Me déconnecter');
    expect(screen.getByText('1 modification n’est pas envoyée')).toBeOnTheScreen();
  });

  test('it pushes first', async () => {
    const app = await renderWithUnsentChange();
    app.server.setFault(null);
    await pressButton(app, 'Me déconnecter');
    expect(app.server.listRecords(app.userId, 'profile')).toHaveLength(1);
  });
});

describe('account deletion', () => {
  test('a confirmed deletion empties the server and the device', async () => {
    const app = await renderApp({ path: 'settings', records: { year: [year] } });
    await pressButton(app, 'Delete my account');
    await pressButton(app, 'Delete for good');
    expect(app.server.state.accounts.size).toBe(0);
    expect(await app.services.storage.getAllKeys()).toEqual(['preferences']);
  });

  test('a cancelled deletion sends nothing', async () => {
    const app = await renderApp({ path: 'settings' });
    await pressButton(app, 'Delete my account');
    await pressButton(app, 'Cancel');
    expect(app.server.requestLog).not.toContain('DELETE /account');
  });

  test('offline, it says that nothing was confirmed', async () => {
    const app = await renderApp({ path: 'settings' });
    await app.setOnline(false);
    await pressButton(app, 'Delete my account');
    await pressButton(app, 'Delete for good');
    expect(screen.getByText(/The server did not confirm the deletion/)).toBeOnTheScreen();
  });
});

describe('export', () => {
  test('the file holds the account and every record, the session history included', async () => {
    const records = { year: [year], session: [createStudySession()] };
    const app = await renderApp({ records });
    await app.restart({ path: 'settings' });
    await pressButton(app, /Export my data/);
    const [{ fileName, text }] = app.services.documents.sharedTexts;
    expect(fileName).toBe('jalon-2027-01-10.json');
    expect(JSON.parse(text)).toMatchObject({ account: { email: STUDENT_EMAIL }, records, reports: [] });
  });

  test('offline, it says that the sent reports are missing', async () => {
    const app = await renderApp({ path: 'settings' });
    await app.setOnline(false);
    await pressButton(app, /Export my data/);
    expect(app.services.documents.sharedTexts).toHaveLength(1);
    expect(screen.getByText(/without the reports you sent/)).toBeOnTheScreen();
  });
});

test('About opens a source of the active rule set', async () => {
  const app = await renderApp({ path: 'settings/about' });
  const [source] = app.server.state.ruleSet.sources;
  await app.user.press(screen.getByRole('link', { name: source.title.en }));
  expect(app.services.openedUrls).toEqual([source.url]);
});

test('a deletion made on another device stops the reminders that are being scheduled', async () => {
  let finishListing;
  const app = await renderApp({
    records: { year: [year] },
    prepare({ services: { notifier } }) {
      notifier.currentPermission = 'granted';
      const scheduledIds = new Promise((resolve) => (finishListing = resolve));
      notifier.listScheduledIds = () => scheduledIds;
    },
  });
  app.server.state.accounts.clear();
  app.server.state.deletedUserIds.add(app.userId);
  await app.setForeground(true);
  finishListing([]);
  await advanceTime();
  expect([...app.services.notifier.scheduled.keys()]).toEqual([]);
});
