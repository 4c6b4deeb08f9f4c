import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useDispatch } from 'react-redux';
import { MAX_READ_NOTIFICATION_IDS } from '../../constants/limits';
import { markAnnouncementsRead } from '../../redux/slices/notifications';
import { markNotificationsRead } from '../../services/api/notifications.service';
import { queryKeys } from '../../services/api/queryKeys';
import { getUnreadIds, markPagesRead } from '../../utils/inbox';
import useAccount from '../account/useAccount';
import useApiMutation from '../common/useApiMutation';
import useIsOnline from '../common/useIsOnline';
import useServices from '../common/useServices';

/** Marks the loaded notification `pages` and `announcements` as read while the screen is shown. */
export default function useInboxReadMarker({ pages, announcements }) {
  const { queryClient, serverClock } = useServices();
  const queryKey = queryKeys.notifications(useAccount().ownerId);
  const dispatch = useDispatch();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();

  const readMutation = useApiMutation(markNotificationsRead, {
    // After a failure the entries stay unread until the next visit, which needs no message.
    showsErrorInline: true,
    onSuccess(response, { ids }) {
      const readAt = new Date(serverClock.getTime()).toISOString();
      queryClient.setQueryData(
        queryKey,
        (data) => data && { ...data, pages: markPagesRead(data.pages, { ids, readAt }) },
      );
    },
  });
  const markRead = useEffectEvent((ids) => readMutation.mutate({ ids }));

  useEffect(() => {
    const ids = getUnreadIds(pages ?? []).slice(0, MAX_READ_NOTIFICATION_IDS);
    if (isFocused && isOnline && ids.length > 0) markRead(ids);
  }, [isFocused, isOnline, pages]);

  useEffect(() => {
    if (!isFocused || !announcements?.length) return;
    const [{ fairId, createdAt }] = announcements;
    dispatch(markAnnouncementsRead({ fairId, readTime: Date.parse(createdAt) }));
  }, [announcements, dispatch, isFocused]);
}
