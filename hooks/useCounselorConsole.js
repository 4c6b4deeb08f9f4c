import { useNavigation } from '@react-navigation/native';
import { countPlacements } from '../utils/planBooths';
import useFairSave from './counselor/useFairSave';
import useReportQuery from './counselor/useReportQuery';
import useFairBooths from './floorPlan/useFairBooths';
import useAnnouncementsQuery from './live/useAnnouncementsQuery';
import useFairSubscription from './live/useFairSubscription';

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
