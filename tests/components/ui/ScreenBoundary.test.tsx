import { screen } from '@testing-library/react-native';

import { createAcademicYear, createStudySession } from '../../support/factories';
import { advanceTime, renderApp } from '../../support/renderApp';

async function openStatisticsOnUnreadableStorage() {
  const app = await renderApp({ records: { session: [createStudySession()], year: [createAcademicYear()] } });
  await app.restart();
  const getAllKeys = jest.spyOn(app.services.storage, 'getAllKeys').mockRejectedValue(new Error('I/O error'));
  // React logs the error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  await app.user.press(screen.getByRole('tab', { name: 'Stats' }));
  await advanceTime(1000);
  return { app, getAllKeys };
}

test('a screen that fails to load says so', async () => {
  await openStatisticsOnUnreadableStorage();
  expect(screen.getByText('This screen could not open')).toBeOnTheScreen();
});

test('"Try again" opens the screen once the failure is over', async () => {
  const { app, getAllKeys } = await openStatisticsOnUnreadableStorage();
  getAllKeys.mockRestore();
  await app.user.press(screen.getByRole('button', { name: 'Try again' }));
  expect(await screen.findByRole('tab', { name: 'Week' })).toBeOnTheScreen();
});
