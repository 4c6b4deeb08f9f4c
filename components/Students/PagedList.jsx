import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { CARD_GAP } from '../../constants/theme';
import { Callout, CardSegment, StaleDataCallout, VirtualList } from '../common';

const getRecordId = (record) => record.id;

function NextPageStatus({ query }) {
  const { colors } = useTheme();
  const { t } = useTranslation('report');

  if (query.isFetchingNextPage) {
    const label = t('students.loadingPage');
    return <ActivityIndicator aria-label={label} color={colors.primary} style={styles.status} />;
  }
  if (!query.isFetchNextPageError) return null;
  return (
    <Callout
      tone="warning"
      title={t('students.pageFailed')}
      action={{ label: t('common:tryAgain'), onPress: () => query.fetchNextPage() }}
      style={styles.status}
    />
  );
}

/** Lists the records of a `usePagedQuery`, and loads its next page near the end. */
export default function PagedList({ query, timezone, emptyView, renderRow }) {
  const { data: records, hasNextPage, isFetchingNextPage, isFetchNextPageError } = query;
  const lastIndex = records.length - 1;
  // The rows of the previous search have no load time.
  const hasFreshness = !query.isPlaceholderData && !isFetchNextPageError;

  function loadNextPage() {
    if (hasNextPage && !isFetchingNextPage && !isFetchNextPageError) query.fetchNextPage();
  }

  // The inner View always renders, so that the gap also separates the callout from the rows.
  const header = (
    <View style={styles.header}>
      {hasFreshness && <StaleDataCallout query={query} timezone={timezone} />}
      <View>{records.length === 0 && !query.isPlaceholderData && emptyView}</View>
    </View>
  );

  return (
    <VirtualList
      testID="paged-list"
      data={records}
      keyExtractor={getRecordId}
      onRefresh={query.refetch}
      onEndReached={loadNextPage}
      ListHeaderComponent={header}
      ListFooterComponent={<NextPageStatus query={query} />}
      renderItem={({ item, index }) => (
        <CardSegment isFirst={index === 0} isLast={index === lastIndex}>
          {renderRow(item)}
        </CardSegment>
      )}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: CARD_GAP },
  status: { marginTop: CARD_GAP },
});
