import type * as french from '../../fr/recovery/refusals';

export const refusals: typeof french.refusals = {
  title: 'My refusals',
  detailTitle: 'Your appeal',
  empty: {
    title: 'Refused? Every day counts',
    message:
      'Enter the decision and its date: Jalon shows the right remedy, counts the days and reminds you.',
  },
  permissionFailed: 'Reminders could not be turned on. Put your time limit in your calendar.',
  add: 'Add a refusal',
  unknownKind: 'Decision of your institution',
  decidedOn: 'Decision of {{date}}',
  remedyTitle: 'How it works',
  daysLeft_one: 'day left',
  daysLeft_other: 'days left',
  dueIn_one: '{{count}} day left',
  dueIn_other: '{{count}} days left',
  lastDay: 'Last day',
  stages: {
    time_limit_unknown: {
      badge: 'Check the time limit',
      title: 'Find your time limit today',
      message:
        'It must be stated on the decision, and may be only a few days. If it is not, ask for it in writing, and act at once.',
    },
    appeal_due: {
      badge: 'To send',
      title: 'Act by {{date}}',
      message: 'Check on the decision whom to write to, and how. Keep dated proof of sending.',
    },
    appeal_overdue: {
      badge: 'Time limit passed',
      title: 'The time limit seems to have passed',
      message:
        'On the shortest count, it ended on {{date}}. Ask the institution at once whether it is still running.',
    },
    appeal_sent: {
      badge: 'Sent',
      title: 'Your appeal is under way',
      message: 'Keep your proof of sending, and note the answer here when it arrives.',
    },
    awaiting_decision: {
      badge: 'Waiting',
      title: 'Answer expected by {{date}}',
      message:
        'Watch your post and your student mailbox. With no answer by then, you can send a formal notice.',
    },
    formal_notice_available: {
      badge: 'No answer',
      title: 'Send a formal notice',
      message:
        'If you have received nothing, give the institution formal notice: it then has {{formalNoticeDays}} days to notify its decision.',
    },
    awaiting_notice_reply: {
      badge: 'Waiting',
      title: 'The institution has until {{date}}',
      message: 'With no decision by then, the decision is deemed favourable.',
    },
    deemed_accepted: {
      badge: 'Deemed accepted',
      title: 'Silence counts as consent',
      message:
        'If no decision was taken by {{date}}, it is deemed favourable. Ask the institution to confirm this in writing and to enrol you.',
    },
    accepted: {
      badge: 'Accepted',
      title: 'Your appeal was accepted',
      message: 'Keep the decision, and ask the institution what is left for you to do.',
    },
    rejected: {
      badge: 'Rejected',
      title: 'Your appeal was rejected',
      message: 'Follow the remedies printed on the decision, and see a lawyer at once.',
    },
  },
  countingNote:
    'Jalon takes the shortest count: from the day after the decision, Saturdays and public holidays included, and Sundays too unless the limit is in working days. If the decision states an earlier date or time, that one counts.',
  waitingNote:
    'Jalon counts from the date that you entered. If the institution received your letter later, enter the date of receipt instead.',
  timeline: {
    title: 'Your progress',
    appeal: 'Appeal sent',
    formalNotice: 'Formal notice',
    formalNoticeHint: 'After {{responseDays}} days without an answer',
    outcome: 'Answer',
    pending: 'To come',
  },
  actions: {
    enterTimeLimit: 'Enter the time limit',
    writeAppeal: 'Write my appeal',
    writeFormalNotice: 'Write the formal notice',
    appealSent: 'I have sent my appeal',
    formalNoticeSent: 'I have sent the formal notice',
    outcome: 'I have received the answer',
    trackRejection: 'Track the new time limit',
    talk: 'Talk to someone',
  },
  remove: {
    action: 'Delete this case',
    title: 'Delete this case?',
    message: 'Its reminders stop. Your letters are kept.',
  },
  form: {
    newTitle: 'Which refusal?',
    editTitle: 'Update',
    kind: 'The decision that you received',
    decisionDate: 'Date of the decision',
    decisionDateHint: 'The one on the letter or e-mail, even if you read it later.',
    timeLimitDays: 'Stated time limit, in days',
    timeLimitHint: 'Copy it from the decision. Leave it empty if you cannot find it.',
    legalLimitHint_one: 'If none is stated, Jalon counts {{count}} day.',
    legalLimitHint_other: 'If none is stated, Jalon counts {{count}} days.',
    legalWorkingLimitHint_one: 'If none is stated, Jalon counts {{count}} working day.',
    legalWorkingLimitHint_other: 'If none is stated, Jalon counts {{count}} working days.',
    isWorkingDays: 'Working days',
    isWorkingDaysHint: 'Only if the decision says « jours ouvrables »',
    appealSentDate: 'Appeal sent on',
    formalNoticeSentDate: 'Formal notice sent on',
    formalNoticeHint: 'Leave it empty if you have sent none.',
    outcome: 'Answer received',
    outcomes: { none: 'Not yet', accepted: 'Accepted', rejected: 'Rejected' },
    errors: {
      kind_required: 'Choose the decision that you received.',
      date_required: 'Enter the date of the decision.',
      date_unreadable: 'This date cannot be read.',
      time_limit_invalid: 'Enter a whole number of days, from 1 to 365.',
      future: 'This date has not come yet.',
      before_decision: 'The appeal cannot come before the decision.',
      appeal_missing: 'Enter the date of your appeal first.',
      notice_too_early:
        'A formal notice is provided for only {{responseDays}} days after the appeal. Send it again once that time has passed.',
    },
  },
  reminders: {
    appeal_due: { title: 'Your time to appeal is running', body: '{{remedy}}: the last day is {{date}}.' },
    time_limit_unknown: {
      title: 'Have you found your time limit?',
      body: 'It is stated on the decision and can be very short.',
    },
    formal_notice_available: { title: 'Still no answer?', body: 'You can now send a formal notice.' },
    deemed_accepted: {
      title: 'The institution’s time is up',
      body: 'Without a decision from it, your appeal is deemed accepted.',
    },
  },
};
