const KEY_PREFIX = 'planImage:';

function getStorageKey(url) {
  return `${KEY_PREFIX}${url.split('/').pop()}`;
}

function readDataUrl(blob) {
  return new Promise((resolve) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result);
    reader.readAsDataURL(blob);
  });
}

export default {
  async storeImage(url) {
    const key = getStorageKey(url);
    if (localStorage.getItem(key) === null) {
      const response = await fetch(url);
      if (!response.ok) throw new Error(`GET ${url} answered ${response.status}`);
      localStorage.setItem(key, await readDataUrl(await response.blob()));
    }
    return localStorage.getItem(key);
  },

  deleteImagesExcept(urls) {
    const retainedKeys = new Set(urls.map(getStorageKey));
    for (const key of Object.keys(localStorage)) {
      if (key.startsWith(KEY_PREFIX) && !retainedKeys.has(key)) localStorage.removeItem(key);
    }
  },
};
