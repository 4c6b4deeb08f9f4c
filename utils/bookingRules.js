// The server decides every booking. The app repeats its rules to explain a refusal in advance.

import { millisecondsInMinute } from 'date-fns/constants';
import { BOOKING_CUTOFF_MINUTES, MAX_BOOKINGS_PER_FAIR } from '../constants/limits';
import { getStartTime, hasOverlap } from './appointmentTime';

/** Only a held booking counts toward the limits, and only a held one can still change. */
export function isHeld(booking) {
  return booking.state === 'booked';
}

/** Returns whether the student may still cancel or reschedule `booking`. */
export function isChangeable(booking, now) {
  return isHeld(booking) && now < getStartTime(booking);
}

export function findHeldBooking(fairBookings, employerId) {
  return fairBookings.find((booking) => isHeld(booking) && booking.employerId === employerId);
}

/** Returns why `employer` offers `user` (null for a guest) no booking at all, or undefined. */
export function findOfferRestriction({ fair, employer, user, isFairOver }) {
  if (!employer) return 'withdrawn';
  if (isFairOver) return 'fairOver';
  if (!fair?.bookingEnabled || !employer.bookingEnabled) return 'disabled';
  if (user && user.role !== 'student') return 'staff';
  return undefined;
}

/** Returns why the student or guest cannot choose a time with `employerId` now, or undefined. */
export function findStudentRestriction({ user, fairBookings, employerId, now }) {
  if (!user) return 'signedOut';
  if (!user.resume) return 'noResume';
  const heldBooking = findHeldBooking(fairBookings, employerId);
  if (heldBooking) return isChangeable(heldBooking, now) ? undefined : 'started';
  return fairBookings.filter(isHeld).length >= MAX_BOOKINGS_PER_FAIR ? 'limitReached' : undefined;
}

export function getRemainingCapacity(slot) {
  return slot.capacity - slot.bookedCount;
}

export function isSlotOpen(slot, now) {
  const closingTime = getStartTime(slot) - BOOKING_CUTOFF_MINUTES * millisecondsInMinute;
  return getRemainingCapacity(slot) > 0 && now < closingTime;
}

/**
 * Returns the open `slots`, each with `isBusy` if it overlaps one of `bookings`, which span all
 * fairs. `replacedBooking` is being rescheduled: its slot is omitted and its time counts as free.
 */
export function listSlotOptions({ slots, bookings, replacedBooking, now }) {
  const otherBookings = bookings.filter(
    (booking) => isHeld(booking) && booking.id !== replacedBooking?.id,
  );
  return slots
    .filter((slot) => isSlotOpen(slot, now) && slot.id !== replacedBooking?.slotId)
    .map((slot) => ({ ...slot, isBusy: otherBookings.some((other) => hasOverlap(slot, other)) }));
}

/** Returns `bookings` with the server's `savedBooking`, and with `replacedBookingId` cancelled. */
export function mergeSavedBooking(bookings, savedBooking, replacedBookingId) {
  const otherBookings = bookings
    .filter(({ id }) => id !== savedBooking.id)
    .map((other) => (other.id === replacedBookingId ? { ...other, state: 'cancelled' } : other));
  return [...otherBookings, savedBooking];
}
