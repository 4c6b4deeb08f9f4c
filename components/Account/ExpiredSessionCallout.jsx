import { useTranslation } from 'react-i18next';
import useAuthNavigation from '../../hooks/account/useAuthNavigation';
import useServices from '../../hooks/common/useServices';
import { leaveExpiredSession } from '../../services/account/sessionLifecycle';
import { Callout } from '../common';

export default function ExpiredSessionCallout() {
  const { t } = useTranslation('account', { keyPrefix: 'signIn' });
  const services = useServices();
  const { resetToHome } = useAuthNavigation();

  function continueAsGuest() {
    resetToHome();
    leaveExpiredSession(services);
  }

  return (
    <Callout
      icon="time-outline"
      title={t('expiredTitle')}
      body={t('expiredBody')}
      action={{ label: t('continueAsGuest'), onPress: continueAsGuest }}
    />
  );
}
