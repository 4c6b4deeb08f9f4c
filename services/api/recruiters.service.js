/** @import { RecruiterAccount } from './schema' */

/** @returns {Promise<RecruiterAccount[]>} The employer's recruiters, by name. */
export async function fetchRecruiters(httpClient, { employerId }) {
  const response = await httpClient.get('/recruiters', { params: { employerId } });
  return response.data;
}

export async function removeRecruiter(httpClient, { recruiterId }) {
  await httpClient.delete(`/recruiters/${recruiterId}`);
}

export async function savePresence(httpClient, { fairId, isPresent }) {
  const method = isPresent ? 'put' : 'delete';
  await httpClient.request({ method, url: `/fairs/${fairId}/presence` });
}
