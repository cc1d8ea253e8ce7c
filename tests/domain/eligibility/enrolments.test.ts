import { createYears } from '../../fixtures/paths';
import { computeFor, editRule, MASTER } from './support';

const listExclusions = (verdict) => verdict.trace.years.map(({ exclusion }) => exclusion);
const createGap = (length) => Array(length).fill(null);
const flag = (...situations) => ({ creditsEarned: 10, situations });

describe('the count of enrolments', () => {
  test.each([
    [4, 2],
    [5, 1],
  ])('a break of %i years leaves %i enrolments', (length, enrolmentCount) => {
    expect(computeFor(createYears([10, ...createGap(length), 10])).enrolmentCount).toBe(enrolmentCount);
  });

  test.each([
    [2021, 'milestone_missed'],
    [2020, 'no_counted_enrolment'],
  ])('a failed year that began in %i gives %s for 2026-2027', (lastStartYear, reason) => {
    expect(computeFor(createYears([0], { lastStartYear }))).toMatchObject({
      reason,
      targetYear: '2026-2027',
    });
  });

  test('credits from before a break stay in their programme', () => {
    expect(computeFor(createYears([25, ...createGap(5), 10])).programme.held.total).toBe(35);
  });

  test('2019-2020 is left out without its flag, and keeps its credits', () => {
    const verdict = computeFor(createYears([20, 5], { lastStartYear: 2020 }), { currentDate: '2021-07-01' });
    expect(listExclusions(verdict)).toEqual(['covid_neutral', null]);
    expect(verdict.creditsCounted).toBe(25);
  });

  test('a programme whose credits were recognised in a degree is left out', () => {
    const chemistry = { programme: 'Chimie', creditsEarned: 60 };
    const years = createYears([
      30,
      { ...chemistry, creditsRecognised: 10, recognitionSourceProgramme: ' DROIT' },
      chemistry,
      { ...chemistry, creditsEarned: 50 },
      { programme: 'Histoire', creditsEarned: 10 },
    ]);
    expect(listExclusions(computeFor(years))).toEqual([
      'recognised_in_degree',
      'prior_degree',
      'prior_degree',
      'prior_degree',
      null,
    ]);
  });

  test('a master 120 after a completed master 60 of the same name starts a new count', () => {
    const verdict = computeFor(createYears([{ creditsEarned: 60, programmeCredits: 60 }, 10], MASTER));
    expect(verdict).toMatchObject({ reason: 'no_milestone_due', enrolmentCount: 1, creditsCounted: 10 });
  });

  test('a year abroad with the same name brings no credits', () => {
    expect(
      computeFor(createYears([{ creditsEarned: 50, situations: ['abroad'] }, 10])).programme.held.total,
    ).toBe(10);
  });

  test('a latest year abroad is evaluated as a move to a new programme', () => {
    const verdict = computeFor(createYears([flag('abroad')]));
    expect(verdict).toMatchObject({
      reason: 'no_milestone_due',
      programme: { name: null, isChange: true, held: { total: 0 } },
    });
  });

  test('the trace lists the years of another cycle as not counted', () => {
    expect(listExclusions(computeFor(createYears([60, MASTER])))).toEqual(['other_cycle', null]);
  });
});

describe('extra enrolments', () => {
  test.each([
    ['one reduced load', [flag('allegement')], 1],
    ['two reduced loads', [flag('allegement'), flag('allegement')], 1],
    ['three reduced loads', [flag('allegement'), flag('allegement'), flag('allegement')], 2],
    ['two reorientations', [flag('reorientation'), { ...flag(), programme: 'Chimie' }], 1],
    [
      'a reorientation with an art. 150 load',
      [{ ...flag('allegement', 'reorientation'), reducedLoadBasis: 'article_150' }],
      1,
    ],
    [
      'a reorientation with an art. 151 load',
      [{ ...flag('allegement', 'reorientation'), reducedLoadBasis: 'article_151' }],
      2,
    ],
    ['a reduced load in an uncounted year', [flag('allegement', 'covid_neutral'), 10], 0],
    ['the veterinary extension', [flag('veterinary_extension')], 1],
    ['ruling 80/2026', [flag('cc80_2026')], 0],
  ])('counts the extras of %s', (_, entries, expected) => {
    expect(computeFor(createYears(entries)).extraEnrolmentCount).toBe(expected);
  });

  test('a maintainer can give ruling 80/2026 an effect', () => {
    const rules = editRule('situationAdjustments', 'cc80_2026', { extraEnrolmentCount: 1 });
    expect(computeFor(createYears([10, flag('cc80_2026')]), { rules }).status).toBe('eligible');
  });
});

describe('nextProgramme', () => {
  const moveTo = (programme, creditsRecognised = 0) => ({
    nextProgramme: { programme, programmeCredits: 180, creditsRecognised },
  });

  test.each([
    [50, 'eligible'],
    [49, 'not_eligible'],
  ])('%i recognised credits after 3 enrolments is %s', (credits, status) => {
    expect(computeFor(createYears([10, 10, 10]), moveTo('Chimie', credits)).status).toBe(status);
  });

  test('naming the current programme is no reorientation', () => {
    expect(computeFor(createYears([10, 10]), moveTo('droit'))).toMatchObject({
      status: 'not_eligible',
      extraEnrolmentCount: 0,
    });
  });

  test('a wholly passed annual programme does not carry over to another programme', () => {
    const years = createYears([10, 10, { creditsEarned: 20, creditsEnrolled: 20 }]);
    expect(computeFor(years, moveTo('Chimie')).reason).toBe('milestone_missed');
  });
});

test('an adult education degree does not exclude a year abroad of the same programme name', () => {
  const years = createYears([flag('abroad'), flag('promo_sociale', 'prior_degree'), 10]);
  expect(listExclusions(computeFor(years))).toEqual([null, 'promo_sociale', null]);
});

test('a completed programme earns no reorientation from the programme before it', () => {
  const verdict = computeFor(createYears([{ programme: 'Chimie', creditsEarned: 5 }, 60, 60, 60]));
  expect(verdict.trace.extraEnrolments).toEqual([]);
});
