// The server reads that several screens share.

import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { fetchAllBookings } from '../services/api/bookings.service';
import { fetchDirectory, fetchFair, fetchOwnFairs } from '../services/api/fairs.service';
import { queryKeys } from '../services/api/queryKeys';
import { fetchSlots } from '../services/api/slots.service';
import { fetchTips } from '../services/api/tips.service';
import { markFairRemoved } from '../utils/fairGroups';
import useAccount from './account/useAccount';
import useServices from './common/useServices';

/** A cached fair outlives its deletion on the server, since it leads to the student's notes. */
async function loadFair({ httpClient, queryClient, serverClock }, fairId) {
  try {
    return await fetchFair(httpClient, fairId);
  } catch (error) {
    const cachedFair = queryClient.getQueryData(queryKeys.fairDetail(fairId));
    if (error.code !== 'not_found' || !cachedFair) throw error;
    return markFairRemoved(cachedFair, serverClock.getTime());
  }
}

/** Starts from the fair's entry in the fair list, so that opening a fair waits for no request. */
export function getFairQueryOptions(services, fairId) {
  const getListState = () => services.queryClient.getQueryState(queryKeys.fairList());
  return {
    queryKey: queryKeys.fairDetail(fairId),
    queryFn: () => loadFair(services, fairId),
    initialData: () => getListState()?.data?.find((fair) => fair.id === fairId),
    initialDataUpdatedAt: () => getListState()?.dataUpdatedAt,
  };
}

export function useFairQuery(fairId) {
  return useQuery(getFairQueryOptions(useServices(), fairId));
}

export function useOwnFairsQuery() {
  const { httpClient } = useServices();
  const { user, ownerId } = useAccount();
  return useQuery({
    queryKey: queryKeys.ownFairs(ownerId),
    queryFn: () => fetchOwnFairs(httpClient),
    enabled: user !== null,
  });
}

export function useDirectoryQuery(fairId) {
  const { httpClient } = useServices();
  return useQuery({
    queryKey: queryKeys.directory(fairId),
    queryFn: () => fetchDirectory(httpClient, fairId),
  });
}

/** The server sends an employer's slot changes only to the phones that display those slots. */
export function useSlotsQuery(fairId, employerId) {
  const { httpClient, liveUpdates } = useServices();
  useEffect(
    () => liveUpdates.subscribeToEvents({ fairId, employerId }),
    [employerId, fairId, liveUpdates],
  );
  return useQuery({
    queryKey: queryKeys.slots(fairId, employerId),
    queryFn: () => fetchSlots(httpClient, { fairId, employerId }),
    staleTime: 0,
  });
}

/** Holds the student's bookings at all fairs, in every state. Disabled for other users. */
export function useStudentBookingsQuery() {
  const { httpClient } = useServices();
  const { user, ownerId } = useAccount();
  return useQuery({
    queryKey: queryKeys.studentBookings(ownerId),
    queryFn: () => fetchAllBookings(httpClient),
    enabled: user?.role === 'student',
  });
}

export function useTipsQuery() {
  const { httpClient } = useServices();
  return useQuery({ queryKey: queryKeys.tips(), queryFn: () => fetchTips(httpClient) });
}

/** Holds the local URI of the plan image at `floorPlanUrl`. Disabled while that is empty. */
export function usePlanImageQuery(floorPlanUrl) {
  const { httpClient, planImages } = useServices();
  return useQuery({
    queryKey: queryKeys.planImage(floorPlanUrl),
    queryFn: () => planImages.storeImage(httpClient.getUri({ url: floorPlanUrl })),
    enabled: Boolean(floorPlanUrl),
    staleTime: Infinity,
  });
}
