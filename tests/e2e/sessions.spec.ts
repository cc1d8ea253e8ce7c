import {
  createAcademicYear,
  createStudySession,
  createSubject,
  createTodo,
  toTypedEntities,
} from '../support/factories';
import { expect, test } from './support/fixtures';

const MINUTE = 60_000;

async function listServerData(account, recordType) {
  const { changes } = await account.request('/sync?since=0');
  return changes.filter(({ type }) => type === recordType).map(({ data }) => data);
}

test('a fifth session survives a reload, ticks its to-do, and reaches the server with its unlocks', async ({
  page,
  openApp,
}) => {
  const year = createAcademicYear();
  const subject = createSubject({ yearId: year.id, name: 'Roman law' });
  const records = toTypedEntities({
    year: [year],
    subject: [subject],
    todo: [createTodo({ subjectId: subject.id, text: 'Read chapter 4' })],
    session: Array.from({ length: 4 }, () => createStudySession()),
  });
  const account = await openApp({ records, path: '/study' });
  await page.getByRole('radio', { name: /Roman law/ }).click();
  await page.getByRole('button', { name: 'Suggest' }).click();
  await page.getByRole('button', { name: 'Start', exact: true }).click();
  await page.getByRole('checkbox', { name: 'Read chapter 4' }).click();
  await page.clock.fastForward(40 * MINUTE);

  await page.reload();
  await expect(page.getByText('Cycle 2 of 4')).toBeVisible();
  await expect(page.getByRole('checkbox', { name: 'Read chapter 4' })).toBeChecked();
  await page.clock.fastForward(80 * MINUTE);
  await page.getByRole('button', { name: 'Open my library' }).click();

  await expect(page.getByRole('button', { name: 'Pastel cube, Unlocked' })).toBeVisible();
  await expect.poll(() => listServerData(account, 'unlock')).toHaveLength(2);
  await expect.poll(() => listServerData(account, 'todo')).toMatchObject([{ done: true }]);
  await expect
    .poll(async () =>
      (await listServerData(account, 'session')).filter(({ subjectId }) => subjectId === subject.id),
    )
    .toMatchObject([{ status: 'completed', focusedMin: 100, utcOffsetMin: 60 }]);
});

test('a Strict session hidden for 90 seconds reaches the server as abandoned', async ({ page, openApp }) => {
  const setVisibility = (visibilityState) =>
    page.evaluate((value) => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }, visibilityState);
  const account = await openApp({ path: '/study' });
  await page.getByRole('radio', { name: 'Strict' }).click();
  await page.getByRole('button', { name: 'Start', exact: true }).click();
  await expect(page.getByRole('timer')).toBeVisible();
  await page.clock.fastForward(10 * MINUTE);

  await setVisibility('hidden');
  await page.clock.fastForward(90_000);
  await setVisibility('visible');

  await expect(page.getByText('You were away from Jalon for over 60 seconds')).toBeVisible();
  await expect
    .poll(() => listServerData(account, 'session'))
    .toMatchObject([{ status: 'abandoned', focusedMin: 10 }]);
});
