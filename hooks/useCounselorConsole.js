import { useNavigation } from '@react-navigation/native';
import { countPlacements } from '../utils/planBooths';
import useAnnouncementsQuery from './useAnnouncementsQuery';
import useFairBooths from './useFairBooths';
import useFairSave from './useFairSave';
import useFairSubscription from './useFairSubscription';
import useReportQuery from './useReportQuery';

export default function useCounselorConsole(fairId) {
  const navigation = useNavigation();
  const { queries, directoryQuery, fair, booths } = useFairBooths(fairId);
  const reportQuery = useReportQuery(fairId);
  const announcementsQuery = useAnnouncementsQuery(fairId);
  const saveMutation = useFairSave(fairId);
  useFairSubscription(fairId);

  return {
    queries,
    directoryQuery,
    reportQuery,
    fair,
    placements: countPlacements(booths),
    lastAnnouncement: announcementsQuery.data?.[0],
    // The switch shows its requested value while that is being saved.
    isBookingEnabled: saveMutation.isPending
      ? saveMutation.variables.bookingEnabled
      : fair?.bookingEnabled,
    setBookingEnabled(bookingEnabled) {
      if (!saveMutation.isPending) saveMutation.mutate({ bookingEnabled });
    },
    openScreen: (routeName) => navigation.navigate(routeName, { fairId }),
    refreshQueries: () =>
      Promise.all([...queries, reportQuery, announcementsQuery].map((query) => query.refetch())),
  };
}
