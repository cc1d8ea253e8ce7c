import { createEmail } from './accounts';
import { expect } from './fixtures';

export const pressButton = (page, name) => page.getByRole('button', { name, exact: true }).click();
export const pressLastButton = (page, name) => page.getByRole('button', { name }).last().click();
export const fillField = (page, name, text) => page.getByRole('textbox', { name, exact: true }).fill(text);

export async function signUp(page, stack) {
  const email = createEmail();
  await pressButton(page, 'Continue');
  await pressButton(page, 'Continue');
  await pressButton(page, 'I understand');
  await page.getByLabel('E-mail address').fill(email);
  await pressButton(page, 'Send my code');
  await page.getByLabel('6-digit code').fill(await stack.waitForCode(email));
  await expect(page.getByText('It all starts with your path')).toBeVisible();
}
