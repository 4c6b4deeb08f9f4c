import * as Notifications from 'expo-notifications';
import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';
import { createPushService } from '../../services/device/push';
import { createFakePushService } from '../../test/push.fake';
import { NOW } from '../../test/records';

// The functions that request a vendor's push token are absent, so calling one fails a test.
jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/build/Notifications.types'),
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  addNotificationResponseReceivedListener: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  getPresentedNotificationsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));
jest.mock('expo-secure-store');

const GRANTED = { status: 'granted', canAskAgain: true };
const { NOT_ASKED, REFUSED } = Platform.select({
  ios: {
    NOT_ASKED: { status: 'undetermined', canAskAgain: true },
    REFUSED: { status: 'denied', canAskAgain: false },
  },
  android: {
    NOT_ASKED: { status: 'denied', canAskAgain: true },
    REFUSED: { status: 'denied', canAskAgain: true },
  },
});
const REMINDER = { id: 'booking-1', fairId: 'fair-1', title: 'Soon', body: 'At 11:00 AM.' };
const PRESS = { notification: { request: { content: { data: { fairId: 'fair-1' } } } } };

let push;

function setPromptAnswer(permission) {
  Notifications.requestPermissionsAsync.mockImplementation(async () => {
    Notifications.getPermissionsAsync.mockResolvedValue(permission);
  });
}

beforeEach(() => {
  jest.resetAllMocks();
  const valuesByKey = new Map();
  SecureStore.getItemAsync.mockImplementation(async (key) => valuesByKey.get(key) ?? null);
  SecureStore.setItemAsync.mockImplementation(async (key, value) => valuesByKey.set(key, value));
  Notifications.getPermissionsAsync.mockResolvedValue(NOT_ASKED);
  Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([]);
  Notifications.getPresentedNotificationsAsync.mockResolvedValue([]);
  setPromptAnswer(GRANTED);
  push = createPushService();
});

describe('permission', () => {
  it('is undetermined before the first prompt, and reading it shows none', async () => {
    expect(await push.getPermission()).toBe('undetermined');
    expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
  });

  it('is denied after one refusal', async () => {
    setPromptAnswer(REFUSED);

    await push.register();

    expect(await push.getPermission()).toBe('denied');
  });

  it('is denied if notifications were turned off before any prompt', async () => {
    Notifications.getPermissionsAsync.mockResolvedValue({ status: 'denied', canAskAgain: false });

    expect(await push.getPermission()).toBe('denied');
  });

  it('is denied on Android when only the reminder channel is turned off', async () => {
    const importance = Notifications.AndroidImportance.NONE;
    Notifications.getPermissionsAsync.mockResolvedValue(GRANTED);
    Notifications.setNotificationChannelAsync.mockResolvedValue({ importance });

    expect(await push.getPermission()).toBe(Platform.select({ android: 'denied', ios: 'granted' }));
  });

  it('creates a high-importance channel on Android only', async () => {
    await push.getPermission();

    const channel = { name: 'Booking reminders', importance: Notifications.AndroidImportance.HIGH };
    expect(Notifications.setNotificationChannelAsync.mock.calls).toEqual(
      Platform.select({ android: [['reminders', channel]], ios: [] }),
    );
  });
});

describe('register', () => {
  it('asks for alerts and sound, but no badge', async () => {
    await push.register();

    expect(Notifications.requestPermissionsAsync).toHaveBeenCalledWith({
      ios: { allowAlert: true, allowSound: true },
    });
  });

  it('returns the same random token after a restart', async () => {
    const token = await push.register();

    expect(token).toMatch(/^[0-9a-f-]{36}$/);
    expect(await createPushService().register()).toBe(token);
  });

  it('returns null after a refusal and does not ask again', async () => {
    setPromptAnswer(REFUSED);

    expect([await push.register(), await push.register()]).toEqual([null, null]);
    expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);
  });
});

describe('reminders', () => {
  it('schedules under the id of the booking, on the reminder channel', async () => {
    await push.scheduleReminder({ ...REMINDER, dueAt: NOW + 600_000 });

    expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
      identifier: 'booking-1',
      content: { title: 'Soon', body: 'At 11:00 AM.', sound: true, data: { fairId: 'fair-1' } },
      trigger: { type: 'date', date: NOW + 600_000, channelId: 'reminders' },
    });
  });

  it('moves a past due time into the next seconds', async () => {
    await push.scheduleReminder({ ...REMINDER, dueAt: NOW - 60_000 });

    expect(Notifications.scheduleNotificationAsync.mock.lastCall[0].trigger.date).toBe(NOW + 2000);
  });

  it('cancels the pending ones that are not retained', async () => {
    const requests = [{ identifier: 'retained' }, { identifier: 'obsolete' }];
    Notifications.getAllScheduledNotificationsAsync.mockResolvedValue(requests);

    await push.removeRemindersExcept(['retained']);

    expect(Notifications.cancelScheduledNotificationAsync.mock.calls).toEqual([['obsolete']]);
  });

  it('dismisses the shown ones that are not retained', async () => {
    Notifications.getPresentedNotificationsAsync.mockResolvedValue(
      ['retained', 'obsolete'].map((identifier) => ({ request: { identifier } })),
    );

    await push.removeRemindersExcept(['retained']);

    expect(Notifications.dismissNotificationAsync.mock.calls).toEqual([['obsolete']]);
  });

  it('shows a banner while the app is open', async () => {
    const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;

    expect(await handleNotification()).toMatchObject({ shouldShowBanner: true });
  });

  it('reports a press while the app runs', () => {
    const handler = jest.fn();
    push.onReminderPress(handler);

    Notifications.addNotificationResponseReceivedListener.mock.lastCall[0](PRESS);

    expect(handler.mock.calls).toEqual([[{ fairId: 'fair-1' }]]);
  });

  it('reports the press that launched the app, and clears it', () => {
    const handler = jest.fn();
    Notifications.getLastNotificationResponse.mockReturnValue(PRESS);

    push.onReminderPress(handler);

    expect(handler.mock.calls).toEqual([[{ fairId: 'fair-1' }]]);
    expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
  });
});

it('passes a message to an onReceive handler until it unsubscribes', () => {
  const handler = jest.fn();
  const unsubscribe = push.onReceive(handler);

  push.deliverMessage({ title: 'First', body: '' });
  unsubscribe();
  push.deliverMessage({ title: 'Second', body: '' });

  expect(handler.mock.calls).toEqual([[{ title: 'First', body: '' }]]);
});

it('has no function that the fake lacks', () => {
  expect(Object.keys(createFakePushService())).toEqual(expect.arrayContaining(Object.keys(push)));
});
