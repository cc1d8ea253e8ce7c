import { computeWorkload, isOverloaded, sumMinutesBySubject } from '@/domain/planning/workload';

import { createStudySession, createSubject } from '../../support/factories';
import { rules, TODAY } from './fixtures';

const compute = (fields, loggedMinutes = 0, ruleSet = rules) =>
  computeWorkload(
    createSubject({ credits: 5, examDate: '2027-02-14', ...fields }),
    loggedMinutes,
    TODAY,
    ruleSet,
  );

describe('computeWorkload', () => {
  test('spreads 5 credits over 5 weeks as 125 hours and 25 a week', () => {
    expect(compute({})).toMatchObject({ state: 'scheduled', totalHours: 125, weeklyHours: 25 });
  });

  test('takes hoursPerCredit from the rule set', () => {
    const parameters = rules.parameters.map((entry) =>
      entry.code === 'hoursPerCredit' ? { ...entry, value: 30 } : entry,
    );

    expect(compute({}, 0, { ...rules, parameters }).totalHours).toBe(150);
  });

  test('subtracts logged minutes and priorStudyHours', () => {
    expect(compute({ priorStudyHours: 15 }, 600)).toMatchObject({ remainingHours: 100, weeklyHours: 20 });
  });

  test('has no remainder once more than the total is studied', () => {
    expect(compute({ priorStudyHours: 200 })).toMatchObject({ remainingHours: 0, weeklyHours: 0 });
  });

  test('limits weeklyHours to the remainder in the last week', () => {
    expect(compute({ examDate: '2027-01-12', priorStudyHours: 100 }).weeklyHours).toBe(25);
  });

  test.each([
    [{ examDate: TODAY }, 'exam_today'],
    [{ examDate: '2027-01-09' }, 'exam_past'],
    [{ examDate: null }, 'no_date'],
    [{ status: 'passed' }, 'closed'],
    [{ status: 'failed', hasResit: false }, 'closed'],
  ])('has no weekly hours for %j', (fields, state) => {
    expect(compute(fields)).toMatchObject({ state, weeklyHours: 0 });
  });

  test('schedules the resit of a failed subject', () => {
    expect(compute({ status: 'failed', hasResit: true }).weeklyHours).toBe(25);
  });
});

test.each([
  [36, 30, false],
  [36.1, 30, true],
  [3.6, 3, false],
])('isOverloaded(%d, %d) is %s', (requiredHours, targetHours, expected) => {
  expect(isOverloaded(requiredHours, targetHours, rules)).toBe(expected);
});

test('sumMinutesBySubject counts abandoned sessions too', () => {
  const sessions = [
    createStudySession({ subjectId: 'a', focusedMin: 25 }),
    createStudySession({ subjectId: 'a', focusedMin: 10, status: 'abandoned' }),
    createStudySession({ focusedMin: 50 }),
  ];

  expect(sumMinutesBySubject(sessions).get('a').minuteCount).toBe(35);
});
