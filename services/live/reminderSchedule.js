import { selectOwnerId } from '../../redux/slices/account';
import { selectClockOffset } from '../../redux/slices/clock';
import { recordReminders, selectRemindedBookingIds } from '../../redux/slices/notifications';
import { buildReminders } from '../../utils/reminders';
import { queryKeys } from '../api/queryKeys';

/**
 * A reminder that is past due is still scheduled if it has not appeared: the phone learned of the
 * booking late, or Android is delaying an inexact alarm.
 */
async function scheduleUnshownReminders(push, reminders, remindedIds) {
  const pendingIds = await push.getPendingReminderIds();
  const wasShown = ({ id, dueAt }) =>
    dueAt <= Date.now() && remindedIds.includes(id) && !pendingIds.includes(id);

  // Pending reminders are scheduled again too, since Android drops alarms on a force stop.
  const unshownReminders = reminders.filter((reminder) => !wasShown(reminder));
  await Promise.all(unshownReminders.map((reminder) => push.scheduleReminder(reminder)));
}

/** Makes the phone's local notifications match the current account's cached bookings. */
export async function updateReminderSchedule({ push, queryClient, serverClock, store }) {
  const isPermitted = (await push.getPermission()) === 'granted';
  const state = store.getState();
  const ownerId = selectOwnerId(state);
  const remindedIds = selectRemindedBookingIds(state, ownerId);
  const bookings = queryClient.getQueryData(queryKeys.studentBookings(ownerId));
  // Bookings that have not loaded are unknown, which is no reason to remove their reminders.
  if (!bookings && remindedIds.length > 0) return;

  const clock = { now: serverClock.getTime(), clockOffsetMs: selectClockOffset(state) };
  const reminders = isPermitted && bookings ? buildReminders(bookings, clock) : [];
  const bookingIds = reminders.map(({ id }) => id);

  await push.removeRemindersExcept(bookingIds);
  await scheduleUnshownReminders(push, reminders, remindedIds);
  store.dispatch(recordReminders({ ownerId, bookingIds }));
}
