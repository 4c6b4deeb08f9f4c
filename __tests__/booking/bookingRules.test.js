import { getFairInstant, NOW } from '../../test/records';
import {
  findOfferRestriction,
  findStudentRestriction,
  isChangeable,
  isSlotOpen,
  listSlotOptions,
  mergeSavedBooking,
} from '../../utils/bookingRules';

const STUDENT = { role: 'student', resume: { id: 'resume' } };
const TIMING = { startsAt: getFairInstant('11:00'), minutes: 15 };
const START_TIME = Date.parse(TIMING.startsAt);
const SLOT = { id: 'slot', capacity: 2, bookedCount: 1, ...TIMING };
const BOOKING = { id: 'booking', slotId: 'other', employerId: 'other', state: 'booked', ...TIMING };

describe('findOfferRestriction', () => {
  const OFFER = {
    fair: { bookingEnabled: true },
    employer: { bookingEnabled: true },
    user: STUDENT,
    isFairOver: false,
  };

  it.each([
    ['a student', {}, undefined],
    ['a guest', { user: null }, undefined],
    ['a recruiter', { user: { role: 'recruiter' } }, 'staff'],
    ['a counselor', { user: { role: 'counselor' } }, 'staff'],
    ['a fair with booking off', { fair: { bookingEnabled: false } }, 'disabled'],
    ['a fair that has not loaded', { fair: undefined }, 'disabled'],
    ['an employer with booking off', { employer: { bookingEnabled: false } }, 'disabled'],
    ['an unlisted employer', { employer: undefined }, 'withdrawn'],
    ['a fair that has ended', { isFairOver: true }, 'fairOver'],
  ])('classifies %s', (description, overrides, expectedRestriction) => {
    expect(findOfferRestriction({ ...OFFER, ...overrides })).toBe(expectedRestriction);
  });
});

describe('findStudentRestriction', () => {
  const SEVEN_BOOKINGS = Array(7).fill(BOOKING);

  it.each([
    ['held', {}, 'limitReached'],
    ['attended', { state: 'attended' }, undefined],
    ['the one being rescheduled', { employerId: 'employer' }, undefined],
  ])('applies the limit when the eighth booking is %s', (description, overrides, expected) => {
    const fairBookings = [...SEVEN_BOOKINGS, { ...BOOKING, ...overrides }];

    expect(
      findStudentRestriction({ user: STUDENT, fairBookings, employerId: 'employer', now: NOW }),
    ).toBe(expected);
  });
});

describe('isSlotOpen', () => {
  const CLOSING_TIME = Date.parse(getFairInstant('10:45'));

  it('closes a slot exactly 15 minutes before its start', () => {
    expect(isSlotOpen(SLOT, CLOSING_TIME - 1)).toBe(true);
    expect(isSlotOpen(SLOT, CLOSING_TIME)).toBe(false);
  });

  it('closes a slot at its capacity', () => {
    expect(isSlotOpen({ ...SLOT, bookedCount: 2 }, NOW)).toBe(false);
  });
});

describe('isChangeable', () => {
  it('allows a change until the start', () => {
    expect(isChangeable(BOOKING, START_TIME - 1)).toBe(true);
    expect(isChangeable(BOOKING, START_TIME)).toBe(false);
  });
});

describe('listSlotOptions', () => {
  it.each([
    ['an overlapping booking', { startsAt: getFairInstant('11:14') }, true],
    ['a booking that starts at its end', { startsAt: getFairInstant('11:15') }, false],
    ['a booking that ends at its start', { startsAt: getFairInstant('10:45') }, false],
    ['a cancelled booking', { state: 'cancelled' }, false],
  ])('compares a slot with %s', (description, overrides, isBusy) => {
    const bookings = [{ ...BOOKING, ...overrides }];

    expect(listSlotOptions({ slots: [SLOT], bookings, now: NOW })).toEqual([{ ...SLOT, isBusy }]);
  });

  function listReplacements(replacedBooking) {
    return listSlotOptions({
      slots: [SLOT],
      bookings: [replacedBooking],
      replacedBooking,
      now: NOW,
    });
  }

  it('counts the time of the replaced booking as free', () => {
    expect(listReplacements(BOOKING)).toEqual([{ ...SLOT, isBusy: false }]);
  });

  it('omits the slot of the replaced booking', () => {
    expect(listReplacements({ ...BOOKING, slotId: SLOT.id })).toEqual([]);
  });
});

describe('mergeSavedBooking', () => {
  it('does not repeat a booking that a refetch has already added', () => {
    expect(mergeSavedBooking([BOOKING], BOOKING)).toEqual([BOOKING]);
  });

  it('marks the replaced booking as cancelled', () => {
    const savedBooking = { ...BOOKING, id: 'saved' };

    expect(mergeSavedBooking([BOOKING], savedBooking, BOOKING.id)).toEqual([
      { ...BOOKING, state: 'cancelled' },
      savedBooking,
    ]);
  });
});
