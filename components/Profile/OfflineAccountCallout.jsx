import { useTranslation } from 'react-i18next';
import useIsOnline from '../../hooks/common/useIsOnline';
import { Callout } from '../common';

/** Says why the account's controls are disabled. Renders nothing while online. */
export default function OfflineAccountCallout() {
  const { t } = useTranslation('profile', { keyPrefix: 'offline' });
  const isOnline = useIsOnline();

  if (isOnline) return null;
  return (
    <Callout tone="warning" icon="cloud-offline-outline" title={t('title')} body={t('body')} />
  );
}
