const CODE_SEPARATOR = /[,;/&+|]|\sAND\s/;
const CODE_RANGE = /^(\p{L}+)\s*(\d+)\s*[-–]\s*\1\s*(\d+)$/u;
const LAST_NUMBER = /\d+(?=\D*$)/;
const MAX_RANGE_LENGTH = 20;
const SORT_KEY_DIGIT_COUNT = 8;

/** Returns a key that ignores case, punctuation and leading zeros: "c-07" and "C7" are equal. */
export function normalizeBoothCode(code) {
  const parts = code.toUpperCase().match(/\p{L}+|\d+/gu) ?? [];
  return parts.map((part) => part.replace(/^0+(?=\d)/, '')).join(' ');
}

export function hasBoothNumber(code) {
  return LAST_NUMBER.test(code);
}

/** Adds `increment` to the last number of `code` and keeps its leading zeros. */
export function incrementBoothCode(code, increment) {
  return code.replace(LAST_NUMBER, (digits) =>
    String(Number(digits) + increment).padStart(digits.length, '0'),
  );
}

export function generateBoothCodes(firstCode, count) {
  return Array.from({ length: count }, (_, index) => incrementBoothCode(firstCode, index));
}

// A range repeats its letters ("B13-B15"), because "12-13" may be booth 13 of row 12.
function expandRange(code) {
  const [, letters, firstNumber, lastNumber] = CODE_RANGE.exec(code) ?? [];
  const count = Number(lastNumber) - Number(firstNumber) + 1;
  const isRange = count > 1 && count <= MAX_RANGE_LENGTH;
  return isRange ? generateBoothCodes(`${letters}${firstNumber}`, count) : [code];
}

/** Returns the single codes, in upper case, of a `boothCode` such as "B13, B14" or "B13-B15". */
export function splitBoothCodes(boothCode) {
  return boothCode
    .toUpperCase()
    .split(CODE_SEPARATOR)
    .flatMap((code) => expandRange(code.trim()))
    .filter(Boolean);
}

/** Returns a string that sorts "A2" before "A10", and an empty code after every other. */
export function getBoothSortKey(boothCode) {
  const paddedCode = normalizeBoothCode(boothCode).replace(/\d+/g, (digits) =>
    digits.padStart(SORT_KEY_DIGIT_COUNT, '0'),
  );
  return paddedCode || '\uffff';
}

export function compareSortKeys(firstKey, secondKey) {
  if (firstKey === secondKey) return 0;
  return firstKey < secondKey ? -1 : 1;
}

export function compareBoothCodes(firstCode, secondCode) {
  return compareSortKeys(getBoothSortKey(firstCode), getBoothSortKey(secondCode));
}
