import { act, render } from '@testing-library/react-native';
import { Linking, ScrollView } from 'react-native';
import App from '../App';
import { startSession } from '../redux/slices/account';
import { createRuntime } from '../services/runtime';
import { createFakeDevice } from './device.fake';
import { advanceTime } from './interactions';

const SETTLE_TIME_MS = 300;

// Reanimated follows a scroll view by its native tag, which React Native's mock does not have.
ScrollView.prototype.getScrollableNode.mockReturnValue(1);

async function storeSession({ api, device, user }) {
  const { session, store } = await createRuntime(device);
  await session.saveToken(api.database.issueToken(user));
  store.dispatch(startSession(JSON.parse(JSON.stringify(user))));
  await jest.advanceTimersByTimeAsync(SETTLE_TIME_MS);
}

/**
 * Launches the whole app over `api`, signed in as `user` if given, and from `link` if given
 * (a path such as `fairs/${fair.id}/my-day`). `wrapper` is an optional component around the app.
 */
export default async function renderApp({
  api,
  user,
  link,
  wrapper,
  device = createFakeDevice(api),
}) {
  let view;

  async function launchApp(initialLink) {
    Linking.getInitialURL.mockResolvedValue(initialLink ? `fairday://${initialLink}` : null);
    view = render(<App services={device} />, { wrapper });
    // React defers the renders of an act scope to its end, and each render starts further requests.
    for (let step = 0; step < 4; step += 1) await advanceTime(SETTLE_TIME_MS);
  }

  if (user) await storeSession({ api, device, user });
  await launchApp(link);

  return {
    device,

    /** Closes the app and launches it again with the same device storage. */
    async restartApp(options = {}) {
      await advanceTime(SETTLE_TIME_MS);
      view.unmount();
      await launchApp(options.link);
    },

    async setOnline(isOnline) {
      api.isReachable = isOnline;
      await act(async () => device.network.setValue(isOnline));
      await advanceTime(SETTLE_TIME_MS);
    },

    async setForeground(isActive) {
      await act(async () => device.appState.setValue(isActive));
      await advanceTime(SETTLE_TIME_MS);
    },
  };
}
