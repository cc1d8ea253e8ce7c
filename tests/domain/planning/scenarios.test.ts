import {
  endangersFamilyAllowance,
  evaluateScenario,
  getScenarioOptions,
  lightenYear,
  reorientNextYear,
  reorientThisYear,
} from '@/domain/planning/scenarios';

import { createAcademicYear } from '../../support/factories';
import { createAtRiskInput, createInput, createPastYear, rules } from './fixtures';

const DEADLINE = '2027-02-15';

describe('getScenarioOptions', () => {
  test.each([
    ['2027-02-15', null],
    ['2027-02-16', 'deadline_passed'],
    ['2027-09-14', 'results_final'],
  ])('on %s has midYearClosure %s for a first-year student', (date, expected) => {
    expect(getScenarioOptions(createAtRiskInput(date), DEADLINE, rules).midYearClosure).toBe(expected);
  });

  test('closes the mid-year options once block 1 is earned', () => {
    const input = createInput([createPastYear({ creditsEarned: 60 }), createAcademicYear()]);

    expect(getScenarioOptions(input, DEADLINE, rules)).toMatchObject({
      midYearClosure: 'not_first_year',
      lightenedRange: null,
    });
  });

  test('keeps earned and lost credits in a lightened programme', () => {
    const input = createAtRiskInput();
    input.subjects[0].status = 'passed';
    Object.assign(input.subjects[1], { status: 'failed', hasResit: false });

    expect(getScenarioOptions(input, DEADLINE, rules).lightenedRange).toEqual({ min: 15, max: 43 });
  });

  test('does not lighten a year twice', () => {
    const input = createInput([createAcademicYear({ situations: ['allegement'] })]);

    expect(getScenarioOptions(input, DEADLINE, rules).lightenedRange).toBeNull();
  });
});

describe('evaluateScenario', () => {
  const input = createAtRiskInput();
  const year = input.years[1];

  test('staying needs the 22 missing credits', () => {
    expect(evaluateScenario(input, rules)).toMatchObject({
      verdict: { status: 'at_risk' },
      creditsToPass: 22,
    });
  });

  test('lightening delays block 1 by one enrolment', () => {
    expect(evaluateScenario(lightenYear(input, year, 30), rules)).toMatchObject({
      verdict: { status: 'eligible' },
      nextMilestone: { scope: 'block_1', missing: 22, dueYear: '2027-2028' },
    });
  });

  test('reorienting this year needs one block 1 unit of the new programme', () => {
    expect(evaluateScenario(reorientThisYear(input, year, 0), rules)).toMatchObject({
      verdict: { status: 'at_risk', milestone: { kind: 'first_unit' } },
      creditsToPass: 1,
      nextMilestone: { missing: 60, dueYear: '2027-2028' },
    });
  });

  test('reorienting next year counts the recognised credits toward the late milestone', () => {
    expect(evaluateScenario(reorientNextYear(input, 180, 10), rules)).toMatchObject({
      verdict: { status: 'eligible' },
      nextMilestone: { kind: 'late_block_one', creditsRequired: 50, missing: 40 },
    });
  });
});

test.each([
  [26, true],
  [27, false],
])('endangersFamilyAllowance(%d) is %s', (credits, expected) => {
  expect(endangersFamilyAllowance(credits, rules)).toBe(expected);
});
