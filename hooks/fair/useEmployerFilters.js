import { useDispatch, useSelector } from 'react-redux';
import { selectEmployerFilters, setEmployerFilters } from '../../redux/slices/preferences';
import { NO_FILTERS, toggleFilterValue } from '../../utils/employerFilters';
import useAccount from '../account/useAccount';
import useFairId from './useFairId';

/** Returns the stored filters of the current fair, and the functions that change them. */
export default function useEmployerFilters() {
  const dispatch = useDispatch();
  const fairId = useFairId();
  const { ownerId } = useAccount();
  const filters = useSelector((state) => selectEmployerFilters(state, fairId)) ?? NO_FILTERS;
  const saveFilters = (newFilters) =>
    dispatch(setEmployerFilters({ ownerId, fairId, filters: newFilters }));

  return {
    filters,
    toggleValue: (group, value) => saveFilters(toggleFilterValue(filters, group, value)),
    setFavoritesOnly: (isFavoritesOnly) => saveFilters({ ...filters, isFavoritesOnly }),
    clearGroup: (group) => saveFilters({ ...filters, [group]: [] }),
    clearFilters: () => saveFilters(NO_FILTERS),
  };
}
