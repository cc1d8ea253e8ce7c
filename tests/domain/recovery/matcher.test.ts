import { isPossibleMatch, matchEntries } from '@/domain/recovery/matcher';
import { countAnsweredQuestions, getAnswerFacts } from '@/domain/recovery/questionnaire';

import ruleSet from '../../../server/rulesets/2026-2027.json';

function matchAid(answers, pathFacts = {}) {
  return matchEntries(ruleSet.aidEntries, { ...pathFacts, ...getAnswerFacts(ruleSet.aidQuestions, answers) });
}

function getAnswer(code, answers, pathFacts) {
  return matchAid(answers, pathFacts).find(({ entry }) => entry.code === code).answer;
}

test('all 16 aid entries stay possible while every fact is unknown', () => {
  expect(matchAid({}).filter(isPossibleMatch)).toHaveLength(16);
});

test('one failed condition excludes an entry although others are unknown', () => {
  expect(getAnswer('study_grant', { income: 'income_high' })).toBe('no');
});

test('an entry matches once every condition holds', () => {
  const answers = {
    degree: 'no_same_level_degree',
    residence: 'qualifying_residence',
    income: 'income_modest',
  };
  expect(getAnswer('study_grant', answers, { enrolled: true })).toBe('yes');
});

test.each([
  ['family_allowance_wallonia', 'lives_in_wallonia', 'age_18_to_20', false, 'yes'],
  ['family_allowance_wallonia', 'lives_in_wallonia', 'age_21_to_24', false, 'no'],
  ['family_allowance_wallonia', 'lives_in_wallonia', 'age_21_to_24', undefined, 'unknown'],
  ['family_allowance_wallonia', 'lives_in_wallonia', 'age_25', true, 'no'],
  ['family_allowance_brussels', 'lives_in_brussels', 'age_18_to_20', false, 'no'],
  ['family_allowance_brussels', 'lives_in_brussels', 'age_21_to_24', true, 'yes'],
  ['transport_pass', 'lives_in_brussels', 'age_25', true, 'yes'],
  ['transport_pass', 'lives_in_brussels', 'age_over_25', true, 'no'],
])('%s for %s, %s and minimum_annual_credits %s is %s', (code, region, age, hasCredits, expected) => {
  expect(getAnswer(code, { region, age }, { minimum_annual_credits: hasCredits })).toBe(expected);
});

test('matchEntries orders yes before unknown before no', () => {
  const answers = matchAid({ income: 'income_high', room: 'rents_room' }).map(({ answer }) => answer);
  expect([...new Set(answers)]).toEqual(['yes', 'unknown', 'no']);
});

test('a met condition names only its true facts', () => {
  const [match] = matchEntries([{ conditions: [{ anyOf: ['a', 'b', 'c'] }] }], { a: false, b: true });
  expect(match.conditions).toEqual([{ answer: 'yes', decidingFacts: ['b'] }]);
});

test('an option that the rule set no longer offers counts as unanswered', () => {
  const answers = { income: 'income_removed' };
  expect(getAnswerFacts(ruleSet.aidQuestions, answers)).toEqual({});
  expect(countAnsweredQuestions(ruleSet.aidQuestions, answers)).toBe(0);
});
