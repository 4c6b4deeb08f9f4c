import { getCalendars } from 'expo-localization';

export function getDeviceTimezone() {
  return getCalendars()[0].timeZone ?? 'UTC';
}
