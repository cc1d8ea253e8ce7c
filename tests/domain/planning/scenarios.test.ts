import { computeVerdict } from '@/domain/eligibility';
import {
  evaluateScenario,
  getMidYearAccess,
  listScenarioNotices,
  reorientNextYear,
  reorientThisYear,
} from '@/domain/planning/scenarios';

import { createTwoCycleYears, createYears } from '../../fixtures/paths';
import { createAcademicYear } from '../../support/factories';
import { createAtRiskInput, createInput, createPastYear, rules } from './fixtures';

const evaluateReorientation = (input) =>
  evaluateScenario(reorientThisYear(input, input.years.at(-1), 0, rules), rules);

describe('getMidYearAccess', () => {
  test.each([
    ['2027-02-15', null],
    ['2027-02-16', 'deadline_passed'],
    ['2027-09-14', 'results_final'],
  ])('on %s has closure %s for a first-year student', (date, expected) => {
    expect(getMidYearAccess(createAtRiskInput(date), rules).closure).toBe(expected);
  });

  test('is closed once block 1 is earned', () => {
    const input = createInput([createPastYear({ creditsEarned: 60 }), createAcademicYear()]);

    expect(getMidYearAccess(input, rules).closure).toBe('not_first_year');
  });

  test('takes the deadline of a year that is entered before it starts', () => {
    expect(getMidYearAccess(createAtRiskInput('2026-08-25'), rules).deadline).toBe('2027-02-15');
  });
});

describe('evaluateScenario', () => {
  test('staying needs the 22 missing credits this year', () => {
    expect(evaluateScenario(createAtRiskInput(), rules)).toMatchObject({
      verdict: { status: 'at_risk' },
      requirement: { credits: 22, dueYear: '2026-2027' },
    });
  });

  test('a milestone waived by a wholly passed programme is required the year after', () => {
    const years = createYears([20, { creditsEnrolled: 30, creditsEarned: 30 }]);

    expect(evaluateScenario(createInput(years), rules)).toMatchObject({
      verdict: { reason: 'annual_programme_passed' },
      requirement: { credits: 10, dueYear: '2027-2028' },
    });
  });

  test('adds up what a bachelor and a master require by the same year', () => {
    const { requirement } = evaluateScenario(createInput(createTwoCycleYears()), rules);

    expect(requirement).toEqual({ credits: 15 + 60, dueYear: '2027-2028' });
  });

  test('reorienting this year needs one block 1 unit of the new programme', () => {
    expect(evaluateReorientation(createAtRiskInput())).toMatchObject({
      verdict: { status: 'at_risk', milestone: { kind: 'first_unit' } },
      requirement: { credits: 1 },
      nextMilestone: { missing: 60, dueYear: '2027-2028' },
    });
  });

  test.each([
    ['2026-10-31', 0],
    ['2026-11-01', 1],
  ])('a first enrolment that changes programme on %s earns %d extra enrolments', (date, expectedCount) => {
    const { verdict } = evaluateReorientation(createInput([createAcademicYear()], [], date));

    expect(verdict.extraEnrolmentCount).toBe(expectedCount);
  });

  test('the new programme does not inherit a short annual programme', () => {
    const years = createYears([20, 20, { creditsEnrolled: 20, hasExamsRemaining: true }]);

    expect(evaluateReorientation(createInput(years)).requirement.credits).toBe(50);
  });

  test('reorienting next year counts the recognised credits toward the late milestone', () => {
    expect(evaluateScenario(reorientNextYear(createAtRiskInput(), 180, 10), rules)).toMatchObject({
      verdict: { status: 'eligible' },
      requirement: { credits: 40, dueYear: '2027-2028' },
    });
  });
});

test('listScenarioNotices keeps a notice on the result that the current verdict also has', () => {
  const input = createAtRiskInput();
  input.years[1].situations = ['allegement'];
  input.profile.nationalityStatus = null;
  const verdict = computeVerdict(input, rules);

  expect(listScenarioNotices(verdict, verdict).map(({ code }) => code)).toEqual(['decisive_extra_enrolment']);
});
