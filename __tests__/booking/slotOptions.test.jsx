import { screen, within } from '@testing-library/react-native';
import { FAULTS } from '../../test/api.fake';
import createBookingScenario from '../../test/bookingScenario';
import { advanceTime, pressButton, pressControl, setFairTime } from '../../test/interactions';
import { getFairInstant } from '../../test/records';

let scenario;
let employer;
let recruiter;
let slots;

beforeEach(() => {
  scenario = createBookingScenario();
  ({ employer, recruiter, slots } = scenario.addEmployerWithSlots({}, ['11:00', '11:40']));
});

function getGroupSlot(groupLabel, time) {
  return within(screen.getByLabelText(groupLabel)).getByRole('radio', { name: time });
}

describe('the list', () => {
  it('groups the open slots by recruiter', async () => {
    const colleague = scenario.database.addRecruiter(employer, { displayName: 'Tomás Keller' });
    scenario.database.addSlot(scenario.fair, colleague, { startsAt: getFairInstant('11:20') });

    await scenario.openBookTime(employer);

    expect(getGroupSlot('Dana Whitlock', '11:40 AM')).toBeOnTheScreen();
    expect(getGroupSlot('Tomás Keller', '11:20 AM')).toBeOnTheScreen();
  });

  it('groups the slots by date at a fair of several days', async () => {
    scenario.fair.endsAt = getFairInstant('16:00', '2027-02-10');
    slots[1].startsAt = getFairInstant('11:40', '2027-02-10');

    await scenario.openBookTime(employer);

    expect(getGroupSlot('Dana Whitlock · Tuesday, February 9', '11:00 AM')).toBeOnTheScreen();
    expect(getGroupSlot('Dana Whitlock · Wednesday, February 10', '11:40 AM')).toBeOnTheScreen();
  });

  it('shows the remaining spots of a slot', async () => {
    Object.assign(slots[0], { capacity: 3, bookedCount: 1 });

    await scenario.openBookTime(employer);

    expect(screen.getByRole('radio', { name: '11:00 AM' })).toHaveTextContent(/2 spots/);
  });

  it('shows the length of each slot when the lengths differ', async () => {
    slots[1].minutes = 30;

    await scenario.openBookTime(employer);

    expect(screen.getByRole('radio', { name: '11:40 AM' })).toHaveTextContent(/30 min/);
  });

  it('drops a selected slot when it closes', async () => {
    setFairTime('10:44');
    await scenario.openBookTime(employer);
    await pressControl('radio', '11:00 AM');

    await advanceTime(75_000);

    expect(screen.queryByRole('radio', { name: '11:00 AM' })).toBeNull();
    expect(screen.getByRole('button', { name: 'Choose a time' })).toBeDisabled();
  });

  it('counts the bookings used at this fair', async () => {
    scenario.addBookedEmployer({ name: 'Corvane' }, '14:00');

    await scenario.openBookTime(employer);

    expect(screen.getByText('1 of 8 bookings used')).toBeOnTheScreen();
  });

  it('marks a slot that overlaps a booking at another fair', async () => {
    const { database, student } = scenario;
    const otherFair = database.addFair();
    database.addEmployer(otherFair, employer);
    database.addBooking(database.addSlot(otherFair, recruiter), student);

    await scenario.openBookTime(employer);

    expect(screen.getByRole('radio', { name: '11:00 AM' })).toHaveTextContent(/You’re busy/);
  });

  it('loads the slots on retry after a server error', async () => {
    const restoreRoute = scenario.api.intercept('GET /fairs/:fairId/slots', FAULTS.serverError);
    await scenario.openBookTime(employer);
    restoreRoute();

    await pressButton('Try again');

    expect(screen.getAllByRole('radio')).toHaveLength(2);
  });
});

describe('a restriction', () => {
  function addEightBookings() {
    for (let index = 0; index < 8; index += 1) scenario.addBookedEmployer({}, '15:00');
  }

  function addStartedBooking() {
    slots[0].startsAt = getFairInstant('10:30');
    scenario.database.addBooking(slots[0], scenario.student);
  }

  it.each([
    ['Booking is off', () => Object.assign(employer, { bookingEnabled: false })],
    ['This fair has ended', () => jest.setSystemTime(Date.parse(scenario.fair.endsAt))],
    ['No longer attending', () => scenario.database.directoriesByFairId[scenario.fair.id].pop()],
    ['Add your résumé to book', () => Object.assign(scenario.student, { resume: null })],
    ['You’ve used all 8 bookings', addEightBookings],
    ['Your booking has already started', addStartedBooking],
  ])('replaces the slots with "%s"', async (expectedTitle, arrange) => {
    arrange();

    await scenario.openBookTime(employer);

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
    expect(screen.queryByRole('radio')).toBeNull();
  });

  it('keeps a recruiter from booking', async () => {
    await scenario.openBookTime(employer, recruiter);

    expect(screen.getByText('Booking is for students')).toBeOnTheScreen();
  });

  it('sends a guest to Sign in', async () => {
    await scenario.openBookTime(employer, null);

    await pressButton('Sign in');

    expect(screen.getByLabelText('Password')).toBeOnTheScreen();
  });
});

describe('the waitlist', () => {
  function fillSlots() {
    for (const slot of slots) slot.bookedCount = slot.capacity;
  }

  function buildEntry() {
    return { studentId: scenario.student.id, fairId: scenario.fair.id, employerId: employer.id };
  }

  it('is not offered while a slot can be booked', async () => {
    await scenario.openBookTime(employer);

    expect(screen.queryByText('Tell me when a time opens')).toBeNull();
  });

  it('is offered when every open slot overlaps a booking', async () => {
    slots[1].bookedCount = 1;
    scenario.addBookedEmployer({ name: 'Corvane' }, '11:00');

    await scenario.openBookTime(employer);

    expect(screen.getByRole('button', { name: 'Tell me when a time opens' })).toBeEnabled();
  });

  it('can be joined when every slot is full', async () => {
    fillSlots();
    await scenario.openBookTime(employer);

    await pressButton('Tell me when a time opens');

    expect(screen.getByText('You’re on the waitlist')).toBeOnTheScreen();
    expect(scenario.database.waitlistEntries).toEqual([buildEntry()]);
  });

  it('can be left, also after a slot has opened', async () => {
    scenario.database.waitlistEntries.push(buildEntry());
    await scenario.openBookTime(employer);

    await pressButton('Leave the waitlist');

    expect(screen.queryByText('You’re on the waitlist')).toBeNull();
    expect(scenario.database.waitlistEntries).toEqual([]);
  });

  it('is disabled offline, with the reason', async () => {
    fillSlots();
    const app = await scenario.openBookTime(employer);

    await app.setOnline(false);

    expect(screen.getByRole('button', { name: 'Tell me when a time opens' })).toBeDisabled();
    expect(screen.getByText('You’re offline. The waitlist needs a connection.')).toBeOnTheScreen();
  });

  it('is not offered to a student who holds a booking with the employer', async () => {
    scenario.database.addBooking(slots[0], scenario.student);
    fillSlots();

    await scenario.openBookTime(employer);

    expect(screen.getByText('No other times are open')).toBeOnTheScreen();
    expect(screen.queryByText('Tell me when a time opens')).toBeNull();
  });
});
