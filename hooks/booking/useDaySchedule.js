import { useMemo } from 'react';
import { buildDaySchedule } from '../../utils/daySchedule';
import useFairFavorites from '../fair/useFairFavorites';
import { useDirectoryQuery } from '../queries';
import useFairBookings from './useFairBookings';

/** Returns the student's day at `fairId`, in the shape of `buildDaySchedule`. */
export default function useDaySchedule(fairId) {
  const bookings = useFairBookings(fairId);
  const favorites = useFairFavorites(fairId);
  const { data: directory } = useDirectoryQuery(fairId);

  return useMemo(
    () => buildDaySchedule({ bookings, favorites, directory }),
    [bookings, favorites, directory],
  );
}
