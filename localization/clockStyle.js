import { getCalendars } from 'expo-localization';

export const USES_24_HOUR_CLOCK = getCalendars()[0].uses24hourClock === true;
