import i18n from '../localization/i18n';
import { formatInstant, formatIsoDate, formatTimeParts, isMultiDayFair } from './fairTime';
import { groupByKey } from './grouping';

// More labels than this collide on a screen that is 320 points wide.
const MAX_AXIS_LABELS = 7;

/** Returns "81%", or a dash while `total` is 0. Only an empty or a full share reads 0% or 100%. */
export function formatPercentage(count, total) {
  if (total === 0) return i18n.t('report:noPercentage');
  const percentage = Math.round((100 * count) / total);
  const isPartial = count > 0 && count < total;
  const value = isPartial ? Math.min(99, Math.max(1, percentage)) : percentage;
  return i18n.t('report:percentage', { value });
}

/** Keeps the hours of the day from the earliest to the latest booking, which drops the nights. */
function selectDaytimeHours(hours, timezone) {
  const getHourOfDay = ({ startsAt }) => Number(formatInstant(startsAt, timezone, 'H'));
  const bookedHoursOfDay = hours.filter(({ bookingCount }) => bookingCount > 0).map(getHourOfDay);
  const firstHour = Math.min(...bookedHoursOfDay);
  const lastHour = Math.max(...bookedHoursOfDay);
  return hours.filter((hour) => getHourOfDay(hour) >= firstHour && getHourOfDay(hour) <= lastHour);
}

/** Splits a report's `bookingsByHour` into `{ date, hours }` for each day that has bookings. */
export function listChartDays(fair, bookingsByHour) {
  const { timezone } = fair;
  const chartedHours = isMultiDayFair(fair)
    ? selectDaytimeHours(bookingsByHour, timezone)
    : bookingsByHour;
  const hoursByDate = groupByKey(chartedHours, ({ startsAt }) => formatIsoDate(startsAt, timezone));
  return [...hoursByDate]
    .map(([date, hours]) => ({ date, hours }))
    .filter(({ hours }) => hours.some(({ bookingCount }) => bookingCount > 0));
}

/**
 * Returns `{ text, barCount }` for each label under the bars of `hours`: "10 AM", "11", "12 PM".
 * A label that spans several bars names the first of them.
 */
export function listAxisLabels(hours, timezone) {
  const step = Math.ceil(hours.length / MAX_AXIS_LABELS);
  const times = hours
    .filter((_, index) => index % step === 0)
    .map(({ startsAt }) => formatTimeParts(startsAt, timezone));

  return times.map(({ clock, period }, index) => {
    const [hourText] = clock.split(':');
    const startsPeriod = period !== '' && period !== times[index - 1]?.period;
    return {
      text: startsPeriod ? `${hourText} ${period}` : hourText,
      barCount: Math.min(step, hours.length - index * step),
    };
  });
}
