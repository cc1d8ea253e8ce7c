import { fireEvent, screen } from '@testing-library/react-native';

import { createStudySession, createSubject } from '../../support/factories';
import { advanceTime } from '../../support/renderApp';
import { createCourseRecords, MINUTE, renderSetup, skipTime } from './actions';

async function finishSession(app) {
  await skipTime(1200 * MINUTE);
  return (await app.listServerRecords('session')).sort((a, b) => b.startedAt - a.startedAt)[0];
}

test('a custom rhythm, a subject and a theme reach the record', async () => {
  const records = createCourseRecords();
  const app = await renderSetup({ records });
  await app.press('radio', /^Custom/);
  await app.press('button', 'Increase: Work');
  await app.press('button', 'Decrease: Break');
  await app.press('button', 'Decrease: Cycles');
  await app.press('radio', /Roman law/);
  await app.press('radio', 'Tea');
  await app.press('button', 'Start');

  expect(await finishSession(app)).toMatchObject({
    mode: 'pomodoro',
    workMin: 45,
    breakMin: 7,
    cycles: 3,
    focusedMin: 135,
    status: 'completed',
    subjectId: records.subject[0].id,
    subjectName: 'Roman law',
    theme: 'tea',
    styleCode: 'classic',
  });
});

test('a single block cannot go below 15 minutes', async () => {
  const app = await renderSetup();
  await app.press('tab', 'Single block');
  await app.press('radio', '25 min');
  await app.press('button', 'Decrease: Length');
  await app.press('button', 'Decrease: Length');
  expect(screen.getByRole('button', { name: 'Decrease: Length' })).toBeDisabled();
});

test('after a relaunch, two taps repeat the last session', async () => {
  const app = await renderSetup({ records: createCourseRecords() });
  await app.press('radio', /^Long/);
  await app.press('radio', 'Committed');
  await app.press('radio', /Roman law/);
  await app.press('button', 'Start');
  await app.press('button', 'Cancel');
  await app.restart();

  await app.press('tab', 'Study');
  await app.press('button', 'Start');
  expect(await finishSession(app)).toMatchObject({
    workMin: 50,
    commitment: 'committed',
    subjectName: 'Roman law',
  });
});

test('the top priority is the first subject offered', async () => {
  const records = createCourseRecords();
  records.subject.unshift(
    createSubject({ yearId: records.year[0].id, name: 'Art history', examDate: '2027-06-10' }),
  );
  await renderSetup({ records });
  expect(screen.getAllByRole('radio', { name: /Roman law|Art history/ })[0]).toHaveAccessibleName(
    'Roman law · top priority',
  );
});

test('a linked subject is selected until another choice is made', async () => {
  const records = createCourseRecords();
  const app = await renderSetup({ records, path: `study?subjectId=${records.subject[0].id}` });
  expect(screen.getByRole('radio', { name: /Roman law/ })).toBeChecked();
  await app.press('radio', 'No subject');
  expect(screen.getByRole('radio', { name: 'No subject' })).toBeChecked();
});

test('Strict says before the start that locking counts as leaving', async () => {
  const app = await renderSetup();
  await app.press('radio', 'Strict');
  expect(screen.getByText(/Locking the screen counts as leaving/)).toBeOnTheScreen();
});

test('Suggest adds the open to-do and ideas for an imminent exam', async () => {
  const app = await renderSetup({ records: createCourseRecords() });
  await app.press('radio', /Roman law/);
  await app.press('button', 'Suggest');
  expect(screen.getByText('Read chapter 4')).toBeOnTheScreen();
  expect(screen.getByText('Sit a past exam against the clock')).toBeOnTheScreen();
});

test('a planned task disappears when its to-do is ticked elsewhere', async () => {
  const records = createCourseRecords();
  const app = await renderSetup({ records });
  await app.press('button', 'Suggest');
  await app.receiveRecords({ todo: [{ ...records.todo[0], done: true }] });
  expect(screen.queryByText('Read chapter 4')).toBeNull();
});

test('a task typed but not added is cleaned and joins the session', async () => {
  const app = await renderSetup();
  await fireEvent.changeText(screen.getByLabelText('New task'), '  Learn \u0000the   dates ');
  await app.press('button', 'Start');
  expect((await finishSession(app)).tasks).toMatchObject([
    { text: 'Learn the dates', done: false, todoId: null },
  ]);
});

test('a task over 200 characters is refused and stays in its field', async () => {
  const app = await renderSetup();
  await fireEvent.changeText(screen.getByLabelText('New task'), 'a'.repeat(201));
  await app.press('button', 'Add task');
  expect(screen.getByText('A task holds at most 200 characters.')).toBeOnTheScreen();
  expect(screen.getByLabelText('New task')).toHaveDisplayValue('a'.repeat(201));
});

test('the style picker offers unlocked styles and disables the others', async () => {
  const app = await renderSetup({
    records: { session: Array.from({ length: 6 }, () => createStudySession()) },
  });
  await app.press('button', /^Style/);
  await advanceTime();
  expect(await screen.findByRole('radio', { name: 'Ocean, unlocks after 10 sessions' })).toBeDisabled();
  await app.press('radio', 'Pastel');
  await app.press('button', 'Start');
  expect((await finishSession(app)).styleCode).toBe('pastel');
});
