import { hasOverlap } from './appointmentTime';

/** Favorites without a `visitOrder` go last, in the order in which they were starred. */
function compareFavorites(first, second) {
  const getRank = ({ visitOrder }) => visitOrder ?? Number.MAX_SAFE_INTEGER;
  return (
    getRank(first) - getRank(second) || Date.parse(first.updatedAt) - Date.parse(second.updatedAt)
  );
}

function buildAppointment(booking, bookings, employersById) {
  const { employerId, employerName, boothCode } = booking;
  return {
    booking,
    // A booking outlives its employer's directory entry, and can be cached without the directory.
    employer: employersById.get(employerId) ?? { id: employerId, name: employerName, boothCode },
    conflictingBooking: bookings.find((other) => other !== booking && hasOverlap(booking, other)),
  };
}

/**
 * Orders one fair's day: `bookings` (sorted, none cancelled), then a visit to each remaining
 * favorite. Until `directory` has loaded, a favorite is neither a visit nor withdrawn.
 */
export function buildDaySchedule({ bookings, favorites, directory }) {
  const employersById = new Map(directory?.map((employer) => [employer.id, employer]));
  const unbookedFavorites = favorites
    .filter(({ employerId }) => !bookings.some((booking) => booking.employerId === employerId))
    .sort(compareFavorites);
  const listedFavorites = unbookedFavorites.filter(({ employerId }) =>
    employersById.has(employerId),
  );
  const visitNumbersByEmployerId = new Map(
    [...bookings, ...listedFavorites].map(({ employerId }, index) => [employerId, index + 1]),
  );

  return {
    appointments: bookings.map((booking) => buildAppointment(booking, bookings, employersById)),
    visits: listedFavorites.map((favorite) => ({
      favorite,
      employer: employersById.get(favorite.employerId),
      visitNumber: visitNumbersByEmployerId.get(favorite.employerId),
    })),
    withdrawnFavorites: directory
      ? unbookedFavorites.filter(({ employerId }) => !employersById.has(employerId))
      : [],
    visitNumbersByEmployerId,
  };
}

/** Returns an edit for each favorite whose `visitOrder` differs from its index in `visits`. */
export function buildVisitOrderEdits(visits) {
  return visits.flatMap(({ favorite: { fairId, employerId, visitOrder } }, index) =>
    visitOrder === index ? [] : { fairId, employerId, visitOrder: index },
  );
}

export function moveVisit(visits, fromIndex, toIndex) {
  const movedVisits = [...visits];
  movedVisits.splice(toIndex, 0, ...movedVisits.splice(fromIndex, 1));
  return movedVisits;
}
