import { millisecondsInMinute } from 'date-fns/constants';
import { REMINDER_LEAD_MINUTES } from '../constants/limits';
import i18n from '../localization/i18n';
import { compareStartTimes, getStartTime } from './appointmentTime';
import { formatTime } from './fairTime';

// Equals REMINDER_TITLE on the server. A push carries only a title and a body.
const REMINDER_PUSH_TITLE = 'Your booking starts soon';
// iOS keeps at most this many pending notifications for an app.
const MAX_PENDING_REMINDERS = 64;

export function isReminderPush({ title }) {
  return title === REMINDER_PUSH_TITLE;
}

export function needsReminder(booking, now) {
  return booking.state === 'booked' && getStartTime(booking) > now;
}

function formatReminderBody({ employerName, startsAt, timezone, boothCode }) {
  const key = boothCode ? 'inbox:reminder.bodyWithBooth' : 'inbox:reminder.body';
  return i18n.t(key, { employerName, boothCode, time: formatTime(startsAt, timezone) });
}

/**
 * Returns a `{ id, fairId, title, body, dueAt }` for each future booking, with the booking's id.
 * `now` is the server's time. `dueAt` is by the phone's clock, which is `clockOffsetMs` behind it.
 */
export function buildReminders(bookings, { now, clockOffsetMs }) {
  return bookings
    .filter((booking) => needsReminder(booking, now))
    .sort(compareStartTimes)
    .slice(0, MAX_PENDING_REMINDERS)
    .map((booking) => ({
      id: booking.id,
      fairId: booking.fairId,
      title: i18n.t('inbox:reminder.title'),
      body: formatReminderBody(booking),
      dueAt: getStartTime(booking) - REMINDER_LEAD_MINUTES * millisecondsInMinute - clockOffsetMs,
    }));
}
