import { countWords } from './text';

export const TIP_SECTIONS = ['appearance', 'speech', 'approach'];

const READ_WORDS_PER_MINUTE = 200;
const BLOCK_TYPES_BY_MARKER = { '## ': 'heading', '- ': 'bullet', '> ': 'example' };

// A block ends at a blank line, or before a line that starts with a marker.
const BLOCK_BOUNDARY_PATTERN = /\n\s*\n|\n(?=## |- |> )/;

function parseBlock(source) {
  const marker = Object.keys(BLOCK_TYPES_BY_MARKER).find((prefix) => source.startsWith(prefix));
  if (!marker) return { type: 'paragraph', text: source };
  return { type: BLOCK_TYPES_BY_MARKER[marker], text: source.slice(marker.length) };
}

/** Returns a `{ type, text }` for each paragraph, heading, bullet and example of `body`. */
export function parseArticleBody(body) {
  return body
    .split(BLOCK_BOUNDARY_PATTERN)
    .map((source) => source.trim())
    .filter(Boolean)
    .map(parseBlock);
}

export function estimateReadingMinutes(body) {
  return Math.ceil(countWords(body) / READ_WORDS_PER_MINUTE);
}

/** Returns `articles` in reading order: by section, then by `order`. */
export function sortArticles(articles) {
  const getSectionIndex = (article) => TIP_SECTIONS.indexOf(article.section);
  return [...articles].sort(
    (first, second) =>
      getSectionIndex(first) - getSectionIndex(second) || first.order - second.order,
  );
}
