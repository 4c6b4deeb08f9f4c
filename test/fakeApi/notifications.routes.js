import { randomUUID } from 'node:crypto';
import { requireRecord } from './refusals';

export const NOTIFICATION_PAGE_SIZE = 50;

function sortNewestFirst(records) {
  return records.sort((first, second) => second.createdAt.localeCompare(first.createdAt));
}

function findNotifications(database, user) {
  return sortNewestFirst(database.notifications.filter(({ userId }) => userId === user.id));
}

/** `fields` needs at least `fairId`, `kind` and `title`. */
export function addNotification(database, user, fields) {
  const notification = {
    body: 'Open Fairday for the details.',
    employerId: null,
    createdAt: new Date(database.getTime()).toISOString(),
    readAt: null,
    ...fields,
    id: randomUUID(),
    userId: user.id,
  };
  database.notifications.push(notification);
  return notification;
}

/** Each of `recipients` also gets a copy in the inbox, with an id of its own. */
export function addAnnouncement(database, fields, recipients = []) {
  const announcement = {
    id: randomUUID(),
    body: 'Use the north entrance.',
    createdAt: new Date(database.getTime()).toISOString(),
    ...fields,
  };
  database.announcements.push(announcement);
  for (const user of recipients) {
    addNotification(database, user, { ...announcement, kind: 'announcement' });
  }
  return announcement;
}

export default {
  'PUT /me/push-token': ({ database, body, requireUser }) => {
    database.pushTokensByUserId.set(requireUser().id, body.pushToken);
    return [204];
  },
  'GET /me/notifications': ({ database, query, requireUser }) => {
    const notifications = findNotifications(database, requireUser());
    const startIndex = Number(query.cursor ?? 0);
    const endIndex = startIndex + NOTIFICATION_PAGE_SIZE;
    const nextUrl = `https://api.fairday.example/me/notifications?cursor=${endIndex}`;
    const page = {
      results: notifications.slice(startIndex, endIndex),
      next: endIndex < notifications.length ? nextUrl : null,
      unreadCount: notifications.filter(({ readAt }) => !readAt).length,
    };
    return [200, page];
  },
  'POST /me/notifications/read': ({ database, body, requireUser }) => {
    for (const notification of findNotifications(database, requireUser())) {
      if (body.ids.includes(notification.id)) notification.readAt ??= new Date().toISOString();
    }
    return [204];
  },
  'GET /fairs/:fairId/announcements': ({ database, params }) => {
    const fair = requireRecord(database.findFair(params.fairId));
    const announcements = database.announcements.filter(({ fairId }) => fairId === fair.id);
    return [200, sortNewestFirst(announcements)];
  },
  'POST /fairs/:fairId/announcements': ({ database, params, body, requireUser }) => {
    requireUser('counselor');
    const announcement = database.announcements.find(({ id }) => id === body.id);
    if (announcement) return [200, announcement];
    return [201, addAnnouncement(database, { ...body, fairId: params.fairId })];
  },
};
