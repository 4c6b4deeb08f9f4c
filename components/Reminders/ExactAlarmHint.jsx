import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import useServices from '../../hooks/common/useServices';
import usePushPermissionQuery from '../../hooks/live/usePushPermissionQuery';
import { ListRow, RowGroup } from '../common';

const ANDROID_14_API_LEVEL = 34;

/**
 * Android 14 and later may delay a reminder until the user allows exact alarms. expo-notifications
 * can neither read nor request that permission, so the hint also shows once it is granted.
 */
export default function ExactAlarmHint() {
  const { t } = useTranslation('inbox', { keyPrefix: 'exactAlarm' });
  const { system } = useServices();
  const { data: permission } = usePushPermissionQuery();
  const isDeniedByDefault = Platform.OS === 'android' && Platform.Version >= ANDROID_14_API_LEVEL;

  if (!isDeniedByDefault || permission !== 'granted') return null;

  return (
    <RowGroup>
      <ListRow
        icon="alarm-outline"
        title={t('title')}
        subtitle={t('body')}
        onPress={() => system.openSettings()}
      />
    </RowGroup>
  );
}
