import { useNavigation } from '@react-navigation/native';
import { useQueries } from '@tanstack/react-query';
import { useState } from 'react';
import { getNotificationKind } from '../constants/notificationKinds';
import { ROUTES } from '../constants/routes';
import { listInboxRows } from '../utils/inbox';
import useAccount from './account/useAccount';
import useNow from './common/useNow';
import useServices from './common/useServices';
import { openFairTab } from './fair/useFairNavigation';
import useInboxEntries from './live/useInboxEntries';
import useInboxReadMarker from './live/useInboxReadMarker';
import { getFairQueryOptions } from './queries';

/** A cancelled fair is missing from the result, unless the phone has a copy. */
function useFairsById(fairIds) {
  const services = useServices();
  const fairQueries = useQueries({
    queries: [...new Set(fairIds)].map((fairId) => getFairQueryOptions(services, fairId)),
  });
  return new Map(fairQueries.flatMap(({ data: fair }) => (fair ? [[fair.id, fair]] : [])));
}

/** Returns the ids that were unread during this visit, so that they stay marked once read. */
function useNewEntryIds(entries) {
  const [newIds, setNewIds] = useState([]);
  const addedIds = entries
    .filter(({ id, isUnread }) => isUnread && !newIds.includes(id))
    .map(({ id }) => id);
  if (addedIds.length > 0) setNewIds([...newIds, ...addedIds]);
  return newIds;
}

/** `fairId` is the fair whose bell was pressed, if any. */
export default function useInbox(fairId) {
  const navigation = useNavigation();
  const { user } = useAccount();
  const now = useNow();
  const { entries, notificationsQuery, announcementsQuery, ...records } = useInboxEntries(fairId);
  const fairsById = useFairsById([fairId, ...entries.map((entry) => entry.fairId)].filter(Boolean));
  const newIds = useNewEntryIds(entries);
  useInboxReadMarker(records);

  const queries = [user && notificationsQuery, fairId && announcementsQuery].filter(Boolean);
  const detailedEntries = entries.map((entry) => ({
    ...entry,
    isNew: newIds.includes(entry.id),
    timezone: fairsById.get(entry.fairId)?.timezone,
    fairName: fairsById.get(entry.fairId)?.name,
  }));

  function openEntry(entry) {
    const { tab, screen } = getNotificationKind(entry.kind);
    const employerId = entry.employerId ?? undefined;
    if (tab) openFairTab(navigation, entry.fairId, tab, { employerId });
    else navigation.navigate(screen, { fairId: entry.fairId, employerId }, { pop: true });
  }

  function loadNextPage() {
    const { hasNextPage, isFetchingNextPage, isFetchNextPageError } = notificationsQuery;
    if (user && hasNextPage && !isFetchingNextPage && !isFetchNextPageError) {
      notificationsQuery.fetchNextPage();
    }
  }

  return {
    user,
    fairId,
    timezone: fairsById.get(fairId ?? entries[0]?.fairId)?.timezone,
    // A signed-in user's own notifications open even if the fair's announcements do not load.
    requiredQueries: queries.slice(0, 1),
    notificationsQuery,
    areAnnouncementsMissing: announcementsQuery.isLoadingError,
    rows: listInboxRows(detailedEntries, now),
    openEntry,
    loadNextPage,
    refreshInbox: () => Promise.all(queries.map((query) => query.refetch())),
    browseEmployers: () => openFairTab(navigation, fairId, ROUTES.employerList),
    browseFairs: () => navigation.popToTop(),
    openSignIn: () => navigation.navigate(ROUTES.signIn),
  };
}
