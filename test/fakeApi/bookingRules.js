// The server's rules, checked in its order. e2e/bookingContract.spec.js holds the two together.

import { millisecondsInMinute } from 'date-fns/constants';
import { BOOKING_CUTOFF_MINUTES, MAX_BOOKINGS_PER_FAIR } from '../../constants/limits';
import { getStartTime, hasOverlap } from '../../utils/appointmentTime';
import { Refusal } from './refusals';

export function hasStarted(appointment) {
  return Date.now() >= getStartTime(appointment);
}

export function getHeldBookings(database, student) {
  return database.bookings.filter(
    ({ studentId, state }) => studentId === student.id && state === 'booked',
  );
}

export function validateBookingGate(database, student, { fairId, employerId }) {
  const isEnabled =
    database.findFair(fairId).bookingEnabled &&
    database.findEmployer(fairId, employerId).bookingEnabled;
  if (!isEnabled) throw new Refusal(403, 'booking_disabled');
  if (!student.resume) throw new Refusal(403, 'resume_required');
}

export function validateEmployerNotBooked(heldBookings, { fairId, employerId }) {
  if (heldBookings.some((held) => held.fairId === fairId && held.employerId === employerId)) {
    throw new Refusal(409, 'employer_already_booked');
  }
}

export function validateBooking(database, student, slot, heldBookings) {
  validateBookingGate(database, student, slot);
  if (Date.now() >= getStartTime(slot) - BOOKING_CUTOFF_MINUTES * millisecondsInMinute) {
    throw new Refusal(409, 'slot_closed');
  }
  if (slot.bookedCount >= slot.capacity) throw new Refusal(409, 'slot_taken');
  validateEmployerNotBooked(heldBookings, slot);
  if (heldBookings.some((held) => hasOverlap(held, slot))) throw new Refusal(409, 'overlap');
  if (heldBookings.filter((held) => held.fairId === slot.fairId).length >= MAX_BOOKINGS_PER_FAIR) {
    throw new Refusal(409, 'booking_limit_reached');
  }
}

export function validateCancellation(booking) {
  if (booking.state !== 'booked') throw new Refusal(409, 'booking_final');
  if (hasStarted(booking)) throw new Refusal(409, 'slot_started');
}

/** Cancels `booking` and decrements its slot's `bookedCount`. */
export function releaseBooking(database, booking) {
  Object.assign(booking, { state: 'cancelled', cancelledAt: new Date().toISOString() });
  database.slots.find(({ id }) => id === booking.slotId).bookedCount -= 1;
}

export function leaveWaitlist(database, student, { fairId, employerId }) {
  database.waitlistEntries = database.waitlistEntries.filter(
    (entry) =>
      entry.studentId !== student.id || entry.fairId !== fairId || entry.employerId !== employerId,
  );
}
