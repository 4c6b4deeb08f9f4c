import timezonesByCommonName from '../constants/timezones.json';
import i18n from '../localization/i18n';
import { joinDetails } from './text';

const COMMON_NAMES_BY_TIMEZONE = new Map(
  Object.entries(timezonesByCommonName).flatMap(([commonName, timezones]) =>
    timezones.split(' ').map((timezone) => [timezone, commonName]),
  ),
);

/** Returns "New York" for "America/New_York". */
export function getTimezoneCity(timezone) {
  return timezone.split('/').pop().replace(/_/g, ' ');
}

/**
 * Returns SelectField options: `firstTimezones`, which may be aliases that the bundled list lacks,
 * then the most populous zones, then the rest.
 */
export function buildTimezoneOptions(firstTimezones) {
  const descriptions = i18n.t('counselor:majorTimezones', { returnObjects: true });
  const timezones = new Set([
    ...firstTimezones,
    ...Object.keys(descriptions),
    ...[...COMMON_NAMES_BY_TIMEZONE.keys()].sort(),
  ]);

  return [...timezones].map((timezone) => ({
    value: timezone,
    label: joinDetails([getTimezoneCity(timezone), COMMON_NAMES_BY_TIMEZONE.get(timezone)]),
    description: joinDetails([timezone, descriptions[timezone]]),
  }));
}
