import { formatWebsite, isWebUrl } from '../../utils/website';

it.each(['https://example.com', 'http://example.com/jobs?id=1', 'HTTPS://EXAMPLE.COM'])(
  'accepts %s as a web URL',
  (url) => {
    expect(isWebUrl(url)).toBe(true);
  },
);

it.each([
  '',
  'https://',
  'tel:5550100',
  'fairday://profile',
  'mailto:a@example.com?body=https://a',
])('rejects "%s" as a web URL', (url) => {
  expect(isWebUrl(url)).toBe(false);
});

it.each([
  ['https://www.example.com/', 'example.com'],
  ['http://example.com/careers/?source=fair#top', 'example.com/careers'],
])('formats %s as %s', (url, expectedText) => {
  expect(formatWebsite(url)).toBe(expectedText);
});
