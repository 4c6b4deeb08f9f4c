import { create as createAxios } from 'axios';
import { replaceUnknownTimezones } from '../../utils/knownTimezones';
import ApiError from './ApiError';

const REQUEST_TIMEOUT_MS = 15_000;
const UPLOAD_TIMEOUT_MS = 5 * 60_000;

/** Returns an axios instance that authenticates each request and rejects with ApiError. */
export function createHttpClient({ apiUrl, httpAdapter, session, serverClock }) {
  const httpClient = createAxios({
    baseURL: apiUrl,
    adapter: httpAdapter,
    timeout: REQUEST_TIMEOUT_MS,
    // Keeps the bearer token from ever being sent to another host.
    allowAbsoluteUrls: false,
  });

  httpClient.interceptors.request.use((config) => {
    config.headers.set(session.getHeaders());
    config.sentAt = Date.now();
    return config;
  });

  httpClient.interceptors.response.use(
    (response) => {
      serverClock.recordDateHeader(response.headers.date, response.config.sentAt);
      replaceUnknownTimezones(response.data);
      return response;
    },
    ({ config, message, response }) => {
      const { code, fields } = response?.data ?? {};
      const error = new ApiError({
        status: response?.status,
        code,
        fields,
        isAborted: config?.signal?.aborted,
        message: response?.data?.message ?? message,
      });
      session.expireIfRejected(error, config?.headers);
      throw error;
    },
  );

  return httpClient;
}

/** Returns the `cursor` parameter of the page after `page`, or undefined after the last one. */
export function getNextCursor(page) {
  return page.next ? new URL(page.next).searchParams.get('cursor') : undefined;
}

export async function fetchAllPages(httpClient, path, params) {
  const results = [];
  let cursor;
  do {
    const { data: page } = await httpClient.get(path, { params: { ...params, cursor } });
    results.push(...page.results);
    cursor = getNextCursor(page);
  } while (cursor);
  return results;
}

/** Sends a file from `files.pickFile` as multipart. `onProgress` receives a fraction of 1. */
export async function uploadFile(
  httpClient,
  { method, url, file, fields = {}, signal, onProgress },
) {
  const formData = new FormData();
  for (const [name, value] of Object.entries(fields)) {
    if (value !== undefined) formData.append(name, String(value));
  }
  formData.append('file', file.formPart);

  const response = await httpClient.request({
    method,
    url,
    signal,
    data: formData,
    timeout: UPLOAD_TIMEOUT_MS,
    onUploadProgress: (event) => onProgress?.(event.progress ?? 0),
  });
  return response.data;
}
