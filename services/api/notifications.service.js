/** @import { PaginatedNotificationList } from './schema' */

/** @returns {Promise<PaginatedNotificationList>} The newest first. */
export async function fetchNotificationPage(httpClient, { cursor }) {
  const response = await httpClient.get('/me/notifications', { params: { cursor } });
  return response.data;
}

export async function markNotificationsRead(httpClient, { ids }) {
  await httpClient.post('/me/notifications/read', { ids });
}

/** A `pushToken` of null stops the pushes to this device. */
export async function savePushToken(httpClient, { pushToken }) {
  await httpClient.put('/me/push-token', { pushToken });
}
