// The form holds dates and times as wall clock strings in the fair's zone (see wallClock.js).

import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { object, string } from 'yup';
import i18n from '../localization/i18n';
import { isKnownTimezone } from './knownTimezones';
import { convertToInstant, convertToWallClock, formatWallClock, parseWallClock } from './wallClock';

const DEFAULT_LEAD_DAYS = 7;

export function getNewFairValues(timezone, now) {
  const { date } = convertToWallClock(addDays(now, DEFAULT_LEAD_DAYS), timezone);
  return {
    name: '',
    venue: '',
    timezone,
    startDate: date,
    startTime: '10:00',
    endDate: date,
    endTime: '16:00',
    bookingEnabled: true,
  };
}

export function convertToFairValues({ name, venue, timezone, startsAt, endsAt, bookingEnabled }) {
  const { date: startDate, time: startTime } = convertToWallClock(startsAt, timezone);
  const { date: endDate, time: endTime } = convertToWallClock(endsAt, timezone);
  return { name, venue, timezone, startDate, startTime, endDate, endTime, bookingEnabled };
}

export function convertToFairFields(values) {
  const { timezone, bookingEnabled } = values;
  return {
    name: values.name.trim(),
    venue: values.venue.trim(),
    timezone,
    startsAt: convertToInstant({ date: values.startDate, time: values.startTime }, timezone),
    endsAt: convertToInstant({ date: values.endDate, time: values.endTime }, timezone),
    bookingEnabled,
  };
}

/** Returns the end date that keeps the fair's number of days when it starts on `newStartDate`. */
export function getShiftedEndDate({ startDate, endDate }, newStartDate) {
  const [start, end, newStart] = [startDate, endDate, newStartDate].map((date) =>
    parseWallClock(date, 'date'),
  );
  const extraDayCount = Math.max(0, differenceInCalendarDays(end, start));
  return formatWallClock(addDays(newStart, extraDayCount), 'date');
}

function buildTimeSchema(dateName) {
  return string().test('exists', i18n.t('counselor:editor.skippedTime'), (time, { parent }) => {
    const { timezone, [dateName]: date } = parent;
    if (!isKnownTimezone(timezone)) return true;
    return convertToWallClock(convertToInstant({ date, time }, timezone), timezone).time === time;
  });
}

export const fairSchema = object({
  name: string().trim().required(i18n.t('counselor:editor.nameRequired')),
  venue: string().trim().required(i18n.t('counselor:editor.venueRequired')),
  timezone: string().test('known', i18n.t('errors:unknown_timezone'), isKnownTimezone),
  startTime: buildTimeSchema('startDate'),
  endDate: string().test(
    'notBeforeStart',
    i18n.t('errors:fair_ends_before_start'),
    (endDate, { parent }) => endDate >= parent.startDate,
  ),
  endTime: buildTimeSchema('endDate').test(
    'afterStart',
    i18n.t('errors:fair_ends_before_start'),
    (endTime, { parent }) => parent.endDate !== parent.startDate || endTime > parent.startTime,
  ),
});
