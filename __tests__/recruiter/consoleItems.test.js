import { array, assert, integer, property, record, uuid } from 'fast-check';
import { buildFair, buildSchool, getFairInstant, NOW } from '../../test/records';
import { getLatestTransitionTime, listBookingItems } from '../../utils/consoleItems';

const fair = buildFair(buildSchool());

function getItemKeys(times, now) {
  const bookings = times.map((time) => ({ id: time, startsAt: getFairInstant(time), minutes: 15 }));
  return listBookingItems(bookings, { fair, now }).map(({ key }) => key);
}

it.each([
  ['10:59', 'next'],
  ['11:00', 'now'],
  ['11:14', 'now'],
  ['11:15', 'earlier'],
])('at %s, lists a booking from 11:00 to 11:15 under "%s"', (time, expectedSection) => {
  expect(getItemKeys(['11:00'], Date.parse(getFairInstant(time)))).toEqual([
    expectedSection,
    '11:00',
  ]);
});

it('lists the booking closest to now first in each section', () => {
  const keys = getItemKeys(['12:00', '10:00', '11:00', '10:15'], NOW);

  expect(keys).toEqual(['next', '11:00', '12:00', 'earlier', '10:15', '10:00']);
});

it('lists the same items at the latest transition time as at now', () => {
  const instants = integer({ min: 0, max: 90 }).map((minutes) => NOW + minutes * 60_000);
  const bookingLists = array(
    record({
      id: uuid(),
      startsAt: instants.map((time) => new Date(time).toISOString()),
      minutes: integer({ min: 5, max: 30 }),
    }),
  );

  assert(
    property(bookingLists, instants, (bookings, now) => {
      const transitionTime = getLatestTransitionTime(bookings, now);

      expect(listBookingItems(bookings, { fair, now: transitionTime })).toEqual(
        listBookingItems(bookings, { fair, now }),
      );
    }),
  );
});
