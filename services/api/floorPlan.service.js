/** @import { Booth, BoothInputRequest, Fair } from './schema' */

import { uploadFile } from './httpClient';

/** @returns {Promise<Fair>} */
export function uploadFloorPlan(httpClient, { fairId, file, signal, onProgress }) {
  const url = `/fairs/${fairId}/floor-plan`;
  return uploadFile(httpClient, { method: 'put', url, file, signal, onProgress });
}

/**
 * @param {{ fairId: string, booths: BoothInputRequest[] }} variables
 * @returns {Promise<Booth[]>}
 */
export async function updateBooths(httpClient, { fairId, booths }) {
  const response = await httpClient.put(`/fairs/${fairId}/booths`, booths);
  return response.data;
}
