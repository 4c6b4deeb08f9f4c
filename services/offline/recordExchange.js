import { MAX_SYNC_RECORDS } from '../../constants/limits';
import { selectUser } from '../../redux/slices/account';

/** Returns undefined for guests, staff and expired sessions, whose records stay on the phone. */
export function selectSyncOwnerId(state) {
  const user = selectUser(state);
  return user?.role === 'student' ? user.id : undefined;
}

/**
 * Uploads the pending records of `slice` through `sendRecords` and merges each response.
 * With none pending it only downloads. Rejects when a request fails.
 */
export async function exchangeRecords({ store, httpClient, serverClock }, { slice, sendRecords }) {
  const ownerId = selectSyncOwnerId(store.getState());
  const isOwnerSignedIn = () => selectSyncOwnerId(store.getState()) === ownerId;
  const getPendingRecords = () => slice.selectPendingRecords(store.getState());

  async function exchangeBatch(batch) {
    const { records: serverRecords, rejectedRecords } = await sendRecords(httpClient, batch);
    // A late response must not restore the data that sign-out has cleared.
    if (!isOwnerSignedIn()) return;

    const rejectedIndexes = new Set(rejectedRecords.map(({ index }) => index));
    const sentRecords = batch.map((record, index) => ({
      ...record,
      isRejected: rejectedIndexes.has(index),
    }));
    store.dispatch(slice.actions.mergeServerRecords({ ownerId, sentRecords, serverRecords }));
  }

  // The download's Date header corrects wrong edit times before they are uploaded.
  if (getPendingRecords().length === 0 || !serverClock.isRecentlyMeasured()) {
    await exchangeBatch([]);
  }

  const pendingRecords = getPendingRecords();
  for (let start = 0; start < pendingRecords.length; start += MAX_SYNC_RECORDS) {
    if (!isOwnerSignedIn()) return;
    await exchangeBatch(pendingRecords.slice(start, start + MAX_SYNC_RECORDS));
  }
}
