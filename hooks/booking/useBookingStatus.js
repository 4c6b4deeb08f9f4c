import { useCallback } from 'react';
import { findHeldBooking, findOfferRestriction } from '../../utils/bookingRules';
import { getFairPhase } from '../../utils/fairTime';
import useAccount from '../account/useAccount';
import useNow from '../common/useNow';
import useFairBookings from './useFairBookings';

/**
 * Returns `getBookingStatus(employer)`, which gives the `booking` that the student holds with that
 * employer, if any, and whether it `isBookable`. Nothing is bookable while `fair` is undefined.
 */
export default function useBookingStatus(fair) {
  const { user } = useAccount();
  const fairBookings = useFairBookings(fair?.id);
  const now = useNow();
  const isFairOver = fair !== undefined && getFairPhase(fair, now) === 'past';

  return useCallback(
    (employer) => ({
      booking: findHeldBooking(fairBookings, employer.id),
      isBookable: !findOfferRestriction({ fair, employer, user, isFairOver }),
    }),
    [fair, fairBookings, isFairOver, user],
  );
}
