import { fireEvent, screen } from '@testing-library/react-native';

/** Presses the button whose accessible name matches `name`. */
export function pressButton(app, name) {
  return app.user.press(screen.getByRole('button', { name }));
}

/** Replaces the text of each field, given as `{ label: text }`. */
export async function fillFields(textsByLabel) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    await fireEvent.changeText(screen.getByLabelText(label), text);
  }
}

export function setSwitch(label, value) {
  return fireEvent(screen.getByLabelText(label), 'valueChange', value);
}
