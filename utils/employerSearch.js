import { normalizeBoothCode } from './boothCodes';
import { splitSearchTerms } from './textSearch';

// Results are ordered by rank. Within a rank they keep the order of the directory.
const RANKS = { nameStart: 0, name: 1, booth: 2, keywords: 3, description: 4 };
const NO_MATCH = Infinity;

const COMPOUND_SEPARATOR_PATTERN = /[-–—/,;(]/;

/** Returns the normalized words of `text`. "e-commerce" gives "ecommerce", "e" and "commerce". */
function splitWords(text) {
  const compoundParts = text
    .split(/\s+/)
    .filter((word) => COMPOUND_SEPARATOR_PATTERN.test(word))
    .flatMap((word) => word.split(COMPOUND_SEPARATOR_PATTERN));
  return splitSearchTerms(`${text} ${compoundParts.join(' ')}`);
}

/** A space precedes each word, so `includes(' art')` finds "artist" and not "startup". */
function buildWordText(text) {
  return ` ${splitWords(text).join(' ')}`;
}

function buildEntry(employer) {
  const { name, boothCode, industries, majors, jobTitles, description } = employer;
  const nameWords = splitSearchTerms(name);
  return {
    employer,
    name: nameWords.join(' '),
    unspacedName: nameWords.join(''),
    boothCodes: splitWords(boothCode).map(normalizeBoothCode),
    keywords: buildWordText([boothCode, ...industries, ...majors, ...jobTitles].join(' ')),
    description: buildWordText(description),
  };
}

function parseQuery(searchText) {
  const words = splitSearchTerms(searchText);
  return {
    unspacedText: words.join(''),
    terms: words.map((word) => ({
      word,
      wordPrefix: ` ${word}`,
      boothCode: normalizeBoothCode(word),
    })),
  };
}

function rankTerm(entry, term) {
  if (entry.name.includes(term.word)) return RANKS.name;
  if (entry.boothCodes.includes(term.boothCode)) return RANKS.booth;
  if (entry.keywords.includes(term.wordPrefix)) return RANKS.keywords;
  return entry.description.includes(term.wordPrefix) ? RANKS.description : NO_MATCH;
}

/** Every term must match, and the weakest match ranks the entry. */
function rankEntry(entry, query) {
  if (entry.unspacedName.startsWith(query.unspacedText)) return RANKS.nameStart;
  let rank = RANKS.name;
  for (const term of query.terms) {
    rank = Math.max(rank, rankTerm(entry, term));
    if (rank === NO_MATCH) break;
  }
  return rank;
}

/**
 * Returns a search index that normalizes each of `employers` once. It starts empty, so creating it
 * costs nothing: `indexBatch` fills it in steps, and a search indexes whatever remains.
 */
export function createSearchIndex(employers) {
  const entries = [];

  /** Indexes up to `batchSize` further employers. Returns whether the index is complete. */
  function indexBatch(batchSize) {
    for (const employer of employers.slice(entries.length, entries.length + batchSize)) {
      entries.push(buildEntry(employer));
    }
    return entries.length === employers.length;
  }

  function searchEmployers(searchText) {
    const query = parseQuery(searchText);
    if (query.terms.length === 0) return employers;

    indexBatch(Infinity);
    const matchesByRank = Object.values(RANKS).map(() => []);
    for (const entry of entries) {
      const rank = rankEntry(entry, query);
      if (rank !== NO_MATCH) matchesByRank[rank].push(entry.employer);
    }
    return matchesByRank.flat();
  }

  return { indexBatch, searchEmployers };
}
