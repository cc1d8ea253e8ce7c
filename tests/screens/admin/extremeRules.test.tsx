import { screen } from '@testing-library/react-native';

import ruleSet from '../../../server/rulesets/2026-2027.json';
import { createYears } from '../../fixtures/paths';
import { createProfile, createRefusal, createSubject } from '../../support/factories';
import { renderApp } from '../../support/renderApp';

const STUDENT_PATHS = [
  '',
  'why',
  'path/year',
  'path/questions',
  'courses',
  'what-if',
  'scenarios',
  'deadlines',
  'plan',
  'plan/options',
  'plan/aid',
  'plan/aid-questions',
  'plan/letter-form/derogation',
  'plan/refusals',
  'plan/refusal-form',
  'plan/record',
  'plan/contacts',
];
// PARAMETER_RANGES in server/jalon/rulesets/schemas/consistency.py.
const PARAMETER_RANGES = {
  academicYearStartMonth: [1, 12],
  academicYearStartDay: [1, 28],
  breakYearCount: [1, 99],
  blockCredits: [1, 120],
  entranceExamFailureLimit: [1, 99],
  degreeLimit: [1, 99],
  hoursPerCredit: [1, 100],
  passGrade: [1, 100],
  maxGrade: [1, 100],
  overloadFactor: [1, 10],
};

/** The rule set without its optional entries, and with every parameter at the same end of its range. */
function createExtremeRules(boundIndex, milestoneFields) {
  return {
    parameters: ruleSet.parameters.map((entry) => ({
      ...entry,
      value: (PARAMETER_RANGES[entry.code] ?? [0, 9999])[boundIndex],
    })),
    milestones: ruleSet.milestones
      .filter(({ kind }) => kind === 'total')
      .map((entry) => ({ ...entry, ...milestoneFields })),
    exemptions: ruleSet.exemptions.map((entry) => ({ ...entry, conditions: [], evidence: [] })),
    aidEntries: [],
    aidQuestions: [],
    contacts: [],
  };
}

describe.each([
  ['minimal values', createExtremeRules(0, { afterEnrolments: 1, minCumulativeCredits: 0 })],
  ['maximal values', createExtremeRules(1, { afterEnrolments: 1, minCumulativeCredits: 300 })],
])('a valid rule set with %s', (_, rules) => {
  test.each(STUDENT_PATHS)('renders /%s', async (path) => {
    const year = createYears([20, 30]);
    const subject = [createSubject({ yearId: year.at(-1).id })];
    await renderApp({
      records: { profile: [createProfile()], year, subject, refusal: [createRefusal()] },
      prepare: (app) => app.server.publishRuleSet(rules),
      path,
    });
    expect(screen.queryByText(/NaN|Infinity|undefined|\{\{|This screen could not open/)).toBeNull();
  });
});
