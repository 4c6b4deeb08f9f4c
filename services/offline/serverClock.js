import { adjustClock } from '../../redux/actions';
import { selectClockOffset } from '../../redux/slices/clock';

// The Date header has a resolution of one second, and servers cache it for about as long.
const OFFSET_TOLERANCE_MS = 5000;
const MEASUREMENT_LIFETIME_MS = 30_000;

/** Corrects the phone's clock by its offset from the server's `Date` header. */
export function createServerClock({ store, queryClient }) {
  let measuredAt = -Infinity;

  const getOffset = () => selectClockOffset(store.getState());
  const convertPhoneTime = (phoneTime) => phoneTime + getOffset();
  const getTime = () => convertPhoneTime(Date.now());

  /** React Query dates its data by the phone's clock, so those dates must move with that clock. */
  function shiftQueryTimes(shiftMs) {
    for (const query of queryClient.getQueryCache().getAll()) {
      const { dataUpdatedAt } = query.state;
      if (dataUpdatedAt > 0) query.setState({ dataUpdatedAt: dataUpdatedAt + shiftMs });
    }
  }

  return {
    getTime,
    convertPhoneTime,

    /** Turns false as time passes, and at once when the phone's clock jumps. */
    isRecentlyMeasured: () => Math.abs(Date.now() - measuredAt) < MEASUREMENT_LIFETIME_MS,

    /** `sentAt` is the phone's time when the request started. */
    recordDateHeader(dateHeader, sentAt) {
      const headerTime = Date.parse(dateHeader);
      if (Number.isNaN(headerTime)) return;
      measuredAt = sentAt;

      // The header was written between `sentAt` and now, so a slow response only bounds the offset.
      const minOffsetMs = headerTime - Date.now();
      const maxOffsetMs = headerTime - sentAt;
      const changeMs = Math.min(Math.max(getOffset(), minOffsetMs), maxOffsetMs) - getOffset();
      if (Math.abs(changeMs) > OFFSET_TOLERANCE_MS) {
        store.dispatch(adjustClock({ changeMs, serverTime: getTime() + changeMs }));
        shiftQueryTimes(-changeMs);
      }
    },
  };
}
