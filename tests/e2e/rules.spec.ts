import { CHANGE_NOTE, findBlockOneMilestone } from '../fixtures/rules';
import { createAccount } from './support/accounts';
import { expect, test } from './support/fixtures';
import { launchApp } from './support/device';
import { createStudentRecords, listStoredVerdicts, publishBlockOneMilestone } from './support/rules';

test.use({ hasOwnStack: true });

function pressButton(page, name) {
  return page.getByRole('button', { name }).first().click();
}

async function lowerBlockOneMilestone(page) {
  await pressButton(page, /^Milestones/);
  await pressButton(page, /^60 block 1 credits/);
  await page.getByLabel('Credits required').fill('45');
  await pressButton(page, 'Save to the draft');
  await pressButton(page, 'Back');
}

async function publishDraft(page, version) {
  await pressButton(page, `Publish version ${version}`);
  await page.getByLabel('What changes, in French').fill(CHANGE_NOTE.fr);
  await page.getByLabel('What changes, in English').fill(CHANGE_NOTE.en);
  await pressButton(page, 'Publish now');
  await expect(page.getByText(`Version ${version} is published.`)).toBeVisible();
}

test('a published threshold is announced in an open app, and the stored verdict agrees', async ({
  page,
  browser,
  stack,
  openApp,
}) => {
  const student = await createAccount(stack, { records: createStudentRecords(50) });
  const studentPage = await browser.newPage();
  await launchApp(studentPage, { stack, account: student, now: Date.now() });
  await expect(studentPage.getByText('Not eligible', { exact: true })).toBeVisible();
  await expect.poll(() => listStoredVerdicts(student)).toHaveLength(1);

  await openApp({ role: 'maintainer', path: '/rules' });
  await lowerBlockOneMilestone(page);
  await pressButton(page, 'Review and publish');
  await expect(page.getByLabel('From Not eligible to Eligible')).toBeVisible();
  await publishDraft(page, 2);

  await expect(studentPage.getByText('Your verdict has changed')).toBeVisible();
  await expect(studentPage.getByLabel(/^Before: Not eligible/)).toContainText(/50.*60 required/);
  await expect(studentPage.getByLabel(/^Now: Eligible/)).toContainText(/50.*45 required/);
  await expect(studentPage.getByText(CHANGE_NOTE.en)).toBeVisible();
  await expect
    .poll(() => listStoredVerdicts(student))
    .toMatchObject([
      { ruleSetVersion: 1, status: 'not_eligible', creditsCounted: 50, creditsRequired: 60 },
      { ruleSetVersion: 2, status: 'eligible', creditsCounted: 50, creditsRequired: 45 },
    ]);
  await expect
    .poll(() => stack.listMails(student.email).filter((mail) => mail.includes('new rules')))
    .toHaveLength(1);

  await pressButton(studentPage, 'See the calculation');
  await expect(studentPage.getByText(`New rules: ${CHANGE_NOTE.en}`)).toBeVisible();
  await studentPage.close();
});

test('a deleted source blocks publication until the field that cites it is corrected', async ({
  page,
  openApp,
}) => {
  await openApp({ role: 'maintainer', path: '/rules/entry/sources?entryKey=student_job_act' });
  await pressButton(page, 'Delete this entry');
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await pressButton(page, 'Settings');
  await pressButton(page, /^Rules admin/);
  await pressButton(page, 'Review and publish');
  await expect(page.getByRole('button', { name: 'Publish version 2' })).toBeDisabled();

  await pressButton(page, /Sources: This source no longer exists/);
  await expect(page.getByRole('alert').filter({ hasText: 'This source no longer exists' })).toBeVisible();
  await pressButton(page, 'Remove: Deleted entry');
  await pressButton(page, 'Cite a source');
  await page.getByRole('dialog').getByRole('radio').first().click();
  await pressButton(page, 'Save to the draft');

  await expect(page.getByText('The draft is consistent')).toBeVisible();
});

test('a stale draft is published with the changes of both maintainers', async ({ page, stack, openApp }) => {
  const colleague = await createAccount(stack, { role: 'maintainer' });
  await openApp({ role: 'maintainer', path: '/rules' });
  await lowerBlockOneMilestone(page);
  await pressButton(page, 'Review and publish');

  await publishBlockOneMilestone(colleague, { afterEnrolments: 3 });
  await expect(page.getByText('Version 2 was published meanwhile').last()).toBeVisible();
  await publishDraft(page, 3);

  const active = await colleague.request('/rulesets/active');
  expect(findBlockOneMilestone(active)).toMatchObject({ afterEnrolments: 3, minCumulativeCredits: 45 });
});
