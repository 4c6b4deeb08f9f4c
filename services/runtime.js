import { persistStore } from 'redux-persist';
import { expireSession, selectUser } from '../redux/slices/account';
import { createStore } from '../redux/store';
import { createHttpClient } from './api/httpClient';
import { createQueryClient } from './api/queryClient';
import { createSession } from './api/session';
import { createLiveUpdates } from './live/liveUpdates';
import { createQueryPersistence } from './offline/queryPersistence';
import { createRecordSync } from './offline/recordSync';
import { createServerClock } from './offline/serverClock';
import { createStateStorage } from './offline/stateStorage';

/** Builds the app's long-lived objects on `deviceServices` and restores their stored state. */
export async function createRuntime(deviceServices) {
  const { apiUrl, httpAdapter, storage, tokenStorage } = deviceServices;
  const stateStorage = createStateStorage({
    storage,
    releaseSpace: () => queryPersistence.evictQuery(),
  });
  const store = createStore(stateStorage);
  const queryClient = createQueryClient();
  const serverClock = createServerClock({ store, queryClient });
  const session = createSession({ tokenStorage, onExpire: () => store.dispatch(expireSession()) });
  const httpClient = createHttpClient({ apiUrl, httpAdapter, session, serverClock });
  const services = { ...deviceServices, store, queryClient, serverClock, session, httpClient };
  const queryPersistence = createQueryPersistence(services);

  const persistor = await rehydrateStore(store);
  await Promise.all([restoreSession(store, session), queryPersistence.startPersisting()]);

  return {
    ...services,
    persistor,
    stateStorage,
    recordSync: createRecordSync(services),
    liveUpdates: createLiveUpdates(services),
  };
}

function rehydrateStore(store) {
  return new Promise((resolve) => {
    const persistor = persistStore(store, null, () => resolve(persistor));
  });
}

async function restoreSession(store, session) {
  // The iOS keychain outlives an uninstall, so a token without a stored user is not restored.
  if (!selectUser(store.getState())) return;
  await session.restoreToken();
  // A restored Android backup has the user but not the token.
  if (!session.getToken()) store.dispatch(expireSession());
}
