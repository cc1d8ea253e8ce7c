import { matchExemptions } from '@/domain/recovery/exemptions';
import { isPossibleMatch } from '@/domain/recovery/matcher';
import { selectNextStep } from '@/domain/recovery/nextStep';
import { getPathFacts, PATH_FACTS } from '@/domain/recovery/pathFacts';

import { createAtRiskYears, createYears } from '../../fixtures/paths';
import { createStudentRecord } from '../../fixtures/recovery';
import { createProfile, createSubject } from '../../support/factories';

function evaluatePlan(years, currentDate = '2027-01-10', options = {}) {
  const { input, verdict, ruleSet } = createStudentRecord(years, { currentDate, ...options });
  const facts = getPathFacts(input, verdict, ruleSet);
  return {
    facts,
    step: selectNextStep(verdict, facts, ruleSet, currentDate),
    codes: matchExemptions(ruleSet, facts, currentDate)
      .filter(isPossibleMatch)
      .map(({ entry }) => entry.code),
  };
}

const exhaustedYears = createYears([10, 10, 10]);
const juryYears = createYears([38, { creditsEarned: 24, blockOneCreditsEarned: 14 }]);

describe('selectNextStep', () => {
  test.each([
    ['no year', [], '2027-01-10', { code: 'complete_path' }],
    ['an eligible path', createYears([60]), '2027-01-10', { code: 'check_aid' }],
    [
      'block 1 at risk',
      createAtRiskYears(),
      '2027-02-15',
      { code: 'compare_options', dueDate: '2027-02-15' },
    ],
    ['block 1 at risk', createAtRiskYears(), '2027-02-16', { code: 'pass_exams' }],
    [
      '120 credits at risk',
      createYears([60, 20, 20, { hasExamsRemaining: true }]),
      '2027-01-10',
      { code: 'pass_exams' },
    ],
    ['block 1 just missed', juryYears, '2027-09-05', { code: 'ask_jury', dueDate: '2027-09-30' }],
    [
      'a first year without credits',
      createYears([0]),
      '2027-09-05',
      { code: 'reorient', dueDate: '2027-09-30' },
    ],
    ['three failed years', exhaustedYears, '2027-09-30', { code: 'ask_derogation', dueDate: '2027-09-30' }],
    [
      'three failed years',
      exhaustedYears,
      '2027-10-01',
      { code: 'ask_late_derogation', dueDate: '2028-02-15' },
    ],
    [
      'three failed years',
      exhaustedYears,
      '2028-02-16',
      { code: 'prepare_next_year', dueDate: '2028-09-30' },
    ],
    [
      'a missed agrégation',
      createYears([{ cycle: 'agregation', programmeCredits: 30, creditsEnrolled: 30, creditsEarned: 10 }]),
      '2027-09-05',
      { code: 'ask_about_agregation' },
    ],
    ['a year out', exhaustedYears, '2028-09-05', { code: 'prepare_next_year', dueDate: '2028-09-30' }],
    ['eligible and not enrolled', createYears([60]), '2027-09-25', { code: 'enrol', dueDate: '2027-09-30' }],
    ['eligible and not enrolled', createYears([60]), '2027-10-01', { code: 'check_aid' }],
  ])('%s (case %#) gives the expected step', (_name, years, currentDate, expected) => {
    expect(evaluatePlan(years, currentDate).step).toEqual(expected);
  });

  test('a block 1 unit failed for good in mid-year leads to the options that close first', () => {
    const years = createAtRiskYears();
    const subjects = [createSubject({ yearId: years[1].id, credits: 15, status: 'failed', hasResit: false })];
    const { facts, step } = evaluatePlan(years, '2027-02-01', { subjects });
    expect(facts.status_not_eligible).toBe(true);
    expect(step).toEqual({ code: 'compare_options', dueDate: '2027-02-15' });
  });

  test('a non-EU student is sent to check the assimilated status', () => {
    const profile = createProfile({ nationalityStatus: 'non_eu' });
    expect(evaluatePlan(createYears([60]), '2027-01-10', { profile }).step.code).toBe('check_nationality');
  });
});

describe('matchExemptions', () => {
  test('an eligible student past block 1 is offered the challenge and no dérogation', () => {
    expect(evaluatePlan(createYears([60])).codes).toEqual(['status_challenge', 'reduced_load']);
  });

  test('the jury exception is offered for jury_decision only', () => {
    expect(evaluatePlan(juryYears).codes).toContain('jury_exception');
    expect(evaluatePlan(exhaustedYears).codes).not.toContain('jury_exception');
  });

  test('reorientation is offered only where the engine finds that it helps', () => {
    expect(evaluatePlan(createYears([0])).codes).toContain('reorientation');
    expect(evaluatePlan(exhaustedYears).codes).not.toContain('reorientation');
  });

  test('an enrolled student who is not eligible may still ask for a reduced load', () => {
    expect(evaluatePlan(exhaustedYears).codes).toContain('reduced_load');
  });

  test('an exemption closes on the day after its deadline', () => {
    expect(evaluatePlan(createAtRiskYears(), '2027-02-15').codes).toContain('second_term_reduction');
    expect(evaluatePlan(createAtRiskYears(), '2027-02-16').codes).not.toContain('second_term_reduction');
  });
});

describe('getPathFacts', () => {
  test.each([
    [26, false],
    [27, true],
  ])('%i enrolled credits give minimum_annual_credits %s', (creditsEnrolled, expected) => {
    expect(evaluatePlan(createYears([{ creditsEnrolled }])).facts.minimum_annual_credits).toBe(expected);
  });

  test('an empty path leaves every fact unknown', () => {
    expect(evaluatePlan([]).facts).toEqual({});
  });

  test('every fact in the rule set is a path fact or a questionnaire option', () => {
    const { exemptions, aidEntries, aidQuestions } = createStudentRecord([]).ruleSet;
    const knownFacts = [
      ...PATH_FACTS,
      ...aidQuestions.flatMap(({ options }) => options.map(({ code }) => code)),
    ];
    const namedFacts = [...exemptions, ...aidEntries].flatMap(({ conditions }) =>
      conditions.flatMap(({ anyOf }) => anyOf),
    );
    expect(namedFacts.filter((fact) => !knownFacts.includes(fact))).toEqual([]);
  });
});
