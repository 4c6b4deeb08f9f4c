import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import favoritesSlice from '../redux/slices/favorites';
import { buildDaySchedule } from '../utils/daySchedule';
import { useDirectoryQuery } from './queries';
import useFairBookings from './useFairBookings';

/** Returns the student's day at `fairId`, in the shape of `buildDaySchedule`. */
export default function useDaySchedule(fairId) {
  const bookings = useFairBookings(fairId);
  const favorites = useSelector((state) => favoritesSlice.selectFairRecords(state, fairId));
  const { data: directory } = useDirectoryQuery(fairId);

  return useMemo(
    () => buildDaySchedule({ bookings, favorites, directory }),
    [bookings, favorites, directory],
  );
}
