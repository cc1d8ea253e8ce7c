import { createAtRiskYears, createYears } from '../../fixtures/paths';
import { computeFor, MASTER } from './support';

const listCodes = (years, options) => computeFor(years, options).notices.map(({ code }) => code);
const flag = (...situations) => ({ creditsEarned: 10, situations });
const createChemistryYear = (creditsEarned, fields) => ({ programme: 'Chimie', creditsEarned, ...fields });
const createAgregationYear = (creditsEarned) => ({
  cycle: 'agregation',
  programmeCredits: 30,
  creditsEarned,
});
const passAll = (credits) => ({ creditsEarned: credits, creditsEnrolled: credits });

test('an ordinary path has no notice', () => {
  expect(listCodes(createAtRiskYears())).toEqual([]);
});

// Each row: the notice, a path that raises it, and the nearest path that does not.
describe.each([
  ['ruling_80_2026', [flag('cc80_2026')], [10]],
  [
    'ruling_80_2026',
    [10, createChemistryYear(60), createChemistryYear(30), createChemistryYear(30)],
    [10, createChemistryYear(60), createChemistryYear(30)],
  ],
  ['promo_sociale', [flag('promo_sociale'), 10], [10, 10]],
  ['abroad', [flag('abroad'), 10], [10, 10]],
  ['veterinary_extension', [flag('veterinary_extension')], [10]],
  ['short_annual_programme', [10, passAll(44)], [10, passAll(45)]],
  ['decisive_extra_enrolment', [flag('allegement'), 49], [flag('allegement'), 50]],
  ['decisive_extra_enrolment', [flag('allegement'), 10, 30], [flag('allegement'), 10, 29]],
  ['agregation_ending', [createAgregationYear(29)], [createAgregationYear(30)]],
  ['combined_late_reorientation', [10, 10, 10, createChemistryYear(60)], [10, 10, createChemistryYear(60)]],
  [
    'combined_late_reorientation',
    [flag('allegement'), 10, createChemistryYear(60)],
    [flag('allegement'), createChemistryYear(60)],
  ],
  ['final_balance', [60, 30, 30, 30, 15], [60, 30, 30, 30, 14]],
  ['gap_year', [10, null, 10], [10, 10]],
])('%s (row %#)', (code, raisingEntries, quietEntries) => {
  test('is raised', () => expect(listCodes(createYears(raisingEntries))).toContain(code));
  test('is not raised', () => expect(listCodes(createYears(quietEntries))).not.toContain(code));
});

test('two cycles in one year raise two_cycles', () => {
  expect(listCodes([...createYears([60]), ...createYears([10], MASTER)])).toEqual(['two_cycles']);
});

test.each([
  [null, ['nationality_assumed']],
  ['non_eu', ['nationality_non_eu']],
  ['assimilated', []],
])('nationalityStatus %s raises %j', (nationalityStatus, expected) => {
  expect(listCodes(createYears([10]), { profile: { nationalityStatus } })).toEqual(expected);
});

test.each([
  ['a year abroad in that programme', 2, flag('abroad'), true],
  ['a programme of another name', 2, createChemistryYear(10), true],
  ['a programme of another name', 1, createChemistryYear(10), false],
  ['that programme', 2, 10, false],
])('with %s and %i failed entrance exams', (_, failedEntranceExamCount, entry, isRaised) => {
  const profile = { failedEntranceExamCount, entranceExamProgramme: 'Droit' };
  expect(listCodes(createYears([entry]), { profile }).includes('entrance_exam_other_programme')).toBe(
    isRaised,
  );
});

test('with two cycles, the notices of the more favourable one are kept', () => {
  const years = [...createYears([10, 10]), ...createYears([flag('allegement'), 10], MASTER)];
  expect(listCodes(years)).toEqual(['two_cycles', 'decisive_extra_enrolment']);
});
