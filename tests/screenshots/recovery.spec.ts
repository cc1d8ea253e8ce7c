import { composeLetter } from '@/domain/recovery/letter/composeLetter';

import ruleSet from '../../server/rulesets/2026-2027.json';
import { pressLastButton } from '../e2e/support/actions';
import { createAtRiskYears, createYears } from '../fixtures/paths';
import { createStudentRecord, LETTER_FIELDS } from '../fixtures/recovery';
import { createLetter, createProfile, createRefusal, toTypedEntities } from '../support/factories';
import { test } from './fixtures';

function goBack(page, t) {
  return page
    .getByRole('button', { name: t('actions.back'), exact: true })
    .last()
    .click();
}

function createRecords(records) {
  return toTypedEntities({ profile: [createProfile()], year: createAtRiskYears(), ...records });
}

test('plan, exemptions and contacts', async ({ page, openApp, capture, t, language }) => {
  await openApp({ records: createRecords({}), path: '/plan' });
  await page.getByText(t('recovery:plan.nextStep')).waitFor();
  await capture('recovery-plan');
  await pressLastButton(page, t('recovery:exemptions.title'));
  await capture('recovery-exemptions');
  const derogation = ruleSet.exemptions.find(({ code }) => code === 'derogation');
  await pressLastButton(page, derogation.title[language]);
  await page.getByRole('checkbox').first().click();
  await page.getByText(derogation.title[language]).last().scrollIntoViewIfNeeded();
  await capture('recovery-exemption');
  await goBack(page, t);
  await goBack(page, t);
  await pressLastButton(page, t('recovery:contacts.title'));
  await capture('recovery-contacts');
  await goBack(page, t);
  await pressLastButton(page, t('recovery:record.title'));
  await capture('recovery-record');
});

test('aid', async ({ page, openApp, capture, t, language }) => {
  await openApp({ records: createRecords({}), path: '/plan/aid' });
  await page.getByText(t('recovery:aid.answer')).waitFor();
  await capture('recovery-aid-unanswered');
  await pressLastButton(page, t('recovery:aid.answer'));
  for (const [questionIndex, optionIndex] of [
    [7, 0],
    [6, 1],
    [3, 0],
    [1, 0],
    [0, 2],
  ]) {
    const group = page.getByRole('radiogroup', { name: ruleSet.aidQuestions[questionIndex].title[language] });
    await group.getByRole('radio').nth(optionIndex).click();
  }
  await capture('recovery-aid-questions');
  await pressLastButton(page, t('actions.close'));
  await capture('recovery-aid');
  await pressLastButton(
    page,
    ruleSet.aidEntries.find(({ code }) => code === 'family_allowance_wallonia').title[language],
  );
  await capture('recovery-aid-entry');
});

test('letters', async ({ page, openApp, capture, t }) => {
  const year = createYears([38, { creditsEarned: 10, blockOneCreditsEarned: 10 }]);
  const body = composeLetter('derogation', { ...createStudentRecord(year), fields: LETTER_FIELDS });
  await openApp({
    records: createRecords({ year, letter: [createLetter({ fields: LETTER_FIELDS, body })] }),
    path: '/plan/letters',
  });
  await page.getByText(t('recovery:letters.drafts')).waitFor();
  await capture('recovery-letters');
  await pressLastButton(page, LETTER_FIELDS.institution);
  await capture('recovery-letter');
  await pressLastButton(page, t('recovery:letters.actions.editText'));
  await capture('recovery-letter-text');
  await page.getByRole('textbox').fill(`${body}\n2. Lettre de soutien`);
  await pressLastButton(page, t('actions.done'));
  await pressLastButton(page, t('recovery:letters.actions.editAnswers'));
  await page
    .getByRole('textbox', { name: t('recovery:letters.fields.senderName.label') })
    .fill('Inès Delvaux-Martin');
  for (const step of ['sender', 'request', 'circumstances', 'plan']) {
    await capture(`recovery-letter-step-${step}`);
    await pressLastButton(page, t('actions.continue'));
  }
  await capture('recovery-letter-step-annexes');
  await pressLastButton(page, t('recovery:letters.showLetter'));
  await capture('recovery-letter-rewrite');
});

test('refusal stages', async ({ page, openApp, capture, t }) => {
  const waiting = { decisionDate: '2026-11-02', appealSentDate: '2026-11-05' };
  const refusalsByStage = {
    due: createRefusal({ timeLimitDays: 5 }),
    'unknown-limit': createRefusal({ kind: 'appeal_rejected', timeLimitDays: null }),
    overdue: createRefusal({ kind: 'exam_irregularity', decisionDate: '2027-01-04', timeLimitDays: null }),
    'formal-notice': createRefusal(waiting),
    'deemed-accepted': createRefusal({ ...waiting, formalNoticeSentDate: '2026-12-10' }),
    waiting: createRefusal({ decisionDate: '2026-12-20', appealSentDate: '2026-12-22' }),
    rejected: createRefusal({ ...waiting, outcome: 'rejected' }),
  };
  await openApp({ records: createRecords({ refusal: Object.values(refusalsByStage) }), path: '/plan' });
  await page.getByRole('button', { name: t('recovery:plan.openRefusal') }).waitFor();
  await capture('recovery-plan-refusal');
  await pressLastButton(page, t('recovery:plan.refusalTitle'));
  await capture('recovery-refusals');
  const rows = page.getByRole('button', { name: t('recovery:refusals.decidedOn', { date: '' }) });
  for (const [index, stage] of Object.keys(refusalsByStage).entries()) {
    await rows.nth(index).click();
    await capture(`recovery-refusal-${stage}`);
    await goBack(page, t);
  }
  await rows.first().click();
  await pressLastButton(page, t('recovery:refusals.actions.appealSent'));
  await capture('recovery-refusal-progress');
  await pressLastButton(page, t('actions.close'));
  await pressLastButton(page, t('recovery:refusals.actions.writeAppeal'));
  await pressLastButton(page, t('actions.continue'));
  await capture('recovery-letter-step-challenge');
  for (let stepIndex = 1; stepIndex < 4; stepIndex += 1) await pressLastButton(page, t('actions.continue'));
  await pressLastButton(page, t('recovery:letters.showLetter'));
  await capture('recovery-letter-placeholders');
});

test('empty states', async ({ page, openApp, capture, t }) => {
  await openApp({ path: '/plan/letters/deleted' });
  await page.getByText(t('recovery:missing.title')).waitFor();
  await capture('recovery-missing');
  await pressLastButton(page, t('recovery:missing.action'));
  await capture('recovery-plan-empty');
  for (const [name, key] of [
    ['letters', 'plan.letterTitle'],
    ['record', 'record.title'],
  ]) {
    await pressLastButton(page, t(`recovery:${key}`));
    await capture(`recovery-${name}-empty`);
    await goBack(page, t);
  }
  await pressLastButton(page, t('recovery:plan.refusalTitle'));
  await pressLastButton(page, t('actions.save'));
  await capture('recovery-refusal-form-errors');
});

test('no refusal', async ({ page, openApp, capture, t }) => {
  await openApp({ path: '/plan/refusals' });
  await page.getByText(t('recovery:refusals.empty.title')).waitFor();
  await capture('recovery-refusals-empty');
});
