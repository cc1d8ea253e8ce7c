import { evaluateYearForm } from '@/domain/path/yearForm';
import { createYearFormValues, suggestStartYear, toYearFormValues } from '@/domain/path/yearFormValues';

import { createYears } from '../../fixtures/paths';
import { createSubject } from '../../support/factories';
import { createInput, MASTER, ruleSet } from '../eligibility/support';

const YEAR_ID = 'new-year';

function evaluateValues(values, years = [], subjects = []) {
  const path = createInput(years, { subjects });
  const defaults = { ...createYearFormValues(2026, path, ruleSet), programme: 'Droit', creditsEarned: '20' };
  return evaluateYearForm({ ...defaults, ...values }, { yearId: YEAR_ID, path, rules: ruleSet });
}

const createEarlierYears = (entries, fields) => createYears(entries, { lastStartYear: 2025, ...fields });

describe('defaults', () => {
  test.each([
    ['no year', [], 2026],
    ['an older year', createYears([10], { lastStartYear: 2023 }), 2024],
    ['the current year', createYears([10]), 2025],
    ['a gap', createYears([10, null, 10, 10]), 2024],
  ])('suggestStartYear with %s', (_, years, expected) => {
    expect(suggestStartYear(createInput(years), ruleSet)).toBe(expected);
  });

  test('a new year keeps the programme and its bridging, but no one-year situation', () => {
    const years = createEarlierYears([
      { ...MASTER, bridgingCreditsRequired: 45, situations: ['passerelle', 'allegement'] },
    ]);
    expect(createYearFormValues(2026, createInput(years), ruleSet)).toMatchObject({
      ...MASTER,
      bridgingCreditsRequired: '45',
      situations: ['passerelle'],
    });
  });

  test('a new year after a degree starts an unnamed master', () => {
    expect(createYearFormValues(2026, createInput(createEarlierYears([60, 60, 60])), ruleSet)).toMatchObject({
      programme: '',
      cycle: 'master',
    });
  });
});

describe('typed input', () => {
  test.each([' 42 ', '42,0', '042'])('reads %j as 42 credits', (creditsEarned) => {
    expect(evaluateValues({ creditsEarned })).toEqual(
      expect.objectContaining({ errors: {}, year: expect.objectContaining({ creditsEarned: 42 }) }),
    );
  });

  test('cleans the programme name', () => {
    expect(evaluateValues({ programme: '  Sciences\n économiques ' }).year.programme).toBe(
      'Sciences économiques',
    );
  });

  test.each([
    ['creditsEarned', '', 'numberRequired'],
    ['creditsEarned', '12,5', 'notWholeNumber'],
    ['creditsEarned', '-3', 'notWholeNumber'],
    ['creditsEarned', 'abc', 'notWholeNumber'],
    ['creditsEarned', '61', 'aboveEnrolled'],
    ['creditsEnrolled', '0', 'belowMinimum'],
    ['creditsEnrolled', '600', 'aboveMaximum'],
    ['programme', '  ', 'programmeRequired'],
  ])('refuses %s %j with %s only', (name, text, code) => {
    expect(evaluateValues({ [name]: text }).errors).toEqual({ [name]: expect.objectContaining({ code }) });
  });
});

describe('rules that span fields', () => {
  test.each([
    ['bachelor', 180, { code: 'duplicateYear' }],
    ['agregation', 30, { code: 'duplicateYear' }],
    ['master', 120, undefined],
  ])('a %s beside a bachelor of the same year', (cycle, programmeCredits, expected) => {
    expect(evaluateValues({ cycle, programmeCredits }, createYears([10])).errors.startYear).toEqual(expected);
  });

  test.each([
    ['', 'numberRequired'],
    ['21', 'aboveGained'],
    ['16', 'aboveRemaining'],
    ['15', undefined],
  ])('a block 1 share of %j after 45 credits gives %s', (blockOneCreditsEarned, code) => {
    expect(
      evaluateValues({ blockOneCreditsEarned }, createEarlierYears([45])).errors.blockOneCreditsEarned?.code,
    ).toBe(code);
  });

  test('drops the answers to questions that no longer apply', () => {
    const { year } = evaluateValues({
      blockOneCreditsEarned: '5',
      creditsRecognised: '9',
      bridgingCreditsRequired: '30',
      situations: ['passerelle'],
      reducedLoadBasis: 'article_151',
    });
    expect(year).toMatchObject({
      blockOneCreditsEarned: null,
      creditsRecognised: 0,
      bridgingCreditsRequired: 0,
      situations: [],
      reducedLoadBasis: null,
    });
  });

  test('asks the basis of a reduced load that comes with a reorientation', () => {
    expect(evaluateValues({ situations: ['allegement', 'reorientation'] }).errors).toEqual({
      reducedLoadBasis: { code: 'basisRequired' },
    });
  });

  test.each([
    [2021, 'breakTooShort'],
    [2020, undefined],
  ])('a return after a year that began in %i gives %s', (lastStartYear, code) => {
    expect(
      evaluateValues({ situations: ['return5y'] }, createYears([10], { lastStartYear })).errors.situations
        ?.code,
    ).toBe(code);
  });

  test.each([
    ['44', 'veterinaryCredits'],
    ['45', undefined],
  ])('the veterinary extension with %s credits gives %s', (creditsEarned, code) => {
    expect(
      evaluateValues({ creditsEarned, situations: ['veterinary_extension'] }).errors.situations?.code,
    ).toBe(code);
  });

  test('a past year has no exams remaining', () => {
    expect(evaluateValues({ startYear: 2025, hasExamsRemaining: true }).year.hasExamsRemaining).toBe(false);
  });
});

describe('passed subjects', () => {
  const subjects = [createSubject({ yearId: YEAR_ID, credits: 8, status: 'passed' })];

  test('are taken out of the stored figures, and shown in the totals again', () => {
    const { year } = evaluateValues({ blockOneCreditsEarned: '10' }, createEarlierYears([45]), subjects);
    expect(year).toMatchObject({ creditsEarned: 12, blockOneCreditsEarned: 2 });
    expect(toYearFormValues(year, createInput([year], { subjects }))).toMatchObject({
      creditsEarned: '20',
      blockOneCreditsEarned: '10',
    });
  });

  test('set the least total that can be typed', () => {
    expect(evaluateValues({ creditsEarned: '7' }, [], subjects).errors.creditsEarned).toEqual({
      code: 'belowSubjects',
      limit: 8,
    });
  });
});

test.each([
  [['abroad'], ['abroad']],
  [['promo_sociale'], ['promo_sociale']],
  [['allegement'], []],
])('after a year flagged %j, the situations asked with the programme are %j', (situations, expected) => {
  expect(evaluateValues({}, createEarlierYears([{ situations }])).programmeSituations).toEqual(expected);
});
