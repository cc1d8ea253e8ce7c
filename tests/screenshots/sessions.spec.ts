import {
  createAcademicYear,
  createStudySession,
  createSubject,
  createTodo,
  toTypedEntities,
} from '../support/factories';
import { expect, test } from './fixtures';

const MINUTE = 60_000;
const LONG_NAME = 'Introduction historique et comparée aux institutions politiques européennes';

function createRecords(completedCount) {
  const year = createAcademicYear();
  const subjects = [
    ['Droit romain', 8, '2027-01-15'],
    ['Économie politique', 6, '2027-01-27'],
    ['Droit constitutionnel', 8, '2027-06-09'],
    ['Droit des biens', 5, '2027-06-14'],
    [LONG_NAME, 4, '2027-06-18'],
  ].map(([name, credits, examDate], colorIndex) =>
    createSubject({ yearId: year.id, name, credits, examDate, colorIndex }),
  );
  return toTypedEntities({
    year: [year],
    subject: subjects,
    todo: ['Relire le chapitre 4', 'Fiches : les contrats'].map((text, index) =>
      createTodo({ subjectId: subjects[0].id, text, createdAt: index }),
    ),
    session: Array.from({ length: completedCount }, () => createStudySession()),
  });
}

function createControls(page, t) {
  const press = (role) => (key, values) =>
    page
      .getByRole(role, { name: t(`sessions:${key}`, values), exact: true })
      .last()
      .click();
  return { pressButton: press('button'), pressRadio: press('radio'), pressTab: press('tab') };
}

test('setup, a Committed Pomodoro and an unlock', async ({ page, openApp, capture, t }) => {
  const { pressButton, pressRadio } = createControls(page, t);
  await openApp({ records: createRecords(9), path: '/study' });
  await page.getByRole('radio', { name: /Droit romain/ }).click();
  await pressRadio('commitments.committed.name');
  await pressButton('tasks.suggest');
  await page.getByRole('radio', { name: t('sessions:themes.cube') }).click();
  await capture('sessions-setup');
  await page.getByRole('button', { name: /^Style/ }).click();
  await capture('sessions-setup-styles');
  await page.getByRole('button', { name: t('actions.close') }).click();

  await pressButton('setup.start');
  await page.getByRole('checkbox', { name: 'Relire le chapitre 4' }).click();
  await page.clock.fastForward(26 * MINUTE);
  await capture('sessions-run-break');
  await page.clock.fastForward(20 * MINUTE);
  await capture('sessions-run-work');
  await pressButton('run.onePause');
  await capture('sessions-run-paused');
  await pressButton('run.resume');
  await pressButton('run.giveUp');
  await capture('sessions-run-give-up');
  await pressButton('run.keepGoing');
  await pressButton('run.task');
  await capture('sessions-run-add-task');

  await page.clock.fastForward(120 * MINUTE);
  await expect(page.getByText(t('sessions:summary.unlockTitle'))).toBeVisible();
  await page.waitForTimeout(1000);
  await capture('sessions-summary-unlock');
});

test('a first setup, a Flexible block and its summary', async ({ page, openApp, capture, t }) => {
  const { pressButton, pressRadio, pressTab } = createControls(page, t);
  await openApp({ path: '/study' });
  await expect(page.getByText(t('sessions:setup.title'))).toBeVisible();
  await capture('sessions-setup-first');
  await pressRadio('themes.coffee');
  await pressTab('modes.single');
  await capture('sessions-setup-block');
  await pressButton('setup.start');
  await expect(page.getByRole('timer')).toBeVisible();
  await capture('sessions-run-start');
  await page.clock.fastForward(45 * MINUTE);
  await expect(page.getByText(t('sessions:summary.completedTitle'))).toBeVisible();
  await capture('sessions-summary-completed');
});

test('a long custom Strict session, abandoned', async ({ page, openApp, capture, t }) => {
  const { pressButton, pressRadio } = createControls(page, t);
  await openApp({ records: createRecords(2), path: '/study' });
  await pressButton('setup.moreSubjects', { count: 2 });
  await page.getByRole('radio', { name: LONG_NAME }).click();
  await pressRadio('commitments.strict.name');
  await page.getByRole('radio', { name: t('sessions:setup.presets.custom') }).click();
  await pressRadio('themes.tomato');
  await capture('sessions-setup-strict');

  await page.getByRole('radio', { name: t('sessions:setup.presets.deep') }).click();
  await pressButton('setup.start');
  await expect(page.getByRole('timer')).toBeVisible();
  await page.clock.fastForward(125 * MINUTE);
  await capture('sessions-run-strict');
  await pressButton('run.giveUp');
  await pressButton('run.giveUp');
  await expect(page.getByText(t('sessions:summary.abandonedTitle'))).toBeVisible();
  await capture('sessions-summary-abandoned');
});

test('a Flexible Pomodoro whose save fails', async ({ page, openApp, capture, t }) => {
  const { pressButton, pressRadio } = createControls(page, t);
  await openApp({ records: createRecords(0), path: '/study' });
  await page.getByRole('radio', { name: /Économie/ }).click();
  await pressRadio('themes.book');
  await pressButton('tasks.suggest');
  await pressButton('setup.start');
  await expect(page.getByRole('timer')).toBeVisible();
  await page.clock.fastForward(70 * MINUTE);
  await capture('sessions-run-flexible');

  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new Error('storage is full');
    };
  });
  await page.clock.fastForward(120 * MINUTE);
  await expect(page.getByText(t('sessions:run.saveFailed'))).toBeVisible();
  await capture('sessions-run-save-failed');
  await pressButton('run.saveLater');
  await expect(page.getByRole('button', { name: t('sessions:setup.start') })).toBeVisible();
});

test('the summary of an unknown session', async ({ page, openApp, capture, t }) => {
  await openApp({ path: '/session/unknown' });
  await expect(page.getByText(t('sessions:summary.missing'))).toBeVisible();
  await capture('sessions-summary-missing');
});
