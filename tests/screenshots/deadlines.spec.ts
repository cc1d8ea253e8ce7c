import { createAcademicYear, createProfile, createSubject, toTypedEntities } from '../support/factories';
import { expect, test } from './fixtures';

test('deadlines and reminders', async ({ page, openApp, capture, t }) => {
  const year = createAcademicYear();
  const subject = createSubject({ yearId: year.id, examDate: '2027-01-22' });
  await openApp({
    records: toTypedEntities({ profile: [createProfile()], year: [year], subject: [subject] }),
    now: '2027-01-21T12:00:00+01:00',
  });
  await expect(page.getByText(subject.name)).toBeVisible();
  await capture('deadlines-home-banners');

  await page.getByText(/^(Échéance le|Due on) /).click();
  await capture('deadlines-list');

  await page.getByRole('button', { name: t('deadlines:reminders.title'), exact: true }).click();
  await page.getByRole('switch', { name: t('deadlines:reminders.studyTime.title') }).click();
  await capture('deadlines-reminder-settings');
});
