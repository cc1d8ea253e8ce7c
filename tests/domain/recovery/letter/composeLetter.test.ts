import { composeLetter, listPlaceholders } from '@/domain/recovery/letter/composeLetter';
import { copyKnownFields, findPeriodError, LETTER_KINDS } from '@/domain/recovery/letter/fields';
import { splitLetterBlocks } from '@/domain/recovery/letter/layout';

import { createAtRiskYears, createYears } from '../../../fixtures/paths';
import { createStudentRecord, createYearSubjects, LETTER_FIELDS } from '../../../fixtures/recovery';
import { createLetter } from '../../../support/factories';

function compose(kind, fields, record = createStudentRecord(createAtRiskYears())) {
  return composeLetter(kind, { ...record, fields }).replace(/\u00A0/g, ' ');
}

test.each([
  ['feminine', 'Inscrite au bachelier « Droit »'],
  ['masculine', 'Inscrit au bachelier « Droit »'],
  [undefined, 'Dans le cadre de mon inscription au bachelier « Droit »'],
])('agreement %s gives "%s"', (agreement, expected) => {
  expect(compose('programme_change', { ...LETTER_FIELDS, agreement })).toContain(expected);
});

test('a circumstance has its period, effect and annex number', () => {
  const body = compose('derogation', LETTER_FIELDS);
  expect(body).toContain('D’avril 2026 à août 2026, j’ai dû travailler (annexe 2).');
  expect(body).toContain('des cours. Je n’ai pas pu présenter la session de janvier.');
  expect(body).toMatch(
    /Annexes :\n1\. Certificat médical\n2\. Contrat et fiches de paie\n3\. Relevés de notes$/,
  );
});

test('a deselected ground leaves no text and renumbers the annexes', () => {
  const body = compose('derogation', { ...LETTER_FIELDS, grounds: 'work' });
  expect(body).not.toMatch(/santé|mononucléose|médical/);
  expect(body).toContain('j’ai dû travailler (annexe 1).');
});

test.each(LETTER_KINDS)('%s without input states no circumstance, annex, credit or commitment', (kind) => {
  const body = compose(kind, {}, createStudentRecord([]));
  expect(body).not.toMatch(/annexe|crédit|heure|santé|conteste|undefined|null/i);
  expect(listPlaceholders(body)).toEqual(expect.arrayContaining(['[prénom et nom]', '[cursus]']));
});

test.each(LETTER_KINDS)('%s with every field has no placeholder and a recognised layout', (kind) => {
  const body = compose(kind, LETTER_FIELDS);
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
  const body = compose(
    'derogation',
    LETTER_FIELDS,
    createStudentRecord(years, { subjects: createYearSubjects(years[1]) }),
  );
  expect(body).toContain('il me reste 138 crédits');
  expect(body).toContain('« Droit romain » (8 crédits) et « Économie politique » (6 crédits).');
  expect(body).not.toContain('Anglais');
});

describe('an internal appeal', () => {
  const contested = { ...LETTER_FIELDS, contestsStatus: 'yes' };
  const eligibleRecord = createStudentRecord(
    createYears([38, { creditsEarned: 30, blockOneCreditsEarned: 22 }]),
  );

  test('contests formally, citing art. 96 §2, with the count of an eligible verdict', () => {
    const body = compose('internal_appeal', contested, eligibleRecord);
    expect(body).toMatch(/Je conteste formellement ma non-finançabilité\..*art\. 96, § 2/);
    expect(body).toContain('2 inscriptions entrent en ligne de compte');
    expect(body).toContain(
      '60 crédits du premier bloc annuel, alors que le seuil applicable est de 60 crédits',
    );
  });

  test.each([
    ['the student does not contest', LETTER_FIELDS, eligibleRecord],
    ['the verdict is not eligible', contested, createStudentRecord(createYears([10, 10]))],
    ['the verdict is for another year', { ...contested, academicYear: '2026-2027' }, eligibleRecord],
    ['the verdict is for another programme', { ...contested, programme: 'Histoire' }, eligibleRecord],
  ])('claims no eligibility when %s', (_name, fields, record) => {
    expect(compose('internal_appeal', fields, record)).not.toMatch(/décompte|être finançable/);
  });
});

test('a formal notice takes both time limits from the rule set', () => {
  const record = createStudentRecord([]);
  const internalAppeal = { ...record.ruleSet.internalAppeal, responseDays: 40, formalNoticeDays: 20 };
  const body = compose('formal_notice', LETTER_FIELDS, {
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
  const letters = [createLetter({ fields: { ...LETTER_FIELDS, refusalId: 'first' } })];
  expect(copyKnownFields(letters, 'first')).toMatchObject({ institution: LETTER_FIELDS.institution });
  expect(Object.keys(copyKnownFields(letters, 'second'))).toEqual([
    'senderName',
    'senderAddress',
    'senderContact',
    'studentNumber',
    'place',
    'agreement',
  ]);
});
