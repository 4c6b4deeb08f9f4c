// Flattens the recruiter's bookings and slots into the items of one virtual list.
// An item has a `key` and a `type`: 'heading', 'date', 'currentBooking', 'booking' or 'slot'.

import { groupByFairDate } from './appointmentDates';
import { compareStartTimes, getEndTime, getStartTime } from './appointmentTime';

function listRowItems(fair, appointments, type) {
  const days = groupByFairDate(fair, appointments, getStartTime);
  return days.flatMap(({ dateText, items }, dayIndex) => {
    const rowItems = items.map((appointment, index) => ({
      type,
      key: appointment.id,
      appointment,
      isFirst: index === 0,
      isLast: index === items.length - 1,
    }));
    const dateItem = {
      type: 'date',
      key: `date-${items[0].id}`,
      dateText,
      isFirst: dayIndex === 0,
    };
    return dateText ? [dateItem, ...rowItems] : rowItems;
  });
}

function buildSection(name, items) {
  return items.length > 0 ? [{ type: 'heading', key: name }, ...items] : [];
}

function splitByPhase(appointments, now) {
  const phases = { current: [], upcoming: [], past: [] };
  for (const appointment of [...appointments].sort(compareStartTimes)) {
    if (now < getStartTime(appointment)) phases.upcoming.push(appointment);
    else if (now < getEndTime(appointment)) phases.current.push(appointment);
    else phases.past.push(appointment);
  }
  phases.past.reverse();
  return phases;
}

/** Among the bookings in progress, those of `ownRecruiterId` come first. */
export function listBookingItems(bookings, { fair, now, ownRecruiterId }) {
  const { current, upcoming, past } = splitByPhase(bookings, now);
  const getRank = ({ recruiterId }) => (recruiterId === ownRecruiterId ? 0 : 1);
  current.sort((first, second) => getRank(first) - getRank(second));
  const currentItems = current.map((appointment, index) => ({
    type: 'currentBooking',
    key: appointment.id,
    appointment,
    isFirst: index === 0,
  }));
  return [
    ...buildSection('now', currentItems),
    ...buildSection('next', listRowItems(fair, upcoming, 'booking')),
    ...buildSection('earlier', listRowItems(fair, past, 'booking')),
  ];
}

export function listSlotItems(slots, { fair, now }) {
  const { current, upcoming, past } = splitByPhase(slots, now);
  return [
    ...buildSection('now', listRowItems(fair, current, 'slot')),
    ...buildSection('next', listRowItems(fair, upcoming, 'slot')),
    ...buildSection('earlier', listRowItems(fair, past, 'slot')),
  ];
}

/** Returns the latest start or end up to `now`. It yields the same items as `now` does. */
export function getLatestTransitionTime(appointments, now) {
  return appointments
    .flatMap((appointment) => [getStartTime(appointment), getEndTime(appointment)])
    .reduce((latestTime, time) => (time <= now ? Math.max(latestTime, time) : latestTime), 0);
}
