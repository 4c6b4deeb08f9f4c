const MIN_DELAY_MS = 200;

/** Refetches each query once for all the events that name it during its delay. */
export function createRefetchScheduler(queryClient) {
  const timeoutIdsByQuery = new Map();

  function scheduleQuery(query, maxJitterMs) {
    if (timeoutIdsByQuery.has(query)) return;
    const delayMs = MIN_DELAY_MS + Math.random() * maxJitterMs;
    const timeoutId = setTimeout(() => refetchQuery(query, maxJitterMs), delayMs);
    timeoutIdsByQuery.set(query, timeoutId);
  }

  function refetchQuery(query, maxJitterMs) {
    timeoutIdsByQuery.delete(query);
    // A running request may predate the event. It is not restarted, because with frequent events
    // on a slow network no request would ever finish.
    if (query.state.fetchStatus === 'fetching') scheduleQuery(query, maxJitterMs);
    else queryClient.invalidateQueries({ queryKey: query.queryKey, exact: true });
  }

  return {
    scheduleRefetch(queryKeys, maxJitterMs = 0) {
      const queryCache = queryClient.getQueryCache();
      const queries = queryKeys.flatMap((queryKey) => queryCache.findAll({ queryKey }));
      for (const query of queries) scheduleQuery(query, maxJitterMs);
    },

    /** Refetches without a delay, leaving running requests alone. */
    refetchNow(queryKeys) {
      for (const queryKey of queryKeys) {
        queryClient.invalidateQueries({ queryKey }, { cancelRefetch: false });
      }
    },

    cancelRefetches() {
      timeoutIdsByQuery.forEach((timeoutId) => clearTimeout(timeoutId));
      timeoutIdsByQuery.clear();
    },
  };
}
