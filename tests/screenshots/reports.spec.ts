import { createAccount } from '../e2e/support/accounts';
import { pressButton } from '../e2e/support/actions';
import { createReportClient } from '../support/reports';
import { expect, test } from './fixtures';

const ERROR_TEXT =
  'Mon année 2024-2025 en promotion sociale est comptée comme une inscription, alors que mon secrétariat dit le contraire. J’avais 40 crédits.';
const QUESTION_TEXT = 'Un allègement en janvier reporte-t-il aussi la balise du bloc 1 ?';
const ANSWER_TEXT = 'Merci ! Coche « promotion sociale » dans cette année : elle ne sera plus comptée.';

// The inbox lists every account's reports.
test.use({ hasOwnStack: true });

const connectAs = (stack, account) => createReportClient({ apiUrl: stack.apiUrl, fetch }, account.token);

test("a student's reports", async ({ page, openApp, stack, capture, t }) => {
  const student = connectAs(stack, await openApp({ path: '/reports' }));
  await expect(page.getByText(t('reports:own.emptyTitle'))).toBeVisible();
  await capture('reports-own-empty');
  const buffer = await page.screenshot();

  await pressButton(page, t('reports:own.write'));
  await capture('reports-form-empty');
  await pressButton(page, t('reports:form.send'));
  await capture('reports-form-error');
  await page.getByLabel(t('reports:form.text')).fill(ERROR_TEXT);
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, t('reports:screenshot.add'));
  await (await fileChooser).setFiles({ name: 'screen.png', mimeType: 'image/png', buffer });
  await capture('reports-form-filled');

  await page.route(`${stack.apiUrl}/reports`, (route) =>
    route.fulfill({ status: 413, headers: { 'Access-Control-Allow-Origin': '*' } }),
  );
  await pressButton(page, t('reports:form.send'));
  await expect(page.getByText(t('reports:own.refused'))).toBeVisible();
  await capture('reports-own-refused');
  await page.unrouteAll();
  await pressButton(page, t('reports:own.retryAsText'));
  await expect(page.getByText(t('reports:statuses.open'), { exact: true })).toBeVisible();

  const maintainer = connectAs(stack, await createAccount(stack, { role: 'maintainer' }));
  const [report] = await student.listOwn();
  await maintainer.close(await student.submit({ text: 'Le lien vers le décret ne s’ouvre pas.' }));
  await maintainer.answer(report, ANSWER_TEXT);
  await expect(page.getByText(ANSWER_TEXT)).toBeVisible();
  await capture('reports-own-answered');

  await page.context().setOffline(true);
  await pressButton(page, t('reports:own.write'));
  await page.getByRole('radio', { name: t('reports:form.kinds.question') }).click();
  await page.getByLabel(t('reports:form.text')).fill(QUESTION_TEXT);
  await pressButton(page, t('reports:form.send'));
  await capture('reports-own-waiting');
});

test('the inbox', async ({ page, openApp, stack, capture, t }) => {
  await openApp({ role: 'maintainer', path: '/inbox' });
  await expect(page.getByText(t('reports:inbox.empty.open.title'))).toBeVisible();
  await capture('reports-inbox-empty');

  const student = connectAs(stack, await createAccount(stack));
  const screenshot = new Blob([await page.screenshot()]);
  await student.submit({ text: `${ERROR_TEXT} ${ERROR_TEXT}`, screen: 'Settings' });
  await student.submit({ kind: 'question', text: QUESTION_TEXT, screen: 'Home' });
  await student.submit({ text: ERROR_TEXT, screenshot });
  const tile = page.getByRole('button').filter({ hasText: t('reports:origins.Explanation') });
  await expect(tile).toBeVisible();
  await capture('reports-inbox');

  await tile.click();
  await page.getByLabel(t('reports:review.answer')).fill(ANSWER_TEXT);
  await capture('reports-review');
  await pressButton(page, t('reports:review.send'));
  await expect(page.getByText(ERROR_TEXT, { exact: true })).toHaveCount(0);

  await page.context().setOffline(true);
  await page.getByRole('tab', { name: t('reports:inbox.tabs.closed') }).click();
  await capture('reports-inbox-failure');
  await page.getByRole('tab', { name: t('reports:inbox.tabs.open') }).click();
  await capture('reports-inbox-offline');
});
