import i18n from '../localization/i18n';
import { formatShortDate, formatTime, isMultiDayFair } from './fairTime';
import { joinDetails } from './text';

/** `group` is one of FILTER_GROUPS. */
export function formatGroupValue(group, value) {
  if (group === 'positionTypes') return i18n.t(`positionTypes.${value}`);
  if (group === 'workAuthorizations') return i18n.t(`employers:workAuthorizations.${value}`);
  return value;
}

/** Returns "Software · Full-time, Internship". */
export function formatEmployerSummary({ industries, positionTypes }) {
  const positionLabels = positionTypes.map((value) => formatGroupValue('positionTypes', value));
  return joinDetails([industries[0], positionLabels.join(', ')]);
}

/** Returns "Booked 11:00 AM", with the date at a fair of several days. */
export function formatBookedLabel(booking, fair) {
  const time = formatTime(booking.startsAt, fair.timezone);
  const date = formatShortDate(booking.startsAt, fair.timezone);
  return i18n.t('employers:booked', { time: isMultiDayFair(fair) ? `${date}, ${time}` : time });
}
