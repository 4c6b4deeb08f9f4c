// Local notifications only. expo-notifications contacts its vendor, Apple or Google only once one of
// its push token functions has been called, and Fairday calls none.

import { randomUUID } from 'expo-crypto';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import i18n from '../../localization/i18n';
import { createEmitter } from '../../utils/emitter';
import { createTokenStorage } from './tokenStorage';

const CHANNEL_ID = 'reminders';
// Android drops a date in the past. iOS rejects one, after rounding it down to whole seconds.
const MIN_TRIGGER_DELAY_MS = 2000;
const FOREGROUND_BEHAVIOR = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: true,
  shouldSetBadge: false,
};

const pushTokenStorage = createTokenStorage('pushToken');

/** Android keeps the user's settings of a channel that exists already, and resolves to those. */
async function createChannel() {
  if (Platform.OS !== 'android') return null;
  return Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: i18n.t('inbox:reminder.channelName'),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

/** Resolves to 'granted', 'denied' or 'undetermined', without asking the user. */
async function getPermission() {
  const channel = await createChannel();
  if (channel?.importance === Notifications.AndroidImportance.NONE) return 'denied';

  const { status, canAskAgain } = await Notifications.getPermissionsAsync();
  // Android 13 and later report the same before the first prompt as after one refusal. The token,
  // which `register` stores whatever the answer, tells the two apart.
  const isAmbiguous = status === 'denied' && canAskAgain;
  return isAmbiguous && !(await pushTokenStorage.loadToken()) ? 'undetermined' : status;
}

async function loadOrCreateToken() {
  const storedToken = await pushTokenStorage.loadToken();
  if (storedToken) return storedToken;
  const token = randomUUID();
  await pushTokenStorage.saveToken(token);
  return token;
}

/** Asks for permission unless the user has answered. Resolves to this device's token, or null. */
async function register() {
  if ((await getPermission()) === 'undetermined') {
    await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
  }
  const token = await loadOrCreateToken();
  return (await getPermission()) === 'granted' ? token : null;
}

/** Replaces the pending reminder with the same `id`. A past `dueAt` shows it right away. */
async function scheduleReminder({ id, fairId, title, body, dueAt }) {
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: true, data: { fairId } },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: Math.max(dueAt, Date.now() + MIN_TRIGGER_DELAY_MS),
      channelId: CHANNEL_ID,
    },
  });
}

async function getPendingReminderIds() {
  const requests = await Notifications.getAllScheduledNotificationsAsync();
  return requests.map((request) => request.identifier);
}

/** Removes pending reminders, and also those that the phone is showing. */
async function removeRemindersExcept(retainedIds) {
  for (const id of await getPendingReminderIds()) {
    if (!retainedIds.includes(id)) await Notifications.cancelScheduledNotificationAsync(id);
  }
  for (const { request } of await Notifications.getPresentedNotificationsAsync()) {
    const id = request.identifier;
    if (!retainedIds.includes(id)) await Notifications.dismissNotificationAsync(id);
  }
}

/** Calls `handler({ fairId })` for each press, including the one that launched the app. */
function onReminderPress(handler) {
  function handleResponse(response) {
    Notifications.clearLastNotificationResponse();
    const fairId = response?.notification.request.content.data?.fairId;
    if (fairId) handler({ fairId });
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  handleResponse(Notifications.getLastNotificationResponse());
  return () => subscription.remove();
}

/** Returns the PushService. Each `on…` function returns its unsubscribe function. */
export function createPushService() {
  const messageEmitter = createEmitter();
  // Without a handler, a reminder that is due while the app is open is not shown.
  Notifications.setNotificationHandler({ handleNotification: async () => FOREGROUND_BEHAVIOR });

  return {
    getPermission,
    register,
    /** Calls `handler({ title, body })` for each push from the server. */
    onReceive: messageEmitter.subscribe,
    /** The WebSocket is the transport of pushes, and passes each one in here. */
    deliverMessage: messageEmitter.emit,
    scheduleReminder,
    getPendingReminderIds,
    removeRemindersExcept,
    onReminderPress,
  };
}
