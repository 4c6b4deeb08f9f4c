import { useQuery } from '@tanstack/react-query';
import { fetchAllBookings } from '../../services/api/bookings.service';
import { queryKeys } from '../../services/api/queryKeys';
import { showToast } from '../../services/toast';
import useAccount from '../account/useAccount';
import useServices from '../common/useServices';

/** Holds the bookings of the recruiter's team at `fairId`, in every state. */
export function useEmployerBookingsQuery(fairId) {
  const { httpClient } = useServices();
  const { ownerId } = useAccount();
  return useQuery({
    queryKey: queryKeys.employerBookings(ownerId, fairId),
    queryFn: () => fetchAllBookings(httpClient, { fairId }),
  });
}

/**
 * Returns the `useApiMutation` options of a request that answers with one of those bookings.
 * The answer replaces the cached booking at once, since refetching all pages takes longer.
 */
export function useBookingUpdateOptions(fairId, getSuccessTitle) {
  const { queryClient } = useServices();
  const { user, ownerId } = useAccount();
  const queryKey = queryKeys.employerBookings(ownerId, fairId);

  return {
    invalidatedKeys: [queryKey, queryKeys.slots(fairId, user.employerId)],
    onSuccess(savedBooking) {
      queryClient.setQueryData(queryKey, (bookings) =>
        bookings?.map((booking) => (booking.id === savedBooking.id ? savedBooking : booking)),
      );
      showToast({ title: getSuccessTitle(savedBooking) });
    },
  };
}
