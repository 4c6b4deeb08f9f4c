// `instant` is a Date, an ISO 8601 string or epoch milliseconds. `timezone` is an IANA name;
// omit it only for a time that belongs to no fair, which is then shown in the phone's zone.

import { millisecondsInDay } from 'date-fns/constants';
import { format } from 'date-fns/format';
import { formatInTimeZone } from 'date-fns-tz/formatInTimeZone';
import { USES_24_HOUR_CLOCK } from '../localization/clockStyle';
import i18n from '../localization/i18n';
import { joinDetails } from './text';

export function formatInstant(instant, timezone, pattern) {
  const date = new Date(instant);
  return timezone ? formatInTimeZone(date, timezone, pattern) : format(date, pattern);
}

/** Returns `{ clock: '11:40', period: 'AM' }`. `period` is empty on a 24-hour clock. */
export function formatTimeParts(instant, timezone) {
  const [clock, period = ''] = formatTime(instant, timezone).split(' ');
  return { clock, period };
}

/** Returns "11:40 AM". */
export function formatTime(instant, timezone) {
  return formatInstant(instant, timezone, USES_24_HOUR_CLOCK ? 'HH:mm' : 'h:mm a');
}

/** Returns "11:40 – 11:50 AM" or "10:00 AM – 4:00 PM". */
export function formatTimeRange(start, end, timezone) {
  const startParts = formatTimeParts(start, timezone);
  const sharesPeriod = startParts.period === formatTimeParts(end, timezone).period;
  const startText = sharesPeriod ? startParts.clock : formatTime(start, timezone);
  return `${startText} – ${formatTime(end, timezone)}`;
}

/** Returns "Tuesday, February 9". */
export function formatLongDate(instant, timezone) {
  return formatInstant(instant, timezone, 'EEEE, MMMM d');
}

/** Returns "Feb 9". */
export function formatShortDate(instant, timezone) {
  return formatInstant(instant, timezone, 'MMM d');
}

/** Returns "2027-02-09". */
export function formatIsoDate(instant, timezone) {
  return formatInstant(instant, timezone, 'yyyy-MM-dd');
}

export function isSameLocalDay(first, second, timezone) {
  return formatIsoDate(first, timezone) === formatIsoDate(second, timezone);
}

/** Counts calendar days: 0 on the day of `now`, and 1 on the day before. */
export function countElapsedDays(instant, timezone, now) {
  const getMidnightTime = (time) => Date.parse(formatIsoDate(time, timezone));
  return (getMidnightTime(now) - getMidnightTime(instant)) / millisecondsInDay;
}

export function isMultiDayFair(fair) {
  return !isSameLocalDay(fair.startsAt, fair.endsAt, fair.timezone);
}

/** Returns "Feb 9", or "Feb 9 – Feb 11" for a fair of several days. */
export function formatFairDates(fair) {
  const instants = isMultiDayFair(fair) ? [fair.startsAt, fair.endsAt] : [fair.startsAt];
  return instants.map((instant) => formatShortDate(instant, fair.timezone)).join(' – ');
}

/** Returns "10:32 AM" on the day of `now`, and "Feb 7, 10:32 AM" on any other day. */
export function formatTimestamp(instant, timezone, now) {
  const time = formatTime(instant, timezone);
  if (isSameLocalDay(instant, now, timezone)) return time;
  return `${formatShortDate(instant, timezone)}, ${time}`;
}

/** Returns "Today · 10:00 AM – 4:00 PM EST", with both dates for a fair of several days. */
export function formatFairSchedule(fair, now) {
  const { startsAt, endsAt, timezone, timezoneAbbreviation } = fair;
  const startDate = formatShortDate(startsAt, timezone);
  if (isMultiDayFair(fair)) {
    const start = `${startDate}, ${formatTime(startsAt, timezone)}`;
    const end = `${formatShortDate(endsAt, timezone)}, ${formatTime(endsAt, timezone)}`;
    return `${start} – ${end} ${timezoneAbbreviation}`;
  }
  return joinDetails([
    isSameLocalDay(startsAt, now, timezone) ? i18n.t('today') : startDate,
    `${formatTimeRange(startsAt, endsAt, timezone)} ${timezoneAbbreviation}`,
  ]);
}

/** Returns 'upcoming', 'current' or 'past'. */
export function getFairPhase(fair, now) {
  if (fair.isRemoved) return 'past';
  if (now < Date.parse(fair.startsAt)) return 'upcoming';
  return now < Date.parse(fair.endsAt) ? 'current' : 'past';
}
