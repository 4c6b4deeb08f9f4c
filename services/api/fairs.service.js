/** @import { DirectoryEntry, Fair } from './schema' */

// On Android the timeout covers the whole body, and a directory is large for a slow link.
const DIRECTORY_TIMEOUT_MS = 90_000;

/** @returns {Promise<Fair[]>} The current and upcoming fairs of every school. */
export async function fetchFairs(httpClient) {
  const response = await httpClient.get('/fairs');
  return response.data;
}

/** @returns {Promise<Fair[]>} The signed-in user's fairs, past ones included. */
export async function fetchOwnFairs(httpClient) {
  const response = await httpClient.get('/fairs', { params: { scope: 'mine' } });
  return response.data;
}

/** @returns {Promise<Fair>} */
export async function fetchFair(httpClient, fairId) {
  const response = await httpClient.get(`/fairs/${fairId}`);
  return response.data;
}

/** @returns {Promise<DirectoryEntry[]>} */
export async function fetchDirectory(httpClient, fairId) {
  const response = await httpClient.get(`/fairs/${fairId}/employers`, {
    timeout: DIRECTORY_TIMEOUT_MS,
  });
  return response.data;
}
