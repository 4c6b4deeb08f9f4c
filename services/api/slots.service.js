/** @import { Slot } from './schema' */

/** @returns {Promise<Slot[]>} The employer's slots by start time, full and closed ones included. */
export async function fetchSlots(httpClient, { fairId, employerId }) {
  const response = await httpClient.get(`/fairs/${fairId}/slots`, { params: { employerId } });
  return response.data;
}

/** @returns {Promise<Slot[]>} */
export async function createSlots(httpClient, { fairId, ...slotSeries }) {
  const response = await httpClient.post(`/fairs/${fairId}/slots`, slotSeries);
  return response.data;
}

export async function deleteSlot(httpClient, { slotId }) {
  await httpClient.delete(`/slots/${slotId}`);
}
