/** @import { FavoriteSyncResult, NoteSyncResult } from './schema' */

function getCommonFields({ fairId, employerId, deleted, updatedAt }) {
  return { fairId, employerId, deleted, updatedAt };
}

/** @returns {Promise<FavoriteSyncResult>} */
export async function syncFavorites(httpClient, favorites) {
  const body = favorites.map((favorite) => ({
    ...getCommonFields(favorite),
    visitOrder: favorite.visitOrder,
  }));
  const response = await httpClient.put('/favorites', body);
  return response.data;
}

/** @returns {Promise<NoteSyncResult>} */
export async function syncNotes(httpClient, notes) {
  const body = notes.map((note) => ({
    ...getCommonFields(note),
    id: note.id,
    text: note.text,
    followUpDone: note.followUpDone,
  }));
  const response = await httpClient.put('/notes', body);
  return response.data;
}
