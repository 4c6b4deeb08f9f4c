import { Directory, File, Paths } from 'expo-file-system';

// The system may purge the cache directory at any time, so plans live in the document directory.
function openPlanDirectory() {
  const directory = new Directory(Paths.document, 'floor-plans');
  directory.create({ idempotent: true });
  return directory;
}

/** The server never reuses an image's file name, so the name identifies its content. */
function getFileName(url) {
  return url.split('/').pop();
}

export default {
  /** Resolves to the URI of the stored copy of `url`, downloading it first if there is none. */
  async storeImage(url) {
    const storedFile = new File(openPlanDirectory(), getFileName(url));
    if (!storedFile.exists) {
      // An interrupted download leaves a partial file on Android, so only a whole one is moved in.
      const temporaryFile = new File(Paths.cache, getFileName(url));
      await File.downloadFileAsync(url, temporaryFile, { idempotent: true });
      await temporaryFile.move(storedFile);
    }
    return storedFile.uri;
  },

  deleteImagesExcept(urls) {
    const retainedNames = new Set(urls.map(getFileName));
    for (const file of openPlanDirectory().list()) {
      if (!retainedNames.has(file.name)) file.delete();
    }
  },
};
