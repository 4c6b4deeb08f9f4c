// An appointment is a slot or a booking: any record with `startsAt` and `minutes`.
// Times are epoch milliseconds.

import { millisecondsInMinute, minutesInDay, minutesInHour } from 'date-fns/constants';
import i18n from '../localization/i18n';

export function getStartTime(appointment) {
  return Date.parse(appointment.startsAt);
}

export function getEndTime(appointment) {
  return getStartTime(appointment) + appointment.minutes * millisecondsInMinute;
}

export function compareStartTimes(first, second) {
  return getStartTime(first) - getStartTime(second);
}

/** Ranges are half-open, so back-to-back appointments do not overlap. */
export function hasOverlap(first, second) {
  return getStartTime(first) < getEndTime(second) && getStartTime(second) < getEndTime(first);
}

/** Returns the earliest booked booking that has not ended, or undefined. */
export function findNextBooking(bookings, now) {
  return bookings
    .filter((booking) => booking.state === 'booked' && getEndTime(booking) > now)
    .sort(compareStartTimes)[0];
}

/** Returns "Up next · in 25 min". */
export function formatCountdown(appointment, now) {
  const minutes = Math.ceil((getStartTime(appointment) - now) / millisecondsInMinute);
  if (minutes <= 0) return i18n.t('countdown.now');
  if (minutes < minutesInHour) return i18n.t('countdown.minutes', { minutes });
  if (minutes >= minutesInDay) {
    return i18n.t('countdown.days', { count: Math.round(minutes / minutesInDay) });
  }
  return i18n.t('countdown.hours', {
    hours: Math.floor(minutes / minutesInHour),
    minutes: minutes % minutesInHour,
  });
}
