import ApiError from '../services/api/ApiError';

const fileNamesByUri = new Map();

export function saveToDownloads(uri, fileName) {
  Object.assign(document.createElement('a'), { href: uri, download: fileName }).click();
}

export default {
  pickFile(mimeTypes) {
    return new Promise((resolve) => {
      const input = Object.assign(document.createElement('input'), {
        type: 'file',
        accept: mimeTypes.join(','),
      });
      input.addEventListener('cancel', () => resolve(null));
      input.addEventListener('change', () => {
        const [file] = input.files;
        resolve({ name: file.name, size: file.size, formPart: file });
      });
      input.click();
    });
  },

  async downloadFile({ url, headers, fileName, signal }) {
    const response = await fetch(url, { headers, signal }).catch(({ message }) => {
      throw new ApiError({ message });
    });
    if (!response.ok) throw new ApiError({ status: response.status, message: response.statusText });

    const uri = URL.createObjectURL(await response.blob());
    fileNamesByUri.set(uri, fileName);
    return uri;
  },

  shareFile: async (uri) => saveToDownloads(uri, fileNamesByUri.get(uri)),

  deleteCachedFiles() {
    for (const uri of fileNamesByUri.keys()) URL.revokeObjectURL(uri);
    fileNamesByUri.clear();
  },
};
