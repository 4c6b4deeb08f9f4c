import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { getFairInstant } from './records';

// Longer than the search debounce and the transitions.
const INTERACTION_TIME_MS = 400;

/** Advances the fake clock and flushes the renders that this causes. */
export async function advanceTime(milliseconds) {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

/** Sets the fake clock to `time` ("10:45") in the fair's zone, without running any timer. */
export function setFairTime(time, { date, offsetMs = 0 } = {}) {
  jest.setSystemTime(Date.parse(getFairInstant(time, date)) + offsetMs);
}

/** Returns the rendered texts that match `pattern`, in tree order. */
export function getTexts(pattern) {
  return screen.queryAllByText(pattern).map((element) => element.props.children);
}

async function pressElement(element) {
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

/** Sets the date or time field `label` to `value`, such as "2027-02-09" or "14:30". */
export async function pickDateTime(label, value) {
  await pressButton(new RegExp(`^${label}:`));
  await enterText(/^Pick a/, value);
  await pressButton('Done');
}

/** Pulls the list of the topmost screen. */
export async function pullToRefresh() {
  fireEvent(screen.UNSAFE_getAllByType(RefreshControl).at(-1), 'refresh');
  await advanceTime(INTERACTION_TIME_MS);
}

/** Holds back the answers of `api` to the route `pattern`. Returns a function that releases them. */
export function deferResponses(api, pattern, interceptor = (respond) => respond()) {
  let resolveRelease;
  const release = new Promise((resolve) => {
    resolveRelease = resolve;
  });
  api.intercept(pattern, (respond) => release.then(() => interceptor(respond)));

  return async function releaseResponses() {
    resolveRelease();
    await advanceTime(INTERACTION_TIME_MS);
  };
}
