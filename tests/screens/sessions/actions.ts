import { screen } from '@testing-library/react-native';

import { createAcademicYear, createSubject, createTodo } from '../../support/factories';
import { advanceTime, renderApp } from '../../support/renderApp';

export const MINUTE = 60_000;

/** Opens the Study tab, with `press(role, name)` added to the result of `renderApp`. */
export async function renderSetup(options = {}) {
  const app = await renderApp({ path: 'study', ...options });
  async function press(role, name) {
    await app.user.press(await screen.findByRole(role, { name }));
    await advanceTime();
  }
  return { ...app, press };
}

/** Lets `durationMs` pass with a single tick, as when the system suspends the app's timers. */
export async function skipTime(durationMs) {
  jest.setSystemTime(Date.now() + durationMs - 1000);
  await advanceTime(1000);
}

export function createCourseRecords() {
  const year = createAcademicYear();
  const subject = createSubject({ yearId: year.id, name: 'Roman law', examDate: '2027-01-14' });
  return {
    year: [year],
    subject: [subject],
    todo: [createTodo({ subjectId: subject.id, text: 'Read chapter 4' })],
  };
}

export function listSessionReminders(app) {
  return [...app.services.notifier.scheduled.values()].filter(({ id }) => id.startsWith('session:'));
}
