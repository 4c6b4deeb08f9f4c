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
  const subscriberCountsByFairId = new Map();
  let isStarted = false;
  let connectionState = { isNeeded: false, token: null };

  const connection = createSocketConnection({
    url: `${apiUrl.replace(/^http/, 'ws')}/ws`,
    createSocket,
    onOpen() {
      const { token } = connectionState;
      if (token) connection.sendMessage({ type: 'authenticate', token });
      for (const fairId of subscriberCountsByFairId.keys()) {
        connection.sendMessage({ type: 'subscribe', fairId });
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
    const expectsEvents = token !== null || subscriberCountsByFairId.size > 0;
    const isNeeded =
      isStarted && expectsEvents && focusManager.isFocused() && onlineManager.isOnline();
    if (isNeeded === connectionState.isNeeded && token === connectionState.token) return;

    connectionState = { isNeeded, token };
    connection.disconnect();
    if (isNeeded) connection.connect();
  }

  function addSubscriber(fairId) {
    const subscriberCount = subscriberCountsByFairId.get(fairId) ?? 0;
    subscriberCountsByFairId.set(fairId, subscriberCount + 1);
    if (subscriberCount === 0) connection.sendMessage({ type: 'subscribe', fairId });
    updateConnection();
  }

  function removeSubscriber(fairId) {
    const subscriberCount = subscriberCountsByFairId.get(fairId);
    if (subscriberCount > 1) {
      subscriberCountsByFairId.set(fairId, subscriberCount - 1);
      return;
    }
    subscriberCountsByFairId.delete(fairId);
    connection.sendMessage({ type: 'unsubscribe', fairId });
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

    /** Returns the unsubscribe function. A fair stays subscribed until its last caller leaves. */
    subscribeToFair(fairId) {
      addSubscriber(fairId);
      return () => removeSubscriber(fairId);
    },
  };
}
