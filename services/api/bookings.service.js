/** @import { Booking } from './schema' */

import { fetchAllPages } from './httpClient';

/** @returns {Promise<Booking[]>} Every booking that the caller may see and `filters` match. */
export function fetchAllBookings(httpClient, filters) {
  return fetchAllPages(httpClient, '/bookings', filters);
}

/** @returns {Promise<{ results: Booking[], next: string | null }>} */
export async function fetchBookingPage(httpClient, params) {
  const response = await httpClient.get('/bookings', { params });
  return response.data;
}

/** @returns {Promise<Booking>} */
export async function createBooking(httpClient, { slotId }) {
  const response = await httpClient.post('/bookings', { slotId });
  return response.data;
}

/** @returns {Promise<Booking>} The booking that replaces `bookingId`. */
export async function rescheduleBooking(httpClient, { bookingId, slotId }) {
  const response = await httpClient.post(`/bookings/${bookingId}/reschedule`, { slotId });
  return response.data;
}

/** @returns {Promise<Booking>} */
export async function cancelBooking(httpClient, { bookingId }) {
  const response = await httpClient.post(`/bookings/${bookingId}/cancel`);
  return response.data;
}

/** @returns {Promise<Booking>} */
export async function markAttendance(httpClient, { bookingId, state }) {
  const response = await httpClient.post(`/bookings/${bookingId}/attendance`, { state });
  return response.data;
}

/** @returns {Promise<Booking>} Rejects if another version than `expectedEvaluation` is stored. */
export async function saveEvaluation(httpClient, { bookingId, ...fields }) {
  const response = await httpClient.put(`/bookings/${bookingId}/evaluation`, fields);
  return response.data;
}
