import { screen } from '@testing-library/react-native';
import { createCounselorScenario } from '../../test/counselorScenario';
import { pressButton, pressControl, setFairTime } from '../../test/interactions';
import { getFairInstant } from '../../test/records';
import { TWO_DAY_HOURS } from '../../test/recruiterScenario';

const EXPORT_BUTTON_NAME = 'Export bookings as CSV';

let api, database, fair, openConsole, recruiter;

beforeEach(() => {
  ({ api, database, fair, openConsole } = createCounselorScenario());
  recruiter = database.addRecruiter(database.addEmployer(fair));
});

/** Adds a slot for three students, with a booking in each of `states`. */
function addSlotWithBookings(startsAt, states) {
  const slot = database.addSlot(fair, recruiter, { startsAt, capacity: 3 });
  for (const state of states) database.addBooking(slot, database.addStudent(), { state });
}

const getLabels = (role) => screen.getAllByRole(role).map(({ props }) => props['aria-label']);

it('totals employers, bookings, filled slots and attendance', async () => {
  addSlotWithBookings(getFairInstant('10:00'), ['attended', 'attended', 'noShow']);
  addSlotWithBookings(getFairInstant('11:00'), ['booked', 'booked', 'cancelled']);

  await openConsole('Report');

  expect(getLabels('group')).toEqual([
    '1 Employer',
    '5 Bookings',
    '83% Slots filled',
    '2 Attended',
    '1 No-show',
    '2 Unmarked',
    '67% Turnout',
  ]);
});

it('charts bookings by hour in the time zone of the fair', async () => {
  addSlotWithBookings(getFairInstant('11:45'), ['booked', 'booked']);

  await openConsole('Report');

  expect(getLabels('img').slice(0, 3)).toEqual([
    '10:00 AM: 0 bookings',
    '11:00 AM: 2 bookings',
    '12:00 PM: 0 bookings',
  ]);
});

describe('at a fair of several days', () => {
  beforeEach(async () => {
    Object.assign(fair, TWO_DAY_HOURS);
    addSlotWithBookings(getFairInstant('11:00'), ['attended']);
    addSlotWithBookings(getFairInstant('12:00', '2027-02-10'), ['booked', 'booked']);
    setFairTime('10:00', { date: '2027-02-10' });
    await openConsole('Report');
  });

  it('charts today first', () => {
    expect(getLabels('img')).toEqual(['11:00 AM: 0 bookings', '12:00 PM: 2 bookings']);
  });

  it('charts the chosen day', async () => {
    await pressControl('radio', 'Feb 9');

    expect(getLabels('img')).toEqual(['11:00 AM: 1 booking', '12:00 PM: 0 bookings']);
  });
});

it('lists the employers who take bookings but have no slots', async () => {
  database.addEmployer(fair, { name: 'Corvane Aerospace', bookingEnabled: false });

  await openConsole('Report');

  expect(screen.getByText('1 employer with no slots yet')).toBeOnTheScreen();
  expect(screen.getByText('Halcyon Robotics')).toBeOnTheScreen();
});

it('opens the invite codes of an employer without slots', async () => {
  await openConsole('Report', 'Halcyon Robotics');

  const [request] = api.getRequests('GET /invite-codes');
  expect(request.query.employerId).toBe(recruiter.employerId);
});

describe('export', () => {
  it('shares the bookings as CSV', async () => {
    addSlotWithBookings(getFairInstant('11:00'), ['booked']);
    const { device } = await openConsole('Report');

    await pressButton(EXPORT_BUTTON_NAME);

    expect(device.files.shareFile).toHaveBeenCalledWith(
      'file:///downloads/Spring Engineering Fair bookings.csv',
      'text/csv',
    );
  });

  it('is disabled without bookings, with the reason', async () => {
    await openConsole('Report');

    expect(screen.getByLabelText(EXPORT_BUTTON_NAME)).toBeDisabled();
    expect(screen.getByText('There are no bookings to export yet.')).toBeOnTheScreen();
  });

  it('is disabled offline, with the reason', async () => {
    addSlotWithBookings(getFairInstant('11:00'), ['booked']);
    const app = await openConsole('Report');

    await app.setOnline(false);

    expect(screen.getByLabelText(EXPORT_BUTTON_NAME)).toBeDisabled();
    expect(screen.getByText(/Reconnect to export/)).toBeOnTheScreen();
  });
});
