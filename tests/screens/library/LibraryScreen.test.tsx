import { screen } from '@testing-library/react-native';

import { createStudySession, DEFAULT_NOW } from '../../support/factories';
import { advanceTime, renderApp } from '../../support/renderApp';

const createSessions = (count) =>
  Array.from({ length: count }, (_, index) =>
    createStudySession({ startedAt: DEFAULT_NOW - (index + 1) * 3_600_000 }),
  );
const getButton = (name) => screen.getByRole('button', { name });

async function openLibrary(session) {
  const app = await renderApp({ records: { session }, path: 'library' });
  await screen.findByRole('heading', { name: 'Your library' });
  return app;
}

test('an empty library shows the first unlock and a way to start', async () => {
  await openLibrary([]);
  expect(screen.getByText('5 more sessions')).toBeOnTheScreen();
  expect(screen.getByText('Pastel cube and Stoneware cup')).toBeOnTheScreen();
  expect(getButton('Start a session')).toBeOnTheScreen();
});

test('abandoned sessions are neither shown nor counted', async () => {
  await openLibrary([...createSessions(4), createStudySession({ status: 'abandoned' })]);
  expect(screen.getAllByRole('button', { name: /^Book, / })).toHaveLength(4);
  expect(screen.getByText('1 more session')).toBeOnTheScreen();
});

test('the grid mounts only the first rows of a long history', async () => {
  await openLibrary(createSessions(400));
  expect(screen.getByText('400 completed sessions')).toBeOnTheScreen();
  expect(screen.getAllByRole('button', { name: /^Book, / }).length).toBeLessThan(40);
});

test('the counter goes on past the catalogue', async () => {
  await openLibrary(createSessions(62));
  expect(screen.getByText('Every style is yours')).toBeOnTheScreen();
  expect(screen.getByText('Next mark: 65 sessions')).toBeOnTheScreen();
});

test('Styles tells unlocked styles from locked ones', async () => {
  const { user } = await openLibrary(createSessions(6));
  await user.press(screen.getByRole('tab', { name: 'Styles' }));
  expect(screen.getByText('Cubes · 2 of 13')).toBeOnTheScreen();
  expect(getButton('Stoneware cup, Unlocked')).toBeOnTheScreen();
  expect(getButton('Ocean cube, Unlocks at 10 completed sessions')).toBeOnTheScreen();
});

test('a tile opens its session with the times of the zone where it took place', async () => {
  const { user } = await openLibrary([
    createStudySession({
      startedAt: Date.parse('2027-01-08T21:15-05:00'),
      utcOffsetMin: -300,
      focusedMin: 50,
      theme: 'tea',
      styleCode: 'cat',
      subjectName: 'Latin',
      tasks: [{ id: createStudySession().id, text: 'Declensions', done: true, todoId: null }],
    }),
  ]);
  await user.press(getButton('Tea, 50 min, Latin, 8 January 2027'));
  for (const text of [
    '21:15',
    '22:05',
    'One block of 50 min',
    'Tea · Cat',
    'Tasks · 1 of 1',
    'Declensions',
  ]) {
    expect(await screen.findByText(text)).toBeOnTheScreen();
  }
});

test('a replay ends by itself', async () => {
  // Fake timers run every animation frame, and a cup has far fewer animated layers than a cube.
  const session = createStudySession({ theme: 'tea', styleCode: 'classic' });
  const { user } = await renderApp({
    records: { session: [session] },
    path: `library/sessions/${session.id}`,
  });
  await user.press(await screen.findByRole('button', { name: 'Replay the animation' }));
  expect(getButton('Stop the animation')).toBeOnTheScreen();
  for (let step = 0; step < 12; step += 1) await advanceTime(1200);
  expect(getButton('Replay the animation')).toBeOnTheScreen();
});

test('a link to an unknown session leads to the library', async () => {
  const { user } = await renderApp({ path: 'library/sessions/unknown' });
  await user.press(await screen.findByRole('button', { name: 'Open my library' }));
  expect(await screen.findByText('Your library starts here')).toBeOnTheScreen();
});
