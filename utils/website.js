/** Any other scheme could place a call or open another app. */
export function isWebUrl(url) {
  return /^https?:\/\/\S+$/i.test(url);
}

/** Returns "example.com" for "https://www.example.com/". */
export function formatWebsite(url) {
  return url.replace(/^https?:\/\/(www\.)?/i, '').replace(/\/?([?#].*)?$/, '');
}
