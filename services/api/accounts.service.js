/** @import { School, Session, User } from './schema' */

/** @returns {Promise<School[]>} */
export async function fetchSchools(httpClient) {
  const response = await httpClient.get('/schools');
  return response.data;
}

/** @returns {Promise<Session>} */
export async function signUp(httpClient, registration) {
  const response = await httpClient.post('/auth/signup', registration);
  return response.data;
}

/** @returns {Promise<Session>} */
export async function signIn(httpClient, { email, password }) {
  const response = await httpClient.post('/auth/signin', { email, password });
  return response.data;
}

/** Ends the token in `headers`, which the session may have discarded by the time this is sent. */
export async function revokeToken(httpClient, { headers }) {
  await httpClient.post('/auth/signout', undefined, { headers });
}

export async function requestPasswordReset(httpClient, { email }) {
  await httpClient.post('/auth/password-reset', { email });
}

export async function confirmPasswordReset(httpClient, { email, code, password }) {
  await httpClient.post('/auth/password-reset/confirm', { email, code, password });
}

/** @returns {Promise<User>} */
export async function fetchUser(httpClient, { signal }) {
  const response = await httpClient.get('/me', { signal });
  return response.data;
}

/** @returns {Promise<User>} */
export async function updateProfile(httpClient, changes) {
  const response = await httpClient.patch('/me', changes);
  return response.data;
}

export async function deleteAccount(httpClient) {
  await httpClient.delete('/me');
}
