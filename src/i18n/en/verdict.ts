import type { verdict as french } from '../fr/verdict';

export const verdict: typeof french = {
  status: {
    eligible: 'Eligible',
    at_risk: 'At risk',
    not_eligible: 'Not eligible',
    incomplete: 'Incomplete',
  },
  disclaimer: 'Not official: your institution decides.',
  shortRuleVersion: 'Rules v{{version}}.',
  ruleVersion: '{{academicYear}} rules, v{{version}}.',
  scope: {
    total_one: '{{count}} credit',
    total_other: '{{count}} credits',
    block_1_one: '{{count}} block 1 credit',
    block_1_other: '{{count}} block 1 credits',
    bridging_one: '{{count}} bridging credit',
    bridging_other: '{{count}} bridging credits',
  },
  unit: {
    total_one: 'programme credit',
    total_other: 'programme credits',
    block_1_one: 'block 1 credit',
    block_1_other: 'block 1 credits',
    bridging_one: 'bridging credit',
    bridging_other: 'bridging credits',
  },
  milestone: {
    firstUnit: 'One block 1 unit',
    final: 'Degree ({{count}} credits)',
  },
  reason: {
    missing_fields: 'The path is incomplete.',
    duplicate_year: 'A year appears twice in the path.',
    nationality: 'The nationality condition is not met.',
    entrance_exam_limit: 'The limit of failed entrance exams for this programme is reached.',
    degree_limit: 'The limit of recent degrees at this level is reached.',
    programme_completed: 'The programme is completed: its years no longer count.',
    no_counted_enrolment: 'No enrolment counts in this cycle.',
    milestone_met: 'The milestone is met.',
    no_milestone_due: 'No milestone is due yet.',
    annual_programme_passed: 'The latest annual programme is wholly passed.',
    exams_remaining: 'The milestone is not met yet, and the remaining exams can be enough.',
    jury_decision: 'The block 1 milestone is narrowly missed: the jury may grant an exception.',
    milestone_missed: 'The milestone is not met.',
  },
  need: {
    including: '{{total}} (including {{share}})',
    firstUnit: 'one block 1 unit',
    noYear: 'Enter your years of study to see whether you remain eligible for funding.',
    missing_fields: 'Complete your path to get your verdict.',
    duplicate_year: 'A year appears twice in your path. Choose which to keep.',
    nationality:
      'Check with your institution whether you can get assimilated status: without it, you are not eligible in {{targetYear}}.',
    entrance_exam_limit:
      'Another programme or an exemption remains possible in {{targetYear}}: your failed entrance exams only affect this one.',
    degree_limit:
      'You can ask for an exemption for {{targetYear}}: your recent degrees at this level reach the limit.',
    programme_completed:
      'You have completed this programme: its years will not count if you go on studying in {{targetYear}}.',
    nothing: 'You need nothing more to enrol in {{targetYear}}.',
    completedWithOtherEnrolments:
      'You have completed this programme: its years will not count in {{targetYear}}. Your other enrolments would count in a new programme of the same cycle.',
    next: 'To stay eligible after that, you still need {{credits}} by the end of {{year}}.',
    annualAgain:
      'You passed your whole annual programme. In {{targetYear}}, pass another {{credits}}, or your whole programme again.',
    exams: 'You still need {{credits}} by the end of {{year}}.',
    wholeProgramme:
      'The milestone is out of reach, but passing your whole {{year}} programme is enough: {{credits}} to go.',
    jury: 'Your jury must examine your case and may let you continue in {{targetYear}}. You are {{credits}} short.',
    juryAfterExams:
      'If you pass your remaining exams, your jury must examine your case and may let you continue in {{targetYear}}, although block 1 will be unfinished.',
    missed: 'You can ask for an exemption for {{targetYear}}: you are {{credits}} short.',
    missedAgregation:
      'Ask your institution soon how to finish: you are {{credits}} short, and the agrégation, which is ending, is funded only once.',
    missedAfterExams:
      'Prepare to ask for an exemption for {{targetYear}}: you are {{credits}} short, and your remaining exams will not be enough.',
    missedAfterChange:
      'You can ask for an exemption for {{targetYear}}: in a new programme, you would be {{credits}} short.',
  },
  year: {
    counted: 'Counts as enrolment no. {{number}}',
    excluded: {
      return5y: 'Not counted: it precedes a long break',
      covid_neutral: 'Not counted: neutralised year (COVID)',
      promo_sociale: 'Not counted: adult education',
      prior_degree: 'Not counted: it led to a degree',
      recognised_in_degree: 'Not counted: its credits went into a degree',
      other_cycle: 'Not counted here: another cycle',
      other: 'Not counted, given your situation that year',
    },
    open_one: '{{count}} credit still open',
    open_other: '{{count}} credits still open',
  },
  extra: {
    half: 'Half an extra enrolment',
    whole_one: '{{count, number}} extra enrolment',
    whole_other: '{{count, number}} extra enrolments',
    entry: '{{amount}}: {{cause}} ({{year}})',
    cause: {
      reorientation: 'change of programme',
      allegement: 'reduced course load',
      veterinary_extension: 'veterinary science',
      cc80_2026: 'ruling 80/2026',
      other: 'special situation',
    },
  },
  notice: {
    ruling_80_2026: {
      title: 'Ruling 80/2026 and transitional rules',
      text: 'This ruling, which we could not read, and the transitional rules of {{transitionalYear}} may change the result. Ask: “Do they apply to my path?”',
    },
    promo_sociale: {
      title: 'Year in adult education',
      text: 'Jalon does not count it, but that is our reading of the decree. Ask: “Does this year count among my enrolments?”',
    },
    abroad: {
      title: 'Year outside the Fédération',
      text: 'Jalon treats it as an enrolment in another programme, but that is our reading of the decree. Ask: “How is this year counted?”',
    },
    two_cycles: {
      title: 'Two cycles in one year',
      text: 'Jalon counts this year in each cycle and keeps the less favourable result. Ask: “Does it count in both the bachelor’s and the master’s?”',
    },
    short_annual_programme: {
      title: 'Annual programme of under {{formerMinCredits}} credits',
      text: 'Some copies of the decree still print this minimum, which was deleted. If it is held against you, cite the text below and ask: “Do you apply this deletion?”',
    },
    decisive_extra_enrolment: {
      title: 'Your extra enrolment decides the result',
      text: 'That it also delays the intermediate milestones is the usual reading, not the decree’s words. Ask: “Is my milestone delayed?”',
    },
    combined_late_reorientation: {
      title: 'Late change of programme',
      text: 'The decree does not say how it combines with a reduced load or with further enrolments. Ask: “Which milestone applies to me, and when?”',
    },
    final_balance: {
      title: 'You are close to your degree',
      text: 'With at most {{finalBalanceCredits}} credits left, another rule may keep you eligible. Ask: “Does my remaining balance keep me eligible?”',
    },
    gap_year: {
      title: 'Year missing from the path',
      text: 'Jalon does not count it, but it is presumed to be an enrolment unless you prove otherwise, and omitting an enrolment is fraud. Ask: “What proof do you need?”',
    },
    nationality_assumed: {
      title: 'Nationality not stated',
      text: 'This verdict assumes an EU nationality or assimilated status. If in doubt, ask: “Do I have assimilated status?”',
    },
    nationality_non_eu: {
      title: 'Assimilated status',
      text: 'Long-term residence, asylum, work, CPAS support, an EU parent or partner, admission to an arts school by its test: there are several routes. Ask: “Does one of them apply to me?”',
    },
    agregation_ending: {
      title: 'The agrégation is ending',
      text: 'The master en enseignement section 5 replaces it: do not count on another year, even with an exemption. Ask: “Until when can I finish it, and what becomes of my credits if I do not?”',
    },
    entrance_exam_other_programme: {
      title: 'Your failed entrance exams close one programme',
      text: 'This verdict is for another programme than that of the exam. In that one you are not eligible, even under another name. Ask: “Do my failures concern the programme that I want?”',
    },
    veterinary_extension: {
      title: 'Veterinary science',
      text: 'The extra enrolment requires {{veterinaryCredits}} credits in your first year, without an access certificate. Ask: “Has it been granted to me?”',
    },
  },
  source: {
    read: 'Text read on {{date}}',
    secondary: 'Secondary source, checked on {{date}}',
    unread: 'Text not read',
  },
  missingField: {
    label: 'Academic year',
    institutionType: 'Institution type',
    programme: 'Programme name',
    cycle: 'Cycle',
    programmeCredits: 'Programme size',
    creditsEnrolled: 'Credits enrolled',
    creditsEarned: 'Credits earned',
    bridgingCreditsRequired: 'Size of the bridging programme',
    blockOneCreditsEarned: 'Block 1 credits earned',
    bridgingCreditsEarned: 'Bridging credits earned',
  },
  home: {
    title: 'Your eligibility',
    overline: 'Enrolment {{year}}',
    settings: 'Settings',
    plan: 'Plan',
    why: 'Why?',
    gauge: '{{credits}}, against {{required}} required',
    required: '{{unit}} · {{required}} required',
    milestone: '{{year}} milestone · {{milestone}}',
    nextMilestone: 'Next milestone, {{year}} · {{milestone}}',
    juryLead: 'Your jury may make an exception',
    resolveDuplicate: 'Choose the year to keep',
    currentYearTitle: 'No enrolment entered for {{year}}',
    currentYearMessage:
      'If you are studying, add this year to see whether you will be eligible next year. If not, it will not count, provided that you can prove that you were not enrolled.',
    unconfirmedResults: 'Your final {{year}} results are missing: this verdict may change.',
    currentYearScope: 'Verdict for the current year, {{year}}',
    otherCycle: 'Your other cycle',
    futureYear:
      'This verdict assumes that your {{year}} enrolment is accepted. To see whether you are eligible for it, remove that year from your path.',
    externalYear:
      'Your latest year was outside the Fédération or in adult education: this verdict assumes a new programme, with no credits recognised.',
    notices_one: '{{count}} point to check',
    notices_other: '{{count}} points to check',
    questionsHint: 'Nationality and entrance exams can change your verdict',
    pathHint_one: '{{count}} year',
    pathHint_other: '{{count}} years',
    whatIf: 'What if…?',
    whatIfHint: 'Try out grades or a change of programme',
    recovery: 'Aid and appeals',
    recoveryHint: 'Refusals, letters, aid, PDF record',
    report: 'Report an error',
    reportHint: 'Or ask a question about your verdict',
  },
  overview: {
    title: 'Your year {{year}}',
    earned: 'earned',
    enrolled: 'enrolled',
    missing_one: 'missing',
    missing_other: 'missing',
    programme: '{{cycle}} · {{name}}',
    blockOne: 'Block 1',
    bridging: 'Bridging programme',
    changed: 'Credits from another programme count here only once they are recognised.',
    bridgingIncluded: 'For the milestones, your bridging credits are added to those of the master’s.',
    missingFor: 'The missing credits are those of the milestone at the end of {{year}}.',
  },
  why: {
    title: 'Why this verdict?',
    enrolments: 'Your enrolments',
    enrolmentCount_one: '{{count}} enrolment counts in this cycle.',
    enrolmentCount_other: '{{count}} enrolments count in this cycle.',
    extras: 'Your extra enrolments',
    extraEffect_one:
      'The total, rounded up, delays your milestones by one year, except those with a fixed deadline.',
    extraEffect_other:
      'The total, rounded up, delays your milestones by {{count}} years, except those with a fixed deadline.',
    milestones: 'Your milestones',
    milestonesHelp:
      'A milestone is a number of credits to hold after a number of enrolments. Coming dates assume that you continue without a break.',
    due: 'End of {{year}}',
    dueFixed: 'End of {{year}}, fixed deadline',
    juryHint:
      'With {{blockOneCredits}} block 1 credits and {{totalCredits}} in total, your jury may grant another year, in which you must finish block 1. The total is not required if your first year in this programme ended under {{firstYearCredits}} credits. It is not a right.',
    notices: 'To check with your institution',
    editNationality: 'State my nationality',
    sources: 'Sources',
  },
};
