import { createAtRiskRecords } from '../fixtures/courses';
import { createAtRiskYears } from '../fixtures/paths';
import { toTypedEntities } from '../support/factories';
import { pressLastButton } from './support/actions';
import { expect, test } from './support/fixtures';

async function listServerData(account, recordType) {
  const { changes } = await account.request('/sync?since=0');
  return changes.filter(({ type, data }) => type === recordType && data).map(({ data }) => data);
}

test('passing the pasted subjects gives the verdict that their simulation projected', async ({
  page,
  openApp,
}) => {
  const account = await openApp({
    path: '/courses',
    records: toTypedEntities({ year: createAtRiskYears() }),
  });
  await pressLastButton(page, 'Paste a list');
  await page.getByLabel('Your subjects, one a line').fill('Cours;ECTS\nDroit romain;12\n\nÉconomie;10');
  await pressLastButton(page, 'Add 2 subjects');

  await pressLastButton(page, 'What if?');
  await page.getByRole('textbox', { name: 'Grade: Droit romain' }).fill('10,5');
  await page.getByRole('textbox', { name: 'Grade: Économie' }).fill('14');
  await page.getByRole('textbox', { name: 'Grade: Other subjects' }).fill('3');
  await expect(page.getByLabel('Today: At risk. With these grades: Eligible.')).toBeVisible();
  await pressLastButton(page, 'Save the simulation');
  await pressLastButton(page, /^Save$/);
  await expect
    .poll(() => listServerData(account, 'simulation'))
    .toMatchObject([{ resultStatus: 'eligible' }]);

  await pressLastButton(page, 'Back');
  for (const name of [/^Droit romain/, /^Économie/]) {
    await pressLastButton(page, name);
    await page.getByRole('radio', { name: 'Passed' }).click();
    await pressLastButton(page, 'Back');
  }
  await expect
    .poll(async () => (await listServerData(account, 'verdict')).at(-1)?.status, { timeout: 30_000 })
    .toBe('eligible');
});

test('the server accepts every record of a new academic year', async ({ page, openApp }) => {
  const account = await openApp({
    path: '/new-year',
    records: toTypedEntities(createAtRiskRecords()),
    now: Date.parse('2027-09-20T10:00:00+02:00'),
  });
  await page.getByRole('switch', { name: 'Droit romain' }).click();
  await page.getByRole('button', { name: 'Save' }).click();

  await expect
    .poll(async () => (await listServerData(account, 'subject')).map(({ status }) => status).sort(), {
      timeout: 30_000,
    })
    .toEqual(['failed', 'failed', 'failed', 'passed', 'planned', 'planned', 'planned']);
});
