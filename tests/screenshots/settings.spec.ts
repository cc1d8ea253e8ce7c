import {
  createAcademicYear,
  createLetter,
  createSubject,
  createTodo,
  toTypedEntities,
} from '../support/factories';
import { expect, test } from './fixtures';

const year = createAcademicYear();
const subject = createSubject({ yearId: year.id, examDate: '2027-01-22' });
const records = toTypedEntities({ year: [year], subject: [subject] });

function pressButton(page, name) {
  return page.getByRole('button', { name }).click();
}

/** Puts values in the device's store just before the next launch. */
async function storeRecords(page, { user }, valuesByKey) {
  await page.addInitScript(
    ([prefix, values]) => {
      for (const [key, value] of Object.entries(values))
        localStorage.setItem(`${prefix}record/${key}`, value);
      localStorage.removeItem(`${prefix}index`);
    },
    [`user/${user.id}/`, valuesByKey],
  );
}

function createPendingValue(entity) {
  return JSON.stringify({ updatedAt: Date.now(), syncState: 'pending', entity });
}

test('settings', async ({ page, openApp, capture, t }) => {
  await openApp({ records, role: 'maintainer', path: '/settings' });
  await expect(page.getByText(t('settings:sync.state.saved.title'))).toBeVisible();
  await capture('settings');

  await pressButton(page, t('settings:theme.title'));
  await capture('settings-theme');
  await pressButton(page, t('actions.close'));

  await pressButton(page, t('settings:rows.signOut'));
  await capture('settings-sign-out');
  await pressButton(page, t('actions.cancel'));

  await pressButton(page, t('settings:rows.deleteAccount'));
  await capture('settings-delete-account');
  await pressButton(page, t('actions.cancel'));

  await pressButton(page, t('settings:about.title'));
  await capture('settings-about');
  await pressButton(page, t('actions.back'));

  await pressButton(page, t('settings:sync.state.saved.title'));
  await capture('settings-sync');
});

test('unsent and flagged changes', async ({ page, stack, openApp, capture, t }) => {
  const account = await openApp({ records, path: '/settings' });
  await expect(page.getByText(t('settings:sync.state.saved.title'))).toBeVisible();

  const todo = createTodo({ text: 'Résumer les arrêts de la Cour constitutionnelle vus aux séances 4 à 9' });
  const letter = createLetter({
    body: 'Madame, Monsieur,\n\nJe sollicite une dérogation pour l’année 2027-2028.',
  });
  await storeRecords(page, account, {
    [`todo/${todo.id}`]: createPendingValue(todo),
    [`subject/${subject.id}`]: '{"updatedAt":',
    [`letter/${letter.id}`]: JSON.stringify({
      updatedAt: 0,
      syncState: 'rejected',
      entity: null,
      rejection: { reason: 'forbidden', entity: letter },
    }),
  });
  const syncUrl = (url) => url.origin === stack.apiUrl && url.pathname === '/sync';
  await page.route(syncUrl, (route) => route.abort());
  await page.reload();
  await expect(page.getByText(t('settings:sync.state.server.title'))).toBeVisible();
  await capture('settings-unsent');

  await pressButton(page, t('settings:rows.signOut'));
  await capture('settings-sign-out-unsent');
  await pressButton(page, t('actions.cancel'));

  await pressButton(page, t('settings:sync.state.server.title'));
  await capture('settings-sync-unreachable');
  await page.unroute(syncUrl);
  await pressButton(page, t('settings:sync.now'));
  await expect(page.getByText(t('settings:flagged.explanation.parent_deleted'))).toBeVisible();
  await capture('settings-sync-flagged');
});

test('first launch', async ({ page, openApp, capture, t }) => {
  const pendingPull = new Promise((resolve) => void page.route(/\/sync\?/, resolve, { times: 1 }));
  await page.route(/\/rulesets\/active/, (route) => route.abort());
  await openApp({ records });
  await expect(page.getByText(t('settings:gate.downloading.title'))).toBeVisible();
  await capture('settings-gate-downloading');

  await (await pendingPull).continue();
  await expect(page.getByText(t('settings:gate.unreachable.title'))).toBeVisible();
  await capture('settings-gate-unreachable');

  await page.route(/\/rulesets\/active/, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), schemaVersion: 2 } });
  });
  await expect(page.getByText(t('settings:gate.updateRequired.title'))).toBeVisible();
  await capture('settings-gate-update');
});

test('unreadable device-only data', async ({ page, openApp, capture, t }) => {
  const { user } = await openApp({ records, path: '/settings' });
  await expect(page.getByText(t('settings:sync.state.saved.title'))).toBeVisible();
  await page.addInitScript((prefix) => {
    for (const key of ['unsentReports', 'reminderSettings'])
      localStorage.setItem(`${prefix}value/${key}`, '[{');
    localStorage.removeItem(`${prefix}index`);
  }, `user/${user.id}/`);
  await page.goto(process.env.PREVIEW_URL);
  await expect(page.getByText(t('settings:unreadable.title'))).toBeVisible();
  await capture('settings-unreadable');
});
