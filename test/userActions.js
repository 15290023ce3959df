import { act, fireEvent, screen } from '@testing-library/react-native';

/** Waits until the button called `name` is enabled, and presses it. */
export async function pressButton(name) {
  const button = await screen.findByRole('button', { name, disabled: false });
  await act(async () => fireEvent.press(button));
}

export async function fillField(label, text) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}
