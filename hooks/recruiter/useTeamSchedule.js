import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { ROUTES } from '../../constants/routes';
import { getFairPhase } from '../../utils/fairTime';
import useAccount from '../account/useAccount';
import useResumeViewer from '../account/useResumeViewer';
import useIsOnline from '../common/useIsOnline';
import useNow from '../common/useNow';
import useAttendance from './useAttendance';
import useConsoleItems from './useConsoleItems';
import useSlotDeletion from './useSlotDeletion';

const NO_SLOTS = [];

/** The state and actions of the console's list. Slots are not stored offline, so may be absent. */
export default function useTeamSchedule({ fair, employer, bookingsQuery, slotsQuery }) {
  const navigation = useNavigation();
  const { user } = useAccount();
  const now = useNow();
  const bookings = useMemo(
    () => bookingsQuery.data.filter(({ state }) => state !== 'cancelled'),
    [bookingsQuery.data],
  );
  const consoleItems = useConsoleItems({ fair, bookings, slots: slotsQuery.data ?? NO_SLOTS, now });
  const isFairOver = getFairPhase(fair, now) === 'past';

  return {
    ...consoleItems,
    ...useAttendance(fair.id),
    ...useSlotDeletion(fair, bookingsQuery),
    resumeViewer: useResumeViewer(),
    isOnline: useIsOnline(),
    fair,
    bookings,
    bookingsQuery,
    slotsQuery,
    now,
    isFairOver,
    isBookingOff: !isFairOver && (!fair.bookingEnabled || employer?.bookingEnabled === false),
    getTeammateName: ({ recruiterId, recruiterName }) =>
      recruiterId === user.recruiterId ? null : recruiterName,
    openCandidate: (booking) =>
      navigation.navigate(ROUTES.candidate, { fairId: fair.id, bookingId: booking.id }),
    openSlotEditor() {
      consoleItems.setView('slots');
      navigation.navigate(ROUTES.slotEditor, { fairId: fair.id });
    },
  };
}
