import { useTranslation } from 'react-i18next';
import useFavoriteToggle from '../../hooks/fair/useFavoriteToggle';
import { IconButton } from '../common';

/** Subscribes to its own favorite, so that a toggle re-renders no other row of a list. */
export default function FavoriteButton({ fairId, employer, isPlain = true }) {
  const { t } = useTranslation();
  const { isFavorite, toggleFavorite } = useFavoriteToggle(fairId, employer);

  return (
    <IconButton
      isPlain={isPlain}
      icon={isFavorite ? 'star' : 'star-outline'}
      color={isFavorite ? 'favorite' : 'onSurfaceMuted'}
      label={t(isFavorite ? 'removeFavorite' : 'addFavorite', { name: employer.name })}
      onPress={toggleFavorite}
    />
  );
}
