import { selectOwnerId } from '../../redux/slices/account';
import { queryKeys } from '../api/queryKeys';

// Spreads the requests of the thousands of phones that receive one event together.
const BROADCAST_JITTER_MS = 2500;

/** Returns what the app does on each message from the server, by the message's type. */
export function createEventHandlers({ store, push }, { scheduleRefetch, refetchNow }) {
  const getOwnerId = () => selectOwnerId(store.getState());
  const refetchWithJitter = (keys) => scheduleRefetch(keys, BROADCAST_JITTER_MS);
  const getDirectoryKeys = (fairId) => [
    queryKeys.fairDetail(fairId),
    queryKeys.directory(fairId),
    queryKeys.report(getOwnerId(), fairId),
  ];

  return {
    // These two confirm that events flow from now on. Any event before that was missed.
    authenticated: () =>
      refetchNow([queryKeys.bookings(getOwnerId()), queryKeys.notifications(getOwnerId())]),
    subscribed: ({ fairId, employerId }) =>
      refetchNow(
        employerId
          ? [queryKeys.slots(fairId, employerId)]
          : [...getDirectoryKeys(fairId), queryKeys.announcements(fairId)],
      ),

    directory_changed: ({ fairId }) =>
      refetchWithJitter([
        ...getDirectoryKeys(fairId),
        queryKeys.fairList(),
        queryKeys.ownFairs(getOwnerId()),
      ]),
    slots_changed: ({ fairId, employerId }) =>
      refetchWithJitter([queryKeys.slots(fairId, employerId)]),
    announcements_changed: ({ fairId }) => refetchWithJitter([queryKeys.announcements(fairId)]),

    // An announcement sends this event to all its recipients at once.
    notifications_changed: () => refetchWithJitter([queryKeys.notifications(getOwnerId())]),
    bookings_changed: () => scheduleRefetch([queryKeys.bookings(getOwnerId())]),
    push: ({ title, body }) => push.deliverMessage({ title, body }),
  };
}
