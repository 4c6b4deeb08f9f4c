import { estimateReadingMinutes, parseArticleBody } from '../../utils/tipArticles';

it.each([
  ['Plain words.', 'paragraph', 'Plain words.'],
  ['## Find the level', 'heading', 'Find the level'],
  ['- A pen', 'bullet', 'A pen'],
  ['> Hi, I’m Sam.', 'example', 'Hi, I’m Sam.'],
  ['-5 degrees - and > 10 cm of snow', 'paragraph', '-5 degrees - and > 10 cm of snow'],
])('parses "%s" as a block of type %s', (body, type, text) => {
  expect(parseArticleBody(body)).toEqual([{ type, text }]);
});

it.each(['One\n\nTwo', '\nOne\r\n \r\n\r\nTwo\n', '- One\n- Two'])(
  'splits %j into two blocks',
  (body) => {
    expect(parseArticleBody(body).map(({ text }) => text)).toEqual(['One', 'Two']);
  },
);

it.each([
  [1, 1],
  [200, 1],
  [201, 2],
])('estimates %i words at %i min', (wordCount, expectedMinutes) => {
  expect(estimateReadingMinutes('- word '.repeat(wordCount))).toBe(expectedMinutes);
});
