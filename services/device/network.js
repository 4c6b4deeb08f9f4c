import { addEventListener, configure } from '@react-native-community/netinfo';

export function createNetworkService(apiUrl) {
  // "Online" means that our server answers. NetInfo's default probe is a third party's address.
  configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityLongTimeout: 30_000,
    reachabilityRequestTimeout: 10_000,
    useNativeReachability: false,
  });

  return {
    /** Calls `listener(isOnline)` now and on each change. Returns the unsubscribe function. */
    subscribe(listener) {
      return addEventListener(({ isInternetReachable }) => {
        // null means that the first probe of a connection is still running.
        if (isInternetReachable !== null) listener(isInternetReachable);
      });
    },
  };
}
