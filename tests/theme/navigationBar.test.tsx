import { screen } from '@testing-library/react-native';

import { DEFAULT_PREFERENCES, writePreferences } from '@/services/device/preferences';

import { renderSetup } from '../screens/sessions/actions';

jest.mock('expo-navigation-bar', () => ({ NavigationBar: 'NavigationBar' }));

/** In mount order: the library applies the last one. */
function listButtonStyles() {
  return screen.container.queryAll(({ type }) => type === 'NavigationBar').map(({ props }) => props.style);
}

function renderTheme(theme) {
  return renderSetup({
    prepare: ({ services }) =>
      writePreferences(services.storage, { ...DEFAULT_PREFERENCES, language: 'en', theme }),
  });
}

test.each([
  ['dark', 'light'],
  ['light', 'dark'],
])('the %s theme gives the navigation bar %s buttons', async (theme, expectedStyle) => {
  await renderTheme(theme);

  expect(listButtonStyles()).toEqual([expectedStyle]);
});

test('a running session has light buttons in the light theme', async () => {
  const app = await renderTheme('light');

  await app.press('button', 'Start');

  expect(listButtonStyles()).toEqual(['dark', 'light']);
});
