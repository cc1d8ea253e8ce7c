import { readFile } from 'node:fs/promises';

import { extractText, getDocumentProxy } from 'unpdf';

import { renderLetterHtml } from '@/domain/recovery/documents/letterHtml';
import { composeLetter } from '@/domain/recovery/letter/composeLetter';
import { mayExceedTwoPages } from '@/domain/recovery/letter/layout';

import { createYears } from '../fixtures/paths';
import { createStudentRecord, createTenYears, createYearSubjects, LETTER_FIELDS } from '../fixtures/recovery';
import { createProfile, toTypedEntities } from '../support/factories';
import { expect, test } from './support/fixtures';

const A4_POINTS = [595, 842];

async function printPdf(context, html) {
  const page = await context.newPage();
  await page.setContent(html);
  const bytes = await page.pdf({ preferCSSPageSize: true, path: test.info().outputPath('document.pdf') });
  await page.close();
  const document = await getDocumentProxy(new Uint8Array(bytes));
  const { width, height } = (await document.getPage(1)).getViewport({ scale: 1 });
  const pageTexts = (await extractText(document)).text.map((text) => text.replace(/\s+/g, ' '));
  return { size: [Math.round(width), Math.round(height)], pageTexts, text: pageTexts.join(' ') };
}

/** The browser preview downloads the HTML that a phone passes to expo-print. */
async function exportPdf(page) {
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Export as PDF' }).click();
  return printPdf(page.context(), await readFile(await (await download).path(), 'utf8'));
}

test('the record prints to an A4 PDF with the years, credits, verdict, citations and disclaimer', async ({
  page,
  openApp,
}) => {
  const year = createYears([38], { programme: 'Arts <b> & "design"' });
  await openApp({ records: toTypedEntities({ profile: [createProfile()], year }), path: '/plan/record' });
  await page.getByRole('textbox', { name: 'First and last name' }).fill(`Zoé O'Neil <zoe> &amp;`);

  const { size, pageTexts, text } = await exportPdf(page);

  expect(size).toEqual(A4_POINTS);
  expect(pageTexts).toHaveLength(1);
  expect(text).toContain(`Zoé O'Neil <zoe> &amp;`);
  expect(text).toMatch(/2026-2027 Arts <b> & "design" .*? 60 38 – 38/);
  expect(text).toContain('Estimate for enrolment in 2027-2028 Eligible');
  expect(text).toContain('art. 5, § 2, al. 1er, 1 [1]');
  expect(text).toContain('Funding decree of 11 April 2014');
  expect(text).toContain('The institution alone decides on funding eligibility.');
});

test('a ten-year record keeps every year, and starts each later page with a heading', async ({
  page,
  openApp,
}) => {
  const year = createTenYears();
  const subject = year
    .slice(-3)
    .flatMap(createYearSubjects)
    .map((entry) => ({ ...entry, curriculumBlock: 'after_block_1' }));
  await openApp({
    records: toTypedEntities({ profile: [createProfile()], year, subject }),
    path: '/plan/record',
  });
  await page.getByRole('radio', { name: 'Français' }).click();

  const { pageTexts, text } = await exportPdf(page);

  for (const { label, programme } of year) expect(text).toContain(`${label} ${programme}`);
  expect(pageTexts.length).toBeGreaterThan(1);
  for (const pageText of pageTexts.slice(1))
    expect(pageText).toMatch(/^(\d \/ \d )?(Décompte|Balises|Points|Sources|Unités)/);
});

test('a letter typed in the form reaches the server and prints', async ({ page, openApp }) => {
  const account = await openApp({
    records: toTypedEntities({ year: createYears([10, 10, 10]) }),
    path: '/plan',
  });
  await page.getByRole('button', { name: 'Prepare my request' }).click();
  await page.getByRole('button', { name: 'Write the letter' }).click();
  await page.getByRole('textbox', { name: 'First and last name' }).pressSequentially('Inès <Delvaux> & fils');
  for (let stepIndex = 0; stepIndex < 4; stepIndex += 1)
    await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('button', { name: 'See my letter' }).click();

  const { text } = await exportPdf(page);

  expect(text).toContain('Inès <Delvaux> & fils');
  expect(text).toContain('Je sollicite, à titre dérogatoire');
  await expect
    .poll(async () =>
      (await account.request('/sync?since=0')).changes.filter(({ type }) => type === 'letter'),
    )
    .toMatchObject([{ data: { kind: 'derogation', fields: { senderName: 'Inès <Delvaux> & fils' } } }]);
});

test('the longest letter without a length warning fits two pages', async ({ context }) => {
  const fields = { ...LETTER_FIELDS, programme: 'Sciences du travail', contestsStatus: 'yes' };
  let body = composeLetter('internal_appeal', { ...createStudentRecord(createTenYears()), fields });
  const extendBody = () =>
    body.replace(LETTER_FIELDS.plan, `${LETTER_FIELDS.plan} ${LETTER_FIELDS['work.details']}`);
  expect(mayExceedTwoPages(body)).toBe(false);
  while (!mayExceedTwoPages(extendBody())) body = extendBody();

  const { pageTexts } = await printPdf(context, renderLetterHtml('Recours interne', body));

  expect(pageTexts).toHaveLength(2);
});

test('a refusal entered on the phone is stored on the server', async ({ page, openApp }) => {
  const account = await openApp({ path: '/plan/refusals' });
  await page.getByRole('button', { name: 'Add a refusal' }).click();
  await page.getByRole('radio', { name: 'Enrolment, dérogation or reorientation refused' }).click();
  await page.getByRole('textbox', { name: 'Date of the decision' }).fill('8 janv');
  await page.getByRole('textbox', { name: 'Stated time limit, in days' }).fill('5');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('heading', { name: 'Act by Wednesday 13 January' })).toBeVisible();
  await expect
    .poll(async () =>
      (await account.request('/sync?since=0')).changes.filter(({ type }) => type === 'refusal'),
    )
    .toMatchObject([{ data: { kind: 'enrolment_refused', decisionDate: '2027-01-08', timeLimitDays: 5 } }]);
});
