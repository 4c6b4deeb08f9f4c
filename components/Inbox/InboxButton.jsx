import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ROUTES } from '../../constants/routes';
import { IconButton } from '../common';

export default function InboxButton({ fairId }) {
  const navigation = useNavigation();
  const { t } = useTranslation('inbox');

  return (
    <IconButton
      icon="notifications-outline"
      label={t('title')}
      onPress={() => navigation.navigate(ROUTES.inbox, { fairId })}
    />
  );
}
