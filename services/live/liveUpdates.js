import { focusManager, onlineManager } from '@tanstack/react-query';
import { selectOwnerId, selectUser } from '../../redux/slices/account';
import { observeStore } from '../../redux/store';
import { queryKeys } from '../api/queryKeys';
import { createEventHandlers } from './eventHandlers';
import { createRefetchScheduler } from './refetchScheduler';
import { createSocketConnection } from './socketConnection';

const CLOSE_CODE_UNAUTHENTICATED = 4401;

/** Keeps the query cache current over the app's one WebSocket. */
export function createLiveUpdates(services) {
  const { apiUrl, createSocket, queryClient, session, store } = services;
  const refetchScheduler = createRefetchScheduler(queryClient);
  const handlersByType = createEventHandlers(services, refetchScheduler);
  const subscriptionsByKey = new Map();
  let isStarted = false;
  let connectionState = { isNeeded: false, token: null };

  const connection = createSocketConnection({
    url: `${apiUrl.replace(/^http/, 'ws')}/ws`,
    createSocket,
    onOpen() {
      const { token } = connectionState;
      if (token) connection.sendMessage({ type: 'authenticate', token });
      for (const { ids } of subscriptionsByKey.values()) {
        connection.sendMessage({ type: 'subscribe', ...ids });
      }
    },
    onMessage: (message) => handlersByType[message.type]?.(message),
    onFailure(closeCode) {
      // The refused request ends the session in the usual way. Ending it here would open Sign in
      // during an account deletion, which closes the socket before its own response arrives.
      if (closeCode === CLOSE_CODE_UNAUTHENTICATED) {
        refetchScheduler.scheduleRefetch([queryKeys.user(selectOwnerId(store.getState()))]);
      }
    },
  });

  function updateConnection() {
    const token = selectUser(store.getState()) ? session.getToken() : null;
    const expectsEvents = token !== null || subscriptionsByKey.size > 0;
    const isNeeded =
      isStarted && expectsEvents && focusManager.isFocused() && onlineManager.isOnline();
    if (isNeeded === connectionState.isNeeded && token === connectionState.token) return;

    connectionState = { isNeeded, token };
    connection.disconnect();
    if (isNeeded) connection.connect();
  }

  function addSubscriber(key, ids) {
    if (!subscriptionsByKey.has(key)) {
      subscriptionsByKey.set(key, { ids, subscriberCount: 0 });
      connection.sendMessage({ type: 'subscribe', ...ids });
    }
    subscriptionsByKey.get(key).subscriberCount += 1;
    updateConnection();
  }

  function removeSubscriber(key) {
    const subscription = subscriptionsByKey.get(key);
    subscription.subscriberCount -= 1;
    if (subscription.subscriberCount > 0) return;
    subscriptionsByKey.delete(key);
    connection.sendMessage({ type: 'unsubscribe', ...subscription.ids });
    updateConnection();
  }

  return {
    /** Returns the function that stops the updates. */
    startUpdates() {
      const unsubscribeFunctions = [
        observeStore(store, selectUser, updateConnection),
        focusManager.subscribe(updateConnection),
        onlineManager.subscribe(updateConnection),
      ];
      isStarted = true;
      updateConnection();

      return () => {
        unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
        refetchScheduler.cancelRefetches();
        isStarted = false;
        updateConnection();
      };
    },

    /**
     * `ids` is `{ fairId }` for a fair's events, or `{ fairId, employerId }` for that employer's
     * slots. Returns the unsubscribe function. A subscription lasts until its last caller leaves.
     */
    subscribeToEvents(ids) {
      const key = `${ids.fairId}/${ids.employerId}`;
      addSubscriber(key, ids);
      return () => removeSubscriber(key);
    },
  };
}
