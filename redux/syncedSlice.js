import { createSelector, createSlice } from '@reduxjs/toolkit';
import { clearOwnerData } from './actions';
import { selectOwnerId } from './slices/account';

const NO_RECORDS = {};

/**
 * Creates the slice of a record type that is saved locally first and synced by last write.
 * State is `byOwnerId[ownerId][getRecordKey(record)]`. A deleted record stays as a tombstone.
 */
export function createSyncedSlice({ name, getRecordKey }) {
  const slice = createSlice({
    name,
    initialState: { byOwnerId: {} },
    reducers: {
      /** Each of `edits` holds a record's key fields and the fields to change. */
      editRecords(state, { payload: { ownerId, edits, editedAt } }) {
        state.byOwnerId[ownerId] ??= {};
        const records = state.byOwnerId[ownerId];
        for (const edit of edits) {
          const key = getRecordKey(edit);
          // An edit must be later than the version that it replaces, whatever the clock says.
          const earliestTime = records[key] ? Date.parse(records[key].updatedAt) + 1 : 0;
          const updatedAt = new Date(Math.max(editedAt, earliestTime)).toISOString();
          records[key] = { ...records[key], ...edit, updatedAt, isSynced: false };
        }
      },
    },
    extraReducers: (builder) => {
      builder.addCase(clearOwnerData, (state, { payload: ownerId }) => {
        delete state.byOwnerId[ownerId];
      });
    },
  });

  const selectRecordsByKey = (state) => state[name].byOwnerId[selectOwnerId(state)] ?? NO_RECORDS;
  const selectLiveRecords = createSelector([selectRecordsByKey], (recordsByKey) =>
    Object.values(recordsByKey).filter((record) => !record.deleted),
  );
  const selectFairRecords = createSelector(
    [selectLiveRecords, (state, fairId) => fairId],
    (records, fairId) => records.filter((record) => record.fairId === fairId),
  );

  return { ...slice, selectRecordsByKey, selectLiveRecords, selectFairRecords };
}
