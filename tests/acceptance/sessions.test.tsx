import { screen } from '@testing-library/react-native';

import { listSessionReminders, MINUTE, renderSetup, skipTime } from '../screens/sessions/actions';
import { createStudySession } from '../support/factories';
import { advanceTime } from '../support/renderApp';

test('check 7: a Strict 25/5 Pomodoro left for 90 seconds is saved as abandoned', async () => {
  const app = await renderSetup();
  await app.press('radio', /25 minutes of work, 5-minute break/);
  await app.press('radio', 'Strict');
  await app.press('button', 'Start');
  await skipTime(10 * MINUTE);

  await app.setForeground(false);
  expect(listSessionReminders(app)[0]).toMatchObject({ title: 'Come back to Jalon', fireAt: Date.now() });
  jest.setSystemTime(Date.now() + 90_000);
  await app.setForeground(true);

  expect(await screen.findByRole('heading', { name: 'Session abandoned' })).toBeOnTheScreen();
  expect(await app.listServerRecords('session')).toMatchObject([
    { status: 'abandoned', commitment: 'strict', workMin: 25, breakMin: 5, focusedMin: 10 },
  ]);
});

test('check 8: a fifth completed session adds one cube style and one cup to the Library', async () => {
  const app = await renderSetup({
    records: { session: Array.from({ length: 4 }, () => createStudySession()) },
  });
  await app.press('tab', 'Single block');
  await app.press('button', 'Start');
  await skipTime(45 * MINUTE);
  await advanceTime();

  expect(await screen.findByText('Two new styles unlocked')).toBeOnTheScreen();
  await app.press('button', 'Open my library');

  const unlockedStyles = await screen.findAllByRole('button', { name: /, Unlocked$/ });
  expect(unlockedStyles).toHaveLength(4);
  expect(screen.getByRole('button', { name: 'Pastel cube, Unlocked' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Stoneware cup, Unlocked' })).toBeOnTheScreen();
  const unlocks = await app.listServerRecords('unlock');
  expect(unlocks.map(({ kind, itemCode }) => `${kind} ${itemCode}`).sort()).toEqual([
    'cube_style pastel',
    'cup stoneware',
  ]);
});
