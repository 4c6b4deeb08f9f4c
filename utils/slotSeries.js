// `constraints` is `{ fair, recruiterSlots, now }`, where `recruiterSlots` are the slots that the
// series' recruiter already has.

import { millisecondsInMinute } from 'date-fns/constants';
import { BOOKING_CUTOFF_MINUTES } from '../constants/limits';
import { getEndTime, getStartTime, hasOverlap } from './appointmentTime';
import { isSlotOpen } from './bookingRules';

const DEFAULT_SERIES = { minutes: 15, slotCount: 8, capacity: 1, gapMinutes: 0 };
// Leaves time to fill in the form before booking closes for the first slot.
const SUGGESTION_LEAD_MS = (BOOKING_CUTOFF_MINUTES + 10) * millisecondsInMinute;
const SUGGESTION_STEP_MS = 15 * millisecondsInMinute;

export function expandSeries({ startsAt, minutes, slotCount, capacity, gapMinutes }) {
  const intervalMs = (minutes + gapMinutes) * millisecondsInMinute;
  return Array.from({ length: slotCount }, (_, index) => ({
    startsAt: new Date(Date.parse(startsAt) + index * intervalMs).toISOString(),
    minutes,
    capacity,
    bookedCount: 0,
  }));
}

/** Returns why `slot` cannot be published, or undefined. */
export function findSlotProblem(slot, { fair, recruiterSlots, now }) {
  if (getStartTime(slot) < Date.parse(fair.startsAt)) return 'beforeFair';
  if (getEndTime(slot) > Date.parse(fair.endsAt)) return 'afterFair';
  if (!isSlotOpen(slot, now)) return 'closed';
  return recruiterSlots.some((other) => hasOverlap(slot, other)) ? 'overlap' : undefined;
}

/** Returns how many of `slots` precede the first one with a problem. */
function countFittingSlots(slots, constraints) {
  const problemIndex = slots.findIndex((slot) => findSlotProblem(slot, constraints));
  return problemIndex === -1 ? slots.length : problemIndex;
}

/** Returns a series that fills the start of the recruiter's first free period, if there is one. */
export function suggestSeries(constraints) {
  const { fair, recruiterSlots, now } = constraints;
  const earliestTime = Math.max(
    Date.parse(fair.startsAt),
    Math.ceil((now + SUGGESTION_LEAD_MS) / SUGGESTION_STEP_MS) * SUGGESTION_STEP_MS,
  );
  const laterEndTimes = recruiterSlots.map(getEndTime).filter((time) => time > earliestTime);
  const candidates = [earliestTime, ...laterEndTimes]
    .sort((first, second) => first - second)
    .map((time) => ({ ...DEFAULT_SERIES, startsAt: new Date(time).toISOString() }));

  for (const series of candidates) {
    const slotCount = countFittingSlots(expandSeries(series), constraints);
    if (slotCount > 0) return { ...series, slotCount };
  }
  return { ...DEFAULT_SERIES, startsAt: fair.startsAt, slotCount: 1 };
}
