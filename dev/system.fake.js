import { saveToDownloads } from './files.fake';

export default {
  openWebsite: async (url) => window.open(url, '_blank', 'noopener'),
  openSettings: async () => window.alert('A phone opens its Settings app here.'),
  focusScreenReader: (element) => element.focus(),
  shareText: async (text) => saveToDownloads(URL.createObjectURL(new Blob([text])), 'shared.txt'),
};
