import { render, screen } from '@testing-library/react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { SessionArtwork } from '@/components/artwork/SessionArtwork';
import { CATALOGUE, SESSION_THEMES } from '@/domain/sessions/catalogue';

jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: jest.fn(() => false),
}));

/** Clip-path ids differ between renders, so they are removed. */
async function renderMarkup(props) {
  await render(<SessionArtwork progress={0.5} size={100} {...props} />);
  const markup = JSON.stringify(screen.toJSON()).replace(/_r_\w+?_/g, '');
  await screen.unmount();
  return markup;
}

test.each([
  ['cube', 'cube_style'],
  ['tea', 'cup'],
])('every %s style of the catalogue is drawn differently', async (theme, kind) => {
  const markups = new Set();
  for (const styleCode of CATALOGUE[kind]) markups.add(await renderMarkup({ theme, styleCode }));
  expect(markups.size).toBe(CATALOGUE[kind].length);
});

test.each(['cube', 'coffee'])('an unknown %s style is drawn as the default', async (theme) => {
  expect(await renderMarkup({ theme, styleCode: 'constructor' })).toBe(
    await renderMarkup({ theme, styleCode: 'classic' }),
  );
});

test('progress beyond 1 is drawn as 1', async () => {
  expect(await renderMarkup({ theme: 'tea', progress: 1.4 })).toBe(
    await renderMarkup({ theme: 'tea', progress: 1 }),
  );
});

test.each(SESSION_THEMES)('the %s is static under reduced motion', async (theme) => {
  jest.mocked(useReducedMotion).mockReturnValue(true);
  expect(await renderMarkup({ theme, isAnimated: true })).toBe(await renderMarkup({ theme }));
});
