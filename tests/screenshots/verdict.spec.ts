import { createAtRiskYears, createTwoCycleYears, createYears } from '../fixtures/paths';
import { createProfile, toTypedEntities } from '../support/factories';
import { expect, test } from './fixtures';

const MASTER = {
  cycle: 'master',
  programmeCredits: 120,
  programme: 'Sciences de la population et du développement',
  bridgingCreditsRequired: 45,
  situations: ['passerelle'],
};
const COMPLEX_YEARS = [
  { creditsEarned: 12, programme: 'Médecine' },
  { creditsEarned: 30, programme: 'Geneeskunde', situations: ['abroad'] },
  null,
  null,
  null,
  null,
  {
    creditsEarned: 14,
    creditsEnrolled: 30,
    programme: 'Soins infirmiers',
    programmeCredits: 240,
    situations: ['allegement', 'cc80_2026'],
  },
  {
    creditsEarned: 10,
    creditsEnrolled: 46,
    programme: 'Soins infirmiers',
    programmeCredits: 240,
    hasExamsRemaining: true,
  },
];

const SCENARIOS = {
  'at-risk': { years: createAtRiskYears(), hasExplanation: true },
  eligible: {
    years: createYears([{ creditsEarned: 40 }]),
    profile: { nationalityStatus: null, hasAnsweredEligibilityQuestions: false },
  },
  'not-eligible': { years: createYears([20, { creditsEarned: 15, creditsEnrolled: 40 }]) },
  jury: { years: createYears([20, { creditsEarned: 32, creditsEnrolled: 40 }]) },
  master: {
    years: createYears(
      [{ creditsEarned: 35, bridgingCreditsEarned: 30 }, { hasExamsRemaining: true }],
      MASTER,
    ),
  },
  complex: { years: createYears(COMPLEX_YEARS), hasExplanation: true },
  'two-cycles': { years: createTwoCycleYears(), hasExplanation: true },
  agregation: {
    years: createYears([{ creditsEarned: 20, creditsEnrolled: 30 }], {
      cycle: 'agregation',
      programmeCredits: 30,
    }),
  },
  nationality: { years: createYears([60]), profile: { nationalityStatus: 'non_eu' } },
  'current-year-missing': { years: createYears([25, null, null]) },
  'unconfirmed-results': { years: createYears([38, { creditsEnrolled: 44, hasExamsRemaining: true }, null]) },
  'programme-changed': {
    years: createYears([10, 20, { programme: 'Psychologie', creditsEarned: 15, hasExamsRemaining: true }]),
  },
  'missing-field': { years: createYears([45, 25]) },
  empty: { years: [] },
};

for (const [name, { years, profile, hasExplanation }] of Object.entries(SCENARIOS)) {
  test(`Home: ${name}`, async ({ page, openApp, capture, t }) => {
    await openApp({ records: toTypedEntities({ profile: [createProfile(profile)], year: years }) });
    await expect(page.getByText(t('verdict:home.title'))).toBeVisible();
    await capture(`home-${name}`);
    if (!hasExplanation) return;
    await page.getByRole('button', { name: t('verdict:home.why'), exact: true }).click();
    await capture(`why-${name}`);
  });
}
