import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CARD_GAP } from '../../constants/theme';
import { CardSegment, NextPageStatus, StaleDataCallout, VirtualList } from '../common';

const getRecordId = (record) => record.id;

/** Lists the records of a `usePagedQuery`, and loads its next page near the end. */
export default function PagedList({ query, timezone, emptyView, renderRow }) {
  const { t } = useTranslation('report');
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
      ListFooterComponent={<NextPageStatus query={query} errorTitle={t('students.pageFailed')} />}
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
});
