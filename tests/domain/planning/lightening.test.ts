import { endangersFamilyAllowance, lightenYear, listLightenedProgrammes } from '@/domain/planning/lightening';
import { evaluateScenario } from '@/domain/planning/scenarios';
import { listCurrentYears } from '@/domain/planning/subjects';

import { createAcademicYear, createSubject } from '../../support/factories';
import { createAtRiskInput, createInput, rules } from './fixtures';

const listProgrammes = (input) =>
  listLightenedProgrammes(listCurrentYears(input, rules)[0], input.subjects, '2027-02-15');

function evaluateLightened(input, credits) {
  const programme = listProgrammes(input).find(({ creditsEnrolled }) => creditsEnrolled === credits);
  return evaluateScenario(lightenYear(input, input.years.at(-1), programme), rules);
}

describe('listLightenedProgrammes', () => {
  test('drops whole second-term subjects, block 1 last, and keeps those of the first term', () => {
    const smallestProgrammes = listProgrammes(createAtRiskInput()).slice(0, 3);

    expect(smallestProgrammes).toMatchObject([
      {
        creditsEnrolled: 14,
        droppedSubjects: [{ name: 'Droit des biens' }, { name: 'Droit constitutionnel' }],
      },
      { creditsEnrolled: 22, droppedSubjects: [{ name: 'Droit des biens' }] },
      { creditsEnrolled: 27, droppedSubjects: [], droppedUnlistedCredits: 17 },
    ]);
  });

  test('keeps a failed subject whose resit is in the second term', () => {
    const input = createAtRiskInput();
    Object.assign(input.subjects[2], { status: 'failed', hasResit: true });

    expect(listProgrammes(input)[0].creditsEnrolled).toBe(22);
  });

  test('leaves something to sit beyond the earned credits', () => {
    expect(listProgrammes(createInput([createAcademicYear({ creditsEarned: 20 })]))[0].creditsEnrolled).toBe(
      21,
    );
  });

  test('is empty for a year that is already lightened', () => {
    expect(listProgrammes(createInput([createAcademicYear({ situations: ['allegement'] })]))).toEqual([]);
  });
});

describe('lightenYear', () => {
  test('delays block 1 by one enrolment', () => {
    expect(evaluateLightened(createAtRiskInput(), 30)).toMatchObject({
      verdict: { status: 'eligible' },
      requirement: { credits: 22, dueYear: '2027-2028' },
    });
  });

  test('keeps the size of the remaining subjects in the minimum to pass', () => {
    const year = createAcademicYear();
    const subjects = Array.from({ length: 6 }, () => createSubject({ yearId: year.id, credits: 10 }));

    expect(evaluateLightened(createInput([year], subjects), 40).requirement.credits).toBe(10);
  });
});

test.each([
  [26, true],
  [27, false],
])('endangersFamilyAllowance(%d) is %s', (credits, expected) => {
  expect(endangersFamilyAllowance(credits, rules)).toBe(expected);
});
