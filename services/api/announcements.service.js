/** @import { Announcement } from './schema' */

/** @returns {Promise<Announcement[]>} The newest first. */
export async function fetchAnnouncements(httpClient, fairId) {
  const response = await httpClient.get(`/fairs/${fairId}/announcements`);
  return response.data;
}

/** @returns {Promise<Announcement>} */
export async function createAnnouncement(httpClient, { fairId, id, title, body }) {
  const response = await httpClient.post(`/fairs/${fairId}/announcements`, { id, title, body });
  return response.data;
}
