import { onlineManager, QueryClient } from '@tanstack/react-query';

const STALE_TIME_MS = 30_000;

export function createQueryClient() {
  return new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: STALE_TIME_MS,
        // An unobserved query is the offline copy of a screen that is not open yet.
        gcTime: Infinity,
        // An offline request fails and offers a retry instead of pausing behind a skeleton.
        networkMode: 'always',
        refetchOnReconnect: 'always',
        // After the phone's clock is set back, data that is dated in the future would count as fresh.
        refetchOnWindowFocus: ({ state }) => (state.dataUpdatedAt > Date.now() ? 'always' : true),
        retry: (failureCount, error) =>
          failureCount < 1 && error.isNetworkError && onlineManager.isOnline(),
      },
      // A paused mutation would book or cancel later, when the user no longer expects it.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}
