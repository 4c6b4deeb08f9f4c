import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CARD_GAP, CARD_PADDING } from '../../constants/theme';
import {
  Callout,
  EmptyView,
  NoMatchView,
  SearchField,
  StaleDataCallout,
  Text,
  WrapRow,
} from '../common';
import EmployerReuseCard from './EmployerReuseCard';

/** `roster` is the result of `useEmployerRoster`, once the directory has loaded. */
export default function RosterHeader({ fairId, roster }) {
  const { t } = useTranslation('employerRoster');
  const { fair, directoryQuery, visibleEmployers, searchText, setSearchText } = roster;
  const totalCount = directoryQuery.data.length;
  const visibleCount = visibleEmployers.length;

  return (
    <View style={styles.header}>
      <StaleDataCallout query={directoryQuery} timezone={fair?.timezone} />
      {totalCount === 0 && (
        <EmptyView
          icon="business-outline"
          title={t('empty.title')}
          body={t('empty.body')}
          action={{ label: t('empty.action'), onPress: roster.openImport }}
        />
      )}
      {totalCount > 0 && fair?.bookingEnabled === false && (
        <Callout title={t('fairBookingOffTitle')} body={t('fairBookingOffBody')} />
      )}
      <EmployerReuseCard fairId={fairId} listedEmployers={directoryQuery.data} />
      {totalCount > 0 && (
        <SearchField
          placeholder={t('searchPlaceholder')}
          value={searchText}
          onChangeText={setSearchText}
        />
      )}
      {totalCount > 0 && visibleCount === 0 && <NoMatchView onClear={() => setSearchText('')} />}
      {visibleCount > 0 && (
        <WrapRow style={styles.columnTitles}>
          <Text variant="titleMedium" aria-live="polite">
            {visibleCount === totalCount
              ? t('fairs:employerCount', { count: totalCount })
              : t('matchCount', { visibleCount, totalCount })}
          </Text>
          <Text variant="bodySmall" color="onSurfaceMuted">
            {t('bookingColumn')}
          </Text>
        </WrapRow>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: CARD_GAP, paddingBottom: 8 },
  columnTitles: { justifyContent: 'space-between', paddingRight: CARD_PADDING },
});
