import { createSyncedSlice } from '../syncedSlice';

function getFavoriteKey({ fairId, employerId }) {
  return `${fairId}/${employerId}`;
}

/** A favorite is `{ fairId, employerId, employerName, visitOrder, deleted, updatedAt }`. */
const favoritesSlice = createSyncedSlice({ name: 'favorites', getRecordKey: getFavoriteKey });

export function selectIsFavorite(state, fairId, employerId) {
  const favorite = favoritesSlice.selectRecordsByKey(state)[getFavoriteKey({ fairId, employerId })];
  return favorite !== undefined && !favorite.deleted;
}

export default favoritesSlice;
