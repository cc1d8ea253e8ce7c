import { createEntrySchema, toFormValues } from '@/domain/rules/entryForm';
import { getSection, listEntries, replaceEntries, SECTION_NAMES, toContent } from '@/domain/rules/sections';

import { FIRST_RULE_SET } from '../../../dev/memoryServer/state';

const CONTENT = toContent(FIRST_RULE_SET);

function parseEntry(sectionName, typedValues, entry = listEntries(CONTENT, sectionName)[0]) {
  const section = getSection(sectionName);
  return createEntrySchema(section, ['taken']).safeParse({
    ...toFormValues(section.fields, entry),
    ...typedValues,
  });
}

test('every part of the rule set belongs to a section', () => {
  expect([...SECTION_NAMES, 'schemaVersion', 'version'].sort()).toEqual(Object.keys(CONTENT).sort());
});

test.each(SECTION_NAMES)('saving the unedited entries of %s changes nothing', (section) => {
  const entries = listEntries(CONTENT, section).map((entry) => parseEntry(section, {}, entry).data);
  expect(replaceEntries(CONTENT, section, entries)).toEqual(CONTENT);
});

test.each([
  ['situationAdjustments', 'extraEnrolmentCount', ' 0,5 ', 0.5],
  ['milestones', 'code', ' Bloc d’Été ', 'bloc_d_ete'],
  ['sources', 'url', 'www.comdel.be/Vade-mecum', 'https://www.comdel.be/Vade-mecum'],
  ['sources', 'url', ' HTTPS://comdel.be ', 'https://comdel.be'],
  ['sources', 'url', '  ', null],
  ['sources', 'note', { fr: ' ', en: '' }, null],
  ['sources', 'title', { fr: ' Note\u00A0: a\u0000 ', en: 'Note' }, { fr: 'Note\u00A0: a', en: 'Note' }],
  ['contacts', 'phone', '02/223.01.54', '02 223 01 54'],
  ['academicYear', 'academicYear', '2027 / 28', '2027-2028'],
  ['academicYear', 'academicYear', '2027', '2027-2028'],
])('%s.%s reads %j as %j', (section, name, typedValue, expected) => {
  expect(parseEntry(section, { [name]: typedValue }).data[name]).toEqual(expected);
});

test.each([
  ['milestones', 'minCumulativeCredits', '', 'required'],
  ['milestones', 'minCumulativeCredits', 'soixante', 'not_a_number'],
  ['milestones', 'minCumulativeCredits', '45,5', 'int_from_float'],
  ['milestones', 'minCumulativeCredits', '301', 'outside_range'],
  ['milestones', 'code', 'Taken', 'duplicate_code'],
  ['milestones', 'code', 'a/b', 'invalid_code'],
  ['milestones', 'articleRef', 'a'.repeat(121), 'too_long'],
  ['milestones', 'sourceId', null, 'choice_required'],
  ['aidEntries', 'sourceIds', [], 'choice_required'],
  ['aidEntries', 'warning', { fr: 'Attention', en: '' }, 'required'],
  ['sources', 'url', 'http://comdel.be', 'url_not_https'],
  ['sources', 'url', 'javascript:alert(1)', 'url_not_https'],
  ['sources', 'url', 'le site du décret', 'invalid_url'],
  ['sources', 'verifiedOn', '31/02', 'invalid_date'],
  ['academicYear', 'academicYear', '2027-2029', 'invalid_academicYear'],
])('%s.%s refuses %j as %s', (section, name, typedValue, expectedCode) => {
  const [issue] = parseEntry(section, { [name]: typedValue }).error.issues;
  expect([issue.path[0], issue.message]).toEqual([name, expectedCode]);
});
