import { createYears } from '../fixtures/paths';
import { createProfile, createRefusal, toTypedEntities } from '../support/factories';
import { test } from './fixtures';

const NOW = '2026-09-22T10:00:00+02:00';

function createRecords(records) {
  const years = createYears([25, 15], { lastStartYear: 2025 });
  return toTypedEntities({ profile: [createProfile()], year: years, ...records });
}

test('Home asks about the enrolment', async ({ page, openApp, capture, t }) => {
  await openApp({ records: createRecords({}), now: NOW });
  await page.getByRole('button', { name: t('courses:rollover.refused') }).scrollIntoViewIfNeeded();
  await capture('home-enrolment-question');
});

test('Home leads with the time limit to appeal', async ({ page, openApp, capture, t }) => {
  const refusal = createRefusal({ decisionDate: '2026-09-21', timeLimitDays: 5 });
  await openApp({ records: createRecords({ refusal: [refusal] }), now: NOW });
  await page.getByRole('button', { name: t('recovery:plan.openRefusal') }).waitFor();
  await capture('home-refusal');
});
