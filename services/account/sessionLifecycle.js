// What happens on the phone when an account signs in or leaves. `runtime` is from `createRuntime`.

import { clearOwnerData } from '../../redux/actions';
import {
  endSession,
  GUEST_OWNER_ID,
  selectOwnerId,
  startSession,
} from '../../redux/slices/account';
import { queryKeys } from '../api/queryKeys';

function removeCachedData({ queryClient, files }, ownerId) {
  queryClient.removeQueries({ queryKey: queryKeys.account(ownerId) });
  files.deleteCachedFiles();
}

/** A former owner's favorites and notes stay under that owner's id, since some may be unsynced. */
export async function openSession(runtime, { token, user }) {
  const { queryClient, session, store } = runtime;
  const formerOwnerId = selectOwnerId(store.getState());

  await session.saveToken(token);
  store.dispatch(startSession(user));

  if (formerOwnerId === user.id) {
    queryClient.invalidateQueries({ queryKey: queryKeys.account(user.id) });
  } else if (formerOwnerId !== GUEST_OWNER_ID) {
    removeCachedData(runtime, formerOwnerId);
  }
}

/** Makes the phone a guest's. What the expired account has not synced waits for its next sign-in. */
export function leaveExpiredSession(runtime) {
  const ownerId = selectOwnerId(runtime.store.getState());

  runtime.store.dispatch(endSession());
  removeCachedData(runtime, ownerId);
}

/** Removes the account and everything that it stored from the phone. */
export async function closeSession(runtime) {
  const { session, store } = runtime;
  const ownerId = selectOwnerId(store.getState());

  store.dispatch(endSession());
  store.dispatch(clearOwnerData(ownerId));
  await session.clearToken();
  removeCachedData(runtime, ownerId);
}
