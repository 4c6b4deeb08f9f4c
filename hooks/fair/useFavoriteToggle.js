import { useSelector } from 'react-redux';
import favoritesSlice, { selectIsFavorite } from '../../redux/slices/favorites';
import useServices from '../common/useServices';
import useRecordEditor from '../offline/useRecordEditor';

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
