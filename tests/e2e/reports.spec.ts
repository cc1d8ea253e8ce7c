import { randomUUID } from 'node:crypto';

import { createReportClient } from '../support/reports';
import { createAccount } from './support/accounts';
import { launchApp } from './support/device';
import { expect, test } from './support/fixtures';

test('a report written offline reaches a maintainer, whose answer appears live', async ({
  page,
  browser,
  viewport,
  openApp,
  stack,
  t,
}) => {
  const text = `Mon année 2025-2026 est comptée deux fois <b>${randomUUID()}</b>`;
  await openApp({ path: '/settings' });
  await page.getByRole('button', { name: t('settings:rows.report') }).click();
  await page.getByLabel(t('reports:form.text')).fill(text);
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: t('reports:screenshot.add') }).click();
  await (await fileChooser).setFiles('assets/icon.png');
  await expect(page.getByText(t('reports:screenshot.attached'))).toBeVisible();
  await page.context().setOffline(true);
  await page.getByRole('button', { name: t('reports:form.send'), exact: true }).click();
  await expect(page.getByText(t('reports:statuses.waiting'), { exact: true })).toBeVisible();
  await page.context().setOffline(false);
  await expect(page.getByText(t('reports:statuses.open'), { exact: true })).toBeVisible();

  const inboxPage = await browser.newPage({ viewport });
  const account = await createAccount(stack, { role: 'maintainer' });
  await launchApp(inboxPage, { stack, account, path: '/inbox' });
  await inboxPage.getByText(text).click();
  const image = inboxPage.getByLabel(t('reports:screenshot.attached')).locator('img');
  await expect(image).toHaveJSProperty('naturalWidth', 1024);
  await inboxPage.getByLabel(t('reports:review.answer')).fill('Corrigé, merci.');
  await inboxPage.getByRole('button', { name: t('reports:review.send') }).click();

  await expect(page.getByText('Corrigé, merci.')).toBeVisible();
  await inboxPage.close();
});

test('the inbox loads its next page on scrolling', async ({ page, openApp, stack }) => {
  const prefix = randomUUID();
  for (const authorIndex of [0, 1]) {
    const author = createReportClient({ apiUrl: stack.apiUrl, fetch }, (await createAccount(stack)).token);
    for (let index = 0; index < 12; index++)
      await author.submit({ text: `${prefix} ${authorIndex}.${index}` });
  }
  await openApp({ role: 'maintainer', path: '/inbox' });
  await page.getByText(`${prefix} 1.11`).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(page.getByText(`${prefix} 0.0`)).toBeVisible({ timeout: 500 });
  }).toPass();
});
