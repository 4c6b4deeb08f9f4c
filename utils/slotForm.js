// The form holds its start as wall clock strings in the fair's zone, and typed numbers as strings.
// `context` is `{ fair, teamSlots, now }`.

import { number, object, string } from 'yup';
import {
  BOOKING_CUTOFF_MINUTES,
  MAX_GAP_MINUTES,
  MAX_SLOT_MINUTES,
  MAX_SLOTS_PER_REQUEST,
  MIN_SLOT_MINUTES,
} from '../constants/limits';
import i18n from '../localization/i18n';
import { formatAppointmentStart } from './appointmentDates';
import { formatIsoDate, formatShortDate, formatTime } from './fairTime';
import { expandSeries, findSlotProblem, suggestSeries } from './slotSeries';
import { convertToInstant, convertToWallClock } from './wallClock';

const translateError = (key, values) => i18n.t(`recruiter:editor.errors.${key}`, values);

function defineRange(min, max) {
  const message = translateError('range', { min, max });
  return number()
    .transform((value, text) => (text === '' ? undefined : value))
    .typeError(message)
    .test('range', message, (value) => Number.isInteger(value) && value >= min && value <= max);
}

const numbersSchema = object({
  minutes: defineRange(MIN_SLOT_MINUTES, MAX_SLOT_MINUTES),
  slotCount: defineRange(1, MAX_SLOTS_PER_REQUEST),
  gapMinutes: defineRange(0, MAX_GAP_MINUTES).default(0),
});

function getConstraints(recruiterId, { fair, teamSlots, now }) {
  const recruiterSlots = teamSlots.filter((slot) => slot.recruiterId === recruiterId);
  return { fair, recruiterSlots, now };
}

export function getInitialSlotValues(recruiterId, context) {
  const series = suggestSeries(getConstraints(recruiterId, context));
  const { date, time } = convertToWallClock(series.startsAt, context.fair.timezone);
  return {
    recruiterId,
    startDate: date,
    startTime: time,
    minutes: String(series.minutes),
    slotCount: String(series.slotCount),
    gapMinutes: '',
    capacity: series.capacity,
  };
}

/** Returns the request body for `values`, whose numbers must be valid. */
export function convertToSlotSeries(values, timezone) {
  const { startDate: date, startTime: time, ...fields } = numbersSchema.cast(values);
  return { ...fields, startsAt: convertToInstant({ date, time }, timezone) };
}

/** Returns the slots that `values` describe, each with its `problem`. Empty if a number is invalid. */
export function listPreviewSlots(values, context) {
  if (!numbersSchema.isValidSync(values)) return [];
  const constraints = getConstraints(values.recruiterId, context);
  return expandSeries(convertToSlotSeries(values, context.fair.timezone)).map((slot) => ({
    ...slot,
    problem: findSlotProblem(slot, constraints),
  }));
}

/** Returns `{ path, message }` for the field that can resolve the first problem, or undefined. */
function findSeriesError(values, context) {
  const { fair } = context;
  const slots = listPreviewSlots(values, context);
  const problemIndex = slots.findIndex(({ problem }) => problem);
  if (problemIndex === -1) return undefined;

  const reason = translateError(slots[problemIndex].problem, {
    time: formatAppointmentStart(fair, slots[problemIndex]),
    fairStart: formatTime(fair.startsAt, fair.timezone),
    fairEnd: formatTime(fair.endsAt, fair.timezone),
    cutoffMinutes: BOOKING_CUTOFF_MINUTES,
  });
  if (problemIndex === 0) return { path: 'startTime', message: reason };
  return {
    path: 'slotCount',
    message: translateError('fitCount', { count: problemIndex, reason }),
  };
}

function defineFairDate({ startsAt, endsAt, timezone }) {
  const message = translateError('date', {
    firstDate: formatShortDate(startsAt, timezone),
    lastDate: formatShortDate(endsAt, timezone),
  });
  const isFairDate = (date) =>
    date >= formatIsoDate(startsAt, timezone) && date <= formatIsoDate(endsAt, timezone);
  return string().test('fairDate', message, isFairDate);
}

export function buildSlotSchema(context) {
  const startDate = defineFairDate(context.fair);
  return numbersSchema.shape({ startDate }).test('series', (values, { createError }) => {
    const error = startDate.isValidSync(values.startDate) && findSeriesError(values, context);
    return error ? createError(error) : true;
  });
}
