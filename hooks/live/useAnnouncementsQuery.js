import { useQuery } from '@tanstack/react-query';
import { fetchAnnouncements } from '../../services/api/announcements.service';
import { queryKeys } from '../../services/api/queryKeys';
import useServices from '../common/useServices';

/** Holds the fair's announcements, the newest first. Disabled without a `fairId`. */
export default function useAnnouncementsQuery(fairId) {
  const { httpClient } = useServices();

  return useQuery({
    queryKey: queryKeys.announcements(fairId),
    queryFn: () => fetchAnnouncements(httpClient, fairId),
    enabled: fairId !== undefined,
  });
}
