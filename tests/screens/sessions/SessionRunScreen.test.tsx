import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';
import { BackHandler } from 'react-native';

import { DEFAULT_PREFERENCES, writePreferences } from '@/services/device/preferences';
import { RecordStore } from '@/services/storage/recordStore';
import { COLORS } from '@/theme/tokens';

import { createStudySession } from '../../support/factories';
import { advanceTime, STUDENT_EMAIL, waitForSync } from '../../support/renderApp';
import { createCourseRecords, listSessionReminders, MINUTE, renderSetup, skipTime } from './actions';

jest.mock('expo-keep-awake');

/** Starts the default session, four cycles of 25/5, after selecting each radio button of `choices`. */
async function startSession({ choices = [], hasSuggestions = false, ...options } = {}) {
  const app = await renderSetup(options);
  for (const choice of choices) await app.press('radio', choice);
  if (hasSuggestions) await app.press('button', 'Suggest');
  await app.press('button', 'Start');
  return app;
}

async function confirmDialog(app, name) {
  await app.user.press(within(screen.getByLabelText(/\?$/)).getByRole('button', { name }));
  await advanceTime();
}

afterEach(() => jest.restoreAllMocks());

test('the timer counts down and the screen stays awake', async () => {
  await startSession();
  await advanceTime(3000);
  expect(screen.getByRole('timer')).toHaveTextContent('24:57');
  expect(useKeepAwake).toHaveBeenCalled();
});

test('the route is dark in the light theme, so that it is dark before its content mounts', async () => {
  await startSession({
    prepare: ({ services }) =>
      writePreferences(services.storage, { ...DEFAULT_PREFERENCES, language: 'en', theme: 'light' }),
  });

  let container = screen.getByRole('timer');
  while (container.type !== 'RNSScreenContentWrapper') container = container.parent;

  expect(container).toHaveStyle({ backgroundColor: COLORS.dark.background });
});

test('phase ends are scheduled at the start, withdrawn on pause and delayed on resume', async () => {
  const app = await startSession();
  const [firstReminder] = listSessionReminders(app);
  expect(listSessionReminders(app)).toHaveLength(7);
  expect(firstReminder.body).toBe('Cycle 1 of 4 is done. Take 5 minutes away from the screen.');

  await app.press('button', 'Pause');
  expect(listSessionReminders(app)).toEqual([]);
  await skipTime(7 * MINUTE);
  await app.press('button', 'Resume');
  expect(Math.round((listSessionReminders(app)[0].fireAt - firstReminder.fireAt) / MINUTE)).toBe(7);
});

test('a break shows a rest tip and can be skipped', async () => {
  const app = await startSession();
  await skipTime(26 * MINUTE);
  expect(screen.getByText('Step away from the screen')).toBeOnTheScreen();
  await app.press('button', 'Skip the break');
  expect(screen.getByText('Cycle 2 of 4 · then a 5 min break')).toBeOnTheScreen();
});

test('a Committed pause resumes by itself and cannot be repeated in the cycle', async () => {
  const app = await startSession({ choices: ['Committed'] });
  await app.press('button', '1 pause');
  expect(screen.getByText('Paused · resumes in 05:00')).toBeOnTheScreen();
  await skipTime(6 * MINUTE);
  expect(screen.getByRole('button', { name: 'Pause used' })).toBeDisabled();
});

test('ticking a task that came from a to-do ticks the to-do', async () => {
  const app = await startSession({ records: createCourseRecords(), hasSuggestions: true });
  await app.press('checkbox', 'Read chapter 4');
  expect(await app.listServerRecords('todo')).toMatchObject([{ done: true }]);
});

test('deleting the subject during the session restores no to-do and keeps the name', async () => {
  const records = createCourseRecords();
  const app = await startSession({ records, choices: [/Roman law/], hasSuggestions: true });
  const deletion = { type: 'subject', id: records.subject[0].id, updatedAt: Date.now() + 1, data: null };
  await app.server.fetch(
    new Request(`${app.server.apiUrl}/sync`, {
      method: 'POST',
      headers: { Authorization: `Bearer ${app.server.signIn(STUDENT_EMAIL).token}` },
      body: JSON.stringify({ changes: [deletion] }),
    }),
  );
  await waitForSync();
  await app.press('checkbox', 'Read chapter 4');
  await skipTime(120 * MINUTE);
  expect(await app.listServerRecords('todo')).toEqual([]);
  expect(await app.listServerRecords('session')).toMatchObject([
    { subjectName: 'Roman law', status: 'completed' },
  ]);
});

test('a task can be added during the session', async () => {
  const app = await startSession();
  await app.press('button', 'Task');
  await fireEvent.changeText(screen.getByPlaceholderText('Add a task'), 'Call the library');
  await app.press('button', 'Add task');
  expect(screen.getByRole('checkbox', { name: 'Call the library' })).not.toBeChecked();
});

test('cancelling in the first 10 seconds records nothing and keeps the tasks', async () => {
  const app = await startSession({ hasSuggestions: true });
  await app.press('button', 'Cancel');
  expect(screen.getByRole('button', { name: 'Start' })).toBeOnTheScreen();
  expect(screen.getByText('Plan my study week')).toBeOnTheScreen();
  expect(await app.listServerRecords('session')).toEqual([]);
  expect(listSessionReminders(app)).toEqual([]);
});

test('giving up keeps the focused minutes and cancels the notifications', async () => {
  const app = await startSession();
  await skipTime(12 * MINUTE);
  await app.press('button', 'Give up');
  await confirmDialog(app, 'Give up');
  expect(await screen.findByRole('heading', { name: 'Session abandoned' })).toBeOnTheScreen();
  expect(await app.listServerRecords('session')).toMatchObject([{ status: 'abandoned', focusedMin: 12 }]);
  expect(listSessionReminders(app)).toEqual([]);
});

test('finishing early at 90% completes the session', async () => {
  const app = await startSession();
  await skipTime(105 * MINUTE);
  await app.press('button', 'Finish');
  await confirmDialog(app, 'Finish');
  expect(await app.listServerRecords('session')).toMatchObject([{ status: 'completed', focusedMin: 90 }]);
});

test('unfinished tasks carry over to the next setup', async () => {
  const app = await startSession({ hasSuggestions: true });
  await app.press('checkbox', 'Plan my study week');
  await skipTime(120 * MINUTE);
  await app.press('button', 'New session');
  expect(screen.getByText('Tidy up my latest notes')).toBeOnTheScreen();
  expect(screen.queryByText('Plan my study week')).toBeNull();
});

test('the back button asks before stopping, and the session continues if refused', async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  const app = await startSession();
  await skipTime(MINUTE);
  await act(async () => addListener.mock.calls.some(([, handleBack]) => handleBack()));
  await confirmDialog(app, 'Keep going');
  expect(screen.getByRole('timer')).toBeOnTheScreen();
});

test('a relaunch returns to the running session without loading the history', async () => {
  const app = await startSession({ records: { session: [createStudySession()] } });
  const loadHistory = jest.spyOn(RecordStore.prototype, 'loadHistory');
  await app.restart({ downtimeMs: 40 * MINUTE });
  expect(await screen.findByText('Cycle 2 of 4 · then a 5 min break')).toBeOnTheScreen();
  expect(loadHistory).not.toHaveBeenCalled();
});

test('relaunches after the planned end show the summary and record the session once', async () => {
  const app = await startSession();
  await app.restart({ downtimeMs: 600 * MINUTE });
  expect(await screen.findByRole('heading', { name: 'Session completed' })).toBeOnTheScreen();
  await app.restart();
  expect(screen.queryByRole('heading', { name: 'Session completed' })).toBeNull();
  expect(await app.listServerRecords('session')).toMatchObject([{ focusedMin: 100 }]);
});

test('a session completed offline reaches the server on reconnection', async () => {
  const app = await startSession();
  await app.setOnline(false);
  await skipTime(120 * MINUTE);
  expect(await screen.findByRole('heading', { name: 'Session completed' })).toBeOnTheScreen();
  await app.setOnline(true);
  expect(await app.listServerRecords('session')).toHaveLength(1);
});

test('a storage failure at the end is shown, and a retry saves the session', async () => {
  const app = await startSession();
  const multiSet = jest
    .spyOn(app.services.storage, 'multiSet')
    .mockRejectedValue(new Error('storage is full'));
  await skipTime(120 * MINUTE);
  expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
  multiSet.mockRestore();
  await app.press('button', 'Try again');
  expect(await app.listServerRecords('session')).toMatchObject([{ status: 'completed' }]);
});

describe('while storage stays full', () => {
  async function failFinalSave() {
    const app = await startSession();
    const multiSet = jest
      .spyOn(app.services.storage, 'multiSet')
      .mockRejectedValue(new Error('storage is full'));
    await skipTime(120 * MINUTE);
    return { app, multiSet };
  }

  test('Later returns to the tabs, and the session is recorded once space is freed', async () => {
    const { app, multiSet } = await failFinalSave();
    await app.press('button', 'Later');
    expect(screen.getByRole('button', { name: 'Start' })).toBeOnTheScreen();

    await app.setForeground(false);
    multiSet.mockRestore();
    await app.setForeground(true);
    expect(await screen.findByRole('heading', { name: 'Session completed' })).toBeOnTheScreen();
    expect(await app.listServerRecords('session')).toMatchObject([{ focusedMin: 100 }]);
  });

  test('the back button leaves the run screen', async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await failFinalSave();
    await act(async () => addListener.mock.calls.some(([, handleBack]) => handleBack()));
    expect(await screen.findByRole('button', { name: 'Start' })).toBeOnTheScreen();
  });

  test('signing out warns that the unsaved session will be lost', async () => {
    const { app } = await failFinalSave();
    await app.press('button', 'Later');
    await app.press('tab', 'Home');
    await app.press('button', 'Settings');
    await app.press('button', 'Sign out');
    expect(await screen.findByText('1 change has not been sent')).toBeOnTheScreen();
  });

  test('Start shows the unsaved session instead of replacing it', async () => {
    const { app } = await failFinalSave();
    await app.press('button', 'Later');
    await app.press('button', 'Start');
    expect(screen.getByRole('timer')).toHaveTextContent('00:00');
    expect(screen.getByRole('button', { name: 'Later' })).toBeOnTheScreen();
  });
});

test('opening the app from the final notification shows the summary', async () => {
  const app = await startSession();
  await app.setForeground(false);
  jest.setSystemTime(listSessionReminders(app).at(-1).fireAt);
  await app.setForeground(true);
  expect(await screen.findByRole('heading', { name: 'Session completed' })).toBeOnTheScreen();
});

test('a study reminder opened during a session leaves the session running', async () => {
  const app = await startSession();
  await skipTime(MINUTE);
  await act(async () => app.services.notifier.openReminder('/study'));
  await advanceTime();
  expect(screen.getByRole('timer')).toBeOnTheScreen();
  await skipTime(120 * MINUTE);
  expect(await screen.findByRole('heading', { name: 'Session completed' })).toBeOnTheScreen();
});

test('the Study tab does not load the history', async () => {
  const app = await renderSetup({ records: { ...createCourseRecords(), session: [createStudySession()] } });
  const loadHistory = jest.spyOn(RecordStore.prototype, 'loadHistory');
  await app.restart({ path: 'study' });
  await app.press('button', 'Suggest');
  expect(loadHistory).not.toHaveBeenCalled();
});

test('a refused notification permission is explained and the session runs', async () => {
  await startSession({ prepare: ({ services }) => void (services.notifier.promptAnswer = 'denied') });
  expect(screen.getByText(/Notifications are off/)).toBeOnTheScreen();
});
