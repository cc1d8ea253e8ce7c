import { readFile } from 'node:fs/promises';

import { fillField, pressButton, signUp } from './support/actions';
import { expect, test } from './support/fixtures';

const getHeading = (page, name) => page.getByRole('heading', { name });

async function enterPath(page, firstProgramme) {
  await pressButton(page, 'Add your first year');
  await pressButton(page, 'Decrease: Academic year');
  await pressButton(page, 'Decrease: Academic year');
  await fillField(page, 'Programme', firstProgramme);
  await fillField(page, 'Credits earned', '25');
  await pressButton(page, 'Continue with 2025-2026');
  await expect(page.getByText('2025-2026', { exact: true })).toBeVisible();
  await fillField(page, 'Programme', 'Droit');
  await fillField(page, 'Credits earned', '15');
  await pressButton(page, 'Save');
  await pressButton(page, 'See my verdict');
  await page.getByRole('radio', { name: 'Belgian or EU' }).click();
  await pressButton(page, 'Save');
}

async function exportHtml(page) {
  const download = page.waitForEvent('download');
  await pressButton(page, 'Export as PDF');
  return readFile(await (await download).path(), 'utf8');
}

async function openHomeOn(page, instant) {
  await page.clock.setSystemTime(new Date(instant));
  await page.goto(process.env.PREVIEW_URL);
}

for (const { firstProgramme, status, isContested } of [
  { firstProgramme: 'Droit', status: 'Not eligible', isContested: false },
  { firstProgramme: 'Médecine', status: 'Eligible', isContested: true },
]) {
  test(`a refused student whose verdict is ${status} goes from sign-up to a deemed acceptance`, async ({
    page,
    stack,
    openApp,
  }) => {
    await openApp({ isSignedIn: false, now: '2026-09-22T10:00:00+02:00' });
    await signUp(page, stack);
    await enterPath(page, firstProgramme);
    await expect(page.getByText(status, { exact: true })).toBeVisible();

    await pressButton(page, 'My enrolment was refused');
    await fillField(page, 'Date of the decision', '22/09/2026');
    await fillField(page, 'Stated time limit, in days', '5');
    await pressButton(page, 'Save');
    await expect(getHeading(page, 'Act by Sunday 27 September')).toBeVisible();

    await pressButton(page, 'Write my appeal');
    await fillField(page, 'First and last name', 'Inès Delvaux');
    for (let stepIndex = 0; stepIndex < 4; stepIndex += 1) await pressButton(page, 'Continue');
    await pressButton(page, 'See my letter');
    expect((await exportHtml(page)).includes('Je conteste formellement')).toBe(isContested);
    await pressButton(page, 'Back');
    await pressButton(page, 'I have sent my appeal');
    await pressButton(page, 'Save');
    await pressButton(page, 'Back');

    await page.getByRole('button', { name: /Refusals, letters/ }).click();
    await page.getByRole('button', { name: /PDF/ }).click();
    expect(await exportHtml(page)).toContain('Estimate for enrolment in 2026-2027');

    await openHomeOn(page, '2026-10-23T10:00:00+02:00');
    await expect(getHeading(page, 'Send a formal notice')).toBeInViewport();
    await pressButton(page, 'See what to do');
    await pressButton(page, 'I have sent the formal notice');
    await pressButton(page, 'Save');
    await expect(getHeading(page, /Saturday 7\sNovember/)).toBeVisible();

    await openHomeOn(page, '2026-11-08T10:00:00+01:00');
    await expect(getHeading(page, 'Silence counts as consent')).toBeInViewport();
  });
}
