import { readFileSync } from 'node:fs';
import { adjustClock } from '../../redux/actions';
import { expireSession } from '../../redux/slices/account';
import { closeSession } from '../../services/account/sessionLifecycle';
import { queryKeys } from '../../services/api/queryKeys';
import { updateReminderSchedule } from '../../services/live/reminderSchedule';
import { createFakeApi } from '../../test/api.fake';
import { createFakeDevice } from '../../test/device.fake';
import { launchRuntime, signInRuntime } from '../../test/launchRuntime';
import { getFairInstant, NOW } from '../../test/records';
import { isReminderPush } from '../../utils/reminders';

const HOUR_MS = 3_600_000;
const BOOKING = {
  id: 'booking-1',
  fairId: 'fair-1',
  state: 'booked',
  employerName: 'AT&T',
  boothCode: 'B12',
  startsAt: getFairInstant('11:00'),
  timezone: 'America/Detroit',
};

let api, device, push, runtime, student;

const getTime = (time, date) => Date.parse(getFairInstant(time, date));

async function setBookings(bookings) {
  runtime.queryClient.setQueryData(queryKeys.studentBookings(student.id), bookings);
  await updateReminderSchedule(runtime);
}

beforeEach(async () => {
  api = createFakeApi();
  student = api.database.addStudent();
  device = createFakeDevice(api);
  push = Object.assign(device.push, { permission: 'granted' });
  runtime = await launchRuntime(device);
  await signInRuntime(runtime, api, student);
});

it('schedules one reminder for a booking seven days ahead, however often it runs', async () => {
  await setBookings([{ ...BOOKING, startsAt: getFairInstant('11:00', '2027-02-16') }]);
  await updateReminderSchedule(runtime);

  expect(push.getPendingReminders()).toMatchObject([{ dueAt: getTime('10:45', '2027-02-16') }]);
});

it.each([
  [{}, 'AT&T at 11:00 AM, booth B12.'],
  [{ timezone: 'Europe/Stockholm' }, 'AT&T at 5:00 PM, booth B12.'],
  [{ boothCode: '' }, 'AT&T at 11:00 AM.'],
])('words a booking with %j in the local time of the fair', async (fields, body) => {
  await setBookings([{ ...BOOKING, ...fields }]);

  expect(push.getPendingReminders()).toMatchObject([{ body }]);
});

it.each([
  ['is cancelled', { state: 'cancelled' }],
  ['has started', { startsAt: getFairInstant('10:30') }],
])('has no reminder for a booking that %s', async (description, fields) => {
  await setBookings([{ ...BOOKING, ...fields }]);

  jest.setSystemTime(getTime('12:00'));
  expect(push.getShownReminders()).toEqual([]);
});

it('allows for a phone whose clock is an hour slow', async () => {
  jest.setSystemTime(NOW - HOUR_MS);
  runtime.store.dispatch(adjustClock({ changeMs: HOUR_MS, serverTime: NOW }));

  await setBookings([BOOKING]);

  expect(push.getPendingReminders()).toMatchObject([{ dueAt: getTime('09:45') }]);
});

it('schedules the 64 earliest of more bookings than iOS accepts', async () => {
  const bookings = Array.from({ length: 70 }, (_, index) => ({
    ...BOOKING,
    id: `booking-${index}`,
    startsAt: new Date(NOW + (index + 1) * HOUR_MS).toISOString(),
  }));

  await setBookings([...bookings].reverse());

  expect(await push.getPendingReminderIds()).toEqual(bookings.slice(0, 64).map(({ id }) => id));
});

describe('within 15 minutes of the booking', () => {
  it('reminds once of a booking that the phone has only just learned of', async () => {
    jest.setSystemTime(getTime('10:50'));

    await setBookings([BOOKING]);
    await updateReminderSchedule(runtime);

    expect(push.getShownReminders()).toHaveLength(1);
  });

  describe('with its reminder scheduled earlier', () => {
    beforeEach(async () => {
      await setBookings([BOOKING]);
      jest.setSystemTime(getTime('10:50'));
    });

    it('neither repeats nor removes it after a restart', async () => {
      await updateReminderSchedule(await launchRuntime(device));

      expect(push.getShownReminders()).toHaveLength(1);
      expect(push.getVisibleReminders()).toHaveLength(1);
    });

    it('schedules it again if Android has delayed its alarm', async () => {
      push.getPendingReminderIds = async () => [BOOKING.id];
      push.scheduleReminder = jest.fn();

      await updateReminderSchedule(runtime);

      expect(push.scheduleReminder).toHaveBeenCalledTimes(1);
    });

    it('takes it off the lock screen at sign-out', async () => {
      await closeSession(runtime);
      await updateReminderSchedule(runtime);

      expect(push.getVisibleReminders()).toEqual([]);
    });
  });
});

it.each([
  [1, 'the stored bookings were evicted', () => runtime.queryClient.clear()],
  [1, 'the session expires', () => runtime.store.dispatch(expireSession())],
  [1, 'the system dropped the alarm', () => push.removeRemindersExcept([])],
  [0, 'another student signs in', () => signInRuntime(runtime, api, api.database.addStudent())],
])('has %d pending after %s', async (expectedCount, description, applyChange) => {
  await setBookings([BOOKING]);

  await applyChange();
  await updateReminderSchedule(runtime);

  expect(push.getPendingReminders()).toHaveLength(expectedCount);
});

it('recognizes the title that the server gives a reminder', () => {
  const source = readFileSync('server/fairday/services/reminder_notices.py', 'utf8');
  const [, title] = /^REMINDER_TITLE = "(.+)"$/m.exec(source);

  expect(isReminderPush({ title })).toBe(true);
});
