import { focusManager, onlineManager } from '@tanstack/react-query';
import debounce from 'lodash.debounce';
import favoritesSlice from '../../redux/slices/favorites';
import notesSlice from '../../redux/slices/notes';
import { observeStore } from '../../redux/store';
import { createSerialRunner } from '../../utils/serialRunner';
import { syncFavorites, syncNotes } from '../api/sync.service';
import { exchangeRecords, selectSyncOwnerId } from './recordExchange';

const RECORD_TYPES = [
  { slice: favoritesSlice, sendRecords: syncFavorites },
  { slice: notesSlice, sendRecords: syncNotes },
];

export const UPLOAD_DELAY_MS = 1500;
const MAX_UPLOAD_DELAY_MS = 15_000;
const FIRST_RETRY_DELAY_MS = 4000;
const MAX_RETRY_DELAY_MS = 120_000;

/** The jitter keeps the phones in one hall from retrying together. */
function getRetryDelay(failureCount) {
  const maxDelayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
  return maxDelayMs * (0.5 + Math.random() / 2);
}

/** Decides when favorites and notes sync. `services` is `{ store, httpClient, serverClock }`. */
export function createRecordSync(services) {
  const { store } = services;
  let isStarted = false;
  let isDownloadDue = false;
  let failureCount = 0;
  let retryTimeoutId;

  const requestSync = createSerialRunner(runSync);
  const scheduleUpload = debounce(requestSync, UPLOAD_DELAY_MS, { maxWait: MAX_UPLOAD_DELAY_MS });

  async function runSync() {
    clearTimeout(retryTimeoutId);
    const state = store.getState();
    if (!selectSyncOwnerId(state) || !onlineManager.isOnline()) return;

    const dueTypes = RECORD_TYPES.filter(
      ({ slice }) => isDownloadDue || slice.selectPendingRecords(state).length > 0,
    );
    isDownloadDue = false;
    const results = await Promise.allSettled(
      dueTypes.map((recordType) => exchangeRecords(services, recordType)),
    );

    if (results.some(({ status }) => status === 'rejected')) scheduleRetry();
    else failureCount = 0;
  }

  function scheduleRetry() {
    failureCount += 1;
    isDownloadDue = true;
    if (isStarted) retryTimeoutId = setTimeout(requestSync, getRetryDelay(failureCount));
  }

  /** Uploads and downloads both record types. Resolves when done, also after a failure. */
  function syncNow() {
    isDownloadDue = true;
    return requestSync();
  }

  function handlePendingRecords(records) {
    if (records.length > 0) scheduleUpload();
  }

  /** Syncs now and on every later occasion. Returns the function that stops it. */
  function startAutomaticSync() {
    const unsubscribers = [
      onlineManager.subscribe(syncNow),
      // Timers stop in the background, so a scheduled upload starts before that.
      focusManager.subscribe((isFocused) => (isFocused ? syncNow() : requestSync())),
      observeStore(store, selectSyncOwnerId, syncNow),
      ...RECORD_TYPES.map(({ slice }) =>
        observeStore(store, slice.selectPendingRecords, handlePendingRecords),
      ),
    ];
    isStarted = true;
    syncNow();

    return () => {
      isStarted = false;
      unsubscribers.forEach((unsubscribe) => unsubscribe());
      scheduleUpload.cancel();
      clearTimeout(retryTimeoutId);
    };
  }

  return { syncNow, startAutomaticSync };
}
