export const EMPTY_EVALUATION = { rating: null, text: '' };

/** The server trims the text, so surrounding whitespace is no difference. */
export function isSameEvaluation(first, second) {
  return first.rating === second.rating && first.text.trim() === second.text.trim();
}
