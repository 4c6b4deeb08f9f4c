import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatBookedLabel, formatEmployerSummary } from '../../utils/employerLabels';
import { EmployerLogo, ListRow, Tag, Text, WrapRow } from '../common';
import FavoriteButton from '../Fair/FavoriteButton';

function EmployerRow({ fair, employer, booking, isBookable, onPress }) {
  const { t } = useTranslation('employers');
  const summary = formatEmployerSummary(employer);

  return (
    <ListRow
      testID="employer-row"
      leading={<EmployerLogo name={employer.name} logoUrl={employer.logoUrl} />}
      title={employer.name}
      action={<FavoriteButton fairId={fair.id} employer={employer} />}
      onPress={() => onPress(employer.id)}
    >
      {summary !== '' && (
        <Text variant="bodySmall" color="onSurfaceMuted" numberOfLines={1}>
          {summary}
        </Text>
      )}
      <WrapRow style={styles.tags}>
        <Tag icon="location-outline" label={employer.boothCode || t('common:noBooth')} />
        {booking && (
          <Tag tone="success" icon="checkmark-circle" label={formatBookedLabel(booking, fair)} />
        )}
        {!booking && isBookable && <Tag tone="brand" label={t('bookTime')} />}
      </WrapRow>
    </ListRow>
  );
}

export default memo(EmployerRow);

const styles = StyleSheet.create({
  tags: { marginTop: 4 },
});
