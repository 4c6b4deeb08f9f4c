import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import useAbortController from './useAbortController';
import useApiMutation from './useApiMutation';
import useServices from './useServices';

/**
 * Returns a mutation that downloads `{ path, fileName, mimeType }` and opens the share sheet.
 * Leaving the screen or starting another download aborts it without an error.
 * `options` are those of `useApiMutation`.
 */
export default function useFileShare(options) {
  const { files, session } = useServices();
  const { createSignal, abortRequest } = useAbortController();

  useFocusEffect(useCallback(() => abortRequest, [abortRequest]));

  return useApiMutation(async (httpClient, { path, fileName, mimeType }) => {
    const url = httpClient.getUri({ url: path });
    const headers = session.getHeaders();
    const signal = createSignal();
    try {
      const uri = await files.downloadFile({ url, headers, fileName, signal });
      if (!signal.aborted) await files.shareFile(uri, mimeType);
    } catch (error) {
      if (signal.aborted) return;
      session.expireIfRejected(error, headers);
      throw error;
    }
  }, options);
}
