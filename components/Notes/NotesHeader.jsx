import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CARD_GAP } from '../../constants/theme';
import useQueryFreshness from '../../hooks/common/useQueryFreshness';
import { Callout } from '../common';
import ExpiredOwnerCallout from './ExpiredOwnerCallout';
import NoEmployersCallout from './NoEmployersCallout';
import SaveFailureCallout from './SaveFailureCallout';

/** The notices above the notes, followed by `children`. */
export default function NotesHeader({ directoryQuery, hasEmployers, isFairRemoved, children }) {
  const { t } = useTranslation('notes');
  const isOffline = useQueryFreshness(directoryQuery) === 'offline';

  return (
    <View style={styles.header}>
      <SaveFailureCallout
        fallback={
          isOffline && <Callout tone="warning" icon="cloud-offline-outline" title={t('offline')} />
        }
      />
      <ExpiredOwnerCallout />
      {isFairRemoved && <Callout title={t('fairRemoved.title')} body={t('fairRemoved.body')} />}
      {!isFairRemoved && !hasEmployers && <NoEmployersCallout directoryQuery={directoryQuery} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: CARD_GAP, paddingBottom: CARD_GAP },
});
