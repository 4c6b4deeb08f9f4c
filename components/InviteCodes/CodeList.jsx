import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatShortDate } from '../../utils/fairTime';
import { IconButton, ListRow, RowGroup, SectionTitle, TextButton } from '../common';

export default function CodeList({ inviteCodes, onShare, onRevoke }) {
  const { t } = useTranslation('counselor', { keyPrefix: 'invites' });

  return (
    <>
      <SectionTitle
        title={t('unusedCodes')}
        action={
          inviteCodes.length > 1 && (
            <TextButton label={t('shareAll')} onPress={() => onShare(inviteCodes)} />
          )
        }
      />
      <RowGroup>
        {inviteCodes.length === 0 && (
          <ListRow icon="key-outline" title={t('noCodes')} subtitle={t('noCodesDetail')} />
        )}
        {inviteCodes.map((inviteCode) => (
          <ListRow
            key={inviteCode.code}
            title={inviteCode.code}
            subtitle={t('expires', { date: formatShortDate(inviteCode.expiresAt) })}
            action={
              <View style={styles.actions}>
                <IconButton
                  isPlain
                  color="primary"
                  icon="share-outline"
                  label={t('share', { code: inviteCode.code })}
                  onPress={() => onShare([inviteCode])}
                />
                <IconButton
                  isPlain
                  color="error"
                  icon="trash-outline"
                  label={t('revoke', { code: inviteCode.code })}
                  onPress={() => onRevoke(inviteCode)}
                />
              </View>
            }
          />
        ))}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row' },
});
