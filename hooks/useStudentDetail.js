import { useQuery } from '@tanstack/react-query';
import { fetchAllBookings } from '../services/api/bookings.service';
import { queryKeys } from '../services/api/queryKeys';
import { groupByKey } from '../utils/grouping';
import useAccount from './account/useAccount';
import useServices from './common/useServices';

/** `bookingGroups` holds the student's bookings at each fair, the latest fair first. */
export default function useStudentDetail(studentId) {
  const { httpClient } = useServices();
  const { ownerId } = useAccount();
  const bookingsQuery = useQuery({
    queryKey: queryKeys.linkedBookings(ownerId, { studentId }),
    queryFn: () => fetchAllBookings(httpClient, { studentId }),
  });
  const bookingsByFairId = groupByKey(bookingsQuery.data ?? [], ({ fairId }) => fairId);

  return { bookingsQuery, bookingGroups: [...bookingsByFairId.values()].reverse() };
}
