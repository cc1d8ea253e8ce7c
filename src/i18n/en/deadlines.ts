import type { deadlines as french } from '../fr/deadlines';

export const deadlines: typeof french = {
  title: 'Deadlines',
  facultyWarning: 'These are the legal deadlines. Your faculty may close earlier: check its calendar.',
  applicable: 'For you',
  others: 'For other situations',
  empty: 'No deadline is published',
  today: 'Today',
  inDays_one: 'Tomorrow',
  inDays_other: '{{count}} days left',
  audience: {
    all: 'For everyone',
    first_year: 'Until block 1 is complete',
    not_enrolled: 'If not enrolled this year',
  },
  dismiss: 'Hide the reminder: {{title}}',
  invitation: {
    title: 'Never miss a date',
    message: 'Jalon can warn you before each deadline and each exam.',
    accept: 'Turn on reminders',
    decline: 'Later',
  },
  permission: {
    title: 'Notifications are off',
    message: 'Your reminders appear on Home when you open Jalon.',
    openSettings: 'Open phone settings',
  },
  exactAlarms: {
    title: 'Alerts on time',
    message:
      'Android can delay the alert at the end of a cycle by several minutes. To prevent this, allow Jalon in “Alarms & reminders”.',
    dismiss: 'Hide',
  },
  reminders: {
    title: 'Reminders',
    deadlines: { title: 'Deadlines', subtitle: '14, 7 and 2 days before' },
    exams: { title: 'Exams', subtitle: 'A week before, then the day before' },
    atRisk: { title: 'At risk status', subtitle: 'On Monday evenings, while it lasts' },
    studyTime: { title: 'Study time', subtitle: 'Every day, at the time you choose' },
    studyMinute: 'Reminder time',
    footnote: 'Reminders are scheduled on this phone. Open Jalon now and then to keep them coming.',
  },
  notifications: {
    deadlineBody: 'Due on {{date}}.',
    examBody: 'Exam on {{date}}.',
    atRiskTitle: 'Your funding eligibility is at risk',
    studyTitle: 'It is your study time',
    studyBody: 'Start a session, even a short one.',
  },
};
