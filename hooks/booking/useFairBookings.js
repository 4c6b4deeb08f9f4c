import { useMemo } from 'react';
import { compareStartTimes } from '../../utils/appointmentTime';
import { useStudentBookingsQuery } from '../queries';

/** Returns the student's bookings at `fairId` that are not cancelled, by start time. */
export default function useFairBookings(fairId) {
  const { data: bookings } = useStudentBookingsQuery();

  return useMemo(
    () =>
      (bookings ?? [])
        .filter((booking) => booking.fairId === fairId && booking.state !== 'cancelled')
        .sort(compareStartTimes),
    [bookings, fairId],
  );
}
