import { createEmail } from '../e2e/support/accounts';
import { expect, test } from './fixtures';

test('onboarding and sign-in', async ({ page, stack, openApp, capture, t }) => {
  const press = (key) => page.getByRole('button', { name: t(key) }).click();
  await openApp({ isSignedIn: false });
  await expect(page.getByText(t('auth:onboarding.milestone.title'))).toBeVisible();
  await capture('auth-onboarding-1');
  await press('actions.continue');
  await capture('auth-onboarding-2');
  await press('actions.continue');
  await capture('auth-onboarding-3');
  await press('auth:onboarding.accept');
  await capture('auth-email');

  const email = createEmail();
  await page.getByLabel(t('auth:email.label')).fill(email);
  await page.route('**/auth/code', (route) => route.abort(), { times: 1 });
  await press('auth:email.submit');
  await expect(page.getByText(t('auth:failures.unreachable'))).toBeVisible();
  await capture('auth-email-unreachable');
  await press('auth:retry');

  const codeInput = page.getByLabel(t('auth:code.label'));
  await codeInput.fill('123');
  await capture('auth-code');
  await codeInput.fill((await stack.waitForCode(email)) === '123456' ? '654321' : '123456');
  await expect(page.getByText(t('auth:failures.wrongCode'))).toBeVisible();
  await capture('auth-code-wrong');
});
