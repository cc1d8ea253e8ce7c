import { randomUUID } from 'node:crypto';

import { addDeduction, applyDeductions, restateFigures } from '@/domain/planning/deductions';
import { listSubjectRecords } from '@/domain/planning/storedCredits';

import { createAcademicYear, createSubject } from '../../support/factories';

const year = createAcademicYear({ creditsEarned: 30, blockOneCreditsEarned: 20 });
const passedSubject = createSubject({ yearId: year.id, credits: 5, status: 'passed' });
const itemisedSubject = addDeduction(passedSubject, year);

describe('applyDeductions', () => {
  test('takes a deduction out of the total and out of its block', () => {
    expect(applyDeductions([year], [itemisedSubject])).toMatchObject([
      { creditsEarned: 25, blockOneCreditsEarned: 15 },
    ]);
  });

  test('is idempotent', () => {
    const years = applyDeductions([year], [itemisedSubject]);
    expect(applyDeductions(years, [itemisedSubject])).toEqual(years);
  });

  test('returns the same year for records without the deduction fields', () => {
    const plainYear = { ...year, figuresId: undefined, excludedSubjectIds: undefined };
    const subject = { ...passedSubject, figuresId: undefined, deduction: undefined };
    expect(applyDeductions([plainYear], [subject])[0]).toBe(plainYear);
  });

  test('deducts a pass that restated figures do not list', () => {
    const restatedYear = restateFigures(year, [], randomUUID());
    expect(applyDeductions([restatedYear], [passedSubject])).toMatchObject([{ creditsEarned: 25 }]);
  });

  test('drops the deduction of a failed subject once the figures are restated', () => {
    const subjects = [{ ...itemisedSubject, status: 'failed' }];
    const restatedYear = restateFigures(year, subjects, randomUUID());
    expect(applyDeductions([restatedYear], subjects)).toMatchObject([{ creditsEarned: 30 }]);
  });

  test('leaves the block share of recognised credits alone', () => {
    const fields = { creditsEarned: 0, creditsRecognised: 20, figuresId: randomUUID() };
    expect(applyDeductions([{ ...year, ...fields }], [passedSubject])).toMatchObject([
      { blockOneCreditsEarned: 20 },
    ]);
  });
});

describe('listSubjectRecords', () => {
  const masterYear = createAcademicYear({ cycle: 'master', creditsEarned: 10 });
  const subjects = [itemisedSubject];
  const path = { years: applyDeductions([year, masterYear], subjects), subjects };

  test('keeps the deduction when the credits of the subject change', () => {
    expect(listSubjectRecords({ ...passedSubject, credits: 6 }, false, path)).toMatchObject([
      { type: 'subject', entity: { credits: 6, deduction: { credits: 5 } } },
    ]);
  });

  test('leaves the deduction in the old year when the subject moves', () => {
    expect(listSubjectRecords({ ...itemisedSubject, yearId: masterYear.id }, false, path)).toMatchObject([
      { type: 'year', entity: { id: year.id, creditsEarned: 25 } },
      { type: 'subject', entity: { yearId: masterYear.id, deduction: null } },
    ]);
  });
});
