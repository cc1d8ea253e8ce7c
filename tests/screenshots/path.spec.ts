import { createYears } from '../fixtures/paths';
import { createAcademicYear, createProfile, toTypedEntities } from '../support/factories';
import { expect, test } from './fixtures';

test('path setup', async ({ page, openApp, capture, t }) => {
  const press = (name) => page.getByRole('button', { name }).click();
  const fill = (key, text) =>
    page.getByRole('textbox', { name: t(`path:editor.${key}`), exact: true }).fill(text);
  await openApp({ path: '/path' });
  await expect(page.getByText(t('path:emptyTitle'))).toBeVisible();
  await capture('path-empty');

  await press(t('path:addFirstYear'));
  await press(t('stepper.decrease', { label: t('path:editor.label') }));
  await capture('path-editor-new');
  await fill('creditsEarned', '70');
  await press(t('actions.save'));
  await capture('path-editor-errors');
  await fill('programme', 'Droit');
  await fill('creditsEarned', '38');
  await press(t('actions.save'));
  await capture('path-one-year');
  await press(t('path:addYear', { year: '2026-2027' }));

  await fill('creditsEarned', '12');
  await fill('blockOneCreditsEarned', '8');
  await press(t('path:editor.situations'));
  for (const key of [
    'editor.hasRecognisedCredits',
    'situation.reorientation.question',
    'situation.allegement.question',
    'situation.return5y.question',
  ]) {
    await page.getByRole('switch', { name: t(`path:${key}`) }).click();
  }
  await capture('path-editor-situations');
  await press(t('actions.close'));
  await press(t('discard.confirm'));

  await press(t('path:seeVerdict'));
  await page.getByRole('radio', { name: '1', exact: true }).click();
  await capture('path-questions');
});

test('a long path', async ({ page, openApp, capture, t }) => {
  const years = createYears([
    { creditsEarned: 12, programme: 'Ingénieur civil architecte' },
    null,
    { creditsEarned: 25, creditsEnrolled: 30, situations: ['allegement'] },
    { creditsEarned: 20, creditsRecognised: 6 },
    { hasExamsRemaining: true },
  ]);
  await openApp({ path: '/path', records: toTypedEntities({ profile: [createProfile()], year: years }) });
  await expect(page.getByText(t('path:help'))).toBeVisible();
  await capture('path-timeline');
  await page.getByRole('button', { name: /2026-2027/ }).click();
  await page.getByRole('button', { name: t('path:editor.delete') }).click();
  await capture('path-editor-delete');
});

test('a duplicate year', async ({ page, openApp, capture, t }) => {
  await openApp({
    records: toTypedEntities({ year: [createAcademicYear(), createAcademicYear({ creditsEarned: 12 })] }),
  });
  const button = page.getByRole('button', { name: t('verdict:home.resolveDuplicate') });
  await expect(button).toBeVisible();
  await capture('home-duplicate');
  await button.click();
  await capture('path-duplicate');
});

test('a master with a bridging programme', async ({ page, openApp, capture, t }) => {
  const fields = {
    cycle: 'master',
    programmeCredits: 120,
    bridgingCreditsRequired: 45,
    situations: ['passerelle'],
  };
  const year = createAcademicYear({ ...fields, creditsEarned: 20, bridgingCreditsEarned: 15 });
  await openApp({ path: `/path/year?yearId=${year.id}`, records: toTypedEntities({ year: [year] }) });
  await expect(page.getByText(t('path:editor.editTitle'))).toBeVisible();
  await capture('path-editor-master');
});
