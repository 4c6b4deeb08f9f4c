import { useQueries } from '@tanstack/react-query';
import { useSelector } from 'react-redux';
import favoritesSlice from '../../redux/slices/favorites';
import notesSlice from '../../redux/slices/notes';
import useServices from '../common/useServices';
import { getFairQueryOptions, useStudentBookingsQuery } from '../queries';

/** Returns the fairs, past ones included, where the student has a favorite, note or booking. */
export default function usePlannedFairs() {
  const services = useServices();
  const favorites = useSelector(favoritesSlice.selectLiveRecords);
  const notes = useSelector(notesSlice.selectLiveRecords);
  const { data: bookings = [] } = useStudentBookingsQuery();

  const activeBookings = bookings.filter((booking) => booking.state !== 'cancelled');
  const fairIds = new Set([...favorites, ...notes, ...activeBookings].map(({ fairId }) => fairId));
  const fairQueries = useQueries({
    queries: [...fairIds].map((fairId) => getFairQueryOptions(services, fairId)),
  });

  return fairQueries.flatMap((query) => query.data ?? []);
}
