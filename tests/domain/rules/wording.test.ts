import { createDraft } from '@/domain/rules/draft';
import { locateIssue } from '@/domain/rules/issues';
import { getSection, listEntries, SECTION_NAMES, toContent } from '@/domain/rules/sections';
import { RuleWording } from '@/domain/rules/wording';
import { i18n } from '@/i18n';
import { FORMATTERS } from '@/i18n/formatters';

import { FIRST_RULE_SET } from '../../../dev/memoryServer/state';

const CONTENT = toContent(FIRST_RULE_SET);
const MESSAGE_KEY_PATTERN = /^[\w:]+(\.\w+)+$/;

function createWording(language) {
  return new RuleWording(CONTENT, i18n.getFixedT(language, 'admin'), FORMATTERS[language]);
}

function listFieldLabels(wording, field) {
  const { name, kind } = field;
  const listActions = { list: ['item', 'add', 'remove'], references: ['add'] }[kind] ?? [];
  const isEditable = kind === 'choice' && name !== 'code';
  return [
    wording.getFieldLabel(name),
    ...listActions.map((action) => wording.getListLabel(name, action, 1)),
    ...(isEditable ? field.options.map((option) => wording.getChoiceLabel(name, option)) : []),
    ...(field.target ? wording.listOptions(field.target).map(({ label }) => label) : []),
    ...(field.item?.fields ?? []).flatMap((child) => listFieldLabels(wording, child)),
  ];
}

test.each(['fr', 'en'])('every entry, field and option of the schema has a label in %s', (language) => {
  const wording = createWording(language);
  const labels = SECTION_NAMES.flatMap((name) => [
    ...(getSection(name).isClosed ? [] : [wording.getListLabel(name, 'add')]),
    ...listEntries(CONTENT, name).map((entry) => wording.getEntryTitle(name, entry)),
    ...getSection(name).fields.flatMap((field) => listFieldLabels(wording, field)),
  ]);
  expect(labels.filter((label) => label === '' || MESSAGE_KEY_PATTERN.test(label))).toEqual([]);
});

test.each([
  [
    'milestones.1.sourceId',
    'unknown_source',
    'Milestones · Bachelor’s 180 · 60 block 1 credits',
    'Source: This source no longer exists. Choose another.',
  ],
  [
    'milestones.master.60',
    'size_without_milestones',
    'Milestones · Master’s 60',
    'This programme has no milestone on total credits. Add one.',
  ],
  [
    'internalAppeal.responseDays',
    'a_code_of_a_later_server',
    'Internal appeal periods',
    'Days to answer the appeal: This value is not accepted.',
  ],
])('describeIssue names the location of %s', (path, code, title, message) => {
  const issue = locateIssue(createDraft(CONTENT), { path: `content.${path}`, code });
  expect(createWording('en').describeIssue(issue)).toEqual({ title, message });
});

test('describeIssue names a required entry that the draft deleted', () => {
  const draft = createDraft(CONTENT, { ...CONTENT, deadlines: [] });
  const issue = locateIssue(draft, { path: 'content.deadlines.enrolment', code: 'missing_code' });
  expect(createWording('en').describeIssue(issue)).toEqual({
    title: 'Deadlines · Apply for enrolment',
    message: 'The app needs this entry. Undo its deletion below.',
  });
});

test('describeError states the bounds of the field', () => {
  const field = getSection('deadlines').fields.find(({ name }) => name === 'month');
  expect(createWording('en').describeError('outside_range', field)).toBe('Enter a number from 1 to 12.');
});
