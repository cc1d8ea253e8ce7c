import { createAtRiskYears, createYears } from '../../fixtures/paths';
import { computeFor, editRule, MASTER } from './support';

/** `total` credits spread over `enrolmentCount` years, none wholly passed, with block 1 and bridging first. */
function createSpreadYears(enrolmentCount, total, fields) {
  const baseCredits = Math.floor(total / enrolmentCount);
  const entries = Array.from({ length: enrolmentCount }, (_, index) => {
    const creditsEarned = baseCredits + (index === 0 ? total % enrolmentCount : 0);
    return {
      creditsEarned,
      creditsEnrolled: creditsEarned + 5,
      blockOneCreditsEarned: creditsEarned,
      bridgingCreditsEarned: creditsEarned,
    };
  });
  // Late enough for the longest path to avoid the neutralised year.
  return createYears(entries, { ...fields, lastStartYear: 2027 });
}

// Copied from art. 5 and art. 2, not from the rule set: cycle, size, bridging, enrolments, credits.
const THRESHOLDS = [
  ['bachelor', 180, 0, 1, 1],
  ['bachelor', 180, 0, 2, 60],
  ['bachelor', 180, 0, 4, 120],
  ['bachelor', 180, 0, 5, 180],
  ['bachelor', 240, 0, 1, 1],
  ['bachelor', 240, 0, 2, 60],
  ['bachelor', 240, 0, 4, 120],
  ['bachelor', 240, 0, 6, 180],
  ['bachelor', 240, 0, 7, 240],
  ['bachelor', 60, 0, 2, 60],
  ['master', 60, 0, 2, 60],
  ['master', 60, 30, 2, 60],
  ['master', 60, 30, 3, 90],
  ['master', 60, 31, 4, 91],
  ['master', 120, 0, 2, 60],
  ['master', 120, 0, 4, 120],
  ['master', 120, 30, 4, 120],
  ['master', 120, 30, 5, 150],
  ['master', 120, 31, 6, 151],
  ['master', 180, 0, 2, 60],
  ['master', 180, 0, 4, 120],
  ['master', 180, 0, 6, 180],
  ['master', 180, 30, 7, 210],
  ['master', 180, 31, 8, 211],
  ['agregation', 30, 0, 1, 30],
];

describe.each(THRESHOLDS)(
  '%s %i with %i bridging credits, after %i enrolments',
  (cycle, programmeCredits, bridgingCreditsRequired, enrolmentCount, required) => {
    const fields = { cycle, programmeCredits, bridgingCreditsRequired };

    test(`is eligible with ${required} credits`, () => {
      expect(computeFor(createSpreadYears(enrolmentCount, required, fields))).toMatchObject({
        status: 'eligible',
        missing: 0,
      });
    });

    test(`is not eligible with ${required - 1} credits`, () => {
      expect(computeFor(createSpreadYears(enrolmentCount, required - 1, fields))).toMatchObject({
        status: 'not_eligible',
        missing: 1,
        creditsRequired: required,
      });
    });

    if (enrolmentCount === 1) return;
    test(`is eligible with ${required - 1} credits one enrolment earlier`, () => {
      expect(computeFor(createSpreadYears(enrolmentCount - 1, required - 1, fields)).status).toBe('eligible');
    });
  },
);

test.each([
  [45, 'eligible'],
  [44, 'not_eligible'],
])('%i of 45 bridging credits after 2 enrolments is %s', (bridgingCredits, status) => {
  const years = createYears(
    [
      { creditsEarned: 40, bridgingCreditsEarned: 40 },
      { creditsEarned: 40, bridgingCreditsEarned: bridgingCredits - 40 },
    ],
    { ...MASTER, bridgingCreditsRequired: 45 },
  );
  expect(computeFor(years).status).toBe(status);
});

test.each([
  [10, 'milestone_met'],
  [9, 'milestone_missed'],
])('50 + %i block 1 credits in enrolment 4 after a late reorientation gives %s', (credits, reason) => {
  const chemistry = { programme: 'Chimie' };
  const years = createYears([
    10,
    10,
    { ...chemistry, creditsEarned: 50 },
    { ...chemistry, creditsEarned: 20, blockOneCreditsEarned: credits },
  ]);
  expect(computeFor(years).reason).toBe(reason);
});

test('an extra enrolment does not delay the first unit of a new programme', () => {
  const verdict = computeFor(createYears([20, { programme: 'Chimie' }]));
  expect(verdict).toMatchObject({
    reason: 'milestone_missed',
    milestone: { kind: 'first_unit', dueYear: '2026-2027' },
  });
});

test('upcomingMilestones gives the year at whose end each is due', () => {
  expect(computeFor(createAtRiskYears()).upcomingMilestones).toMatchObject([
    { creditsRequired: 120, dueYear: '2028-2029', missing: 82 },
    { creditsRequired: 180, dueYear: '2029-2030', isFinal: true },
  ]);
});

test('with no milestone due, the next one is shown and nothing is missing', () => {
  expect(computeFor(createYears([20], MASTER))).toMatchObject({
    creditsCounted: 20,
    creditsRequired: 60,
    missing: 0,
    milestone: { isDue: false },
  });
});

test('a threshold changed in the rule set changes the verdict', () => {
  const rules = editRule('milestones', 'bachelor_180_first_unit', { minCumulativeCredits: 30 });
  expect(computeFor(createYears([20]), { rules })).toMatchObject({ status: 'not_eligible', missing: 10 });
});
