import { hasOverlap } from './appointmentTime';
import { compareBoothCodes } from './boothCodes';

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

/** Returns the favorite edits that store the order of `visits`. */
export function buildOrderEdits(visits) {
  return visits.map(({ favorite: { fairId, employerId } }, visitOrder) => ({
    fairId,
    employerId,
    visitOrder,
  }));
}

/** Omits unmoved favorites, since a needless write would beat another device's earlier edit. */
export function buildChangedOrderEdits(visits) {
  return buildOrderEdits(visits).filter(
    (edit, index) => edit.visitOrder !== visits[index].favorite.visitOrder,
  );
}

export function moveVisit(visits, fromIndex, toIndex) {
  const movedVisits = [...visits];
  movedVisits.splice(toIndex, 0, ...movedVisits.splice(fromIndex, 1));
  return movedVisits;
}

export function sortVisitsByBooth(visits) {
  return [...visits].sort((first, second) =>
    compareBoothCodes(first.employer.boothCode, second.employer.boothCode),
  );
}
