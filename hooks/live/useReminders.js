import { useNavigation } from '@react-navigation/native';
import { useEffect, useMemo } from 'react';
import { useSelector } from 'react-redux';
import { ROUTES } from '../../constants/routes';
import { selectClockOffset } from '../../redux/slices/clock';
import { queryKeys } from '../../services/api/queryKeys';
import { updateReminderSchedule } from '../../services/live/reminderSchedule';
import { isReminderPush } from '../../utils/reminders';
import { createSerialRunner } from '../../utils/serialRunner';
import { isUuid } from '../../utils/uuid';
import useAccount from '../account/useAccount';
import useServices from '../common/useServices';
import { openFairTab } from '../fair/useFairNavigation';
import { useStudentBookingsQuery } from '../queries';
import usePushPermissionQuery from './usePushPermissionQuery';
import usePushRegistration from './usePushRegistration';

function useReminderSchedule() {
  const services = useServices();
  const { ownerId } = useAccount();
  const clockOffsetMs = useSelector(selectClockOffset);
  const { data: bookings, dataUpdatedAt: bookingsUpdatedAt } = useStudentBookingsQuery();
  // Changes at each foreground, which also retries a failed update.
  const { data: permission, dataUpdatedAt: permissionCheckedAt } = usePushPermissionQuery();
  const requestUpdate = useMemo(
    () => createSerialRunner(() => updateReminderSchedule(services)),
    [services],
  );

  useEffect(() => {
    requestUpdate().catch((error) => console.warn('updating the reminders failed', error));
  }, [
    requestUpdate,
    ownerId,
    clockOffsetMs,
    bookings,
    bookingsUpdatedAt,
    permission,
    permissionCheckedAt,
  ]);
}

/**
 * The server's reminder is never shown, since the phone has its own. It refetches the bookings, so
 * that the schedule shows a reminder that is missing or overdue.
 */
function useServerReminders() {
  const { push, queryClient } = useServices();
  const { ownerId } = useAccount();

  useEffect(() => {
    const queryKey = queryKeys.studentBookings(ownerId);
    return push.onReceive((message) => {
      if (isReminderPush(message)) queryClient.invalidateQueries({ queryKey });
    });
  }, [ownerId, push, queryClient]);
}

function useReminderPress() {
  const rootNavigation = useNavigation();
  const { push } = useServices();

  useEffect(
    () =>
      push.onReminderPress(({ fairId }) => {
        // On Android the id can come from the launch intent, which any app can send.
        if (isUuid(fairId)) openFairTab(rootNavigation, fairId, ROUTES.myDay);
      }),
    [push, rootNavigation],
  );
}

export default function useReminders() {
  usePushRegistration();
  useReminderSchedule();
  useServerReminders();
  useReminderPress();
}
