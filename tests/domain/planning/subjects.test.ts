import { selectDefaultBlock } from '@/domain/planning/listing';
import { parseHours } from '@/domain/planning/subjectForm';
import { createPlannedSubject, listCurrentYears } from '@/domain/planning/subjects';

import { createAcademicYear, createSubject } from '../../support/factories';
import { createAtRiskInput, createInput, rules } from './fixtures';

test.each([
  ['2027-09-13', ['2026-2027']],
  ['2027-09-14', []],
])('listCurrentYears on %s returns %j', (date, labels) => {
  expect(listCurrentYears(createAtRiskInput(date), rules).map(({ year }) => year.label)).toEqual(labels);
});

test('createPlannedSubject takes the first unused colour', () => {
  const subjects = [0, 1, 3].map((colorIndex) => createSubject({ colorIndex }));

  expect(createPlannedSubject({ name: 'Chimie' }, subjects).colorIndex).toBe(2);
});

describe('selectDefaultBlock', () => {
  test.each([
    [22, 'block_1'],
    [23, 'after_block_1'],
  ])('puts %d credits in %s when 22 of block 1 are left', (credits, expected) => {
    const [summary] = listCurrentYears(createAtRiskInput(), rules);

    expect(selectDefaultBlock(summary, [], credits, rules)).toBe(expected);
  });

  test('puts every subject of a first year in block 1', () => {
    const [summary] = listCurrentYears(createInput([createAcademicYear()]), rules);

    expect(selectDefaultBlock(summary, [], 65, rules)).toBe('block_1');
  });
});

test.each([
  ['', 0],
  ['12,5', 12.5],
  ['12 H', 12],
  ['3 heures', 3],
  ['1h30', 1.5],
  ['1:45', 1.75],
  ['1h75', null],
])('parseHours(%j) is %s', (text, expected) => {
  expect(parseHours(text)).toBe(expected);
});
