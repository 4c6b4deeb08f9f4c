import { secondsInMinute } from 'date-fns/constants';

export const PITCH_SECONDS = 30;
export const MAX_PITCH_LENGTH = 2000;

const SPOKEN_WORDS_PER_SECOND = 150 / secondsInMinute;

export const TARGET_WORD_COUNT = PITCH_SECONDS * SPOKEN_WORDS_PER_SECOND;

export function estimateSpeakingSeconds(wordCount) {
  return Math.ceil(wordCount / SPOKEN_WORDS_PER_SECOND);
}
