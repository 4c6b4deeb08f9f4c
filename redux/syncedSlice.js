import { createSelector, createSlice } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { applyEdit, correctEditTime, isLaterVersion, resolveRecord } from '../utils/recordVersions';
import { adjustClock, adoptGuestData, clearOwnerData } from './actions';
import { GUEST_OWNER_ID, selectOwnerId } from './slices/account';

const NO_RECORDS = {};

function ensureOwnerRecords(state, ownerId) {
  state.byOwnerId[ownerId] ??= {};
  return state.byOwnerId[ownerId];
}

function moveGuestRecords(state, { payload: userId }) {
  const records = ensureOwnerRecords(state, userId);
  for (const [key, guestRecord] of Object.entries(state.byOwnerId[GUEST_OWNER_ID] ?? NO_RECORDS)) {
    // A guest's tombstone would delete the account's own favorite of the same employer.
    if (guestRecord.deleted) continue;
    if (!records[key] || isLaterVersion(guestRecord, records[key])) records[key] = guestRecord;
  }
  delete state.byOwnerId[GUEST_OWNER_ID];
}

function correctEditTimes(state, { payload: adjustment }) {
  for (const records of Object.values(state.byOwnerId)) {
    for (const key of Object.keys(records)) {
      records[key] = correctEditTime(records[key], adjustment);
    }
  }
}

function createRecordSelectors(name) {
  const selectRecordsByKey = (state) => state[name].byOwnerId[selectOwnerId(state)] ?? NO_RECORDS;
  const selectLiveRecords = createSelector([selectRecordsByKey], (recordsByKey) =>
    Object.values(recordsByKey).filter((record) => !record.deleted),
  );
  const selectFairRecords = createSelector(
    [selectLiveRecords, (state, fairId) => fairId],
    (records, fairId) => records.filter((record) => record.fairId === fairId),
  );
  const selectPendingRecords = createSelector([selectRecordsByKey], (recordsByKey) =>
    Object.values(recordsByKey).filter((record) => !record.isSynced && !record.isRejected),
  );

  return { selectRecordsByKey, selectLiveRecords, selectFairRecords, selectPendingRecords };
}

/**
 * Creates the slice of a record type that is saved locally first and synced by last write.
 * State is `byOwnerId[ownerId][getRecordKey(record)]`. A deleted record stays as a tombstone.
 */
export function createSyncedSlice({ name, getRecordKey }) {
  const indexRecords = (records) =>
    Object.fromEntries(records.map((record) => [getRecordKey(record), record]));

  const slice = createSlice({
    name,
    initialState: { byOwnerId: {} },
    reducers: {
      /** Each of `edits` holds a record's key fields and the fields to change. */
      editRecords(state, { payload: { ownerId, edits, editedAt } }) {
        const records = ensureOwnerRecords(state, ownerId);
        for (const edit of edits) {
          const key = getRecordKey(edit);
          records[key] = applyEdit(records[key], edit, editedAt);
        }
      },

      /** `serverRecords` is the full set with which the server answered `sentRecords`. */
      mergeServerRecords(state, { payload: { ownerId, sentRecords, serverRecords } }) {
        const localByKey = state.byOwnerId[ownerId] ?? NO_RECORDS;
        const sentByKey = indexRecords(sentRecords);
        const serverByKey = indexRecords(serverRecords);
        for (const key of Object.keys({ ...localByKey, ...serverByKey })) {
          const record = resolveRecord({
            localRecord: localByKey[key],
            sentRecord: sentByKey[key],
            serverRecord: serverByKey[key],
          });
          // An equal copy would re-render every screen that reads the slice.
          if (!shallowEqual(record, localByKey[key])) {
            ensureOwnerRecords(state, ownerId)[key] = record;
          }
        }
      },
    },
    extraReducers: (builder) => {
      builder.addCase(adoptGuestData, moveGuestRecords);
      builder.addCase(adjustClock, correctEditTimes);
      builder.addCase(clearOwnerData, (state, { payload: ownerId }) => {
        delete state.byOwnerId[ownerId];
      });
    },
  });

  return { ...slice, ...createRecordSelectors(name) };
}
