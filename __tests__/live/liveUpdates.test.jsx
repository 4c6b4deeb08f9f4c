import { screen } from '@testing-library/react-native';
import createBookingScenario from '../../test/bookingScenario';
import { addNotification } from '../../test/fakeApi/notifications.routes';
import { pressButton } from '../../test/interactions';
import { waitForLiveUpdate } from '../../test/liveSteps';
import renderApp from '../../test/renderApp';

let scenario, api, database, fair, student;

const querySlot = (time) => screen.queryByRole('radio', { name: time });

beforeEach(() => {
  scenario = createBookingScenario();
  ({ api, database, fair, student } = scenario);
});

describe('events', () => {
  it('remove a slot that another student has booked', async () => {
    const { employer, slots } = scenario.addEmployerWithSlots({}, ['11:00', '11:30']);
    const { device } = await scenario.openBookTime(employer);

    database.addBooking(slots[0], database.addStudent());
    device.socketServer.publishSlotChange(fair, employer.id);
    await waitForLiveUpdate();

    expect(querySlot('11:00 AM')).toBeNull();
    expect(querySlot('11:30 AM')).toBeOnTheScreen();
  });

  it.each([
    ['the slots of another employer', { type: 'slots_changed', employerId: 'employer-2' }],
    ['an unknown type', { type: 'weather_changed' }],
  ])('cause no request for %s', async (description, event) => {
    const { employer } = scenario.addEmployerWithSlots({}, ['11:00']);
    const { device } = await scenario.openBookTime(employer);
    const requestCount = api.requests.length;

    device.socketServer.publishToFair(fair, event);
    await waitForLiveUpdate();

    expect(api.requests).toHaveLength(requestCount);
  });

  it('add a new employer to the directory of a guest', async () => {
    const { device } = await scenario.openDirectory(null);

    database.addEmployer(fair, { name: 'Lumière Capital' });
    device.socketServer.publishToFair(fair, { type: 'directory_changed' });
    await waitForLiveUpdate();

    expect(screen.getByText('Lumière Capital')).toBeOnTheScreen();
  });

  it('show that booking was turned off', async () => {
    database.addEmployer(fair);
    const { device } = await scenario.openDirectory();

    fair.bookingEnabled = false;
    device.socketServer.publishToFair(fair, { type: 'directory_changed' });
    await waitForLiveUpdate();

    expect(screen.getByText(/career center/)).toBeOnTheScreen();
  });

  it('add a new booking to the list of the recruiter', async () => {
    const { recruiter, slots } = scenario.addEmployerWithSlots({}, ['11:00']);
    const { device } = await renderApp({ api, user: recruiter });
    await pressButton(fair.name);

    database.addBooking(slots[0], student);
    device.socketServer.publishToUser(recruiter, { type: 'bookings_changed' });
    await waitForLiveUpdate();

    expect(screen.getByText(student.displayName)).toBeOnTheScreen();
  });
});

describe('after a gap', () => {
  it('refetches the fair when the socket has reconnected', async () => {
    const { device } = await scenario.openDirectory(null);

    device.socketServer.getOpenSockets()[0].close(1006);
    database.addEmployer(fair, { name: 'Lumière Capital' });
    await waitForLiveUpdate();

    expect(screen.getByText('Lumière Capital')).toBeOnTheScreen();
  });

  it('refetches the bookings after a moment in the background', async () => {
    const { booking } = scenario.addBookedEmployer({}, '11:00');
    const { setForeground } = await scenario.openMyDay();

    await setForeground(false);
    booking.state = 'cancelled';
    await setForeground(true);

    expect(screen.getByText('Your day is open')).toBeOnTheScreen();
  });
});

it('opens Sign in when the server ends the token of the socket', async () => {
  const { device } = await renderApp({ api, user: student });

  database.expireTokens();
  device.socketServer.getOpenSockets()[0].close(4401);
  await waitForLiveUpdate();

  expect(screen.getByLabelText('Password')).toBeOnTheScreen();
  expect(device.socketServer.sockets).toHaveLength(1);
});

describe('a push', () => {
  let device;

  async function sendPush(fields) {
    const notification = addNotification(database, student, {
      fairId: fair.id,
      kind: 'booth_moved',
      title: 'Halcyon Robotics has moved',
      ...fields,
    });
    device.socketServer.publishToUser(student, { type: 'notifications_changed' });
    device.socketServer.sendPush(student, notification);
    await waitForLiveUpdate();
  }

  beforeEach(async () => {
    scenario.addBookedEmployer({}, '13:00');
    ({ device } = await scenario.openDirectory());
  });

  it('shows as a toast that leads to the inbox', async () => {
    await sendPush();
    expect(screen.getByText('Halcyon Robotics has moved')).toBeOnTheScreen();

    await pressButton('Open inbox');

    expect(screen.getByRole('button', { name: 'Halcyon Robotics has moved' })).toBeOnTheScreen();
  });

  it('is shortened to fit the toast', async () => {
    await sendPush({ body: 'Line\n'.repeat(400) });

    expect(screen.getByText(`${'Line '.repeat(27)}Line…`)).toBeOnTheScreen();
  });

  it('that fails to send is logged, and the user sees only the unread count', async () => {
    const logWarning = jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    device.push.isSendFailing = true;

    await sendPush();

    expect(logWarning).toHaveBeenCalledTimes(1);
    expect(device.push.failedMessages).toHaveLength(1);
    expect(screen.queryByText('Halcyon Robotics has moved')).toBeNull();
    expect(screen.getByRole('button', { name: 'Inbox, 1 unread' })).toBeOnTheScreen();
  });
});
