import { useTranslation } from 'react-i18next';
import useNoteCountText from '../../hooks/fair/useNoteCountText';
import { joinDetails } from '../../utils/text';
import { ListRow } from '../common';
import FavoriteButton from '../Fair/FavoriteButton';

export default function WithdrawnFavoriteRow({ favorite, onPress }) {
  const { t } = useTranslation();
  const employer = { id: favorite.employerId, name: favorite.employerName };

  return (
    <ListRow
      icon="exit-outline"
      tone="warning"
      title={employer.name}
      subtitle={joinDetails([t('noLongerAttending'), useNoteCountText(favorite)])}
      onPress={onPress}
      action={<FavoriteButton fairId={favorite.fairId} employer={employer} />}
    />
  );
}
