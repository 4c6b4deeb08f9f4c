// Decides which cached queries are stored on the phone.

import { partialMatchKey } from '@tanstack/react-query';
import { millisecondsInDay } from 'date-fns/constants';
import { selectPlannedFairIds } from '../../redux/localData';
import { selectOwnerId } from '../../redux/slices/account';
import { queryKeys } from '../api/queryKeys';
import { countBytes, MAX_TOTAL_QUERY_BYTES, MAX_VALUE_BYTES } from './storageLimits';

const PAST_FAIR_RETENTION_MS = 30 * millisecondsInDay;

// The highest rank is evicted first.
const RANKS = { essential: 0, plannedFair: 1, browsedFair: 2, pastFair: 3, expired: 4 };

const byteCountsByData = new WeakMap();

function getDataByteCount({ state: { data } }) {
  if (!byteCountsByData.has(data)) byteCountsByData.set(data, countBytes(JSON.stringify(data)));
  return byteCountsByData.get(data);
}

/** Returns undefined for a query that belongs to no fair. */
function getFairId({ queryKey }) {
  const [, id] = queryKey;
  return partialMatchKey(queryKey, queryKeys.fair(id)) ? id : undefined;
}

/** An allowlist, so that other people's data, such as a counselor's students, is never stored. */
function isNeededOffline(query, ownerId) {
  const fairId = getFairId(query);
  return [
    queryKeys.fairList(),
    queryKeys.tips(),
    queryKeys.fairDetail(fairId),
    queryKeys.directory(fairId),
    queryKeys.announcements(fairId),
    queryKeys.ownFairs(ownerId),
    queryKeys.notifications(ownerId),
    queryKeys.studentBookings(ownerId),
    queryKeys.waitlist(ownerId, query.queryKey.at(-1)),
    queryKeys.employerBookings(ownerId, query.queryKey.at(-1)),
  ].some((queryKey) => partialMatchKey(query.queryKey, queryKey));
}

function getRank(query, { queryClient, plannedFairIds, now }) {
  const fairId = getFairId(query);
  if (!fairId) return RANKS.essential;

  const fairKey = queryKeys.fairDetail(fairId);
  const isFairRecord = partialMatchKey(query.queryKey, fairKey);
  const isPlanned = plannedFairIds.has(fairId);
  // The fair list leads to the notes through this record, and the server may have deleted it.
  if (isFairRecord && isPlanned) return RANKS.essential;

  const fair = queryClient.getQueryData(fairKey);
  if (!fair) return RANKS.pastFair;

  const timeSinceEndMs = now - Date.parse(fair.endsAt);
  if (timeSinceEndMs > PAST_FAIR_RETENTION_MS) return RANKS.expired;
  if (isFairRecord) return RANKS.essential;
  if (timeSinceEndMs > 0) return RANKS.pastFair;
  return isPlanned ? RANKS.plannedFair : RANKS.browsedFair;
}

function getPlannedFairIds(state, queryClient) {
  const bookings = queryClient.getQueryData(queryKeys.studentBookings(selectOwnerId(state))) ?? [];
  return new Set([...selectPlannedFairIds(state), ...bookings.map(({ fairId }) => fairId)]);
}

function takeWithinLimits(queries) {
  const fittingQueries = [];
  let freeByteCount = MAX_TOTAL_QUERY_BYTES;
  for (const query of queries) {
    const byteCount = getDataByteCount(query);
    if (byteCount > Math.min(MAX_VALUE_BYTES, freeByteCount)) continue;
    fittingQueries.push(query);
    freeByteCount -= byteCount;
  }
  return fittingQueries;
}

/** Returns the queries to store, the most important first: by rank, then the latest loaded. */
export function getRetainedQueries({ queryClient, store, serverClock }) {
  const state = store.getState();
  const queries = queryClient
    .getQueryCache()
    .getAll()
    .filter((query) => typeof query.state.data === 'object')
    .filter((query) => isNeededOffline(query, selectOwnerId(state)));

  // Time counts up to the last response, so a wrong clock expires nothing while offline.
  const lastUpdatedAt = Math.max(...queries.map((query) => query.state.dataUpdatedAt));
  const context = {
    queryClient,
    plannedFairIds: getPlannedFairIds(state, queryClient),
    now: serverClock.convertPhoneTime(lastUpdatedAt),
  };

  const rankedQueries = queries
    .map((query) => ({ query, rank: getRank(query, context), time: query.state.dataUpdatedAt }))
    .filter(({ rank }) => rank !== RANKS.expired)
    .sort((first, second) => first.rank - second.rank || second.time - first.time)
    .map(({ query }) => query);
  return takeWithinLimits(rankedQueries);
}

export function isQueryRetained(services, queryKey) {
  return getRetainedQueries(services).some((query) => partialMatchKey(query.queryKey, queryKey));
}

/** Returns the `floorPlanUrl` of each fair whose directory is among `queries`. */
export function getFloorPlanUrls(queries, queryClient) {
  return queries
    .filter((query) => partialMatchKey(query.queryKey, queryKeys.directory(getFairId(query))))
    .map((query) => queryClient.getQueryData(queryKeys.fairDetail(getFairId(query))))
    .flatMap((fair) => fair?.floorPlanUrl ?? []);
}
