/** @import { FairReport } from './schema' */

/** @returns {Promise<FairReport>} */
export async function fetchReport(httpClient, fairId) {
  const response = await httpClient.get(`/fairs/${fairId}/report`);
  return response.data;
}
