import useApiMutation from './useApiMutation';
import useServices from './useServices';

/**
 * Returns a mutation that downloads `{ path, fileName, mimeType }` and opens the share sheet.
 * `options` are those of `useApiMutation`.
 */
export default function useFileShare(options) {
  const { files, session } = useServices();

  return useApiMutation(async (httpClient, { path, fileName, mimeType }) => {
    const url = httpClient.getUri({ url: path });
    const headers = session.getHeaders();
    try {
      await files.shareFile(await files.downloadFile({ url, headers, fileName }), mimeType);
    } catch (error) {
      session.expireIfRejected(error, headers);
      throw error;
    }
  }, options);
}
