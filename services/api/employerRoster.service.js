/** @import { DirectoryEntry, Employer, ImportReport } from './schema' */

import { uploadFile } from './httpClient';

export const IMPORT_TEMPLATE_PATH = '/employers/import-template.csv';

/** @returns {Promise<Employer[]>} Every employer that the counselor's school has ever listed. */
export async function fetchSchoolEmployers(httpClient) {
  const response = await httpClient.get('/employers');
  return response.data;
}

/** @returns {Promise<DirectoryEntry>} The changed entry or, without `employerId`, a new one. */
export async function saveEmployer(httpClient, { fairId, employerId, ...fields }) {
  const response = await (employerId
    ? httpClient.patch(`/fairs/${fairId}/employers/${employerId}`, fields)
    : httpClient.post(`/fairs/${fairId}/employers`, fields));
  return response.data;
}

/** Lists existing employers at the fair. It is safe to repeat after a partial failure. */
export async function reuseEmployers(httpClient, { fairId, employerIds }) {
  for (const employerId of employerIds) {
    try {
      await httpClient.post(`/fairs/${fairId}/employers`, { employerId });
    } catch (error) {
      if (error.code !== 'employer_already_listed') throw error;
    }
  }
}

export async function withdrawEmployer(httpClient, { fairId, employerId }) {
  await httpClient.delete(`/fairs/${fairId}/employers/${employerId}`);
}

/** @returns {Promise<Employer>} */
export function uploadLogo(httpClient, { employerId, file }) {
  return uploadFile(httpClient, { method: 'put', url: `/employers/${employerId}/logo`, file });
}

/** @returns {Promise<ImportReport>} */
export function importEmployers(httpClient, { fairId, file, columnMapping, ...options }) {
  return uploadFile(httpClient, {
    method: 'post',
    url: `/fairs/${fairId}/employers/import`,
    file,
    fields: { ...options, columnMapping: JSON.stringify(columnMapping) },
  });
}
