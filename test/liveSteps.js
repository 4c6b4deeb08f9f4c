import { act } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { advanceTime } from './interactions';

const MAX_REFETCH_DELAY_MS = 3000;
const RENDER_TIME_MS = 100;

/** Waits until the events that a test has published are refetched and rendered. */
export async function waitForLiveUpdate() {
  await advanceTime(MAX_REFETCH_DELAY_MS);
  await advanceTime(RENDER_TIME_MS);
}

/** Opens `fairday://${path}` while the app runs. */
export async function openLink(path) {
  const [, handleUrl] = Linking.addEventListener.mock.lastCall;
  await act(async () => handleUrl({ url: `fairday://${path}` }));
  await waitForLiveUpdate();
}
