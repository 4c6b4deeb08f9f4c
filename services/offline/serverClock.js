// The Date header has a resolution of one second and arrives late on a slow network.
const OFFSET_TOLERANCE_MS = 5000;

/** Corrects the phone's clock by its offset from the server's `Date` header. */
export function createServerClock() {
  let offsetMs = 0;

  return {
    getTime: () => Date.now() + offsetMs,

    recordDateHeader(dateHeader) {
      const measuredOffsetMs = Date.parse(dateHeader) - Date.now();
      if (Math.abs(measuredOffsetMs - offsetMs) > OFFSET_TOLERANCE_MS) offsetMs = measuredOffsetMs;
    },
  };
}
