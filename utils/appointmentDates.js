// Appointments show their date only at a fair of several days.

import { formatLongDate, formatShortDate, formatTime, isMultiDayFair } from './fairTime';
import { groupByKey } from './grouping';

/**
 * Returns `{ dateText, items }` for each day of `items`, which are sorted by `getStartsAt(item)`.
 * `dateText` is empty at a fair of one day.
 */
export function groupByFairDate(fair, items, getStartsAt) {
  const hasDates = isMultiDayFair(fair);
  const itemsByDateText = groupByKey(items, (item) =>
    hasDates ? formatLongDate(getStartsAt(item), fair.timezone) : '',
  );
  return [...itemsByDateText].map(([dateText, dayItems]) => ({ dateText, items: dayItems }));
}

/** Returns "11:40 AM", or "Feb 9, 11:40 AM" at a fair of several days. */
export function formatAppointmentStart(fair, { startsAt }) {
  const time = formatTime(startsAt, fair.timezone);
  return isMultiDayFair(fair) ? `${formatShortDate(startsAt, fair.timezone)}, ${time}` : time;
}
