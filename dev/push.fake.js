import { randomUUID } from 'expo-crypto';
import { createEmitter } from '../utils/emitter';

/** The phone's scheduler and tray. It reads the clock on access, so it works with the app closed. */
function createNotificationCenter(isPermitted) {
  const pendingById = new Map();
  const visibleById = new Map();
  const shownReminders = [];

  return function getNotifications() {
    for (const reminder of pendingById.values()) {
      if (reminder.dueAt > Date.now()) continue;
      pendingById.delete(reminder.id);
      if (!isPermitted()) continue;
      visibleById.set(reminder.id, reminder);
      shownReminders.push(reminder);
    }
    return { pendingById, visibleById, shownReminders };
  };
}

/** Returns an in-memory PushService (see services/device/push.js), followed by its controls. */
export function createFakePushService() {
  const messageEmitter = createEmitter();
  const getNotifications = createNotificationCenter(() => push.permission === 'granted');
  let pressHandler = null;
  let launchReminder = null;

  const push = {
    getPermission: async () => push.permission,

    async register() {
      if (push.permission === 'undetermined') {
        push.promptCount += 1;
        push.permission = push.promptAnswer;
      }
      return push.permission === 'granted' ? push.token : null;
    },

    onReceive: messageEmitter.subscribe,

    deliverMessage(message) {
      if (push.isSendFailing) {
        push.failedMessages.push(message);
        console.warn(`sending push "${message.title}" failed: isSendFailing is true`);
        return;
      }
      push.deliveredMessages.push(message);
      messageEmitter.emit(message);
    },

    async scheduleReminder(reminder) {
      getNotifications().pendingById.set(reminder.id, reminder);
    },

    getPendingReminderIds: async () => [...getNotifications().pendingById.keys()],

    async removeRemindersExcept(retainedIds) {
      const { pendingById, visibleById } = getNotifications();
      for (const id of [...pendingById.keys(), ...visibleById.keys()]) {
        if (retainedIds.includes(id)) continue;
        pendingById.delete(id);
        visibleById.delete(id);
      }
    },

    onReminderPress(handler) {
      pressHandler = handler;
      if (launchReminder) handler(launchReminder);
      launchReminder = null;
      return () => {
        pressHandler = null;
      };
    },

    token: randomUUID(),
    /** Assign 'granted' or 'denied' to imitate a change in the phone's settings. */
    permission: 'undetermined',
    promptAnswer: 'granted',
    promptCount: 0,
    isSendFailing: false,
    deliveredMessages: [],
    failedMessages: [],
    getPendingReminders: () => [...getNotifications().pendingById.values()],
    getVisibleReminders: () => [...getNotifications().visibleById.values()],
    /** Returns every reminder that has appeared, including those removed since. */
    getShownReminders: () => [...getNotifications().shownReminders],

    /** With the app closed, the press is reported at its next launch. */
    pressReminder(reminder) {
      if (pressHandler) pressHandler(reminder);
      else launchReminder = reminder;
    },
  };

  return push;
}
