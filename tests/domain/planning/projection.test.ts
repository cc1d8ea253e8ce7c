import * as fc from 'fast-check';

import { computeVerdict } from '@/domain/eligibility';
import { countGainedCredits, listOpenUnits, parseGrade, projectVerdict } from '@/domain/planning/projection';
import { enterFinalResults } from '@/domain/planning/rollover';

import { createAcademicYear, createSubject } from '../../support/factories';
import { createAtRiskInput, createInput, createInputArbitrary, rules } from './fixtures';

const inputArbitrary = createInputArbitrary(fc.integer({ min: -5, max: 25 }));
const gradeArbitrary = fc.constantFrom(0, 9.5, 10, 12, 14, 20);
const toGrades = (units, values) =>
  Object.fromEntries(
    units.flatMap(({ key }, index) => (values[index] === null ? [] : [[key, values[index]]])),
  );

describe('listOpenUnits', () => {
  test('adds one unit for the open credits that no subject lists', () => {
    const units = listOpenUnits(createAtRiskInput(), rules);

    expect(units.filter(({ subject }) => !subject)).toEqual([
      expect.objectContaining({ credits: 17, curriculumBlock: 'after_block_1' }),
    ]);
  });

  test('splits the unlisted credits between block 1 and the rest', () => {
    const units = listOpenUnits({ ...createAtRiskInput(), subjects: [] }, rules);

    expect(units.map(({ curriculumBlock, credits }) => [curriculumBlock, credits])).toEqual([
      ['block_1', 22],
      ['after_block_1', 22],
    ]);
  });

  test('is empty once results are final', () => {
    const year = createAcademicYear({ hasExamsRemaining: false });

    expect(listOpenUnits(createInput([year], [createSubject({ yearId: year.id })]), rules)).toEqual([]);
  });
});

describe('projectVerdict', () => {
  test('treats a grade under 10 as a final failure', () => {
    const input = createAtRiskInput();
    const grades = { [input.subjects[0].id]: 9.99 };

    expect(projectVerdict(input, listOpenUnits(input, rules), grades, rules).status).toBe('not_eligible');
  });

  test('ignores the grade of a subject that has since been deleted or passed', () => {
    const input = createAtRiskInput();
    input.subjects[0].status = 'passed';
    const grades = { deleted: 20, [input.subjects[0].id]: 2 };

    expect(projectVerdict(input, listOpenUnits(input, rules), grades, rules)).toEqual(
      computeVerdict(input, rules),
    );
  });

  test('equals the verdict after entering the graded results as subjects, and leaves the input unchanged', () => {
    const statuses = new Set();
    const valuesArbitrary = fc.array(fc.option(gradeArbitrary), { minLength: 9, maxLength: 9 });
    fc.assert(
      fc.property(inputArbitrary, valuesArbitrary, (input, values) => {
        const snapshot = JSON.stringify(input);
        const units = listOpenUnits(input, rules);
        const grades = toGrades(units, values);
        const results = units
          .filter(({ key }) => key in grades)
          .map(({ key, yearId, credits, curriculumBlock }) => {
            const status = grades[key] >= 10 ? 'passed' : 'failed';
            return createSubject({ yearId, credits, curriculumBlock, status, hasResit: false });
          });
        const subjects = [...input.subjects.filter(({ id }) => !(id in grades)), ...results];

        const projected = projectVerdict(input, units, grades, rules);

        expect(projected).toEqual(computeVerdict({ ...input, subjects }, rules));
        expect(JSON.stringify(input)).toBe(snapshot);
        statuses.add(projected.status);
      }),
      { seed: 10, numRuns: 500 },
    );
    expect([...statuses].sort()).toEqual(['at_risk', 'eligible', 'not_eligible']);
  });

  test('equals the verdict after closing the year with the unlisted credits in its stored figures', () => {
    fc.assert(
      fc.property(
        inputArbitrary,
        fc.array(gradeArbitrary, { minLength: 9, maxLength: 9 }),
        (input, values) => {
          const units = listOpenUnits(input, rules);
          const grades = toGrades(units, values);
          const earned = Object.fromEntries(
            units.map(({ key, credits }) => [key, grades[key] >= 10 ? credits : 0]),
          );

          expect(projectVerdict(input, units, grades, rules)).toEqual(
            computeVerdict(enterFinalResults(input, units, earned, rules), rules),
          );
        },
      ),
      { seed: 11, numRuns: 500 },
    );
  });
});

test('countGainedCredits counts only the scope of the milestone shown', () => {
  const input = createAtRiskInput();
  const units = listOpenUnits(input, rules);
  const projected = projectVerdict(
    input,
    units,
    toGrades(
      units,
      units.map(() => 12),
    ),
    rules,
  );

  expect(countGainedCredits(computeVerdict(input, rules), projected)).toBe(22);
});

test.each([
  ['9,5', 9.5],
  ['9.5', 9.5],
  [' 12 / 20 ', 12],
  ['0', 0],
  ['20', 20],
  ['20,5', null],
  ['-1', null],
  ['8/10', null],
  ['douze', null],
])('parseGrade(%j) is %s', (text, expected) => {
  expect(parseGrade(text, rules)).toBe(expected);
});
