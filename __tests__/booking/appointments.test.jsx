import { screen } from '@testing-library/react-native';
import { FAULTS } from '../../test/api.fake';
import createBookingScenario from '../../test/bookingScenario';
import { advanceTime, pressButton, pressDialogButton, setFairTime } from '../../test/interactions';
import { getFairInstant } from '../../test/records';

let scenario;
let api;
let employer;
let slot;
let booking;

beforeEach(() => {
  scenario = createBookingScenario();
  api = scenario.api;
  ({ employer, slot, booking } = scenario.addBookedEmployer({}, '11:00'));
});

function getRow(employerName = 'Halcyon Robotics') {
  return screen.getByRole('button', { name: employerName });
}

async function openBookingSheet() {
  const app = await scenario.openMyDay();
  await pressButton('Halcyon Robotics');
  return app;
}

describe('"Up next"', () => {
  it('shows 10:00 as today and upcoming at 09:00 in Detroit, on a phone in Tokyo', async () => {
    setFairTime('09:00');
    booking.startsAt = getFairInstant('10:00');

    await scenario.openMyDay();

    expect(new Date().getHours()).toBe(23);
    expect(screen.getByText('10:00 AM')).toBeOnTheScreen();
    expect(screen.getByText(/^Today/)).toBeOnTheScreen();
    expect(screen.getByText(/^Up next · in 1 h/)).toBeOnTheScreen();
  });

  it('still shows a booking five minutes before it starts, when its slot is closed', async () => {
    setFairTime('10:55');

    await scenario.openMyDay();

    expect(screen.getByText('Up next · in 5 min')).toBeOnTheScreen();
    expect(getRow()).toBeOnTheScreen();
  });

  it('moves on to the following booking when one ends', async () => {
    setFairTime('11:14');
    scenario.addBookedEmployer({ name: 'Corvane' }, '11:40');
    await scenario.openMyDay();

    await advanceTime(75_000);

    expect(screen.getByText('Corvane with Dana Whitlock')).toBeOnTheScreen();
  });

  it('names the date of a booking on a later day', async () => {
    setFairTime('11:00', { date: '2027-02-07' });

    await scenario.openMyDay();

    expect(screen.getByText('Feb 9, 11:00 AM')).toBeOnTheScreen();
  });

  it('opens the floor plan for a placed booth', async () => {
    Object.assign(scenario.fair, { floorPlanUrl: '/plan.png', planWidth: 800, planHeight: 600 });
    Object.assign(employer, { x: 10, y: 10, w: 40, h: 40 });
    await scenario.openMyDay();

    await pressButton('Show booth B12 on map');

    expect(screen.getByRole('tab', { name: 'Floor plan' })).toBeSelected();
  });

  it('offers no map without a floor plan', async () => {
    await scenario.openMyDay();

    expect(screen.queryByText(/on map/)).toBeNull();
  });
});

describe('the appointments', () => {
  it('mark both bookings of a conflict', async () => {
    scenario.addBookedEmployer({ name: 'Corvane' }, '11:10');

    await scenario.openMyDay();

    expect(getRow()).toHaveTextContent(/Conflicts with 11:10 AM/);
    expect(getRow('Corvane')).toHaveTextContent(/Conflicts with 11:00 AM/);
  });

  it('show the attendance that the recruiter recorded', async () => {
    booking.state = 'attended';

    await scenario.openMyDay();

    expect(getRow()).toHaveTextContent(/Attended/);
  });

  it('are under their dates at a fair of several days', async () => {
    scenario.fair.endsAt = getFairInstant('16:00', '2027-02-10');
    scenario.addBookedEmployer({}, '10:00', { startsAt: getFairInstant('10:00', '2027-02-10') });

    await scenario.openMyDay();

    expect(screen.getByRole('heading', { name: 'Tuesday, February 9' })).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Wednesday, February 10' })).toBeOnTheScreen();
  });

  it('show after a restart offline', async () => {
    const app = await scenario.openMyDay();
    await app.setOnline(false);

    await app.restartApp({ link: `fairs/${scenario.fair.id}/my-day` });

    expect(getRow()).toBeOnTheScreen();
    expect(screen.getByText('Offline – showing data from 10:35 AM')).toBeOnTheScreen();
  });

  it('still show when the session has expired and Sign in is dismissed', async () => {
    const app = await scenario.openMyDay();
    api.database.expireTokens();
    await app.restartApp({ link: `fairs/${scenario.fair.id}/my-day` });

    await pressButton('Back');

    expect(getRow()).toBeOnTheScreen();
    expect(screen.getByText('Your session ended')).toBeOnTheScreen();
  });

  it('load on retry, and the day is not called open until then', async () => {
    const restoreRoute = api.intercept('GET /bookings', FAULTS.serverError);
    await scenario.openMyDay();
    expect(screen.queryByText('Your day is open')).toBeNull();
    restoreRoute();

    await pressButton('Try again');

    expect(getRow()).toBeOnTheScreen();
  });

  it('show with a warning when the directory fails to load', async () => {
    api.intercept('GET /fairs/:fairId/employers', FAULTS.serverError);

    await scenario.openMyDay();

    expect(getRow()).toHaveTextContent(/Booth B12/);
    expect(screen.getByText('We couldn’t load all of your day')).toBeOnTheScreen();
  });

  it('can be shared as a calendar file', async () => {
    const { files, apiUrl } = (await scenario.openMyDay()).device;

    await pressButton('Share as a calendar file');

    expect(files.downloadFile).toHaveBeenCalledWith(
      expect.objectContaining({ url: `${apiUrl}/fairs/${scenario.fair.id}/calendar.ics` }),
    );
    expect(files.shareFile).toHaveBeenCalledWith(
      'file:///downloads/Spring Engineering Fair.ics',
      'text/calendar',
    );
  });
});

describe('the sheet of a booking', () => {
  it.each([
    ['Details', 'Warehouse arms and grippers.'],
    ['Reschedule', 'You’re booked for 11:00 AM'],
  ])('opens the screen of "%s"', async (label, expectedText) => {
    await openBookingSheet();

    await pressButton(label);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  function expectChangesDisabled(reason) {
    expect(screen.getByRole('button', { name: 'Cancel booking' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Reschedule' })).toBeDisabled();
    expect(screen.getByText(reason)).toBeOnTheScreen();
  }

  it('disables changes offline, with the reason', async () => {
    const app = await openBookingSheet();

    await app.setOnline(false);

    expectChangesDisabled('You’re offline. Changing or cancelling needs a connection.');
  });

  it('disables changes once the booking has started, with the reason', async () => {
    setFairTime('11:00');

    await openBookingSheet();

    expectChangesDisabled('This booking has started, so it can’t be changed.');
  });
});

describe('cancelling', () => {
  beforeEach(async () => {
    await openBookingSheet();
    await pressButton('Cancel booking');
  });

  it('asks first and names the consequence', () => {
    expect(screen.getByText(/11:00 AM spot, and Halcyon Robotics loses access/)).toBeOnTheScreen();
  });

  it('keeps the booking when the student declines', async () => {
    await pressDialogButton('Keep booking');

    expect(booking.state).toBe('booked');
    expect(getRow()).toBeOnTheScreen();
  });

  it('acceptance check 11: cancels, frees the spot and removes the booking from My day', async () => {
    api.intercept('GET /bookings', FAULTS.noAnswer);

    await pressDialogButton('Cancel booking');

    expect(booking.state).toBe('cancelled');
    expect(slot.bookedCount).toBe(0);
    expect(screen.queryByText(/Halcyon Robotics/)).toBeNull();
  });

  it('succeeds on retry after a server error', async () => {
    const restoreRoute = api.intercept('POST /bookings/:bookingId/cancel', FAULTS.serverError);
    await pressDialogButton('Cancel booking');
    restoreRoute();

    await pressButton('Try again');

    expect(screen.getByText('Your day is open')).toBeOnTheScreen();
  });
});
