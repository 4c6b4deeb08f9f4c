import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';
import { Callout, Text } from '../common';
import PlanPanel from '../PlanView/PlanPanel';
import BoothEmployer from './BoothEmployer';

export default function BoothCard({ fair, booth, formatVisit }) {
  const { t } = useTranslation('floorPlan');
  const { employers, rectangle } = booth;

  return (
    <PlanPanel testID="booth-card" aria-live="polite">
      {!rectangle && <Callout title={t('unplaced')} style={styles.notice} />}
      {employers.length > 1 && (
        <Text variant="labelLarge" color="onSurfaceVariant" style={styles.notice}>
          {t('sharedBooth', { count: employers.length })}
        </Text>
      )}
      {employers.map((employer, index) => (
        <Fragment key={employer.id}>
          {index > 0 && <Divider bold />}
          <BoothEmployer fair={fair} employer={employer} visitText={formatVisit(employer)} />
        </Fragment>
      ))}
    </PlanPanel>
  );
}

const styles = StyleSheet.create({
  notice: { marginTop: 14 },
});
