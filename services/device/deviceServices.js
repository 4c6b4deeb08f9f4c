import AsyncStorage from '@react-native-async-storage/async-storage';
import appState from './appState';
import DateTimePicker from './DateTimePicker';
import files from './files';
import haptics from './haptics';
import { createNetworkService } from './network';
import planImages from './planImages';
import { createPushService } from './push';
import system from './system';
import { createTokenStorage } from './tokenStorage';

/** Returns everything that the app needs from the phone. */
export function createDeviceServices(serverUrl) {
  if (!serverUrl) throw new Error('serverUrl is empty: set FAIRDAY_API_URL when building the app');
  // The server has no `//health` or `//ws`, so a trailing slash would keep the app offline.
  const apiUrl = serverUrl.replace(/\/+$/, '');

  return {
    apiUrl,
    // Expo's fetch rejects the `{ uri, name, type }` parts that file uploads consist of.
    httpAdapter: 'xhr',
    createSocket: (url) => new WebSocket(url),
    network: createNetworkService(apiUrl),
    push: createPushService(),
    storage: AsyncStorage,
    tokenStorage: createTokenStorage('bearerToken'),
    appState,
    DateTimePicker,
    files,
    haptics,
    planImages,
    system,
  };
}
