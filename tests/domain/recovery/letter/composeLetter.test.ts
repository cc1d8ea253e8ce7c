import { composeLetter, listPlaceholders } from '@/domain/recovery/letter/composeLetter';
import { copyKnownFields, findPeriodError, LETTER_KINDS } from '@/domain/recovery/letter/fields';
import { splitLetterBlocks } from '@/domain/recovery/letter/layout';

import { createAtRiskYears, createYears } from '../../../fixtures/paths';
import {
  createStudentRecord,
  createTenYears,
  createYearSubjects,
  LETTER_FIELDS,
} from '../../../fixtures/recovery';
import { createLetter } from '../../../support/factories';

function composeText(kind, fields, record = createStudentRecord(createAtRiskYears())) {
  return composeLetter(kind, { ...record, fields }).replace(/\u00A0/g, ' ');
}

test.each([
  ['feminine', 'Inscrite au bachelier « Droit »'],
  ['masculine', 'Inscrit au bachelier « Droit »'],
  [undefined, 'Dans le cadre de mon inscription au bachelier « Droit »'],
])('agreement %s gives "%s"', (agreement, expected) => {
  expect(composeText('programme_change', { ...LETTER_FIELDS, agreement })).toContain(expected);
});

test('a circumstance has its period, effect and annex number', () => {
  const body = composeText('derogation', LETTER_FIELDS);
  expect(body).toContain('D’avril 2026 à août 2026, j’ai dû travailler (annexe 2).');
  expect(body).toContain('des cours. Je n’ai pas pu présenter la session de janvier.');
  expect(body).toMatch(
    /Annexes :\n1\. Certificat médical\n2\. Contrat et fiches de paie\n3\. Relevés de notes$/,
  );
});

test('a deselected ground leaves no text and renumbers the annexes', () => {
  const body = composeText('derogation', { ...LETTER_FIELDS, grounds: 'work' });
  expect(body).not.toMatch(/santé|mononucléose|médical/);
  expect(body).toContain('j’ai dû travailler (annexe 1).');
});

test.each(LETTER_KINDS)('%s without input states no circumstance, annex, credit or commitment', (kind) => {
  const body = composeText(kind, {}, createStudentRecord([]));
  expect(body).not.toMatch(/annexe|crédit|heure|santé|conteste|undefined|null/i);
  expect(listPlaceholders(body)).toEqual(expect.arrayContaining(['[prénom et nom]', '[cursus]']));
});

test.each(LETTER_KINDS)('%s with every field has no placeholder and a recognised layout', (kind) => {
  const body = composeText(kind, LETTER_FIELDS);
  const roles = splitLetterBlocks(body).map(({ role }) => role);
  expect(listPlaceholders(body)).toEqual([]);
  expect(roles.filter((role) => role !== 'paragraph')).toEqual([
    'sender',
    'addressee',
    'date',
    'subject',
    'signature',
  ]);
});

test('the plan lists the subjects that are not passed', () => {
  const years = createAtRiskYears();
  const body = composeText(
    'derogation',
    LETTER_FIELDS,
    createStudentRecord(years, { subjects: createYearSubjects(years[1]) }),
  );
  expect(body).toContain('il me reste 138 crédits');
  expect(body).toContain('« Droit romain » (8 crédits) et « Économie politique » (6 crédits).');
  expect(body).not.toContain('Anglais');
});

test.each([
  ['a subject without a result in a finished year', 20, 'Droit romain'],
  ['a failed subject that the total of the year covers', 56, 'Économie politique'],
])('the plan does not list %s', (_name, creditsEarned, subjectName) => {
  const years = createYears([creditsEarned]);
  const record = createStudentRecord(years, { subjects: createYearSubjects(years[0]) });
  expect(composeText('derogation', LETTER_FIELDS, record)).not.toContain(subjectName);
});

test.each([
  ['hiver 2025', 'mars 2026'],
  ['mars 2026', 'février 2026'],
])('the invalid period from %j to %j is a placeholder', (start, end) => {
  const body = composeText('derogation', { ...LETTER_FIELDS, 'work.start': start, 'work.end': end });
  expect(listPlaceholders(body)).toEqual(['[période]']);
});

test.each([
  ['2027-09-30', false],
  ['2027-10-01', true],
])('a dérogation dated %s asks for a late enrolment: %s', (letterDate, expected) => {
  const body = composeText('derogation', { ...LETTER_FIELDS, letterDate });
  expect(/inscription tardive .*art\. 101, al\. 1er/.test(body)).toBe(expected);
});

test.each([
  ['2027-09-30', /dans le cursus \[nouveau cursus\]\./],
  ['2027-10-31', /demande de modification d’inscription[^]*art\. 101, al\. 2/],
  ['2027-11-01', /demande de réorientation[^]*art\. 102, § 8/],
])('a change of programme dated %s matches %s', (letterDate, expected) => {
  const fields = { ...LETTER_FIELDS, changeKind: 'reorient', letterDate };
  expect(composeText('programme_change', fields)).toMatch(expected);
});

test.each([
  ['yes', true],
  [undefined, false],
])('a formal notice with isUnanswered %s states the silence: %s', (isUnanswered, expected) => {
  const body = composeText('formal_notice', { ...LETTER_FIELDS, isUnanswered });
  expect(body.includes('aucune décision ne m’a été notifiée')).toBe(expected);
});

describe('an internal appeal', () => {
  const contested = { ...LETTER_FIELDS, contestsStatus: 'yes' };
  const eligibleRecord = createStudentRecord(
    createYears([38, { creditsEarned: 30, blockOneCreditsEarned: 22 }]),
  );

  test('contests formally, citing art. 96 §2, with the count of an eligible verdict', () => {
    const body = composeText('internal_appeal', contested, eligibleRecord);
    expect(body).toMatch(/Je conteste formellement ma non-finançabilité\..*art\. 96, § 2/);
    expect(body).toContain('2 inscriptions entrent en ligne de compte');
    expect(body).toContain(
      '60 crédits du premier bloc annuel, alors que le seuil applicable est de 60 crédits',
    );
  });

  test('counts the earlier years only when the path already holds the refused year', () => {
    const record = createStudentRecord(createAtRiskYears());
    const body = composeText('internal_appeal', { ...contested, academicYear: '2026-2027' }, record);
    expect(body).toContain('une seule inscription entre en ligne de compte');
  });

  test('cites the paragraph of each kind of extra enrolment', () => {
    const fields = { ...contested, programme: 'Sciences du travail' };
    const body = composeText('internal_appeal', fields, createStudentRecord(createTenYears()));
    expect(body).toMatch(/2 inscriptions supplémentaires \([^)]*§ 5, al\. 1er[^)]*§ 5, al\. 3\)/);
  });

  test.each([
    ['the student does not contest', LETTER_FIELDS, eligibleRecord],
    ['the verdict is not eligible', contested, createStudentRecord(createYears([10, 10]))],
    [
      'only a later year made the student eligible',
      { ...contested, academicYear: '2026-2027' },
      createStudentRecord(createYears([0, 60])),
    ],
    [
      'the earlier years are a bachelor’s that shares the name of the refused master',
      { ...contested, academicYear: '2026-2027' },
      createStudentRecord(createYears([60, 60, 50, { cycle: 'master', programmeCredits: 120 }])),
    ],
    ['the verdict is for another programme', { ...contested, programme: 'Histoire' }, eligibleRecord],
  ])('claims no eligibility when %s', (_name, fields, record) => {
    expect(composeText('internal_appeal', fields, record)).not.toMatch(/décompte|être finançable/);
  });
});

test('a formal notice takes both time limits from the rule set', () => {
  const record = createStudentRecord([]);
  const internalAppeal = { ...record.ruleSet.internalAppeal, responseDays: 40, formalNoticeDays: 20 };
  const body = composeText('formal_notice', LETTER_FIELDS, {
    ...record,
    ruleSet: { ...record.ruleSet, internalAppeal },
  });
  expect(body).toMatch(/40 jours.*20 jours/);
});

test.each([
  ['15 mars 2026', 'mars 2026', null],
  ['mars 2026', 'février 2026', 'end_before_start'],
  ['mars 2026', 'cet été', 'unreadable'],
])('findPeriodError from %j to %j is %s', (start, end, expected) => {
  expect(findPeriodError({ 'work.start': start, 'work.end': end }, 'work', 'end')).toBe(expected);
});

test('copyKnownFields copies the addressee only within one refusal, and never a circumstance', () => {
  const letters = [
    createLetter({ kind: 'internal_appeal', fields: { ...LETTER_FIELDS, refusalId: 'first' } }),
  ];
  expect(copyKnownFields(letters, { id: 'first' })).toMatchObject({ institution: LETTER_FIELDS.institution });
  expect(Object.keys(copyKnownFields(letters, { id: 'second' }))).toEqual([
    'senderName',
    'senderAddress',
    'senderContact',
    'studentNumber',
    'place',
    'agreement',
  ]);
});
