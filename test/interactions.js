import { act, fireEvent, screen, within } from '@testing-library/react-native';

// Longer than the search debounce and the transitions.
const INTERACTION_TIME_MS = 400;

/** Advances the fake clock and flushes the renders that this causes. */
export async function advanceTime(milliseconds) {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

export async function pressElement(element) {
  fireEvent.press(element);
  await advanceTime(INTERACTION_TIME_MS);
}

/** `name` is the control's label or one of its texts. */
export async function pressControl(role, name) {
  await pressElement(await screen.findByRole(role, { name }));
}

export async function pressButton(name) {
  await pressControl('button', name);
}

export async function pressDialogButton(name) {
  const dialog = within(await screen.findByTestId('confirm-dialog'));
  await pressElement(dialog.getByRole('button', { name }));
}

export async function enterText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTime(INTERACTION_TIME_MS);
}
