import * as fc from 'fast-check';

import { parseCourseList } from '@/domain/planning/courseList/parseCourseList';

const TODAY = '2027-01-10';
const parseText = (text, existingNames) => parseCourseList(text, TODAY, existingNames);

describe('parseCourseList', () => {
  test.each([
    'Droit romain – 8 ECTS',
    'Droit romain - 8 ects',
    'Droit romain (8 crédits)',
    'Droit romain [8 cr.]',
    'Droit romain : 8',
    'Droit romain, 8',
    'Droit romain (8)',
    'Droit romain 8',
    'Droit romain 8ECTS',
    'Droit romain – 8,0 Crédits ECTS – Q1 – Prof. Dupont',
    'Droit romain – Crédits : 8',
    '8 ECTS – Droit romain',
    '• Droit romain – 8 ECTS',
    '12. Droit romain – 8 ECTS',
    '\uFEFF  Droit\u00A0 romain\u00A0–\u00A08\u202FECTS  ',
    'Droit romain – 8 cre\u0301dits',
    'Droit romain\t8',
    '\tDroit romain – 8 ECTS\t',
    'Droit romain;8.00;',
    '| Droit romain | 8 |',
    '"Droit romain";"8"',
    'LDROI1001\tDroit romain\tQ1\t45h\t8',
    'Bloc 1\tDroit romain\t45\t8 ECTS',
    'LDROI1001\tDroit romain – 8 ECTS',
    'Cours,Crédits\r\n\r\nDroit romain,8\r\n',
    'UE;Intitulé;Heures;Nombre de crédits\nLDROI1001;Droit romain;30;8',
    '"Droit\nromain"\t8',
    'ECTS\tCourse name\n8\tDroit romain',
  ])('reads %j', (text) => {
    expect(parseText(text)).toEqual({
      courses: [{ name: 'Droit romain', credits: 8, examDate: null }],
      skippedLines: [],
      isTooLong: false,
    });
  });

  test.each([
    ['Analyse 2 – 5 ECTS', 'Analyse 2'],
    ['Analyse 2 5 ECTS', 'Analyse 2'],
    ['Analyse 2;5', 'Analyse 2'],
    ['Chimie (partie 1) (5 crédits)', 'Chimie (partie 1)'],
    ['Droit, économie et société – 5 ECTS', 'Droit, économie et société'],
    ['Droit du crédit;5', 'Droit du crédit'],
    ['Crédit et sûretés;5', 'Crédit et sûretés'],
    ['Total quality management;5', 'Total quality management'],
    ['"Lire ""Candide""; commenter";5', 'Lire "Candide"; commenter'],
    ['Cours,ECTS\nDroit, économie,5', 'Droit, économie'],
  ])('keeps the whole name of %j', (text, name) => {
    expect(parseText(text).courses).toEqual([{ name, credits: 5, examDate: null }]);
  });

  test.each([
    'Droit romain – 8 ECTS – 22/01/2027',
    'Droit romain – 8 ECTS – examen le 22 janvier 2027',
    'Droit romain,8,2027-01-22',
    'Droit romain\t22.01.27\t8',
    'Cours;ECTS;Examen\nDroit romain;8;22 janv.',
    'Cours;ECTS;Date\nDroit romain;8;22/01/2027 08:30',
  ])('reads the exam date of %j', (text) => {
    expect(parseText(text).courses).toEqual([{ name: 'Droit romain', credits: 8, examDate: '2027-01-22' }]);
  });

  test.each([
    ['Premier quadrimestre', 'missing_credits'],
    ['Analyse 2', 'ambiguous_credits'],
    ['Chimie;5;30', 'ambiguous_credits'],
    ['Chimie 5 ECTS Physique 4 ECTS', 'ambiguous_credits'],
    ['Stage – 31 ECTS', 'invalid_credits'],
    ['Stage – 2,5 ECTS', 'invalid_credits'],
    ['Stage;0', 'invalid_credits'],
    ['5 ECTS', 'missing_name'],
    [`${'a'.repeat(121)} – 5 ECTS`, 'too_long'],
    ['a'.repeat(1001), 'too_long'],
    ['Chimie;5;31/02/2027', 'invalid_date'],
    ['DROIT  ROMAIN;8', 'duplicate'],
    ['Total : 28 crédits', 'total'],
  ])('names the line number and the cause for %j', (line, reason) => {
    const { courses, skippedLines } = parseText(`Droit romain – 8 ECTS\n\n${line}`);

    expect(courses).toHaveLength(1);
    expect(skippedLines).toEqual([expect.objectContaining({ lineNumber: 3, reason })]);
  });

  test('reads no numeric date from a list that writes the month first', () => {
    const { skippedLines } = parseText('Droit;8;1/22/2027\nChimie;5;6/9/2027');

    expect(skippedLines.map(({ reason }) => reason)).toEqual(['invalid_date', 'invalid_date']);
  });

  test('skips a course that the student already has, ignoring case and accents', () => {
    expect(parseText('ECONOMIE – 6 ECTS', ['Économie']).skippedLines[0].reason).toBe('duplicate');
  });

  test.each([
    ['201 lines', 'Droit;5\n'.repeat(201)],
    ['over 40,000 characters', 'a'.repeat(40_001)],
  ])('refuses a list of %s', (_, text) => {
    expect(parseText(text)).toEqual({ courses: [], skippedLines: [], isTooLong: true });
  });

  test('returns only courses within the record limits for arbitrary text', () => {
    const token = fc.oneof(
      fc.string({ unit: 'binary', maxLength: 6 }),
      fc.constantFrom('\n', '\t', ';', '"', ' – ', '8', '45', ' ECTS', 'Droit', '1/2/2027'),
    );
    fc.assert(
      fc.property(fc.array(token, { maxLength: 40 }), (tokens) => {
        for (const { name, credits } of parseText(tokens.join('')).courses) {
          expect(name).toMatch(/^[^\p{Cc}\p{Cs}]{1,120}$/u);
          expect(Number.isInteger(credits) && credits >= 1 && credits <= 30).toBe(true);
        }
      }),
      { seed: 5, numRuns: 500 },
    );
  });
});
