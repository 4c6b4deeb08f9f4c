import { MEBIBYTE } from '../constants/limits';
import i18n from '../localization/i18n';

/** Joins the non-empty `details` with middle dots. */
export function joinDetails(details) {
  return details.filter(Boolean).join(' · ');
}

export function formatBooth(boothCode) {
  return boothCode ? i18n.t('booth', { boothCode }) : i18n.t('noBooth');
}

export function formatFileSize(byteCount) {
  if (byteCount < MEBIBYTE) {
    return i18n.t('fileSize.kilobytes', { size: Math.ceil(byteCount / 1024) });
  }
  return i18n.t('fileSize.megabytes', { size: Number((byteCount / MEBIBYTE).toFixed(1)) });
}

/** Returns the first letter or digit of the first two words that have one. */
export function getInitials(name) {
  const initials = name.split(/\s+/).flatMap((word) => word.match(/[\p{L}\p{N}]/u) ?? []);
  return initials.slice(0, 2).join('').toUpperCase();
}

const NAME_TONES = ['brand', 'success', 'warning', 'error', 'info'];

/** Returns a theme tone that is the same for `name` on every screen. */
export function getNameTone(name) {
  const checksum = [...name].reduce((sum, character) => sum + character.codePointAt(0), 0);
  return NAME_TONES[checksum % NAME_TONES.length];
}

export function countWords(text) {
  return text.split(/\s+/).filter((word) => /[\p{L}\p{N}]/u.test(word)).length;
}
