import type { settings as french } from '../fr/settings';

export const settings: typeof french = {
  title: 'Settings',
  role: { student: 'Your account', maintainer: 'Your account · rules maintainer' },
  groups: {
    maintainer: 'Jalon team',
    studies: 'Your studies',
    display: 'Display',
    help: 'Help',
    account: 'Account and data',
  },
  rows: {
    rulesAdmin: 'Rules admin',
    reportsInbox: 'Reports inbox',
    reminders: 'Reminders',
    weeklyTarget: 'Weekly target',
    weeklyTargetValue: '{{hours}}\u00A0h',
    eligibilityQuestions: 'Your situation',
    eligibilityQuestionsHint: 'Nationality and entrance exams',
    report: 'Report an error',
    reportHint: 'Or ask a question',
    myReports: 'My reports',
    export: 'Export my data',
    exportHint: 'A JSON file to keep wherever you like',
    signOut: 'Sign out',
    deleteAccount: 'Delete my account',
  },
  language: {
    title: 'Language',
    label: 'For the app and e-mails',
    fr: 'Français',
    en: 'English',
    system: 'System',
  },
  theme: { title: 'Theme', label: 'On this phone', dark: 'Dark', light: 'Light', system: 'System' },
  sync: {
    title: 'Sync',
    now: 'Sync now',
    lastSyncedAt: 'Last synced: {{date}}',
    pending_one: '{{count}} change to send',
    pending_other: '{{count}} changes to send',
    nothingPending: 'Nothing to send',
    state: {
      saved: {
        title: 'Everything is saved',
        message: 'Your data is on this phone and in your account. You will find it on all your devices.',
      },
      savedExceptFlagged: {
        title: 'Sync finished',
        message: 'Everything is in your account, except perhaps what is left to check below.',
      },
      waiting: {
        title: 'Waiting to send',
        message: 'Your changes are saved on this phone and will reach your account in a moment.',
      },
      offline: {
        title: 'Offline',
        message:
          'Carry on as usual: everything is saved on this phone and will be sent when you are back online.',
      },
      server: {
        title: 'The server is not answering',
        message: 'Everything is saved on this phone. Jalon will try again by itself.',
      },
      recordLimit: {
        title: 'Your account is full',
        message:
          'It has reached its maximum number of items. New items stay on this phone; edits and deletions are still sent. Let us know from Settings.',
      },
      device: {
        title: 'Storage unavailable',
        message: 'Jalon cannot write to this phone. Free up some space, then sync again.',
      },
    },
  },
  flagged: {
    count_one: '{{count}} item to check',
    count_other: '{{count}} items to check',
    hint: 'Something may be missing from your data',
    emptyTitle: 'Nothing to check',
    emptyMessage: 'If a change cannot reach your account, you will find it here with its content.',
    explanation: {
      forbidden: 'The server refused this change. You can send it again.',
      invalid: 'A value was refused, so this change is not in your account. Enter it again.',
      parent_deleted:
        'The year or subject that held this item was deleted. Enter it elsewhere if you still need it.',
      deletionRefused: 'The server refused this deletion.',
      corrupt:
        'This item could not be read on this phone. If your account has a copy, it comes back at the next sync. Otherwise, enter it again.',
      restored:
        'This item could not be read on this phone. Here is the copy from your account: check that it is up to date.',
    },
    resend: 'Send again',
    copy: 'Copy',
    copied: 'Content copied',
    dismiss: 'Dismiss',
    dismissTitle: 'Remove from the list?',
    dismissMessage: 'The content of this change will be erased from this phone.',
    dismissConfirm: 'Remove',
  },
  unreadable: {
    title: 'Data lost on this phone',
    unsentReports: 'Your unsent reports could not be read, so they were not sent. Write them again.',
    runningSession: 'Your running session could not be read, so it stopped without being saved.',
    ruleDraft: 'Your draft of the rules could not be read. The published rules have not changed.',
    other:
      'A setting or a draft could not be read and was reset. Check your reminders and your answers about financial aid.',
    dismiss: 'Got it',
  },
  recordType: {
    profile: 'Your profile',
    year: 'Year',
    subject: 'Subject',
    todo: 'To-do',
    simulation: 'Simulation',
    session: 'Study session',
    unlock: 'Unlocked style',
    letter: 'Letter',
    refusal: 'Refusal',
    verdict: 'Verdict',
  },
  content: {
    yearCredits_one: '{{count}} credit earned out of {{enrolled}}',
    yearCredits_other: '{{count}} credits earned out of {{enrolled}}',
    subjectStatus: {
      planned_one: '{{count}} credit planned',
      planned_other: '{{count}} credits planned',
      passed_one: '{{count}} credit passed',
      passed_other: '{{count}} credits passed',
      failed_one: '{{count}} credit failed',
      failed_other: '{{count}} credits failed',
      validated_one: '{{count}} credit validated',
      validated_other: '{{count}} credits validated',
    },
    examDate: 'Exam on {{date}}',
    decisionDate: 'Decision of {{date}}',
    weeklyTarget: 'Target of {{hours}}\u00A0h a week',
  },
  update: {
    title: 'Update Jalon',
    message: 'New rules need a newer version of the app. Until then, your verdict follows the previous ones.',
  },
  signOut: {
    title: 'Sign out?',
    message:
      'Your path, subjects and sessions stay in your account. Everything will be erased from this phone, reminders included.',
    confirm: 'Yes, sign out',
    unsentTitle_one: '{{count}} change has not been sent',
    unsentTitle_other: '{{count}} changes have not been sent',
    unsentMessage_one: 'It exists only on this phone. If you sign out now, it will be lost.',
    unsentMessage_other: 'They exist only on this phone. If you sign out now, they will be lost.',
    unsentConfirm: 'Sign out anyway',
  },
  deleteAccount: {
    title: 'Delete your account?',
    message:
      'Everything linked to {{email}} will be erased from the server and from your devices: path, subjects, sessions, letters and reports. This cannot be undone. Export your data first if you want to keep it.',
    confirm: 'Delete for good',
    failure: 'The server did not confirm the deletion. Check your connection, then try again.',
  },
  export: {
    partial: 'Server unreachable: the file holds the data on this phone, without the reports you sent.',
    failure: 'The export failed. Check the free space on your phone, then try again.',
  },
  gate: {
    downloading: {
      title: 'Getting things ready',
      message: 'Your data and the current rules are on their way.',
    },
    offline: {
      title: 'No connection',
      message:
        'Jalon needs the internet to fetch your data and the rules. After that, everything works offline.',
    },
    unreachable: {
      title: 'The server is not answering',
      message: 'Your data could not be fetched. It is still in your account.',
    },
    storage: {
      title: 'Storage unavailable',
      message: 'Jalon cannot read from or write to this phone. Free up some space, then try again.',
    },
    updateRequired: {
      title: 'Update Jalon',
      message: 'This version is too old to continue. Install the latest one from your app store.',
    },
    signOutMessage:
      'The data on this phone will be erased, including changes that have not been sent. Your account stays as it is.',
  },
  about: {
    title: 'About Jalon',
    tagline: 'Know where you stand on funding eligibility, while there is still time to act.',
    unofficialTitle: 'Independent and unofficial',
    unofficial:
      'Jalon is not affiliated with the Fédération Wallonie-Bruxelles or with any institution. Its verdict is an estimate: only your institution decides whether you are eligible.',
    promises: 'Our promises',
    free: 'Free for good',
    freeHint:
      'The verdict and its explanation, milestones, credit tracking, financial aid, exemptions and appeals, the PDF record',
    noAdvertising: 'No advertising',
    noAdvertisingHint: 'And no trackers or analytics',
    stored: 'What is stored',
    inAccount: 'In your account',
    inAccountHint:
      'Your e-mail address, path, situation, subjects and to-dos, sessions, simulations, verdicts, letters, refusals and reports',
    onDevice: 'Only on this phone',
    onDeviceHint:
      'Your answers about financial aid, your reminders, your drafts, the theme and the running session',
    control: 'You stay in control',
    controlHint: 'Export your data or delete your account at any time, in Settings',
    sources: 'Sources',
    ruleSet: '{{academicYear}} rules, version {{version}} of {{date}}',
  },
};
