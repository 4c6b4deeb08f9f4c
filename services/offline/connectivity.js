import { focusManager, onlineManager } from '@tanstack/react-query';

/**
 * Feeds the device's state into React Query's managers, which the whole app then reads:
 * `onlineManager` for whether the server is reachable, `focusManager` for the foreground.
 */
export function trackConnectivity({ network, appState }) {
  const unsubscribeNetwork = network.subscribe((isOnline) => onlineManager.setOnline(isOnline));
  const unsubscribeAppState = appState.subscribe((isActive) => focusManager.setFocused(isActive));
  return () => {
    unsubscribeNetwork();
    unsubscribeAppState();
  };
}
