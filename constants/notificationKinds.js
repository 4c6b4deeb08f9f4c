import { ROUTES } from './routes';

/** An entry leads to a `tab` of its fair or to a `screen` of the root stack. */
const NOTIFICATION_KINDS = {
  reminder: { icon: 'alarm-outline', tone: 'brand', tab: ROUTES.myDay },
  booking_cancelled: { icon: 'close-circle-outline', tone: 'error', screen: ROUTES.bookTime },
  waitlist_opening: { icon: 'hourglass-outline', tone: 'success', screen: ROUTES.bookTime },
  booth_moved: { icon: 'location-outline', tone: 'warning', tab: ROUTES.floorPlan },
  employer_withdrawn: { icon: 'exit-outline', tone: 'error', tab: ROUTES.myDay },
  fair_cancelled: { icon: 'calendar-clear-outline', tone: 'error', screen: ROUTES.home },
  announcement: { icon: 'megaphone-outline', tone: 'info', tab: ROUTES.employerList },
};

/** A kind that the server gained after this version of the app is shown as an announcement. */
export function getNotificationKind(kind) {
  return NOTIFICATION_KINDS[kind] ?? NOTIFICATION_KINDS.announcement;
}
