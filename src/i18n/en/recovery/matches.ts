import type * as french from '../../fr/recovery/matches';

export const exemptions: typeof french.exemptions = {
  title: 'Exemptions and appeals',
  detailTitle: 'Your option',
  intro: 'None of these options is granted in advance. Each says who decides and what to provide.',
  groups: { yes: 'For your situation', unknown: 'To check', no: 'Not for you at the moment' },
  decidedBy: 'Who decides',
  until: 'Until {{date}}',
  closed: 'Closed since {{date}}',
  deadlineHint: 'Your faculty may close earlier: check its calendar.',
  evidence: 'To gather',
  trackRefusal: 'Track my time limit',
  resumeLetter: 'Continue my letter',
  writeLetter: 'Write the letter',
};

export const aid: typeof french.aid = {
  title: 'Financial aid',
  detailTitle: 'Your aid',
  groups: { yes: 'You may qualify', unknown: 'To check', no: 'Probably not for you' },
  possibleCount_one: 'possible out of {{totalCount}}',
  possibleCount_other: 'possible out of {{totalCount}}',
  totalCount_one: 'kind of aid to look through',
  totalCount_other: 'kinds of aid to look through',
  progress: 'Questions answered: {{answeredCount}} of {{totalCount}}',
  answer: 'Narrow down with a few questions',
  editAnswers: 'Change my answers',
  notice: 'The granting body decides. Amounts change: check them at the source.',
  deadline: 'Deadline',
  noDeadline: 'Jalon knows of no deadline. Check at the source.',
  questionsTitle: 'Your situation',
  privacy: 'Your answers stay on this phone. Without an answer, the aid stays listed.',
  unknownAnswer: 'I don’t know',
  showResults_one: 'See {{count}} possible kind of aid',
  showResults_other: 'See {{count}} possible kinds of aid',
};

export const matches: typeof french.matches = {
  why: 'Why this result',
  noCondition: 'No particular condition',
  answers: { yes: 'Condition met', unknown: 'To check', no: 'Condition not met' },
  sources: 'Sources',
  pathUnknown: '{{statement}} (to confirm in your path)',
  pathFacts: {
    status_eligible: { yes: 'You are eligible', no: 'Your verdict is not “Eligible”' },
    status_at_risk: { yes: 'Your eligibility is at risk', no: 'Your verdict is not “At risk”' },
    status_not_eligible: { yes: 'You are no longer eligible', no: 'You have not lost your eligibility' },
    reason_jury_decision: {
      yes: 'You meet the conditions of the exception',
      no: 'You do not meet the conditions of the exception',
    },
    reason_milestone_missed: {
      yes: 'You missed a milestone',
      no: 'Your verdict does not rest on a missed milestone',
    },
    block_one_at_risk: {
      yes: 'Your block 1 milestone falls due this year',
      no: 'Your block 1 milestone is not at stake in your exams',
    },
    reorientation_helps: {
      yes: 'In a new programme, you would be eligible',
      no: 'A new programme would not improve your verdict',
    },
    first_year: { yes: 'You do not hold all of block 1 yet', no: 'You are not in block 1' },
    enrolled: { yes: 'You are enrolled this year', no: 'Your path shows no enrolment this year' },
    minimum_annual_credits: {
      yes: 'Your annual programme has at least {{credits}} credits',
      no: 'Your annual programme has under {{credits}} credits',
    },
  },
};
