import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CARD_GAP } from '../../constants/theme';
import { formatTime } from '../../utils/fairTime';
import { joinDetails } from '../../utils/text';
import {
  Callout,
  CardSegment,
  NextPageStatus,
  SectionTitle,
  StaleDataCallout,
  VirtualList,
} from '../common';
import InboxEmptyView from './InboxEmptyView';
import MessageRow from './MessageRow';

const getRowKey = (row) => row.entry.id;

function InboxRow({ entry, dayTitle, isLast, onPress }) {
  return (
    <View>
      {dayTitle && <SectionTitle title={dayTitle} style={styles.dayTitle} />}
      <CardSegment isFirst={dayTitle !== undefined} isLast={isLast}>
        <MessageRow
          kind={entry.kind}
          title={entry.title}
          body={entry.body}
          details={joinDetails([formatTime(entry.createdAt, entry.timezone), entry.fairName])}
          isNew={entry.isNew}
          onPress={() => onPress(entry)}
        />
      </CardSegment>
    </View>
  );
}

/** `inbox` is the result of `useInbox`. */
export default function InboxList({ inbox }) {
  const { t } = useTranslation('inbox');
  const [mainQuery] = inbox.requiredQueries;

  const header = (
    <View style={styles.header}>
      {mainQuery && !mainQuery.isFetchNextPageError && (
        <StaleDataCallout query={mainQuery} timezone={inbox.timezone} />
      )}
      {inbox.areAnnouncementsMissing && (
        <Callout
          tone="warning"
          title={t('announcementsFailed')}
          action={{ label: t('common:tryAgain'), onPress: inbox.refreshInbox }}
        />
      )}
      {inbox.rows.length === 0 && <InboxEmptyView inbox={inbox} />}
    </View>
  );
  const footer = inbox.user ? (
    <NextPageStatus query={inbox.notificationsQuery} errorTitle={t('olderFailed')} />
  ) : (
    <Callout
      tone="brand"
      icon="person-outline"
      title={t('guest.title')}
      body={t('guest.body')}
      action={{ label: t('guest.action'), onPress: inbox.openSignIn }}
      style={styles.invitation}
    />
  );

  return (
    <VirtualList
      testID="inbox-list"
      data={inbox.rows}
      keyExtractor={getRowKey}
      onRefresh={inbox.refreshInbox}
      onEndReached={inbox.loadNextPage}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      renderItem={({ item }) => <InboxRow {...item} onPress={inbox.openEntry} />}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: CARD_GAP },
  dayTitle: { marginTop: 6, marginBottom: 0 },
  invitation: { marginTop: CARD_GAP },
});
