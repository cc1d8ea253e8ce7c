import { computeVerdict } from '@/domain/eligibility';
import { mayBeStored, toStoredYear } from '@/domain/planning/storedCredits';
import { listCurrentYears, replaceYear } from '@/domain/planning/subjects';

import { createAcademicYear, createSubject } from '../../support/factories';
import { createAtRiskInput, rules } from './fixtures';

test.each([0, 3])('toStoredYear keeps the standing when passed subject %d is deleted', (index) => {
  const input = createAtRiskInput();
  input.subjects[index].status = 'passed';
  const subjects = input.subjects.filter(({ status }) => status !== 'passed');

  const year = toStoredYear(listCurrentYears(input, rules)[0], subjects);

  const { status, programme } = computeVerdict({ ...replaceYear(input, year), subjects }, rules);
  expect(status).toBe('at_risk');
  expect(programme.held).toEqual(computeVerdict(input, rules).programme.held);
});

test.each([
  [0, false],
  [7, false],
  [8, true],
])('with %d credits stored, mayBeStored is %s for a subject of 8', (creditsEarned, expected) => {
  const year = createAcademicYear({ creditsEarned });
  const subject = createSubject({ yearId: year.id, credits: 8 });

  expect(mayBeStored(subject, year, [subject])).toBe(expected);
});
