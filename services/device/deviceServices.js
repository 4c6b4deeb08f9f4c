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
export function createDeviceServices(apiUrl) {
  if (!apiUrl) throw new Error('apiUrl is empty: set FAIRDAY_API_URL when building the app');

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
