import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { formatInstant } from '../../utils/fairTime';
import { joinDetails } from '../../utils/text';
import { ListRow, RowGroup, Tag, Text, WrapRow } from '../common';
import FairBookingTag from './FairBookingTag';

/** `phase` comes from `getFairPhase`. `children` are further rows of the card. */
export default function FairCard({ fair, phase, onPress, children }) {
  const { tones } = useTheme();
  const { t } = useTranslation('fairs');

  const pastTag = fair.isCancelled ? (
    <Tag tone="error" label={t('cancelled')} />
  ) : (
    <Tag label={t('ended')} />
  );
  const dateTile = (
    <View style={[styles.dateTile, { backgroundColor: tones.brand.fill }]}>
      <Text variant="labelSmall" tone="brand" style={styles.month}>
        {formatInstant(fair.startsAt, fair.timezone, 'MMM')}
      </Text>
      <Text variant="headlineSmall" tone="brand">
        {formatInstant(fair.startsAt, fair.timezone, 'd')}
      </Text>
    </View>
  );

  return (
    <RowGroup>
      <ListRow
        leading={dateTile}
        title={fair.name}
        subtitle={joinDetails([fair.venue, t('employerCount', { count: fair.employerCount })])}
        onPress={onPress}
      >
        <Text variant="bodySmall" color="onSurfaceMuted">
          {fair.schoolName}
        </Text>
        <WrapRow style={styles.tags}>
          {phase === 'current' && <Tag tone="success" label={t('happeningNow')} />}
          {phase === 'past' ? pastTag : <FairBookingTag fair={fair} />}
        </WrapRow>
      </ListRow>
      {children}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  dateTile: { minWidth: 52, alignItems: 'center', padding: 8, borderRadius: 12 },
  month: { textTransform: 'uppercase' },
  tags: { marginTop: 4 },
});
