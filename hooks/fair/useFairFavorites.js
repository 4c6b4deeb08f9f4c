import { useSelector } from 'react-redux';
import favoritesSlice from '../../redux/slices/favorites';

const NO_FAVORITES = [];

/** Returns the favorites at `fairId`. Unless `isEnabled`, returns none and causes no render. */
export default function useFairFavorites(fairId, { isEnabled = true } = {}) {
  return useSelector((state) =>
    isEnabled ? favoritesSlice.selectFairRecords(state, fairId) : NO_FAVORITES,
  );
}
