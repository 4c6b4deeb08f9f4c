import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { selectAnnouncementReadTime } from '../../redux/slices/notifications';
import { getNextCursor } from '../../services/api/httpClient';
import { fetchNotificationPage } from '../../services/api/notifications.service';
import { queryKeys } from '../../services/api/queryKeys';
import { buildInbox } from '../../utils/inbox';
import useAccount from '../account/useAccount';
import useServices from '../common/useServices';
import useAnnouncementsQuery from './useAnnouncementsQuery';

/** Returns the user's notifications, together with the announcements of `fairId` if it is given. */
export default function useInboxEntries(fairId) {
  const { httpClient } = useServices();
  const { user, ownerId } = useAccount();
  const readTime = useSelector((state) => selectAnnouncementReadTime(state, fairId));
  const announcementsQuery = useAnnouncementsQuery(fairId);
  const notificationsQuery = useInfiniteQuery({
    queryKey: queryKeys.notifications(ownerId),
    queryFn: ({ pageParam }) => fetchNotificationPage(httpClient, { cursor: pageParam }),
    initialPageParam: null,
    getNextPageParam: getNextCursor,
    enabled: user !== null,
  });

  const pages = notificationsQuery.data?.pages;
  const announcements = announcementsQuery.data;
  const inbox = useMemo(
    () => buildInbox({ pages, announcements, readTime }),
    [pages, announcements, readTime],
  );

  return { ...inbox, pages, announcements, notificationsQuery, announcementsQuery };
}
