import {
  findHeldBooking,
  findOfferRestriction,
  findStudentRestriction,
  isHeld,
  listSlotOptions,
} from '../utils/bookingRules';
import { getFairPhase } from '../utils/fairTime';
import useAccount from './account/useAccount';
import useFairBookings from './booking/useFairBookings';
import useSlotConfirmation from './booking/useSlotConfirmation';
import useNow from './common/useNow';
import useFairSubscription from './live/useFairSubscription';
import { useDirectoryQuery, useFairQuery, useSlotsQuery, useStudentBookingsQuery } from './queries';

export default function useBookTime({ fairId, employerId }) {
  const { user } = useAccount();
  const now = useNow();
  const fairQuery = useFairQuery(fairId);
  const directoryQuery = useDirectoryQuery(fairId);
  const slotsQuery = useSlotsQuery(fairId, employerId);
  const bookingsQuery = useStudentBookingsQuery();
  const fairBookings = useFairBookings(fairId);
  // A link or a notice opens this screen without the fair's tabs, which otherwise subscribe.
  useFairSubscription(fairId);

  const fair = fairQuery.data;
  const employer = directoryQuery.data?.find(({ id }) => id === employerId);
  const isFairOver = fair !== undefined && getFairPhase(fair, now) === 'past';
  const restriction =
    findOfferRestriction({ fair, employer, user, isFairOver }) ??
    findStudentRestriction({ user, fairBookings, employerId, now });
  const heldBooking = findHeldBooking(fairBookings, employerId);
  const slotOptions = listSlotOptions({
    slots: slotsQuery.data ?? [],
    bookings: bookingsQuery.data ?? [],
    replacedBooking: heldBooking,
    now,
  });

  return {
    requiredQueries: [
      fairQuery,
      directoryQuery,
      ...(restriction ? [] : [slotsQuery, bookingsQuery]),
    ],
    slotsQuery,
    fair,
    employer,
    restriction,
    heldBooking,
    usedBookingCount: fairBookings.filter(isHeld).length,
    slotOptions,
    confirmation: useSlotConfirmation({ fairId, employerId, slotOptions, heldBooking }),
    refreshTimes: () => Promise.all([slotsQuery.refetch(), bookingsQuery.refetch()]),
  };
}
