import { compareStartTimes } from '../../utils/appointmentTime';
import { EMPTY_EVALUATION, isSameEvaluation } from '../../utils/evaluations';
import { filterByText } from '../../utils/textSearch';
import {
  getHeldBookings,
  hasStarted,
  leaveWaitlist,
  releaseBooking,
  validateBooking,
  validateCancellation,
} from './bookingRules';
import { createFieldRefusal, Refusal, requireRecord } from './refusals';
import slotsRoutes from './slots.routes';
import waitlistRoutes from './waitlist.routes';

function isVisibleTo(user, booking, database) {
  if (user.role === 'recruiter') return booking.employerId === user.employerId;
  if (user.role === 'student') return booking.studentId === user.id;
  const student = database.users.find(({ id }) => id === booking.studentId);
  return student?.schoolId === user.schoolId && student.counselorSharingEnabled;
}

function requireBooking(database, user, bookingId) {
  return requireRecord(
    database.bookings.find((other) => other.id === bookingId && isVisibleTo(user, other, database)),
  );
}

function requireSlot(database, slotId) {
  const slot = database.slots.find(({ id }) => id === slotId);
  if (!slot) throw new Refusal(404, 'slot_not_found');
  return slot;
}

/** Only a recruiter gets the evaluation, and gets the résumé only while a booking shares it. */
function serializeBooking(database, reader, { evaluation = null, ...booking }) {
  if (reader.role !== 'recruiter') return booking;
  const isResumeShared = database.bookings.some(
    ({ studentId, employerId, state }) =>
      studentId === booking.studentId && employerId === reader.employerId && state !== 'cancelled',
  );
  const hiddenResume = isResumeShared ? {} : { resumeId: null, resumeFileName: null };
  return { ...booking, evaluation, ...hiddenResume };
}

function bookSlot(database, student, slot, replacedBooking) {
  const heldBookings = getHeldBookings(database, student);
  const existingBooking = heldBookings.find(({ slotId }) => slotId === slot.id);
  if (existingBooking) return [200, serializeBooking(database, student, existingBooking)];

  if (replacedBooking) validateCancellation(replacedBooking);
  const remainingBookings = heldBookings.filter((held) => held !== replacedBooking);
  validateBooking(database, student, slot, remainingBookings);
  if (replacedBooking) releaseBooking(database, replacedBooking);
  leaveWaitlist(database, student, slot);
  return [201, database.addBooking(slot, student)];
}

export default {
  ...slotsRoutes,
  ...waitlistRoutes,

  'GET /bookings': ({ database, query, requireUser }) => {
    const user = requireUser();
    const bookings = database.bookings
      .filter((booking) => isVisibleTo(user, booking, database))
      .filter((booking) => !query.fairId || booking.fairId === query.fairId)
      .filter((booking) => !query.studentId || booking.studentId === query.studentId)
      .sort(compareStartTimes)
      .map((booking) => serializeBooking(database, user, booking));
    const getNames = (booking) => `${booking.studentName} ${booking.employerName}`;
    return [200, { results: filterByText(bookings, query.search ?? '', getNames), next: null }];
  },

  'POST /bookings': ({ database, body, requireUser }) =>
    bookSlot(database, requireUser('student'), requireSlot(database, body.slotId)),

  'POST /bookings/:bookingId/reschedule': ({ database, params, body, requireUser }) => {
    const student = requireUser('student');
    const booking = requireBooking(database, student, params.bookingId);
    const slot = requireSlot(database, body.slotId);
    if (slot.fairId !== booking.fairId || slot.employerId !== booking.employerId) {
      throw createFieldRefusal('slotId', 'employer_mismatch');
    }
    return bookSlot(database, student, slot, booking);
  },

  'POST /bookings/:bookingId/cancel': ({ database, params, requireUser }) => {
    const user = requireUser('student', 'recruiter');
    const booking = requireBooking(database, user, params.bookingId);
    if (booking.state !== 'cancelled') {
      validateCancellation(booking);
      releaseBooking(database, booking);
    }
    return [200, serializeBooking(database, user, booking)];
  },

  'POST /bookings/:bookingId/attendance': ({ database, params, body, requireUser }) => {
    const recruiter = requireUser('recruiter');
    const booking = requireBooking(database, recruiter, params.bookingId);
    if (booking.state !== body.state) {
      if (booking.state !== 'booked') throw new Refusal(409, 'booking_final');
      if (!hasStarted(booking)) throw new Refusal(409, 'slot_not_started');
      booking.state = body.state;
    }
    return [200, serializeBooking(database, recruiter, booking)];
  },

  'PUT /bookings/:bookingId/evaluation': ({ database, params, body, requireUser }) => {
    const recruiter = requireUser('recruiter');
    const booking = requireBooking(database, recruiter, params.bookingId);
    if (booking.studentId === null) throw new Refusal(409, 'student_deleted');
    const isStored = (values) => isSameEvaluation(values, booking.evaluation ?? EMPTY_EVALUATION);
    if (body.expectedEvaluation && ![body.expectedEvaluation, body].some(isStored)) {
      throw new Refusal(409, 'evaluation_changed');
    }
    booking.evaluation = { rating: body.rating, text: body.text };
    return [200, serializeBooking(database, recruiter, booking)];
  },
};
