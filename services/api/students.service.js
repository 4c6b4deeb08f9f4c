/** @import { PaginatedStudentList } from './schema' */

/** @returns {Promise<PaginatedStudentList>} The counselor's linked students, by name. */
export async function fetchStudentPage(httpClient, { search, cursor }) {
  const response = await httpClient.get('/students', { params: { search, cursor } });
  return response.data;
}
