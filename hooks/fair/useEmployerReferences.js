import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import notesSlice from '../../redux/slices/notes';
import useFairBookings from '../booking/useFairBookings';
import useFairFavorites from './useFairFavorites';

/**
 * Returns the user's favorites, notes and bookings at `fairId`. Each has `employerId` and
 * `employerName`, so they name an employer that the directory lacks.
 */
export default function useEmployerReferences(fairId) {
  const favorites = useFairFavorites(fairId);
  const notes = useSelector((state) => notesSlice.selectFairRecords(state, fairId));
  const bookings = useFairBookings(fairId);

  return useMemo(() => [...favorites, ...notes, ...bookings], [favorites, notes, bookings]);
}
