import { useSelector } from 'react-redux';
import favoritesSlice, { selectIsFavorite } from '../redux/slices/favorites';
import useRecordEditor from './useRecordEditor';
import useServices from './useServices';

export default function useFavoriteToggle(fairId, employer) {
  const { haptics } = useServices();
  const editFavorites = useRecordEditor(favoritesSlice);
  const isFavorite = useSelector((state) => selectIsFavorite(state, fairId, employer.id));

  function toggleFavorite() {
    haptics.playSelection();
    editFavorites([
      {
        fairId,
        employerId: employer.id,
        employerName: employer.name,
        visitOrder: null,
        deleted: isFavorite,
      },
    ]);
  }

  return { isFavorite, toggleFavorite };
}
