/** @import { TipArticle } from './schema' */

/** @returns {Promise<TipArticle[]>} */
export async function fetchTips(httpClient) {
  const response = await httpClient.get('/tips');
  return response.data;
}
