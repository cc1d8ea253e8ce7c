import { listUpcomingDeadlines } from '@/domain/deadlines/deadlines';
import { summarizePath } from '@/domain/eligibility';

import ruleSet from '../../../server/rulesets/2026-2027.json';
import { createAcademicYear } from '../../support/factories';

function findDeadline(
  code,
  { years = [createAcademicYear()], today = '2027-01-10', unenrolledLabel = null } = {},
) {
  const path = summarizePath({ currentDate: today, years, subjects: [] }, ruleSet);
  return listUpcomingDeadlines(path, today, ruleSet, unenrolledLabel).find(
    (deadline) => deadline.code === code,
  );
}

test('a deadline is still upcoming on its own day', () => {
  expect(findDeadline('reorientation', { today: '2027-02-15' }).date).toBe('2027-02-15');
});

test('a deadline moves to the next year on the day after', () => {
  expect(findDeadline('reorientation', { today: '2027-02-16' }).date).toBe('2028-02-15');
});

test('an autumn deadline is upcoming before the academic year starts', () => {
  expect(findDeadline('enrolment', { today: '2027-09-01' }).date).toBe('2027-09-30');
});

test('a first_year deadline applies to a repeater without block 1', () => {
  const years = [createAcademicYear({ label: '2025-2026', creditsEarned: 38 }), createAcademicYear()];
  expect(findDeadline('reorientation', { years }).isApplicable).toBe(true);
});

test('a first_year deadline does not apply once block 1 is complete', () => {
  const years = [createAcademicYear({ label: '2025-2026', creditsEarned: 60 }), createAcademicYear()];
  expect(findDeadline('reorientation', { years }).isApplicable).toBe(false);
});

test('a not_enrolled deadline does not apply with a row for the current year', () => {
  expect(findDeadline('late_enrolment').isApplicable).toBe(false);
});

test('a not_enrolled deadline applies without a row for the current year', () => {
  const years = [createAcademicYear({ label: '2025-2026' })];
  expect(findDeadline('late_enrolment', { years }).isApplicable).toBe(true);
});

test('the tuition balance applies to a student who has not entered the current year yet', () => {
  const years = [createAcademicYear({ label: '2025-2026' })];
  expect(findDeadline('tuition_balance', { years }).isApplicable).toBe(true);
});

test.each([
  ['tuition_balance', false],
  ['reorientation', false],
  ['late_enrolment', true],
  ['enrolment', true],
])('for a student who is not studying this year, %s has isApplicable %s', (code, expected) => {
  const years = [createAcademicYear({ label: '2025-2026', creditsEarned: 38 })];
  expect(findDeadline(code, { years, unenrolledLabel: '2026-2027' }).isApplicable).toBe(expected);
});
