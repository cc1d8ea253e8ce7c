import { createAccount } from '../e2e/support/accounts';
import { createStudentRecords, listStoredVerdicts, publishBlockOneMilestone } from '../e2e/support/rules';
import { CHANGE_NOTE } from '../fixtures/rules';
import { expect, test as base } from './fixtures';

const test = base.extend({
  press: ({ page, t }, provide) =>
    provide((key, values) =>
      page
        .getByRole('button', { name: t(key, values) })
        .first()
        .click(),
    ),
  openRow: ({ page }, provide) =>
    provide((text) =>
      page
        .getByRole('button')
        .filter({ has: page.getByText(text, { exact: true }) })
        .first()
        .click(),
    ),
});

test('sections and forms', async ({ page, openApp, capture, press, openRow, t }) => {
  test.slow();
  await openApp({ role: 'maintainer', path: '/rules' });
  await expect(page.getByText(t('admin:home.noDraftTitle'))).toBeVisible();
  await capture('admin-home');

  for (const section of [
    'milestones',
    'situationAdjustments',
    'parameters',
    'exemptions',
    'aidQuestions',
    'deadlines',
    'sources',
  ]) {
    await openRow(t(`admin:sections.${section}.title`));
    await capture(`admin-${section}`);
    await page.getByRole('button').nth(1).click();
    await capture(`admin-${section}-form`);
    await press('actions.close');
    await press('actions.back');
  }

  await openRow(t('admin:sections.aidEntries.title'));
  await press('admin:lists.aidEntries.add');
  await press('admin:lists.sourceIds.add');
  await capture('admin-option-sheet');
  await page.getByRole('dialog').getByRole('radio').first().click();
  await press('admin:form.save');
  await capture('admin-form-errors');
});

test.describe(() => {
  test.use({ hasOwnStack: true });

  test('review, publication and history', async ({ page, stack, openApp, capture, press, openRow, t }) => {
    test.slow();
    const colleague = await createAccount(stack, { role: 'maintainer' });
    for (const credits of [30, 46, 50, 60])
      await createAccount(stack, { records: createStudentRecords(credits) });
    await createAccount(stack, { records: createStudentRecords(48, { hasExamsRemaining: true }) });
    await openApp({ role: 'maintainer', path: '/rules' });

    await openRow(t('admin:sections.milestones.title'));
    await openRow(t('admin:milestoneTitles.block_one', { count: 60 }));
    await page.getByLabel(t('admin:fields.minCumulativeCredits')).fill('45');
    await press('admin:form.save');
    await openRow(t('admin:milestoneTitles.total', { count: 30 }));
    await press('admin:form.delete');
    await capture('admin-delete');
    await page.getByRole('button', { name: t('actions.delete'), exact: true }).click();
    await press('actions.back');
    await capture('admin-home-draft');

    await page.route('**/rulesets/previews', (route) => route.abort(), { times: 1 });
    await press('admin:home.review');
    await capture('admin-review-offline');
    await press('actions.retry');
    await expect(page.getByText(t('admin:review.issueCount', { count: 1 }))).toBeVisible();
    await capture('admin-review-invalid');

    const progress = {
      id: 'preview',
      isFinished: false,
      totalCount: 42_000,
      processedCount: 17_000,
      transitions: [],
    };
    await page.route('**/rulesets/previews/*', (route) =>
      route.fulfill({ json: progress, headers: { 'Access-Control-Allow-Origin': '*' } }),
    );
    await press('admin:review.revert', { title: t('admin:milestoneTitles.total', { count: 30 }) });
    await expect(
      page.getByText(t('admin:impact.progress', { processedCount: 17_000, count: 42_000 })),
    ).toBeVisible();
    await capture('admin-review-counting');
    await page.unrouteAll();
    await expect(page.getByText(t('admin:impact.explanation'))).toBeVisible();
    await page.clock.fastForward(10_000);
    await capture('admin-review');

    await publishBlockOneMilestone(
      colleague,
      { minCumulativeCredits: 55 },
      { fr: 'La balise du bloc 1 passe à 55 crédits.', en: 'The block 1 milestone goes to 55 credits.' },
    );
    await expect(page.getByText(t('admin:rebase.conflict'))).toBeVisible();
    await expect(page.getByText(t('admin:impact.explanation'))).toBeVisible();
    await capture('admin-review-rebased');

    await press('admin:publish.title', { version: 3 });
    for (const language of ['fr', 'en']) {
      await page
        .getByLabel(t(`admin:form.inLanguage.${language}`, { label: t('admin:fields.changeNote') }))
        .fill(CHANGE_NOTE[language]);
    }
    await capture('admin-publish');
    await press('admin:publish.confirm');
    await openRow(t('admin:history.title'));
    await page.clock.fastForward(10_000);
    await capture('admin-history');
  });

  test('announcement and verdict history', async ({ page, stack, openApp, capture, press, t }) => {
    const maintainer = await createAccount(stack, { role: 'maintainer' });
    const student = await openApp({ records: createStudentRecords(50), now: Date.now() });
    await expect(page.getByText(t('verdict:status.not_eligible'), { exact: true })).toBeVisible();
    await expect.poll(() => listStoredVerdicts(student)).toHaveLength(1);

    await publishBlockOneMilestone(maintainer, { minCumulativeCredits: 45 });
    await expect(page.getByText(t('admin:announcement.statusTitle'))).toBeVisible();
    await capture('admin-announcement');

    await press('admin:announcement.explain');
    await page.getByText(t('admin:verdictHistory.newRules', { note: '' }).trim()).scrollIntoViewIfNeeded();
    await capture('admin-verdict-history');
  });
});
