import { createInitialFields } from '@/domain/recovery/letter/initialFields';

import { createAtRiskYears, createYears } from '../../../fixtures/paths';
import { createStudentRecord } from '../../../fixtures/recovery';
import { createRefusal } from '../../../support/factories';

function createFields(origin, years, currentDate) {
  return createInitialFields(origin, createStudentRecord(years, { currentDate }), [], currentDate);
}

test.each([
  ['2026-07-10', '2026-2027'],
  ['2026-09-20', '2026-2027'],
  ['2027-01-08', '2026-2027'],
  ['2027-02-25', '2026-2027'],
  ['2027-09-05', '2027-2028'],
])('an appeal against a decision of %s is about %s', (decisionDate, expected) => {
  const origin = { kind: 'internal_appeal', refusal: createRefusal({ decisionDate }) };
  expect(createFields(origin, createAtRiskYears(), '2027-09-10').academicYear).toBe(expected);
});

test.each([
  ['2027-01-10', '2027-2028'],
  ['2028-02-15', '2027-2028'],
  ['2028-08-20', '2028-2029'],
])('a dérogation written on %s is about %s', (currentDate, expected) => {
  expect(createFields({ kind: 'derogation' }, createYears([10, 10]), currentDate).academicYear).toBe(
    expected,
  );
});

test('a change of programme is about the current year, even before the path holds it', () => {
  const fields = createFields({ kind: 'programme_change' }, createYears([10]), '2027-10-10');
  expect(fields.academicYear).toBe('2027-2028');
});

test('an appeal contests the status when the student was eligible for the refused year', () => {
  const origin = { kind: 'internal_appeal', refusal: createRefusal({ decisionDate: '2026-09-20' }) };
  expect(createFields(origin, createAtRiskYears(), '2026-09-21').contestsStatus).toBe('yes');
});

test.each([
  ['2027-03-10', createAtRiskYears(), '2026-2027'],
  ['2027-09-05', createYears([38]), '2027-2028'],
])(
  'a reduced load requested on %s is about the year in progress, or else the next',
  (date, years, expected) => {
    expect(createFields({ kind: 'programme_change' }, years, date).academicYear).toBe(expected);
  },
);
