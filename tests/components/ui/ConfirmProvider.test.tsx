import { screen } from '@testing-library/react-native';

import { createRefusal } from '../../support/factories';
import { renderApp } from '../../support/renderApp';

/** Testing Library also honours iOS's `accessibilityViewIsModal`, which TalkBack ignores. */
function isHiddenFromTalkBack(element) {
  if (!element) return false;
  return (
    element.props.importantForAccessibility === 'no-hide-descendants' || isHiddenFromTalkBack(element.parent)
  );
}

async function openDialog() {
  const refusal = createRefusal();
  const app = await renderApp({ records: { refusal: [refusal] }, path: `plan/refusals/${refusal.id}` });
  const screenButton = screen.getByRole('button', { name: /^Delete/ });
  await app.user.press(screenButton);
  return { app, screenButton };
}

test('an open dialog hides the screen from TalkBack, and stays reachable itself', async () => {
  const { screenButton } = await openDialog();

  expect(isHiddenFromTalkBack(screenButton)).toBe(true);
  expect(isHiddenFromTalkBack(screen.getByRole('button', { name: 'Cancel' }))).toBe(false);
});

test('closing the dialog exposes the screen again', async () => {
  const { app, screenButton } = await openDialog();

  await app.user.press(screen.getByRole('button', { name: 'Cancel' }));

  expect(screenButton).toBeOnTheScreen();
  expect(isHiddenFromTalkBack(screenButton)).toBe(false);
});
