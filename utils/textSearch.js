// Letters that Unicode normalization does not decompose into a base letter and an accent.
const LETTER_REPLACEMENTS = {
  ø: 'o',
  æ: 'ae',
  œ: 'oe',
  ß: 'ss',
  đ: 'd',
  ð: 'd',
  ł: 'l',
  þ: 'th',
  ı: 'i',
};
const REPLACED_LETTER_PATTERN = new RegExp(`[${Object.keys(LETTER_REPLACEMENTS).join('')}]`, 'g');

/** Removes case, accents and punctuation: "L'Oréal" becomes "loreal". */
function normalizeText(text) {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(REPLACED_LETTER_PATTERN, (letter) => LETTER_REPLACEMENTS[letter])
    .replace(/[^\p{L}\p{N}\s]/gu, '');
}

export function splitSearchTerms(searchText) {
  return normalizeText(searchText).split(/\s+/).filter(Boolean);
}

/** Returns the items for which `getText(item)` contains every term of `searchText`. */
export function filterByText(items, searchText, getText) {
  const terms = splitSearchTerms(searchText);
  if (terms.length === 0) return items;
  return items.filter((item) => {
    const text = normalizeText(getText(item));
    return terms.every((term) => text.includes(term));
  });
}
