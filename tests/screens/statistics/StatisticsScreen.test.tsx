import { screen } from '@testing-library/react-native';

import {
  createAcademicYear,
  createProfile,
  createStudySession,
  createSubject,
} from '../../support/factories';
import { advanceTime, renderApp } from '../../support/renderApp';

const createSession = (start, focusedMin, fields = {}) =>
  createStudySession({ startedAt: Date.parse(start), focusedMin, ...fields });
const getButton = (name) => screen.getByRole('button', { name });

async function openStatistics(records, options = {}) {
  const app = await renderApp({ records, path: 'statistics', ...options });
  await screen.findByRole('heading', { name: /^Statisti/ });
  return app;
}

test('an account without sessions shows the empty state', async () => {
  await openStatistics({});
  expect(screen.getByText('Complete a session to see stats.')).toBeOnTheScreen();
  expect(getButton('Start a session')).toBeOnTheScreen();
});

test('the navigator runs from the week of the first session to this week', async () => {
  const { user } = await openStatistics({ session: [createSession('2026-12-30T10:00', 45)] });
  expect(screen.getByText('No session yet this week')).toBeOnTheScreen();
  expect(getButton('Next week')).toBeDisabled();

  await user.press(getButton('Previous week'));

  expect(screen.getByText('28 Dec – 3 Jan')).toBeOnTheScreen();
  expect(getButton('Wednesday 30 December: 45 min')).toBeOnTheScreen();
  expect(getButton('Previous week')).toBeDisabled();
});

test('pressing a bar shows its subjects, and Next moves to the following day', async () => {
  const session = [createSession('2027-01-05T10:00', 45), createSession('2027-01-06T10:00', 20)];
  const { user } = await openStatistics({ session });

  await user.press(getButton('Tuesday 5 January: 45 min'));
  expect(screen.getByText('Tuesday 5 January').parent).toHaveTextContent(/45 min$/);
  expect(screen.getAllByText('No subject')[0].parent).toHaveTextContent('No subject45 min');

  await user.press(getButton('Next'));
  expect(screen.getByText('Wednesday 6 January').parent).toHaveTextContent(/20 min$/);
});

test('the goal compares the week with the weekly target', async () => {
  await openStatistics({
    profile: [createProfile({ weeklyTargetHours: 4 })],
    session: [createSession('2027-01-05T10:00', 60)],
  });
  expect(screen.getByLabelText('25% of your weekly target')).toBeOnTheScreen();
  expect(screen.getByText('3 h to go to your target')).toBeOnTheScreen();
});

test('Month shows a heatmap cell for each day', async () => {
  const { user } = await openStatistics({ session: [createSession('2027-01-02T10:00', 90)] });
  await user.press(screen.getByRole('tab', { name: 'Month' }));
  expect(screen.getAllByRole('button', { name: /^\d+ January/ })).toHaveLength(31);
  expect(getButton('2 January: 1 h 30')).toBeOnTheScreen();
});

test('Year shows a bar for each month, and a heatmap row selects its best day', async () => {
  const session = [createSession('2027-01-02T10:00', 30), createSession('2027-01-07T10:00', 90)];
  const { user } = await openStatistics({ session });
  await user.press(screen.getByRole('tab', { name: 'Year' }));
  expect(getButton('January 2027: 2 h')).toBeOnTheScreen();

  await user.press(getButton('January 2027: 2 study days'));
  expect(screen.getByText('Thursday 7 January').parent).toHaveTextContent(/1 h 30$/);
});

test('the sessions of a deleted subject remain under its stored name', async () => {
  const year = createAcademicYear();
  const subject = createSubject({ yearId: year.id });
  const session = [
    createSession('2027-01-05T10:00', 45, { subjectId: createSubject().id, subjectName: 'Latin' }),
    createSession('2027-01-06T10:00', 20, { subjectId: subject.id, subjectName: 'Former name' }),
  ];
  await openStatistics({ year: [year], subject: [subject], session });
  expect(screen.getByText('Latin').parent).toHaveTextContent(/45 min/);
  expect(screen.getByText('Droit romain').parent).toHaveTextContent(/20 min/);
});

test('a course retaken the next academic year has one entry', async () => {
  const year = createAcademicYear();
  const subject = createSubject({ yearId: year.id, name: 'Économie' });
  const session = [
    createSession('2027-01-05T10:00', 45, { subjectId: createSubject().id, subjectName: 'economie' }),
    createSession('2027-01-06T10:00', 20, { subjectId: subject.id, subjectName: 'Former name' }),
  ];
  await openStatistics({ year: [year], subject: [subject], session });
  expect(screen.getByText('Économie').parent).toHaveTextContent(/1 h 05 · 100%/);
});

test('a session dated in the future does not lower the daily average', async () => {
  const session = [createSession('2027-01-04T10:00', 90), createSession('2027-06-01T10:00', 25)];
  await openStatistics({ session }, { now: Date.parse('2027-01-05T18:00') });
  expect(screen.getByRole('heading', { name: '45 min a day' })).toBeOnTheScreen();
});

test('a session abandoned within its first minute gives 0% and no invalid figure', async () => {
  await openStatistics({ session: [createSession('2027-01-05T10:00', 0, { status: 'abandoned' })] });
  expect(screen.getByText('completed').parent).toHaveTextContent('0%completed');
  expect(screen.queryByText(/NaN|Infinity/)).toBeNull();
});

test('a session synced from another device updates the open screen', async () => {
  const app = await openStatistics({ session: [createSession('2027-01-05T10:00', 45)] });
  await app.receiveRecords({ session: [createSession('2027-01-05T15:00', 30)] });
  expect(await screen.findByRole('button', { name: 'Tuesday 5 January: 1 h 15' })).toBeOnTheScreen();
});

test('the screen moves to the new week at midnight on Sunday', async () => {
  await openStatistics(
    { session: [createSession('2027-01-05T10:00', 45)] },
    { now: Date.parse('2027-01-10T23:59') },
  );
  await advanceTime(120_000);
  expect(screen.getByText('11 Jan – 17 Jan')).toBeOnTheScreen();
});
