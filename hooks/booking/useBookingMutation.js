import { queryKeys } from '../../services/api/queryKeys';
import { mergeSavedBooking } from '../../utils/bookingRules';
import useAccount from '../account/useAccount';
import useApiMutation from '../common/useApiMutation';
import useServices from '../common/useServices';

/**
 * `useApiMutation` for a `request` that answers with one of the student's bookings. The answer goes
 * straight into the cache, because the refetch that follows may never complete on a slow network.
 */
export default function useBookingMutation(request, { invalidatedKeys = [], ...options }) {
  const { queryClient } = useServices();
  const { ownerId } = useAccount();

  return useApiMutation(request, {
    ...options,
    invalidatedKeys: [queryKeys.bookings(ownerId), ...invalidatedKeys],
    onSuccess(savedBooking, { bookingId }) {
      queryClient.setQueryData(
        queryKeys.studentBookings(ownerId),
        (bookings) => bookings && mergeSavedBooking(bookings, savedBooking, bookingId),
      );
      options.onSuccess?.();
    },
  });
}
