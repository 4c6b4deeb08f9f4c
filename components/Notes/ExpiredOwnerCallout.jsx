import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { ROUTES } from '../../constants/routes';
import { selectExpiredUser } from '../../redux/slices/account';
import { Callout } from '../common';

/** Names the account that new notes belong to while its session is expired. */
export default function ExpiredOwnerCallout() {
  const navigation = useNavigation();
  const { t } = useTranslation('notes', { keyPrefix: 'expiredOwner' });
  const expiredUser = useSelector(selectExpiredUser);

  if (!expiredUser) return null;

  return (
    <Callout
      icon="person-outline"
      title={t('title', { name: expiredUser.displayName })}
      body={t('body')}
      action={{ label: t('action'), onPress: () => navigation.navigate(ROUTES.signIn) }}
    />
  );
}
