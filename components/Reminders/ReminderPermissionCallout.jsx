import { useTranslation } from 'react-i18next';
import usePushPermissionQuery from '../../hooks/usePushPermissionQuery';
import useServices from '../../hooks/useServices';
import { Callout } from '../common';

/** Renders nothing unless the notification permission is denied. */
export default function ReminderPermissionCallout() {
  const { t } = useTranslation('inbox', { keyPrefix: 'permissionDenied' });
  const { system } = useServices();
  const { data: permission } = usePushPermissionQuery();

  if (permission !== 'denied') return null;

  return (
    <Callout
      tone="warning"
      icon="notifications-off-outline"
      title={t('title')}
      body={t('body')}
      action={{ label: t('action'), onPress: () => system.openSettings() }}
    />
  );
}
