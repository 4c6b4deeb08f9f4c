// Selectors over favorites and notes together.

import { createSelector } from '@reduxjs/toolkit';
import { GUEST_OWNER_ID } from './slices/account';
import favoritesSlice from './slices/favorites';
import notesSlice from './slices/notes';

const SYNCED_SLICES = [favoritesSlice, notesSlice];

function getLiveRecords(recordsByKey = {}) {
  return Object.values(recordsByKey).filter((record) => !record.deleted);
}

function isUnsyncedChange(record) {
  const wasDeletedBeforeFirstSync = record.deleted && !record.baseUpdatedAt;
  return !record.isSynced && !wasDeletedBeforeFirstSync;
}

/** Returns how many of the current owner's changes exist only on this phone. */
export function selectUnsyncedCount(state) {
  const records = SYNCED_SLICES.flatMap((slice) => Object.values(slice.selectRecordsByKey(state)));
  return records.filter(isUnsyncedChange).length;
}

export const selectGuestDataCounts = createSelector(
  [
    (state) => state.favorites.byOwnerId[GUEST_OWNER_ID],
    (state) => state.notes.byOwnerId[GUEST_OWNER_ID],
  ],
  (favoritesByKey, notesByKey) => ({
    favoriteCount: getLiveRecords(favoritesByKey).length,
    noteCount: getLiveRecords(notesByKey).length,
  }),
);

/** Returns the Set of fairs at which any owner on this phone has a favorite or a note. */
export function selectPlannedFairIds(state) {
  const recordMaps = SYNCED_SLICES.flatMap(({ name }) => Object.values(state[name].byOwnerId));
  return new Set(recordMaps.flatMap(getLiveRecords).map((record) => record.fairId));
}
