/** @import { InviteCode } from './schema' */

// With `employerId` a code admits a recruiter of that employer, and without it a counselor.

/** @returns {Promise<InviteCode[]>} The codes that are neither used nor expired, newest first. */
export async function fetchInviteCodes(httpClient, { employerId }) {
  const response = await httpClient.get('/invite-codes', { params: { employerId } });
  return employerId ? response.data : response.data.filter(({ role }) => role === 'counselor');
}

export async function createInviteCodes(httpClient, { employerId, codeCount }) {
  const invitation = employerId ? { employerId } : { role: 'counselor' };
  for (let index = 0; index < codeCount; index += 1) {
    await httpClient.post('/invite-codes', invitation);
  }
}

export async function revokeInviteCode(httpClient, { code }) {
  await httpClient.delete(`/invite-codes/${code}`);
}
