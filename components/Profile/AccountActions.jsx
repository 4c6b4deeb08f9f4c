import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useTheme } from 'react-native-paper';
import useAccountDeletion from '../../hooks/account/useAccountDeletion';
import useSignOut from '../../hooks/account/useSignOut';
import useIsOnline from '../../hooks/common/useIsOnline';
import { ConfirmDialog, ListRow, RowGroup } from '../common';

export default function AccountActions({ isSessionExpired }) {
  const { colors } = useTheme();
  const { t } = useTranslation('profile');
  const isOnline = useIsOnline();
  const { isSyncing, requestSignOut, signOutDialogProps } = useSignOut();
  const { requestDeletion, deletionDialogProps } = useAccountDeletion();

  return (
    <>
      <RowGroup>
        <ListRow
          icon="log-out-outline"
          title={t('signOut.action')}
          subtitle={isSyncing && t('signOut.syncing')}
          trailing={isSyncing && <ActivityIndicator aria-hidden color={colors.primary} />}
          disabled={isSyncing}
          hasChevron={!isSyncing}
          onPress={requestSignOut}
        />
        {!isSessionExpired && (
          <ListRow
            icon="trash-outline"
            tone={isOnline ? 'error' : 'neutral'}
            title={t('deletion.action')}
            subtitle={!isOnline && t('needsConnection')}
            disabled={!isOnline}
            hasChevron={isOnline}
            onPress={requestDeletion}
          />
        )}
      </RowGroup>
      <ConfirmDialog {...signOutDialogProps} />
      <ConfirmDialog {...deletionDialogProps} />
    </>
  );
}
