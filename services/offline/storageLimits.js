import { MEBIBYTE } from '../../constants/limits';

// Android's AsyncStorage accepts a value over 2 MiB but cannot read it back.
export const MAX_VALUE_BYTES = 1.9 * MEBIBYTE;

// It holds 6 MiB in all. What the queries leave is reserved for notes and favorites.
export const MAX_TOTAL_QUERY_BYTES = 4 * MEBIBYTE;

export function countBytes(text) {
  return new TextEncoder().encode(text).length;
}
