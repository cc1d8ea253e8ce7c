import { createAcademicYear, toTypedEntities } from '../support/factories';
import { launchApp } from './support/device';
import { expect, test } from './support/fixtures';

const SUBJECT_NAME = 'Droit des biens';
const records = toTypedEntities({ year: [createAcademicYear()] });

function getAddButton(page) {
  return page.getByRole('button', { name: 'Add a subject' });
}

async function addSubject(page) {
  await getAddButton(page).click();
  await page.getByLabel('Name', { exact: true }).fill(SUBJECT_NAME);
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText(SUBJECT_NAME).first()).toBeVisible();
}

async function listServerSubjectNames(account) {
  const { changes } = await account.request('/sync?since=0');
  return changes.filter(({ type }) => type === 'subject').map(({ data }) => data.name);
}

async function openSecondDevice(browser, options) {
  const page = await browser.newPage();
  await launchApp(page, { ...options, path: '/courses' });
  await expect(getAddButton(page)).toBeVisible();
  return page;
}

test('check 12: a subject added offline is on the server after a reconnection', async ({
  page,
  context,
  openApp,
}) => {
  const account = await openApp({ records, path: '/courses' });
  await expect(getAddButton(page)).toBeVisible();
  await context.setOffline(true);
  const failedRequest = page.waitForEvent('requestfailed', (request) => request.url().includes('/sync'));
  await addSubject(page);
  await failedRequest;
  expect(await listServerSubjectNames(account)).toEqual([]);

  await context.setOffline(false);
  await expect.poll(() => listServerSubjectNames(account)).toEqual([SUBJECT_NAME]);
});

test('a subject appears on a second device without any action there', async ({
  page,
  browser,
  stack,
  openApp,
}) => {
  const account = await openApp({ records, path: '/courses' });
  const secondPage = await openSecondDevice(browser, { stack, account });
  await addSubject(page);
  await expect(secondPage.getByText(SUBJECT_NAME).first()).toBeVisible();
  await secondPage.close();
});

test('deleting the account erases a second device', async ({ page, browser, stack, openApp }) => {
  const account = await openApp({ records, path: '/settings' });
  const secondPage = await openSecondDevice(browser, { stack, account });
  await page.getByRole('button', { name: 'Delete my account' }).click();
  await page.getByRole('button', { name: 'Delete for good' }).click();
  for (const devicePage of [page, secondPage]) {
    await expect.poll(() => devicePage.evaluate(() => Object.keys(localStorage))).toEqual(['preferences']);
  }
  await secondPage.close();
});

test.describe('the API is killed during a push', () => {
  test.use({ hasOwnStack: true });

  for (const isCommitted of [false, true]) {
    test(`${isCommitted ? 'after' : 'before'} its commit, and the subject is stored once`, async ({
      page,
      stack,
      openApp,
    }) => {
      const account = await openApp({ records, path: '/courses' });
      const push = new Promise((resolve) => void page.route(`${stack.apiUrl}/sync`, resolve, { times: 1 }));
      await addSubject(page);
      const route = await push;
      if (isCommitted) await route.fetch();
      await stack.killApi();
      await route.continue();

      await page.getByRole('tab', { name: 'Home' }).click();
      await page.getByRole('button', { name: 'Settings' }).click();
      await expect(page.getByText('1 change to send')).toBeVisible();
      await stack.startApi();
      await page.clock.fastForward('05:00');
      await expect(page.getByText('Everything is saved')).toBeVisible();
      expect(await listServerSubjectNames(account)).toEqual([SUBJECT_NAME]);
    });
  }
});
