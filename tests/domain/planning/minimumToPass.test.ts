import * as fc from 'fast-check';

import { computeVerdict } from '@/domain/eligibility';
import { listExceededCapacities } from '@/domain/planning/listing';
import { findMinimumToPass } from '@/domain/planning/minimumToPass';
import { listOpenUnits } from '@/domain/planning/projection';
import { listCurrentYears } from '@/domain/planning/subjects';

import { createAcademicYear, createSubject } from '../../support/factories';
import { createAtRiskInput, createInput, createInputArbitrary, createPastYear, rules } from './fixtures';

const sumCredits = (units) => units.reduce((sum, { credits }) => sum + credits, 0);
const sumUnlistedCredits = (units) => sumCredits(units.filter(({ subject }) => !subject));
const listNames = ({ units }) => units.map(({ subject }) => subject?.name).sort();

/** Passes `passedUnits` and fails every other open subject for good. */
function isEligibleAfter(input, passedUnits) {
  const openKeys = listOpenUnits(input, rules).map(({ key }) => key);
  const subjects = [
    ...input.subjects
      .filter(({ id }) => !passedUnits.some(({ key }) => key === id))
      .map((subject) =>
        openKeys.includes(subject.id) ? { ...subject, status: 'failed', hasResit: false } : subject,
      ),
    ...passedUnits.map((unit) => ({ ...unit, status: 'passed' })),
  ];
  return computeVerdict({ ...input, subjects }, rules).status === 'eligible';
}

/** Every subset of the subjects, with every part of each unlisted unit. */
function listAllSelections(units) {
  return units.reduce(
    (selections, unit) => {
      const parts = unit.subject
        ? [unit]
        : Array.from({ length: unit.credits }, (_, index) => ({ ...unit, credits: index + 1 }));
      return [...selections, ...parts.flatMap((part) => selections.map((selection) => [...selection, part]))];
    },
    [[]],
  );
}

describe('findMinimumToPass', () => {
  test('selects the block 1 subjects when the block 1 milestone is due', () => {
    const minimum = findMinimumToPass(createAtRiskInput(), rules);

    expect(minimum.credits).toBe(22);
    expect(listNames(minimum)).toEqual(['Droit constitutionnel', 'Droit romain', 'Économie politique']);
  });

  test('takes only the needed part of the unlisted credits', () => {
    const { units } = findMinimumToPass(createInput([createAcademicYear()]), rules);

    expect(units).toEqual([
      expect.objectContaining({ subject: null, credits: 1, curriculumBlock: 'block_1' }),
    ]);
  });

  test('is empty for an eligible student', () => {
    const input = createInput([createAcademicYear({ creditsEarned: 10 })]);

    expect(findMinimumToPass(input, rules)).toEqual({ units: [], credits: 0 });
  });

  test('is null when no result makes the student eligible', () => {
    const input = createAtRiskInput();
    Object.assign(input.subjects[0], { status: 'failed', hasResit: false });

    expect(findMinimumToPass(input, rules)).toBeNull();
  });

  test('covers both cycles of a year with a bachelor and a master', () => {
    const master = { programme: 'Criminologie', cycle: 'master', programmeCredits: 120 };
    const years = [
      createPastYear({ ...master, creditsEarned: 55 }),
      createAcademicYear({ ...master, creditsEnrolled: 15 }),
      createAcademicYear({ creditsEnrolled: 7 }),
    ];
    const subjects = [
      createSubject({ yearId: years[1].id, name: 'Pénologie', credits: 6, curriculumBlock: 'after_block_1' }),
      createSubject({ yearId: years[1].id, name: 'Stage', credits: 9, curriculumBlock: 'after_block_1' }),
      createSubject({ yearId: years[2].id, name: 'Latin', credits: 3 }),
      createSubject({ yearId: years[2].id, name: 'Logique', credits: 4 }),
    ];

    expect(listNames(findMinimumToPass(createInput(years, subjects), rules))).toEqual(['Latin', 'Pénologie']);
  });

  test('equals a brute-force search, with the fewest unlisted credits on a tie', () => {
    let searchCount = 0;
    fc.assert(
      fc.property(createInputArbitrary(fc.constantFrom(-4, 0, 0, 0, 2, 5)), (input) => {
        // Surplus subjects do not win back credits that the engine already counts as lost.
        const [summary] = listCurrentYears(input, rules);
        const hasSurplus = listExceededCapacities(summary, input.subjects, rules).length > 0;
        fc.pre(!hasSurplus || computeVerdict(input, rules).status !== 'not_eligible');
        const [best] = listAllSelections(listOpenUnits(input, rules))
          .filter((selection) => isEligibleAfter(input, selection))
          .sort(
            (first, second) =>
              sumCredits(first) - sumCredits(second) ||
              sumUnlistedCredits(first) - sumUnlistedCredits(second),
          );

        const minimum = findMinimumToPass(input, rules);

        expect(minimum?.credits).toBe(best && sumCredits(best));
        if (!minimum?.credits) return;
        expect(isEligibleAfter(input, minimum.units)).toBe(true);
        expect(sumUnlistedCredits(minimum.units)).toBe(sumUnlistedCredits(best));
        searchCount++;
      }),
      { seed: 25, numRuns: 400 },
    );
    expect(searchCount).toBeGreaterThan(150);
  });
});
