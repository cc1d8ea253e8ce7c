import { act, screen } from '@testing-library/react-native';

import { createYears } from '../../fixtures/paths';
import { createStudySession } from '../../support/factories';
import { advanceTime, renderApp, STUDENT_EMAIL } from '../../support/renderApp';

const records = { year: createYears([60]) };

function renderFirstLaunch(prepare) {
  return renderApp({ records, isWaitingForTabs: false, prepare });
}

async function pressRetry(app) {
  await app.user.press(screen.getByRole('button', { name: 'Try again' }));
  await advanceTime();
}

describe('first launch', () => {
  test('Home waits for the first pull', async () => {
    await renderFirstLaunch(({ server }) => (server.delayMs = 5000));
    expect(await screen.findByText('Getting things ready')).toBeOnTheScreen();
    expect(screen.queryByText('Add your first year')).toBeNull();
    await advanceTime(10_000);
    expect(await screen.findByText('Eligible')).toBeOnTheScreen();
  });

  test('offline, it continues by itself when the network returns', async () => {
    const app = await renderFirstLaunch(({ services }) => services.network.setOnline(false));
    expect(await screen.findByText('No connection')).toBeOnTheScreen();
    await app.setOnline(true);
    expect(await screen.findByText('Eligible')).toBeOnTheScreen();
  });

  test('Try again continues once the server answers', async () => {
    const app = await renderFirstLaunch(({ server }) => server.setFault('serverError'));
    expect(await screen.findByText('The server is not answering')).toBeOnTheScreen();
    app.server.setFault(null);
    await pressRetry(app);
    expect(await screen.findByText('Eligible')).toBeOnTheScreen();
  });

  test('Try again continues after a storage failure', async () => {
    const app = await renderFirstLaunch(({ services }) =>
      jest.spyOn(services.storage, 'multiGet').mockRejectedValueOnce(new Error('Database locked')),
    );
    expect(await screen.findByText('Storage unavailable')).toBeOnTheScreen();
    await pressRetry(app);
    expect(await screen.findByText('Eligible')).toBeOnTheScreen();
  });

  test('a rule set of a newer schemaVersion asks for an update', async () => {
    await renderFirstLaunch(({ server }) => server.publishRuleSet({ schemaVersion: 2 }));
    expect(await screen.findByText(/This version is too old/)).toBeOnTheScreen();
  });
});

describe('later launches', () => {
  test('the verdict shows after a month offline', async () => {
    const app = await renderApp({ records });
    await app.setOnline(false);
    await app.restart({ downtimeMs: 31 * 86_400_000 });
    expect(screen.getByText('Eligible')).toBeOnTheScreen();
  });

  test('Home neither reads a session nor lists the storage keys', async () => {
    const app = await renderApp({ records: { ...records, session: [createStudySession()] } });
    const multiGet = jest.spyOn(app.services.storage, 'multiGet');
    const getAllKeys = jest.spyOn(app.services.storage, 'getAllKeys');
    await app.restart();
    expect(screen.getByText('Eligible')).toBeOnTheScreen();
    expect(multiGet.mock.calls.flat(2)).not.toContainEqual(expect.stringContaining('/record/session/'));
    expect(getAllKeys).not.toHaveBeenCalled();
  });

  test('a rule set of a newer schemaVersion keeps the verdict and asks for an update', async () => {
    const app = await renderApp({ records });
    await act(async () => app.server.publishRuleSet({ schemaVersion: 2 }));
    await advanceTime();
    expect(screen.getByText('Update Jalon')).toBeOnTheScreen();
    expect(screen.getByText('Eligible')).toBeOnTheScreen();
  });

  test('a 401 returns to sign-in with the address filled in', async () => {
    const app = await renderApp({ records });
    app.server.setFault('unauthorized');
    await app.setForeground(true);
    expect(screen.getByDisplayValue(STUDENT_EMAIL)).toBeOnTheScreen();
  });
});
