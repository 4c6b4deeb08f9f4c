import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { savePushToken } from '../../services/api/notifications.service';
import { queryKeys } from '../../services/api/queryKeys';
import { needsReminder } from '../../utils/reminders';
import useAccount from '../account/useAccount';
import useServices from '../common/useServices';
import { useStudentBookingsQuery } from '../queries';
import usePushPermissionQuery from './usePushPermissionQuery';

/** Asks at the first booking, when the student can see what the permission is for. */
function usePermissionPrompt() {
  const { push, serverClock } = useServices();
  const { data: permission, refetch: refetchPermission } = usePushPermissionQuery();
  const { data: bookings = [] } = useStudentBookingsQuery();
  const shouldPrompt =
    permission === 'undetermined' &&
    bookings.some((booking) => needsReminder(booking, serverClock.getTime()));

  useEffect(() => {
    if (!shouldPrompt) return;
    push.register().then(
      () => refetchPermission(),
      (error) => console.warn('requesting the notification permission failed', error),
    );
  }, [push, refetchPermission, shouldPrompt]);
}

/**
 * Sends the token, or null if permission is denied. As a query, the idempotent request is repeated
 * after a failure, on foreground or reconnect, and for each new session of the account.
 */
function usePushTokenSync() {
  const { httpClient, push } = useServices();
  const { user, ownerId } = useAccount();
  const { data: permission } = usePushPermissionQuery();

  useQuery({
    queryKey: queryKeys.pushToken(ownerId, permission),
    async queryFn() {
      const pushToken = permission === 'granted' ? await push.register() : null;
      await savePushToken(httpClient, { pushToken });
      return pushToken;
    },
    enabled: user !== null && ['granted', 'denied'].includes(permission),
    staleTime: Infinity,
    gcTime: 0,
    refetchOnReconnect: true,
    notifyOnChangeProps: [],
  });
}

export default function usePushRegistration() {
  usePermissionPrompt();
  usePushTokenSync();
}
