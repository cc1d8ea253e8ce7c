import { parseDateInput } from '@/domain/input/date';

const TODAY = '2027-01-10';

test.each([
  ['22/01/2027', '2027-01-22'],
  ['22-1-27', '2027-01-22'],
  ['22.01.2027', '2027-01-22'],
  ['2027-01-22', '2027-01-22'],
  ['22012027', '2027-01-22'],
  [' 22  Janvier 2027 ', '2027-01-22'],
  ['22 janv. 2027', '2027-01-22'],
  ['vendredi 22 janvier', '2027-01-22'],
  ['le 1er fevrier', '2027-02-01'],
  ['mar. 2 mars', '2027-03-02'],
  ['16 AOÛT', '2027-08-16'],
  ['March 2nd, 2027', '2027-03-02'],
  ['Mar 2 2027', '2027-03-02'],
  ['01/02/2027', '2027-02-01'],
])('parseDateInput reads %j as %s', (text, expected) => {
  expect(parseDateInput(text, TODAY)).toBe(expected);
});

test.each(['', 'demain', '31/02/2027', '01/22/2027', '22 jui 2027', '22/01/202'])(
  'parseDateInput returns null for %j',
  (text) => {
    expect(parseDateInput(text, TODAY)).toBeNull();
  },
);

test('parseDateInput gives a date without a year its next occurrence', () => {
  expect(parseDateInput('5 janvier', TODAY)).toBe('2028-01-05');
});

test('parseDateInput gives a date without a year its previous occurrence on request', () => {
  expect(parseDateInput('20 décembre', TODAY, 'previous')).toBe('2026-12-20');
});
