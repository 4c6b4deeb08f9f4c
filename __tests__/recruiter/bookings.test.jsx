import { screen } from '@testing-library/react-native';
import { FAULTS } from '../../test/api.fake';
import {
  advanceTime,
  getTexts,
  pressButton,
  pressControl,
  pressDialogButton,
  pullToRefresh,
} from '../../test/interactions';
import { createRecruiterScenario, TWO_DAY_HOURS } from '../../test/recruiterScenario';

let api, database, fair, employer, recruiter, teammate, addSlot, addBooking, openConsole;

beforeEach(() => {
  ({ api, database, fair, employer, recruiter, teammate, addSlot, addBooking, openConsole } =
    createRecruiterScenario());
});

describe('the list', () => {
  it('sorts bookings into Now, Next and Earlier', async () => {
    addBooking('Wei', addSlot('11:00'));
    addBooking('Jonah', addSlot('10:00'));
    addBooking('Maya', addSlot('10:30'));

    await openConsole();

    expect(getTexts(/^(Now|Next|Earlier|Wei|Jonah|Maya)$/).join(' ')).toBe(
      'Now Maya Next Wei Earlier Jonah',
    );
  });

  it('shows times in the time zone of the fair', async () => {
    addBooking('Maya', addSlot('10:30'));

    await openConsole();

    expect(screen.getByText('10:30 – 10:45 AM')).toBeOnTheScreen();
  });

  it('moves a booking to Now when it starts', async () => {
    addBooking('Maya', addSlot('10:36'));
    await openConsole();

    await advanceTime(75_000);

    expect(getTexts(/^(Now|Next)$/)).toEqual(['Now']);
  });

  it('lists the own booking first under Now', async () => {
    addBooking('Wei', addSlot('10:25', { owner: teammate }));
    addBooking('Maya', addSlot('10:30'));

    await openConsole();

    expect(getTexts(/^(Maya|Wei)$/)).toEqual(['Maya', 'Wei']);
  });

  it('shows a new booking without a manual refresh', async () => {
    const { device } = await openConsole();
    addBooking('Maya', addSlot('11:00'));

    device.socketServer.publishToUser(recruiter, { type: 'bookings_changed' });
    await advanceTime(3000);

    expect(await screen.findByText('Maya')).toBeOnTheScreen();
  });

  it('omits cancelled bookings', async () => {
    addBooking('Maya', addSlot('11:00'), { state: 'cancelled' });

    await openConsole();

    expect(screen.getByText('No bookings yet')).toBeOnTheScreen();
  });

  it('shows dates at a fair of several days', async () => {
    Object.assign(fair, TWO_DAY_HOURS);
    addBooking('Maya', addSlot('11:00'));
    addBooking('Wei', addSlot('10:00', { date: '2027-02-10' }));

    await openConsole();

    expect(getTexts(/February|^(Maya|Wei)$/)).toEqual([
      'Tuesday, February 9',
      'Maya',
      'Wednesday, February 10',
      'Wei',
    ]);
  });

  it('names the teammate whom a student booked', async () => {
    addBooking('Wei', addSlot('11:00', { owner: teammate }));

    await openConsole();

    expect(screen.getByRole('button', { name: 'Wei' })).toHaveTextContent(/with Tomás Keller/);
  });

  it('hides the bookings of teammates with "Only mine"', async () => {
    addBooking('Maya', addSlot('11:00'));
    addBooking('Wei', addSlot('11:00', { owner: teammate }));
    await openConsole();

    await pressControl('checkbox', 'Only mine');

    expect(getTexts(/^(Maya|Wei)$/)).toEqual(['Maya']);
  });

  it('offers the whole team when "Only mine" matches nothing', async () => {
    addBooking('Wei', addSlot('11:00', { owner: teammate }));
    await openConsole();
    await pressControl('checkbox', 'Only mine');

    await pressButton('Show the whole team');

    expect(screen.getByText('Wei')).toBeOnTheScreen();
  });

  it('mounts only the visible rows of 600 bookings', async () => {
    for (let index = 0; index < 600; index += 1) addBooking(`Student ${index}`, addSlot('11:00'));

    await openConsole();

    expect(screen.getByLabelText('600 Booked')).toBeOnTheScreen();
    expect(getTexts(/^Student \d+$/).length).toBeLessThan(30);
  });
});

it('counts bookings, bookable spots and attendance', async () => {
  const pastSlot = addSlot('10:00', { capacity: 3 });
  addBooking('Jonah', pastSlot, { state: 'attended' });
  addBooking('Amir', pastSlot, { state: 'noShow' });
  addBooking('Maya', addSlot('11:00', { capacity: 3 }));

  await openConsole();

  const labels = screen.getAllByRole('group').map(({ props }) => props['aria-label']);
  expect(labels).toEqual(['3 Booked', '2 Open spots', '1 Attended', '1 No-show']);
});

it('warns when booking is off for the employer', async () => {
  employer.bookingEnabled = false;

  await openConsole();

  expect(screen.getByText('Students can’t book you at this fair')).toBeOnTheScreen();
});

it('opens Sign in when the token has expired', async () => {
  await openConsole();
  database.expireTokens();

  await pullToRefresh();

  expect(await screen.findByLabelText('Password')).toBeOnTheScreen();
});

describe('attendance', () => {
  it.each([
    ['attended', 'Mark Maya as attended', 'Mark attended'],
    ['noShow', 'Mark Maya as a no-show', 'Mark no-show'],
  ])('records the state %s once confirmed', async (expectedState, buttonName, confirmName) => {
    const booking = addBooking('Maya', addSlot('10:30'));
    await openConsole();

    await pressButton(buttonName);
    await pressDialogButton(confirmName);

    expect(booking.state).toBe(expectedState);
  });

  it('warns that it is final before recording anything', async () => {
    const booking = addBooking('Maya', addSlot('10:30'));
    await openConsole();

    await pressButton('Mark Maya as attended');

    expect(screen.getByText(/This is final/)).toBeOnTheScreen();
    expect(booking.state).toBe('booked');
  });

  it('is offered only for unmarked bookings that have started', async () => {
    addBooking('Jonah', addSlot('10:00'), { state: 'noShow' });
    addBooking('Amir', addSlot('10:15'));
    addBooking('Wei', addSlot('11:00'));

    await openConsole();

    expect(screen.getByLabelText(/as attended$/)).toHaveAccessibleName('Mark Amir as attended');
  });

  it('shows the result without waiting for the list to refetch', async () => {
    addBooking('Amir', addSlot('10:00'));
    await openConsole();
    api.intercept('GET /bookings', FAULTS.noAnswer);

    await pressButton('Mark Amir as attended');
    await pressDialogButton('Mark attended');

    expect(screen.getByRole('button', { name: 'Amir' })).toHaveTextContent(/Attended/);
  });

  it('shows the state that a teammate recorded first', async () => {
    const booking = addBooking('Amir', addSlot('10:00'));
    await openConsole();
    booking.state = 'noShow';

    await pressButton('Mark Amir as attended');
    await pressDialogButton('Mark attended');

    expect(screen.getByText('This booking can’t be changed anymore.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Amir' })).toHaveTextContent(/No-show/);
  });
});

describe('offline', () => {
  it('disables the actions and says why', async () => {
    addBooking('Maya', addSlot('10:30'));
    const app = await openConsole();

    await app.setOnline(false);

    expect(
      screen.getAllByRole('button', { name: /^(Mark|Open) Maya/, disabled: true }),
    ).toHaveLength(3);
    expect(screen.getByText('Reconnect to open résumés and mark attendance.')).toBeOnTheScreen();
  });

  it('lists the stored bookings after a restart', async () => {
    addBooking('Maya', addSlot('11:00'));
    const app = await openConsole();
    await advanceTime(2000);
    await app.setOnline(false);
    await app.restartApp();

    await pressButton(fair.name);

    expect(screen.getByText('Maya')).toBeOnTheScreen();
    expect(screen.getByText('Offline – showing data from 10:35 AM')).toBeOnTheScreen();
  });
});
