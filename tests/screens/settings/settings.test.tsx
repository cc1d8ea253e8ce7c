import { screen } from '@testing-library/react-native';

import { renderApp, STUDENT_EMAIL } from '../../support/renderApp';

test('Settings shows the account and its sync status', async () => {
  await renderApp({ path: 'settings' });
  expect(screen.getByText(STUDENT_EMAIL)).toBeOnTheScreen();
  expect(screen.getByText('Everything is saved')).toBeOnTheScreen();
});
