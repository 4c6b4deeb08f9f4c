import { selectOwnerId } from '../../redux/slices/account';
import { queryKeys } from '../api/queryKeys';

// Spreads the requests of the thousands of phones that receive one event together.
const BROADCAST_JITTER_MS = 2500;

/** Returns what the app does on each message from the server, by the message's type. */
export function createEventHandlers({ store, push }, { scheduleRefetch, refetchNow }) {
  const getOwnerId = () => selectOwnerId(store.getState());
  const refetchWithJitter = (keys) => scheduleRefetch(keys, BROADCAST_JITTER_MS);

  return {
    // These two confirm that events flow from now on. Any event before that was missed.
    authenticated: () =>
      refetchNow([queryKeys.bookings(getOwnerId()), queryKeys.notifications(getOwnerId())]),
    subscribed: ({ fairId }) =>
      refetchNow([queryKeys.fair(fairId), queryKeys.report(getOwnerId(), fairId)]),

    directory_changed: ({ fairId }) =>
      refetchWithJitter([
        queryKeys.fairDetail(fairId),
        queryKeys.directory(fairId),
        queryKeys.fairList(),
        queryKeys.ownFairs(getOwnerId()),
        queryKeys.report(getOwnerId(), fairId),
      ]),
    slots_changed: ({ fairId, employerId }) =>
      refetchWithJitter([
        queryKeys.slots(fairId, employerId),
        queryKeys.report(getOwnerId(), fairId),
      ]),
    announcements_changed: ({ fairId }) => refetchWithJitter([queryKeys.announcements(fairId)]),

    // An announcement sends this event to all its recipients at once.
    notifications_changed: () => refetchWithJitter([queryKeys.notifications(getOwnerId())]),
    bookings_changed: () => scheduleRefetch([queryKeys.bookings(getOwnerId())]),
    push: ({ title, body }) => push.deliverMessage({ title, body }),
  };
}
