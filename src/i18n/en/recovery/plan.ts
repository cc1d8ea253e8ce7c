import type * as french from '../../fr/recovery/plan';

export const plan: typeof french.plan = {
  title: 'My plan',
  nextStep: 'Next step',
  steps: {
    complete_path: {
      title: 'Complete your path',
      message: 'Without your whole path, Jalon cannot tell which options apply to you.',
      action: 'Complete my path',
    },
    compare_options: {
      title: 'You still have three options',
      message: 'Carry on, lighten your programme or reorient: compare them by {{date}}.',
      action: 'Compare',
    },
    pass_exams: {
      title: 'Your exams decide it',
      message: 'The credits still in play can be enough. See which units to pass first.',
      action: 'See what to pass',
    },
    ask_jury: {
      title: 'Your jury may grant you an exception',
      message:
        'It must examine your case, and is free to decide: hand in your evidence before the deliberation. If it refuses, ask for a dérogation. Enrolment closes on {{date}}, sometimes earlier.',
      action: 'Prepare my case',
    },
    check_nationality: {
      title: 'Check your status',
      message:
        'Your residence or family situation may put you on a par with EU students. Ask your institution.',
      action: 'Review my answer',
    },
    ask_about_agregation: {
      title: 'Contact your institution',
      message:
        'The agrégation is ending: a further enrolment may no longer be possible, even with a dérogation. Ask how to finish your training.',
      action: 'See whom to talk to',
    },
    reorient: {
      title: 'Another programme is still possible',
      message:
        'Going by your path, a reorientation may keep you eligible. Simulate it before you ask for a dérogation. Enrolment closes on {{date}}, sometimes earlier.',
      action: 'Simulate',
    },
    ask_derogation: {
      title: 'Ask for a dérogation',
      message:
        'An institution may enrol you anyway, and does not have to. Enrolment closes on {{date}}, sometimes earlier.',
      action: 'Prepare my request',
    },
    ask_late_derogation: {
      title: 'Ask for a dérogation now',
      message:
        'Enrolment has closed. A late enrolment is possible until {{date}}, if the institution agrees.',
      action: 'Prepare my request',
    },
    prepare_next_year: {
      title: 'Prepare for next year',
      message:
        'For the coming year, ask for a dérogation or look at the other ways forward. Enrolment closes on {{date}}, sometimes earlier.',
      action: 'See my options',
    },
    enrol: {
      title: 'Enrol in time',
      message:
        'Going by your path, you are eligible. If you have not yet, apply by {{date}}. If you are refused, challenge it quickly.',
      action: 'See the deadlines',
    },
    check_aid: {
      title: 'Check your aid',
      message: 'Going by your path, you are eligible. If you are refused anyway, challenge it quickly.',
      action: 'See my aid',
    },
  },
  openRefusal: 'See what to do',
  openClosedRefusal: 'See my case',
  procedures: 'Your steps',
  trouble: 'If you are stuck',
  optionCount_one: '{{count}} option for your situation',
  optionCount_other: '{{count}} options for your situation',
  aidCount_one: '{{count}} possible kind of aid',
  aidCount_other: '{{count}} possible kinds of aid',
  letterTitle: 'Write my letter',
  letterHint: 'Guided, step by step',
  draftCount_one: '{{count}} draft',
  draftCount_other: '{{count}} drafts',
  recordHint: 'Path, credits and articles',
  refusalTitle: 'I have been refused',
  refusalHint: 'Your time limit and the right remedy',
  refusalCount_one: '{{count}} open case',
  refusalCount_other: '{{count}} open cases',
  contactsHint: 'Free support and advice',
};

export const contacts: typeof french.contacts = {
  title: 'Talk to someone',
  call: 'Call {{phone}}',
  callFailed: 'The call could not be started. Dial {{phone}}.',
};

export const missing: typeof french.missing = {
  title: 'This page no longer exists',
  message: 'Its content was deleted, perhaps from another device.',
  action: 'Back to my plan',
};

export const exportFailed =
  'The document could not be created. Check your phone’s free space, then try again.';
