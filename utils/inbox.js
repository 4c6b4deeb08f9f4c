// An inbox entry is a notification or an announcement, with `kind` and `isUnread`.

import i18n from '../localization/i18n';
import { countElapsedDays, formatLongDate } from './fairTime';
import { groupByKey } from './grouping';

const MAX_PREVIEW_LENGTH = 140;

const getCreationTime = (record) => Date.parse(record.createdAt);

/** The server copies an announcement to its recipients' inboxes with the same creation time. */
function isCopy(notification, announcement) {
  return (
    notification.kind === 'announcement' &&
    notification.fairId === announcement.fairId &&
    notification.createdAt === announcement.createdAt
  );
}

/**
 * Merges the loaded notification `pages` with a fair's `announcements`, the newest first.
 * An announcement that the user has no copy of is unread if it is newer than `readTime`.
 */
export function buildInbox({ pages = [], announcements = [], readTime }) {
  const notifications = pages.flatMap((page) => page.results);
  // An older announcement waits for the page that may hold its copy.
  const minTime = pages.at(-1)?.next ? getCreationTime(notifications.at(-1)) : -Infinity;
  const announcementEntries = announcements
    .filter((announcement) => getCreationTime(announcement) > minTime)
    .filter((announcement) => !notifications.some((entry) => isCopy(entry, announcement)))
    .map((announcement) => ({
      ...announcement,
      kind: 'announcement',
      isUnread: getCreationTime(announcement) > readTime,
    }));
  const notificationEntries = notifications.map((entry) => ({ ...entry, isUnread: !entry.readAt }));

  return {
    entries: [...notificationEntries, ...announcementEntries].sort(
      (first, second) => getCreationTime(second) - getCreationTime(first),
    ),
    unreadCount:
      (pages[0]?.unreadCount ?? 0) + announcementEntries.filter((entry) => entry.isUnread).length,
  };
}

export function getUnreadIds(pages) {
  return pages.flatMap((page) => page.results.filter(({ readAt }) => !readAt).map(({ id }) => id));
}

/** Returns `pages` as the server has them after the notifications in `ids` are marked read. */
export function markPagesRead(pages, { ids, readAt }) {
  const markedCount = getUnreadIds(pages).filter((id) => ids.includes(id)).length;
  return pages.map((page) => ({
    ...page,
    unreadCount: Math.max(0, page.unreadCount - markedCount),
    results: page.results.map((entry) => (ids.includes(entry.id) ? { ...entry, readAt } : entry)),
  }));
}

function formatDayTitle({ createdAt, timezone }, elapsedDayCount) {
  if (elapsedDayCount === 0) return i18n.t('today');
  return elapsedDayCount === 1 ? i18n.t('inbox:yesterday') : formatLongDate(createdAt, timezone);
}

/**
 * Returns a list row for each entry, grouped by day in the entry's `timezone`.
 * The first row of a day has a `dayTitle`.
 */
export function listInboxRows(entries, now) {
  const entriesByElapsedDayCount = groupByKey(entries, ({ createdAt, timezone }) =>
    Math.max(0, countElapsedDays(createdAt, timezone, now)),
  );
  return [...entriesByElapsedDayCount].flatMap(([elapsedDayCount, dayEntries]) =>
    dayEntries.map((entry, index) => ({
      entry,
      dayTitle: index === 0 ? formatDayTitle(entry, elapsedDayCount) : undefined,
      isLast: index === dayEntries.length - 1,
    })),
  );
}

/** Shortens `text` to one paragraph that fits a toast. */
export function formatPreview(text) {
  const characters = [...text.replace(/\s+/g, ' ')];
  if (characters.length <= MAX_PREVIEW_LENGTH) return characters.join('');
  return `${characters.slice(0, MAX_PREVIEW_LENGTH).join('').trimEnd()}…`;
}
