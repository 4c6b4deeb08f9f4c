/** @returns {Promise<string[]>} The ids of the employers whose waitlist the student is on. */
export async function fetchWaitlistedEmployerIds(httpClient, fairId) {
  const response = await httpClient.get(`/fairs/${fairId}/waitlist`);
  return response.data.map(({ employerId }) => employerId);
}

export async function setWaitlisted(httpClient, { fairId, employerId, isWaitlisted }) {
  await httpClient.request({
    method: isWaitlisted ? 'put' : 'delete',
    url: `/fairs/${fairId}/employers/${employerId}/waitlist`,
  });
}
