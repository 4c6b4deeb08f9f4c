/** @import { Resume, ResumeAccessSummary } from './schema' */

import { uploadFile } from './httpClient';

/** @returns {Promise<Resume>} */
export function uploadResume(httpClient, { file, signal, onProgress }) {
  // React Native percent-encodes the name of a file part, so the name is sent as a field too.
  const fields = { fileName: file.name };
  return uploadFile(httpClient, {
    method: 'post',
    url: '/me/resume',
    file,
    fields,
    signal,
    onProgress,
  });
}

export async function deleteResume(httpClient) {
  await httpClient.delete('/me/resume');
}

/** @returns {Promise<ResumeAccessSummary>} */
export async function fetchResumeAccess(httpClient) {
  const response = await httpClient.get('/me/resume/access');
  return response.data;
}
