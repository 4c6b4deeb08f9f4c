import { screen } from '@testing-library/react-native';
import { FAULTS } from '../../test/api.fake';
import createBookingScenario from '../../test/bookingScenario';
import { pressButton, pressControl, setFairTime } from '../../test/interactions';
import { waitForLiveUpdate } from '../../test/liveSteps';
import { getFairInstant } from '../../test/records';

const OVERLAP_MESSAGE = 'You already have a booking at that time';
const TAKEN_MESSAGE = 'That time was just taken';

let scenario;
let api;
let employer;
let slots;

beforeEach(() => {
  scenario = createBookingScenario();
  api = scenario.api;
  ({ employer, slots } = scenario.addEmployerWithSlots({}, ['11:00', '11:40']));
});

async function openSummary(time = '11:40 AM') {
  const app = await scenario.openBookTime(employer);
  await pressControl('radio', time);
  await pressButton(`Continue with ${time}`);
  return app;
}

function bookAsOtherStudent(slot) {
  api.database.addBooking(slot, api.database.addStudent());
}

async function expectMyDayToShow(time) {
  expect(await screen.findByRole('tab', { name: 'My day' })).toBeSelected();
  expect(screen.getByText(time)).toBeOnTheScreen();
  expect(screen.getAllByRole('button', { name: 'Halcyon Robotics' })).toHaveLength(1);
}

describe('booking', () => {
  it('states the time and that the résumé is shared before it books', async () => {
    await openSummary();

    expect(screen.getByText('11:40 – 11:55 AM EST')).toBeOnTheScreen();
    expect(screen.getByText('Your résumé will be shared')).toBeOnTheScreen();
    expect(screen.getByText(/Halcyon Robotics can open maya-okafor\.pdf/)).toBeOnTheScreen();
    expect(api.database.bookings).toEqual([]);
  });

  it('opens My day with the booking, without waiting for a refetch', async () => {
    await openSummary();
    api.intercept('GET /bookings', FAULTS.noAnswer);

    await pressButton('Confirm booking');

    await expectMyDayToShow('11:40 AM');
  });

  it('sends one request for two taps', async () => {
    await openSummary();
    api.intercept('POST /bookings', FAULTS.noAnswer);

    await pressButton('Confirm booking');
    await pressButton('Confirm booking');

    expect(api.getRequests('POST /bookings')).toHaveLength(1);
  });

  it('returns to the slots on "Change time"', async () => {
    await openSummary();

    await pressButton('Change time');

    expect(screen.queryByText('Your résumé will be shared')).toBeNull();
    expect(screen.getByRole('radio', { name: '11:40 AM' })).toBeChecked();
  });
});

describe('a refusal', () => {
  it('acceptance check 7: tells the second student that the time was just taken', async () => {
    await openSummary();
    bookAsOtherStudent(slots[1]);

    await pressButton('Confirm booking');

    expect(screen.getByText(TAKEN_MESSAGE)).toBeOnTheScreen();
    expect(api.database.bookings).toHaveLength(1);
  });

  it('refreshes the slots', async () => {
    await openSummary();
    bookAsOtherStudent(slots[1]);

    await pressButton('Confirm booking');

    expect(screen.getByRole('radio')).toHaveTextContent(/11:00 AM/);
  });

  it('stays beside the waitlist offer when the last slot was taken', async () => {
    await openSummary();
    slots.forEach(bookAsOtherStudent);

    await pressButton('Confirm booking');

    expect(screen.getByText(TAKEN_MESSAGE)).toBeOnTheScreen();
    expect(screen.getByText('Tell me when a time opens')).toBeOnTheScreen();
  });

  it('acceptance check 8: rejects 10:10 for a student who is booked at 10:00', async () => {
    setFairTime('09:00');
    scenario.addBookedEmployer({ name: 'Corvane' }, '10:00', { minutes: 15 });
    slots[0].startsAt = getFairInstant('10:10');
    await scenario.openBookTime(employer);

    await pressControl('radio', '10:10 AM');

    expect(screen.getByText(OVERLAP_MESSAGE)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Choose a time' })).toBeDisabled();
  });

  it('names an overlap with a booking that was made on another phone', async () => {
    await openSummary();
    scenario.addBookedEmployer({ name: 'Corvane' }, '11:30');

    await pressButton('Confirm booking');

    expect(screen.getByText(OVERLAP_MESSAGE)).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: '11:40 AM' })).toHaveTextContent(/You’re busy/);
  });

  it('disappears when a free slot is chosen', async () => {
    scenario.addBookedEmployer({ name: 'Corvane' }, '11:00');
    await scenario.openBookTime(employer);
    await pressControl('radio', '11:00 AM');

    await pressControl('radio', '11:40 AM');

    expect(screen.queryByText(OVERLAP_MESSAGE)).toBeNull();
  });

  it('reveals that booking was turned off', async () => {
    await openSummary();
    scenario.fair.bookingEnabled = false;

    await pressButton('Confirm booking');

    expect(screen.getByText('Booking is off')).toBeOnTheScreen();
  });

  it('of an expired token closes the summary and opens Sign in', async () => {
    await openSummary();
    api.database.expireTokens();

    await pressButton('Confirm booking');

    expect(await screen.findByLabelText('Password')).toBeOnTheScreen();
    expect(screen.queryByText('Change time', { includeHiddenElements: true })).toBeNull();
  });
});

describe('an unreliable network', () => {
  it('books on retry after a server error', async () => {
    await openSummary();
    const restoreRoute = api.intercept('POST /bookings', FAULTS.serverError);
    await pressButton('Confirm booking');
    restoreRoute();

    await pressButton('Try again');

    await expectMyDayToShow('11:40 AM');
  });

  it('shows the same booking as a success on retry after a lost response', async () => {
    await openSummary();
    api.intercept('GET /bookings', FAULTS.noAnswer);
    const restoreRoute = api.intercept('POST /bookings', FAULTS.lostResponse);
    await pressButton('Confirm booking');
    restoreRoute();

    await pressButton('Try again');

    await expectMyDayToShow('11:40 AM');
    expect(api.database.bookings).toHaveLength(1);
  });

  it('shows a success when a refetch reveals the booking of a lost response', async () => {
    await openSummary();
    api.intercept('POST /bookings', FAULTS.lostResponse);

    await pressButton('Confirm booking');

    await expectMyDayToShow('11:40 AM');
  });

  it('shows a success when a live update arrives before the response', async () => {
    const { device } = await openSummary();
    api.intercept('POST /bookings', (respond) => {
      respond();
      device.socketServer.publishToUser(scenario.student, { type: 'bookings_changed' });
      return FAULTS.noAnswer();
    });

    await pressButton('Confirm booking');
    await waitForLiveUpdate();

    await expectMyDayToShow('11:40 AM');
  });

  it('disables booking offline, with the reason', async () => {
    const app = await scenario.openBookTime(employer);
    await pressControl('radio', '11:40 AM');

    await app.setOnline(false);

    expect(screen.getByRole('button', { name: 'Continue with 11:40 AM' })).toBeDisabled();
    expect(screen.getByText('You’re offline. Booking needs a connection.')).toBeOnTheScreen();
  });

  it('disables the open summary when the connection drops', async () => {
    const app = await openSummary();

    await app.setOnline(false);

    expect(screen.getByRole('button', { name: 'Confirm booking' })).toBeDisabled();
  });
});

describe('rescheduling', () => {
  const RESCHEDULE_ROUTE = 'POST /bookings/:bookingId/reschedule';

  beforeEach(() => {
    api.database.addBooking(slots[0], scenario.student);
  });

  it('names the time that it replaces', async () => {
    await openSummary();

    expect(screen.getByText('Replaces 11:00 AM')).toBeOnTheScreen();
  });

  it('replaces the booking in My day, without waiting for a refetch', async () => {
    await openSummary();
    api.intercept('GET /bookings', FAULTS.noAnswer);

    await pressButton('Confirm new time');

    await expectMyDayToShow('11:40 AM');
  });

  it('keeps the held time when the new one was taken', async () => {
    await openSummary();
    bookAsOtherStudent(slots[1]);

    await pressButton('Confirm new time');

    expect(screen.getByText(TAKEN_MESSAGE)).toBeOnTheScreen();
    expect(screen.getByText('You’re booked for 11:00 AM')).toBeOnTheScreen();
  });

  it('shows a success after a lost response', async () => {
    await openSummary();
    api.intercept(RESCHEDULE_ROUTE, FAULTS.lostResponse);

    await pressButton('Confirm new time');

    await expectMyDayToShow('11:40 AM');
  });
});
