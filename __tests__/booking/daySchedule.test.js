import { getFairInstant } from '../../test/records';
import {
  buildChangedOrderEdits,
  buildDaySchedule,
  sortVisitsByBooth,
} from '../../utils/daySchedule';

const DIRECTORY = ['a', 'b', 'c'].map((id) => ({ id, name: id, boothCode: 'B12' }));

function buildFavorite(employerId, visitOrder = null, time = '09:00') {
  return { fairId: 'fair', employerId, visitOrder, updatedAt: getFairInstant(time) };
}

function buildBooking(employerId, time) {
  return { employerId, boothCode: 'A01', startsAt: getFairInstant(time), minutes: 15 };
}

function buildSchedule(sources) {
  return buildDaySchedule({ bookings: [], favorites: [], directory: DIRECTORY, ...sources });
}

function getVisitNumbers(sources) {
  return Object.fromEntries(buildSchedule(sources).visitNumbersByEmployerId);
}

it('numbers favorites after the last booking, by visitOrder', () => {
  const bookings = [buildBooking('c', '15:00')];
  const favorites = [buildFavorite('a', 10), buildFavorite('b', 0)];

  expect(getVisitNumbers({ bookings, favorites })).toEqual({ c: 1, b: 2, a: 3 });
});

it('puts favorites without a visitOrder last, in the order in which they were starred', () => {
  const favorites = [
    buildFavorite('a', null, '09:30'),
    buildFavorite('b', null, '09:10'),
    buildFavorite('c', 4, '09:50'),
  ];

  expect(getVisitNumbers({ favorites })).toEqual({ c: 1, b: 2, a: 3 });
});

it('gives a withdrawn favorite no number', () => {
  const favorites = [buildFavorite('withdrawn', 0), buildFavorite('a', 1)];

  expect(getVisitNumbers({ favorites })).toEqual({ a: 1 });
});

it('reports no favorite as withdrawn before the directory has loaded', () => {
  const schedule = buildSchedule({ favorites: [buildFavorite('a')], directory: undefined });

  expect(schedule.withdrawnFavorites).toEqual([]);
});

it('finds conflicts between overlapping bookings but not back-to-back ones', () => {
  const bookings = [
    buildBooking('a', '11:00'),
    buildBooking('b', '11:10'),
    buildBooking('c', '11:25'),
  ];

  const { appointments } = buildSchedule({ bookings });

  const conflictingBookings = appointments.map((appointment) => appointment.conflictingBooking);
  expect(conflictingBookings).toEqual([bookings[1], bookings[0], undefined]);
});

it.each([
  ['the directory', 'a', 'B12'],
  ['the booking when the employer is not listed', 'withdrawn', 'A01'],
])('takes the booth of an appointment from %s', (description, employerId, expectedBoothCode) => {
  const { appointments } = buildSchedule({ bookings: [buildBooking(employerId, '11:00')] });

  expect(appointments[0].employer.boothCode).toBe(expectedBoothCode);
});

it('sorts booth codes by their numbers, with unassigned booths last', () => {
  const visits = ['', 'B1', 'A10', 'a2'].map((boothCode) => ({ employer: { boothCode } }));

  const boothCodes = sortVisitsByBooth(visits).map(({ employer }) => employer.boothCode);

  expect(boothCodes).toEqual(['a2', 'A10', 'B1', '']);
});

it('edits only the favorites whose index changed', () => {
  const favorites = [buildFavorite('a', 0), buildFavorite('b', 5), buildFavorite('c', null)];

  expect(buildChangedOrderEdits(favorites.map((favorite) => ({ favorite })))).toEqual([
    { fairId: 'fair', employerId: 'b', visitOrder: 1 },
    { fairId: 'fair', employerId: 'c', visitOrder: 2 },
  ]);
});
