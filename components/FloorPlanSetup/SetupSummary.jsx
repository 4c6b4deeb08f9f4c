import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CARD_GAP } from '../../constants/theme';
import { Callout, EmptyView, SectionTitle } from '../common';
import PlanPreviewCard from './PlanPreviewCard';

function PlacementStatus({ counts: { totalCount, unplacedCount } }) {
  const { t } = useTranslation('boothEditor');

  if (totalCount === 0)
    return <Callout title={t('noEmployers.title')} body={t('noEmployers.body')} />;
  if (unplacedCount === 0) return <Callout tone="success" title={t('allPlaced')} />;
  return <SectionTitle title={t('unplacedTitle')} />;
}

/** Everything above the list of unplaced booths. `setup` is the result of useFloorPlanSetup. */
export default function SetupSummary({ setup }) {
  const { t } = useTranslation('boothEditor');

  return (
    <View style={styles.stack}>
      {!setup.isOnline && (
        <Callout tone="warning" icon="cloud-offline-outline" title={t('setup.offline')} />
      )}
      {setup.planSize ? (
        <>
          <PlanPreviewCard setup={setup} />
          <PlacementStatus counts={setup.counts} />
        </>
      ) : (
        <EmptyView icon="map-outline" title={t('setup.emptyTitle')} body={t('setup.emptyBody')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: CARD_GAP, paddingBottom: CARD_GAP },
});
