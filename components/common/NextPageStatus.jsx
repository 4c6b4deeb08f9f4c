import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { CARD_GAP } from '../../constants/theme';
import Callout from './Callout';

/** The footer of a list over the infinite `query`: a spinner, or a retry after a failed page. */
export default function NextPageStatus({ query, errorTitle }) {
  const { colors } = useTheme();
  const { t } = useTranslation();

  if (query.isFetchingNextPage) {
    return (
      <ActivityIndicator aria-label={t('loading')} color={colors.primary} style={styles.status} />
    );
  }
  if (!query.isFetchNextPageError) return null;

  const retryAction = { label: t('tryAgain'), onPress: () => query.fetchNextPage() };
  return <Callout tone="warning" title={errorTitle} action={retryAction} style={styles.status} />;
}

const styles = StyleSheet.create({
  status: { marginTop: CARD_GAP },
});
