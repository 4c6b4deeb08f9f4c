// Hermes uses the phone's time zone database, which can be older than the server's.

import { getTimezoneOffset } from 'date-fns-tz/getTimezoneOffset';

const isKnownByTimezone = new Map();

export function isKnownTimezone(timezone) {
  if (!isKnownByTimezone.has(timezone)) {
    isKnownByTimezone.set(timezone, !Number.isNaN(getTimezoneOffset(timezone)));
  }
  return isKnownByTimezone.get(timezone);
}

/**
 * Formatting a time in an unknown zone throws, so such a `timezone` becomes the record's `utcOffset`
 * ("+02:00"), which date-fns-tz accepts as a zone. `responseBody` is a record, an array or a page.
 */
export function replaceUnknownTimezones(responseBody) {
  for (const record of [responseBody?.results ?? responseBody].flat()) {
    if (record?.utcOffset && !isKnownTimezone(record.timezone)) record.timezone = record.utcOffset;
  }
}
