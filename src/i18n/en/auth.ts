import type { auth as french } from '../fr/auth';

export const auth: typeof french = {
  onboarding: {
    milestone: {
      title: 'Will you be eligible next year?',
      message:
        'Enter your path in a minute. Jalon tells you where you stand, cites the decree, and warns you before each deadline.',
    },
    study: {
      title: 'Study what counts',
      message:
        'See which courses decide your milestone, simulate your results and move forward, one session at a time.',
    },
    decree: {
      title: 'Jalon is not official',
      message:
        'The app is independent, free and without advertising. Its verdict is an estimate: only your institution decides whether you are eligible for funding.',
    },
    accept: 'I understand',
  },
  email: {
    title: 'Sign in',
    message:
      'No password: you get a code by e-mail. If this is your first time, your account is created for you.',
    label: 'E-mail address',
    placeholder: 'name@example.be',
    submit: 'Send my code',
    hasCode: 'I already have a code',
    expired: 'Your sign-in has expired. Your data is still on this phone: sign in again to get back to it.',
    deleted: 'Your account and all its data have been deleted.',
  },
  code: {
    title: 'Enter your code',
    message: 'A 6-digit code was sent to {{email}}. It is valid for 10 minutes. Check your spam folder too.',
    label: '6-digit code',
    submit: 'Sign in',
    paste: 'Paste the code',
    pasteFailed: 'The clipboard could not be read. Type the code.',
    resend: 'Send a new code',
    resendIn: 'New code available in {{delay}}',
    resent: 'A new code is on its way.',
  },
  retry: 'Try again',
  failures: {
    invalidEmail: 'This address is not valid. Write it like name@example.be.',
    wrongCode: 'This code is wrong or has expired. Check it, or ask for a new one.',
    unreachable: 'The server is not responding. Check your connection, then try again.',
    storage: 'Your phone could not save the sign-in. Free some space, then ask for a new code.',
    rateLimited: 'Too many requests. Try again in {{delay}}.',
  },
  delay: { seconds: '{{count}} s', minutes: '{{count}} min', hours: '{{count}} h' },
};
