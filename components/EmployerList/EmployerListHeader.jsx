import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CARD_GAP } from '../../constants/theme';
import useQueryFreshness from '../../hooks/common/useQueryFreshness';
import useUpdatedTime from '../../hooks/common/useUpdatedTime';
import { StaleDataCallout, Text, WrapRow } from '../common';
import BookingBanner from '../Fair/BookingBanner';

export default function EmployerListHeader({ fair, directoryQuery, visibleCount }) {
  const { t } = useTranslation('employers');
  const isFresh = useQueryFreshness(directoryQuery) === 'fresh';
  const totalCount = directoryQuery.data.length;
  const updatedTime = useUpdatedTime(directoryQuery, fair.timezone);

  return (
    <View style={styles.header}>
      <StaleDataCallout query={directoryQuery} timezone={fair.timezone} />
      <BookingBanner fair={fair} isStale={!isFresh} />
      <WrapRow style={styles.summary}>
        <Text variant="titleMedium" aria-live="polite">
          {visibleCount === totalCount
            ? t('fairs:employerCount', { count: totalCount })
            : t('resultCount', { visibleCount, count: totalCount })}
        </Text>
        {isFresh && (
          <Text variant="bodySmall" color="onSurfaceMuted">
            {t('common:updatedAt', { time: updatedTime })}
          </Text>
        )}
      </WrapRow>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: CARD_GAP, paddingBottom: CARD_GAP },
  summary: { justifyContent: 'space-between' },
});
