import { fillField, pressButton, signUp } from './support/actions';
import { expect, test } from './support/fixtures';

test('a new student signs in, enters a path and reads a cited verdict', async ({ page, stack, openApp }) => {
  await openApp({ isSignedIn: false });
  await signUp(page, stack);

  await pressButton(page, 'Add your first year');
  await pressButton(page, 'Decrease: Academic year');
  await fillField(page, 'Programme', 'Droit');
  await fillField(page, 'Credits earned', '38');
  await pressButton(page, 'Continue with 2026-2027');
  await expect(page.getByText('2026-2027', { exact: true })).toBeVisible();
  await fillField(page, 'Credits enrolled', '44');
  await fillField(page, 'Credits earned', '0');
  await pressButton(page, 'Save');
  await pressButton(page, 'See my verdict');
  await page.getByRole('radio', { name: 'Belgian or EU' }).click();
  await pressButton(page, 'Save');

  await expect(page.getByText('At risk', { exact: true })).toBeVisible();
  await expect(page.getByText('You still need 22 block 1 credits by the end of 2026-2027.')).toBeVisible();
  await expect(page.getByRole('link', { name: 'Art. 5, § 2, al. 1er, 2' })).toBeVisible();

  await page.route(`${stack.apiUrl}/**`, (route) => route.abort());
  await page.reload();
  await pressButton(page, 'Why?');
  await expect(page.getByText('2 enrolments count in this cycle.')).toBeVisible();
});

test('path setup can be skipped, and does not open again', async ({ page, stack, openApp }) => {
  await openApp({ isSignedIn: false });
  await signUp(page, stack);

  await pressButton(page, 'Skip');
  await expect(page.getByText('Incomplete', { exact: true })).toBeVisible();
  await page.reload();
  await expect(page.getByText('Incomplete', { exact: true })).toBeVisible();
});
