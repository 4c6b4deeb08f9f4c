/** @import { Fair } from './schema' */

/** @returns {Promise<Fair>} The fair `fairId` with `fields` changed or, without it, a new fair. */
export async function saveFair(httpClient, { fairId, ...fields }) {
  const response = await (fairId
    ? httpClient.patch(`/fairs/${fairId}`, fields)
    : httpClient.post('/fairs', fields));
  return response.data;
}

export async function deleteFair(httpClient, { fairId }) {
  await httpClient.delete(`/fairs/${fairId}`);
}
