import { computeVerdict } from '@/domain/eligibility';
import { addDeduction, applyDeductions } from '@/domain/planning/deductions';
import {
  deductStoredOverlap,
  enterFinalResults,
  findRollover,
  listContinuations,
  restateClosedYears,
} from '@/domain/planning/rollover';

import { createAcademicYear, createSubject } from '../../support/factories';
import { createAtRiskInput, createInput, createPastYear, rules } from './fixtures';

const YEAR_START = '2027-09-14';

describe('findRollover', () => {
  test('is null until the new academic year starts', () => {
    expect(findRollover(createAtRiskInput('2027-09-13'), rules)).toBeNull();
  });

  test('lists the subjects and the unlisted credits without a final result', () => {
    const rollover = findRollover(createAtRiskInput(YEAR_START), rules);

    expect(rollover).toMatchObject({
      pastLabel: '2026-2027',
      currentLabel: '2027-2028',
      hasCurrentYear: false,
    });
    expect(rollover.units.map(({ credits }) => credits)).toEqual([8, 6, 8, 5, 17]);
  });

  test('asks only for the new year when last year is final', () => {
    const rollover = findRollover(createInput([createPastYear({ creditsEarned: 38 })]), rules);

    expect(rollover).toMatchObject({ units: [], hasCurrentYear: false });
  });

  test('is null after a break of more than a year', () => {
    expect(findRollover(createInput([createPastYear({ label: '2023-2024' })]), rules)).toBeNull();
  });
});

describe('enterFinalResults', () => {
  test('stores subject credits in the subjects and unlisted credits in the year', () => {
    const input = createAtRiskInput(YEAR_START);
    const { units } = findRollover(input, rules);

    const closed = enterFinalResults(input, units, { [units[0].key]: 8, [units[4].key]: 10 }, rules);

    expect(closed.years[1]).toMatchObject({
      creditsEarned: 10,
      blockOneCreditsEarned: 0,
      hasExamsRemaining: false,
    });
    expect(closed.subjects.map(({ status }) => status)).toEqual(['passed', 'failed', 'failed', 'failed']);
    expect(computeVerdict(closed, rules).programme.held).toEqual({ total: 56, block_1: 46, bridging: 0 });
  });

  test('adds to the credits that the year already stores', () => {
    const input = createInput([createAcademicYear({ creditsEarned: 20 })], [], YEAR_START);
    const { units } = findRollover(input, rules);

    const [year] = enterFinalResults(input, units, { [units[0].key]: 15 }, rules).years;

    expect(year).toMatchObject({ creditsEarned: 35, blockOneCreditsEarned: 35 });
  });
});

test('deductStoredOverlap takes every passed subject out of the stored figure', () => {
  const year = createAcademicYear({ creditsEarned: 20 });
  const subjects = [20, 30].map((credits) => createSubject({ yearId: year.id, credits }));
  const input = createInput([year], subjects, YEAR_START);
  const { units } = findRollover(input, rules);

  const { years } = deductStoredOverlap(input, units, { [subjects[0].id]: 20 });

  expect(years[0].creditsEarned).toBe(0);
});

test('deductStoredOverlap does not repeat the deduction of a subject that was itemised earlier', () => {
  const year = createAcademicYear({ creditsEarned: 20 });
  const subjects = [addDeduction(createSubject({ yearId: year.id, credits: 5 }), year)];
  const input = createInput(applyDeductions([year], subjects), subjects, YEAR_START);
  const { units } = findRollover(input, rules);

  const { years } = deductStoredOverlap(input, units, { [subjects[0].id]: 5 });

  expect(years[0].creditsEarned).toBe(15);
});

test('restateClosedYears makes the final results include a subject passed on another device', () => {
  const year = createAcademicYear();
  const input = createInput([year], [], YEAR_START);
  const { units } = findRollover(input, rules);
  const closed = enterFinalResults(input, units, { [units[0].key]: 40 }, rules);

  const { years } = restateClosedYears(closed, units, () => 'figures-id');

  const subject = createSubject({ yearId: year.id, credits: 5, status: 'passed' });
  expect(applyDeductions(years, [subject])).toMatchObject([{ creditsEarned: 35 }]);
});

describe('listContinuations', () => {
  test('leaves out passed subjects and those already in the current year', () => {
    const input = createAtRiskInput(YEAR_START);
    const currentYear = createAcademicYear({ label: '2027-2028' });
    input.years.push(currentYear);
    input.subjects[0].status = 'passed';
    input.subjects.push(createSubject({ yearId: currentYear.id, name: 'economie politique' }));

    const [continuation] = listContinuations(input, findRollover(input, rules), rules);

    expect(continuation.unpassedSubjects.map(({ name }) => name)).toEqual([
      'Droit constitutionnel',
      'Droit des biens',
    ]);
  });

  test('is empty when the current year is in another programme', () => {
    const input = createAtRiskInput(YEAR_START);
    input.years.push(createAcademicYear({ label: '2027-2028', programme: 'Chimie' }));

    expect(listContinuations(input, findRollover(input, rules), rules)).toEqual([]);
  });

  test('is empty once the programme has led to its degree', () => {
    const input = createInput([createPastYear({ cycle: 'master', programmeCredits: 60, creditsEarned: 60 })]);

    expect(listContinuations(input, findRollover(input, rules), rules)).toEqual([]);
  });
});
