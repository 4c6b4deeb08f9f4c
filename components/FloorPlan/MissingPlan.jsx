import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CARD_GAP } from '../../constants/theme';
import useFairNavigation from '../../hooks/fair/useFairNavigation';
import { EmptyView, StaleDataCallout } from '../common';
import BoothList from '../PlanView/BoothList';

/** `floorPlan` is the result of useFloorPlan for a fair that has no plan. */
export default function MissingPlan({
  floorPlan: { fair, booths, directoryQuery, refetchQueries },
}) {
  const { t } = useTranslation('floorPlan');
  const { openEmployer } = useFairNavigation(fair.id);

  return (
    <BoothList
      booths={booths}
      onPressEmployer={openEmployer}
      onRefresh={refetchQueries}
      ListHeaderComponent={
        <View style={styles.header}>
          <StaleDataCallout query={directoryQuery} timezone={fair.timezone} />
          <EmptyView
            icon="map-outline"
            title={t('missing.title')}
            body={t(booths.length > 0 ? 'missing.body' : 'missing.bodyWithoutEmployers')}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: CARD_GAP, marginBottom: CARD_GAP },
});
