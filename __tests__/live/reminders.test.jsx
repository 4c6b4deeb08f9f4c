import { act, screen } from '@testing-library/react-native';
import { FAULTS } from '../../test/api.fake';
import createBookingScenario from '../../test/bookingScenario';
import { createFakeDevice } from '../../test/device.fake';
import { pressButton, pressControl, pressDialogButton, setFairTime } from '../../test/interactions';
import { waitForLiveUpdate } from '../../test/liveSteps';
import renderApp from '../../test/renderApp';

const REMINDER = {
  title: 'Your booking starts soon',
  body: 'Halcyon Robotics at 11:00 AM, booth B12.',
};

let api, database, fair, student, employer, slots, device, push;

const getPendingBodies = () => push.getPendingReminders().map(({ body }) => body);
const getServerToken = () => database.pushTokensByUserId.get(student.id);
const addBooking = () => database.addBooking(slots[0], student);
const launchApp = (link) => renderApp({ api, device, user: student, link });
const openMyDay = () => launchApp(`fairs/${fair.id}/my-day`);
const openBookTime = () => launchApp(`fairs/${fair.id}/employers/${employer.id}/book`);

async function bookTime(time) {
  await pressControl('radio', time);
  await pressButton(`Continue with ${time}`);
  await pressButton(/^Confirm/);
  await waitForLiveUpdate();
}

async function publishBookingChange() {
  device.socketServer.publishToUser(student, { type: 'bookings_changed' });
  await waitForLiveUpdate();
}

async function sendServerReminder() {
  setFairTime('10:45');
  device.socketServer.sendPush(student, REMINDER);
  await waitForLiveUpdate();
}

beforeEach(() => {
  const scenario = createBookingScenario();
  ({ api, database, fair, student } = scenario);
  ({ employer, slots } = scenario.addEmployerWithSlots({}, ['11:00', '13:30']));
  device = createFakeDevice(api);
  ({ push } = device);
});

describe('showing', () => {
  it('acceptance check 10: the reminder of a booking at 11:00 arrives at 10:45', async () => {
    addBooking();
    await openMyDay();

    setFairTime('10:45', { offsetMs: -1 });
    expect(push.getShownReminders()).toEqual([]);
    setFairTime('10:45');
    expect(push.getShownReminders()).toMatchObject([REMINDER]);
  });

  it('shows one reminder when the push of the server arrives too', async () => {
    addBooking();
    await openMyDay();

    await sendServerReminder();

    expect(push.deliveredMessages).toEqual([REMINDER]);
    expect(push.getShownReminders()).toHaveLength(1);
    expect(screen.queryByText(REMINDER.title)).toBeNull();
  });

  it('shows the reminder of a booking that only the server knew of', async () => {
    push.permission = 'granted';
    await openMyDay();
    addBooking();

    await sendServerReminder();

    expect(push.getShownReminders()).toMatchObject([REMINDER]);
  });

  it('keeps exactly one per future booking after an offline restart', async () => {
    const bookings = [addBooking(), database.addBooking(slots[1], student)];
    const { restartApp, setOnline } = await openMyDay();

    await setOnline(false);
    await restartApp();

    expect(push.getPendingReminders().map(({ id }) => id)).toEqual(bookings.map(({ id }) => id));
  });
});

describe('changes', () => {
  it('removes the reminder when the student cancels', async () => {
    addBooking();
    await openMyDay();

    await pressButton('15 min · Booth B12');
    await pressButton('Cancel booking');
    await pressDialogButton('Cancel booking');

    expect(getPendingBodies()).toEqual([]);
  });

  it('replaces the reminder when the student reschedules', async () => {
    addBooking();
    await openBookTime();

    await bookTime('1:30 PM');

    expect(getPendingBodies()).toEqual(['Halcyon Robotics at 1:30 PM, booth B12.']);
  });

  it.each([
    ['the recruiter cancels', { state: 'cancelled' }, []],
    ['the booth moves', { boothCode: 'C07' }, ['Halcyon Robotics at 11:00 AM, booth C07.']],
  ])('follows the booking when %s', async (description, changes, expectedBodies) => {
    const booking = addBooking();
    await openMyDay();

    Object.assign(booking, changes);
    await publishBookingChange();

    expect(getPendingBodies()).toEqual(expectedBodies);
  });

  it('removes the reminder when the student signs out', async () => {
    addBooking();
    await launchApp('profile');

    await pressButton('Sign out');
    await waitForLiveUpdate();

    expect(getPendingBodies()).toEqual([]);
  });
});

describe('pressing a reminder', () => {
  it('opens My day of its fair while another fair is open', async () => {
    addBooking();
    await launchApp(`fairs/${database.addFair({ name: 'Startup Night' }).id}`);

    await act(async () => push.pressReminder(push.getPendingReminders()[0]));

    expect(await screen.findByRole('heading', { name: 'Appointments' })).toBeOnTheScreen();
  });

  it('opens My day from a cold start', async () => {
    addBooking();
    push.pressReminder({ fairId: fair.id });

    await launchApp();

    expect(await screen.findByRole('heading', { name: 'Appointments' })).toBeOnTheScreen();
  });

  it('ignores a malformed fair id', async () => {
    push.pressReminder({ fairId: '../me' });

    await launchApp();

    expect(screen.getByRole('heading', { name: 'Career fairs' })).toBeOnTheScreen();
  });
});

describe('permission', () => {
  it('is asked for at the first booking, and not before', async () => {
    await openBookTime();
    expect(push.promptCount).toBe(0);

    await bookTime('11:00 AM');

    expect(push.promptCount).toBe(1);
  });

  it('stores the token on the server once granted', async () => {
    await openBookTime();

    await bookTime('11:00 AM');

    expect(getServerToken()).toBe(push.token);
  });

  it('sends the token again on foreground after a failure', async () => {
    addBooking();
    const restoreRoute = api.intercept('PUT /me/push-token', FAULTS.serverError);
    const { setForeground } = await openMyDay();
    await setForeground(false);

    restoreRoute();
    await setForeground(true);

    expect(getServerToken()).toBe(push.token);
  });

  it('shows a banner on My day that opens Settings when refused', async () => {
    push.promptAnswer = 'denied';
    await openBookTime();
    await bookTime('11:00 AM');

    await pressButton('Open Settings');

    expect(screen.getByText('Reminders are off')).toBeOnTheScreen();
    expect(device.system.openSettings).toHaveBeenCalled();
  });

  describe('changed in Settings', () => {
    async function changePermission(initialPermission, newPermission) {
      addBooking();
      push.permission = initialPermission;
      const { setForeground } = await openMyDay();
      await setForeground(false);
      push.permission = newPermission;
      await setForeground(true);
      await waitForLiveUpdate();
    }

    it('clears the token and the reminder when withdrawn', async () => {
      await changePermission('granted', 'denied');

      expect(getServerToken()).toBeNull();
      expect(getPendingBodies()).toEqual([]);
    });

    it('replaces the banner with a reminder when granted', async () => {
      await changePermission('denied', 'granted');

      expect(screen.queryByText('Reminders are off')).toBeNull();
      expect(getPendingBodies()).toEqual([REMINDER.body]);
    });
  });
});
