import { pressLastButton } from '../e2e/support/actions';
import { createAtRiskRecords } from '../fixtures/courses';
import { createTwoCycleYears, createYears } from '../fixtures/paths';
import { toTypedEntities } from '../support/factories';
import { expect, test } from './fixtures';

test('grades, the minimum, a saved simulation and the scenarios', async ({ page, openApp, capture, t }) => {
  const fillGrade = (name, text) =>
    page.getByRole('textbox', { name: t('whatIf:grade', { name }) }).fill(text);
  await openApp({ records: toTypedEntities(createAtRiskRecords()), path: '/what-if' });
  await expect(page.getByText(t('whatIf:title')).last()).toBeVisible();
  await capture('whatIf-initial');
  await fillGrade('Droit romain', '9,5');
  await fillGrade('Économie politique', '25');
  await capture('whatIf-failed');
  await fillGrade('Droit romain', '12');
  await fillGrade('Économie politique', '10');
  await fillGrade('Droit constitutionnel', '13,5');
  await fillGrade('Droit des biens', '8');
  await capture('whatIf-eligible');
  await pressLastButton(page, t('whatIf:simulations.save'));
  await capture('whatIf-save');
  await page.getByRole('button', { name: t('actions.save'), exact: true }).click();
  await page.getByText(t('whatIf:simulations.title')).scrollIntoViewIfNeeded();
  await capture('whatIf-saved');
  await pressLastButton(page, t('whatIf:minimum.open'));
  await capture('whatIf-minimum');
  await pressLastButton(page, t('actions.close'));

  await pressLastButton(page, t('whatIf:scenarios.open'));
  await capture('whatIf-scenarios');
  for (let count = 0; count < 7; count++) {
    await pressLastButton(page, t('stepper.decrease', { label: t('whatIf:scenarios.lighten.credits') }));
  }
  await page.getByText(t('whatIf:scenarios.lighten.allowanceTitle')).scrollIntoViewIfNeeded();
  await capture('whatIf-scenarios-allowance');
});

test('no result makes the student eligible', async ({ page, openApp, capture, t }) => {
  const records = createAtRiskRecords();
  for (const subject of records.subject) Object.assign(subject, { status: 'failed', hasResit: false });
  await openApp({ records: toTypedEntities(records), path: '/what-if' });
  await pressLastButton(page, t('whatIf:minimum.open'));
  await capture('whatIf-minimum-unreachable');
});

test('a bachelor and a master in one year', async ({ page, openApp, capture, t }) => {
  await openApp({ records: toTypedEntities({ year: createTwoCycleYears() }), path: '/what-if' });
  await expect(page.getByText(t('whatIf:title')).last()).toBeVisible();
  await capture('whatIf-two-cycles');
  await pressLastButton(page, t('whatIf:scenarios.open'));
  await capture('whatIf-two-cycles-scenarios');
});

test('final results', async ({ page, openApp, capture, t }) => {
  await openApp({ records: toTypedEntities({ year: createYears([20, 15]) }), path: '/what-if' });
  await expect(page.getByText(t('whatIf:nothingOpen.title'))).toBeVisible();
  await capture('whatIf-final');
  await pressLastButton(page, t('whatIf:scenarios.compare'));
  await capture('whatIf-scenarios-closed');
});

test('an incomplete path', async ({ page, openApp, capture, t }) => {
  await openApp({ path: '/what-if' });
  await expect(page.getByText(t('whatIf:incomplete.title'))).toBeVisible();
  await capture('whatIf-incomplete');
});
