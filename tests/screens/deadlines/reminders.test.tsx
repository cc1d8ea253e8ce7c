import { act, fireEvent, screen } from '@testing-library/react-native';

import { needsExactAlarmConsent, openExactAlarmSettings } from '@/services/device/exactAlarms';

import { createAcademicYear, createProfile, createSubject } from '../../support/factories';
import { advanceTime, renderApp } from '../../support/renderApp';

jest.mock('@/services/device/exactAlarms');

const year = createAcademicYear();
const subject = createSubject({ yearId: year.id, examDate: '2027-01-22' });

async function renderWithPermission(permission, { subjects = [subject], ...options } = {}) {
  const app = await renderApp({
    records: { profile: [createProfile()], year: [year], subject: subjects },
    prepare: ({ services }) => (services.notifier.currentPermission = permission),
    ...options,
  });
  await advanceTime(100);
  return app;
}

function listFireDays(app, idPrefix) {
  return [...app.services.notifier.scheduled.values()]
    .filter(({ id }) => id.startsWith(idPrefix))
    .map(({ fireAt }) => new Date(fireAt).toLocaleDateString('sv'));
}

test('a deadline is scheduled 14, 7 and 2 days before', async () => {
  const app = await renderWithPermission('granted');
  expect(listFireDays(app, 'deadline:reorientation')).toEqual(['2027-02-01', '2027-02-08', '2027-02-13']);
});

test('an At risk status is scheduled on Mondays', async () => {
  const app = await renderWithPermission('granted');
  expect(listFireDays(app, 'atRisk')).toEqual(['2027-01-11', '2027-01-18', '2027-01-25']);
});

test('exam reminders follow a change of the exam date', async () => {
  const app = await renderWithPermission('granted');
  await app.receiveRecords({ subject: [{ ...subject, examDate: '2027-01-29' }] });
  expect(listFireDays(app, 'exam')).toEqual(['2027-01-22', '2027-01-28']);
});

test('passing a subject cancels its exam reminders', async () => {
  const app = await renderWithPermission('granted');
  await app.receiveRecords({ subject: [{ ...subject, status: 'passed' }] });
  expect(listFireDays(app, 'exam')).toEqual([]);
});

test('the scheduled count leaves room for a session under the iOS limit', async () => {
  const subjects = Array.from({ length: 40 }, () =>
    createSubject({ yearId: year.id, credits: 1, examDate: '2027-06-10' }),
  );
  const app = await renderWithPermission('granted', { subjects });
  expect(app.services.notifier.scheduled.size).toBe(48);
});

test('switching a category off cancels its reminders', async () => {
  const app = await renderWithPermission('granted', { path: 'settings/reminders' });
  await fireEvent(screen.getByRole('switch', { name: 'Deadlines' }), 'valueChange', false);
  await advanceTime();
  expect(listFireDays(app, 'deadline')).toEqual([]);
});

test('a tapped reminder opens its screen', async () => {
  const app = await renderWithPermission('granted');
  await act(async () => app.services.notifier.openReminder('/deadlines'));
  expect(await screen.findByRole('heading', { name: 'Deadlines' })).toBeOnTheScreen();
});

test('a reminder that launched the app opens its screen', async () => {
  await renderApp({
    prepare: ({ services }) =>
      jest.spyOn(services.notifier, 'subscribeToOpen').mockImplementationOnce((listener) => {
        listener('/deadlines');
        return () => undefined;
      }),
  });
  expect(await screen.findByRole('heading', { name: 'Deadlines' })).toBeOnTheScreen();
});

test('accepting the invitation on Home schedules the reminders', async () => {
  const app = await renderWithPermission('undetermined');
  await app.user.press(screen.getByRole('button', { name: 'Turn on reminders' }));
  await advanceTime(100);
  expect(listFireDays(app, 'exam')).toEqual(['2027-01-15', '2027-01-21']);
});

test('a banner replaces a due reminder when permission is denied', async () => {
  await renderWithPermission('denied', { now: '2027-01-21T12:00:00+01:00' });
  expect(screen.getByText('Exam on Friday 22 January.')).toBeOnTheScreen();
});

test('no banner appears when permission is granted', async () => {
  await renderWithPermission('granted', { now: '2027-01-21T12:00:00+01:00' });
  expect(screen.queryByText('Exam on Friday 22 January.')).toBeNull();
});

test.each(['denied', 'granted'])(
  'Home names a close deadline once when permission is %s',
  async (permission) => {
    await renderWithPermission(permission, { subjects: [], now: '2027-01-28T12:00:00+01:00' });
    expect(screen.getAllByText(/balance/)).toHaveLength(1);
  },
);

test('a deadline row says that its date is the last day', async () => {
  await renderWithPermission('granted');
  expect(screen.getByText('22 days left')).toBeOnTheScreen();
});

test('a dismissed banner stays hidden after a restart', async () => {
  const app = await renderWithPermission('denied', { now: '2027-01-21T12:00:00+01:00' });
  await app.user.press(screen.getByRole('button', { name: 'Hide the reminder: Droit romain' }));
  await app.restart();
  await advanceTime(100);
  expect(screen.queryByText('Exam on Friday 22 January.')).toBeNull();
});

describe('when exact alarms need consent', () => {
  beforeEach(() => void jest.mocked(needsExactAlarmConsent).mockReturnValue(true));
  afterEach(() => void jest.mocked(needsExactAlarmConsent).mockReturnValue(false));

  test('the Study tab opens the exact alarm setting', async () => {
    const app = await renderWithPermission('granted', { path: 'study' });
    await app.user.press(screen.getByRole('button', { name: 'Open phone settings' }));
    expect(openExactAlarmSettings).toHaveBeenCalled();
  });

  test('a dismissed exact alarm notice remains only in the reminder settings', async () => {
    const app = await renderWithPermission('granted', { path: 'study' });
    await app.user.press(screen.getByRole('button', { name: 'Hide' }));
    expect(screen.queryByText('Alerts on time')).toBeNull();
    await app.restart({ path: 'settings/reminders' });
    expect(await screen.findByText('Alerts on time')).toBeOnTheScreen();
  });
});
