import { useTranslation } from 'react-i18next';
import useServices from '../../hooks/common/useServices';
import usePushPermissionQuery from '../../hooks/live/usePushPermissionQuery';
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
