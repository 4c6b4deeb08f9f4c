// A wall clock string is a date ("2027-02-09") or a time ("14:30") without a zone. Forms hold
// these, so that a time entered for a fair does not depend on the zone that the phone is in.

import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { fromZonedTime } from 'date-fns-tz/fromZonedTime';
import { formatInstant, formatTime } from './fairTime';

const PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };
// No zone has a daylight saving transition on this date, so every time of day exists on it.
const REFERENCE_DATE = '2020-01-15';

/** Returns the Date that a picker in the phone's zone displays as `value`. */
export function parseWallClock(value, mode) {
  return parseISO(mode === 'date' ? `${value}T12:00` : `${REFERENCE_DATE}T${value}`);
}

export function formatWallClock(date, mode) {
  return format(date, PATTERNS[mode]);
}

/** Returns "Feb 9, 2027" or "2:30 PM". */
export function describeWallClock(value, mode) {
  const date = parseWallClock(value, mode);
  return mode === 'date' ? format(date, 'MMM d, yyyy') : formatTime(date);
}

export function convertToWallClock(instant, timezone) {
  return {
    date: formatInstant(instant, timezone, PATTERNS.date),
    time: formatInstant(instant, timezone, PATTERNS.time),
  };
}

/** Returns the ISO 8601 instant at which clocks in `timezone` show `date` and `time`. */
export function convertToInstant({ date, time }, timezone) {
  return fromZonedTime(`${date}T${time}`, timezone).toISOString();
}
