import { addMinutes } from 'date-fns/addMinutes';
import { getEndTime, getStartTime, hasOverlap } from '../../utils/appointmentTime';
import { hasStarted, releaseBooking } from './bookingRules';
import { createFieldRefusal, Refusal, requireRecord } from './refusals';

function buildSeries({ startsAt, minutes, slotCount, capacity, gapMinutes = 0 }) {
  return Array.from({ length: slotCount }, (_, index) => ({
    startsAt: addMinutes(startsAt, index * (minutes + gapMinutes)).toISOString(),
    minutes,
    capacity,
  }));
}

function validateSeries(series, fair, existingSlots) {
  const isWithinHours =
    getStartTime(series[0]) >= Date.parse(fair.startsAt) &&
    getEndTime(series.at(-1)) <= Date.parse(fair.endsAt);
  if (!isWithinHours) throw createFieldRefusal('startsAt', 'slot_outside_fair_hours');
  if (hasStarted(series[0])) throw createFieldRefusal('startsAt', 'slot_in_past');
  if (series.some((slot) => existingSlots.some((existing) => hasOverlap(slot, existing)))) {
    throw new Refusal(409, 'slot_overlap');
  }
}

export default {
  'POST /fairs/:fairId/slots': ({ database, params, body, requireUser }) => {
    const user = requireUser('recruiter');
    requireRecord(database.findEmployer(params.fairId, user.employerId));
    const { recruiterId = user.recruiterId } = body;
    const recruiter = database.users.find(
      (other) => other.recruiterId === recruiterId && other.employerId === user.employerId,
    );
    if (!recruiter) throw createFieldRefusal('recruiterId', 'recruiter_not_found');

    const fair = database.findFair(params.fairId);
    const series = buildSeries(body);
    const existingSlots = database.slots.filter((slot) => slot.recruiterId === recruiterId);
    validateSeries(series, fair, existingSlots);
    return [201, series.map((slot) => database.addSlot(fair, recruiter, slot))];
  },

  'DELETE /slots/:slotId': ({ database, params, requireUser }) => {
    const { employerId } = requireUser('recruiter');
    const slot = requireRecord(
      database.slots.find((other) => other.id === params.slotId && other.employerId === employerId),
    );
    if (hasStarted(slot)) throw new Refusal(409, 'slot_started');
    database.bookings
      .filter(({ slotId, state }) => slotId === slot.id && state === 'booked')
      .forEach((booking) => releaseBooking(database, booking));
    database.slots = database.slots.filter((other) => other !== slot);
    return [204];
  },
};
