import useAccount from './account/useAccount';
import useFairSubscription from './live/useFairSubscription';
import { useDirectoryQuery, useFairQuery, useSlotsQuery } from './queries';
import { useEmployerBookingsQuery } from './recruiter/useEmployerBookings';

export default function useRecruiterConsole(fairId) {
  const { employerId, employerName } = useAccount().user;
  const fairQuery = useFairQuery(fairId);
  const directoryQuery = useDirectoryQuery(fairId);
  const bookingsQuery = useEmployerBookingsQuery(fairId);
  const slotsQuery = useSlotsQuery(fairId, employerId);
  useFairSubscription(fairId);

  const queries = [fairQuery, directoryQuery, bookingsQuery, slotsQuery];

  return {
    fairQuery,
    bookingsQuery,
    slotsQuery,
    employerName,
    fair: fairQuery.data,
    employer: directoryQuery.data?.find(({ id }) => id === employerId),
    refreshQueries: () => Promise.all(queries.map((query) => query.refetch())),
  };
}
