import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import ApiError from '../api/ApiError';

const DOWNLOAD_DIRECTORY_NAME = 'downloads';
// expo-document-picker copies each picked file into this cache directory.
const PICKER_DIRECTORY_NAME = 'DocumentPicker';
// Both file systems allow 255 bytes in a name, and a character takes up to four.
const MAX_FILE_NAME_LENGTH = 63;

/** Returns one visible path segment that keeps the extension, by which other apps open the file. */
function sanitizeFileName(fileName) {
  const safeName = fileName.replace(/^\.|[^\p{L}\p{M}\p{N} ._()-]/gu, '_');
  const [, stem, extension = ''] = /^(.*?)(\.\w{1,5})?$/.exec(safeName);
  return [...stem].slice(0, MAX_FILE_NAME_LENGTH - extension.length).join('') + extension;
}

export default {
  /** Resolves to `{ name, size, formPart }`, or to null when the user cancels. */
  async pickFile(mimeTypes) {
    const { assets } = await getDocumentAsync({ type: mimeTypes, copyToCacheDirectory: true });
    if (!assets) return null;

    const [{ uri, name, mimeType }] = assets;
    return {
      name,
      // Some Android document providers report no size, so the size is read from the copy.
      size: new File(uri).size,
      formPart: { uri, name, type: mimeType ?? 'application/octet-stream' },
    };
  },

  /** Downloads `url` into the cache and resolves to the file's URI. Rejects with ApiError. */
  async downloadFile({ url, headers, fileName, signal }) {
    const directory = new Directory(Paths.cache, DOWNLOAD_DIRECTORY_NAME);
    directory.create({ idempotent: true });
    const destination = new File(directory, sanitizeFileName(fileName));
    try {
      const file = await File.downloadFileAsync(url, destination, {
        headers,
        signal,
        idempotent: true,
      });
      return file.uri;
    } catch ({ message }) {
      // The native error carries the HTTP status only in its message.
      const statusMatch = /status:? (\d{3})/.exec(message);
      throw new ApiError({ message, status: statusMatch ? Number(statusMatch[1]) : undefined });
    }
  },

  shareFile: (uri, mimeType) => shareAsync(uri, { mimeType }),

  /** Deletes every downloaded and picked file, since they include résumés. */
  deleteCachedFiles() {
    for (const directoryName of [DOWNLOAD_DIRECTORY_NAME, PICKER_DIRECTORY_NAME]) {
      const directory = new Directory(Paths.cache, directoryName);
      if (directory.exists) directory.delete();
    }
  },
};
