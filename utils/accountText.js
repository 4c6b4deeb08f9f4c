import i18n from '../localization/i18n';
import { formatShortDate, formatTime, isSameLocalDay } from './fairTime';
import { joinDetails } from './text';

/** Returns "2 favorites and 1 note", or an empty string when the guest saved nothing. */
export function formatGuestData({ favoriteCount, noteCount, pitch }) {
  const parts = [
    favoriteCount && i18n.t('account:guestData.favorites', { count: favoriteCount }),
    noteCount && i18n.t('account:guestData.notes', { count: noteCount }),
    pitch.trim() && i18n.t('account:guestData.pitch'),
  ].filter(Boolean);
  if (parts.length < 2) return parts.join('');
  return i18n.t('account:guestData.list', {
    first: parts.slice(0, -1).join(', '),
    last: parts.at(-1),
  });
}

/** Returns what signing out would delete for good, or an empty string when nothing. */
export function formatSignOutLoss({ unsyncedCount, evaluationCount, pitch }) {
  const sentences = [
    unsyncedCount && i18n.t('profile:signOut.unsyncedChanges', { count: unsyncedCount }),
    evaluationCount && i18n.t('profile:signOut.unsavedEvaluations', { count: evaluationCount }),
    pitch.trim() && i18n.t('profile:signOut.pitch'),
  ];
  return sentences.filter(Boolean).join(' ');
}

/** Returns "Student · Alder State University". A recruiter's `title` replaces the role. */
export function formatAffiliation({ role, title }, organizationName) {
  return joinDetails([title || i18n.t(`account:roles.${role}`), organizationName]);
}

/** Returns "2 employers you booked" for the `readers` of a résumé. */
export function formatEmployerAccess(readers) {
  const recruiters = readers.filter(({ role }) => role === 'recruiter');
  const count = new Set(recruiters.map(({ organizationName }) => organizationName)).size;
  return i18n.t('profile:sharing.employers', { count });
}

/** Returns "Halcyon Robotics opened it at 9:12 AM". `history` is sorted latest first. */
export function formatLatestAccess(history, now) {
  if (history.length === 0) return i18n.t('profile:sharing.neverOpened');

  const [{ organizationName, openedAt }] = history;
  return isSameLocalDay(openedAt, now)
    ? i18n.t('profile:sharing.openedToday', { organizationName, time: formatTime(openedAt) })
    : i18n.t('profile:sharing.openedEarlier', {
        organizationName,
        date: formatShortDate(openedAt),
      });
}
