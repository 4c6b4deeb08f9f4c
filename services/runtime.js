import { persistStore } from 'redux-persist';
import { expireSession, selectUser } from '../redux/slices/account';
import { createStore } from '../redux/store';
import { createHttpClient } from './api/httpClient';
import { createQueryClient } from './api/queryClient';
import { createSession } from './api/session';
import { createServerClock } from './offline/serverClock';

/** Builds the app's long-lived objects on `deviceServices` and restores their stored state. */
export async function createRuntime(deviceServices) {
  const { apiUrl, httpAdapter, storage, tokenStorage } = deviceServices;
  const store = createStore(storage);
  const queryClient = createQueryClient();
  const serverClock = createServerClock();
  const session = createSession({ tokenStorage, onExpire: () => store.dispatch(expireSession()) });
  const httpClient = createHttpClient({ apiUrl, httpAdapter, session, serverClock });

  const persistor = await rehydrateStore(store);
  await restoreSession(store, session);

  return { ...deviceServices, store, persistor, queryClient, serverClock, session, httpClient };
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
