import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ROUTES } from '../../constants/routes';
import { CARD_PADDING } from '../../constants/theme';
import useBookingStatus from '../../hooks/booking/useBookingStatus';
import useIsOnline from '../../hooks/common/useIsOnline';
import useFairNavigation from '../../hooks/fair/useFairNavigation';
import { formatBookedLabel } from '../../utils/employerLabels';
import { formatBooth, joinDetails } from '../../utils/text';
import { Button, ButtonRow, DisabledReason, EmployerLogo, ListRow } from '../common';
import FavoriteButton from '../Fair/FavoriteButton';

/** One employer on the card of the selected booth. */
export default function BoothEmployer({ fair, employer, visitText }) {
  const { t } = useTranslation('floorPlan');
  const { openEmployer, openTab, startBooking } = useFairNavigation(fair.id);
  const getBookingStatus = useBookingStatus(fair);
  const { booking, isBookable } = getBookingStatus(employer);
  const hasBookButton = !booking && isBookable;
  const isOnline = useIsOnline();

  return (
    <View style={styles.employer}>
      <ListRow
        title={employer.name}
        subtitle={joinDetails([formatBooth(employer.boothCode), visitText])}
        leading={<EmployerLogo name={employer.name} logoUrl={employer.logoUrl} />}
        action={<FavoriteButton fairId={fair.id} employer={employer} />}
      />
      <ButtonRow>
        <Button
          isCompact
          variant="outlined"
          label={t('details')}
          aria-label={t('detailsLabel', { name: employer.name })}
          onPress={() => openEmployer(employer.id)}
        />
        {booking && (
          <Button
            isCompact
            tone="success"
            label={formatBookedLabel(booking, fair)}
            onPress={() => openTab(ROUTES.myDay)}
          />
        )}
        {hasBookButton && (
          <Button
            isCompact
            label={t('book')}
            disabled={!isOnline}
            onPress={() => startBooking(employer.id)}
          />
        )}
      </ButtonRow>
      {hasBookButton && !isOnline && (
        <View style={styles.reason}>
          <DisabledReason text={t('employers:detail.disabledReasons.offline')} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  employer: { paddingTop: 2, paddingBottom: CARD_PADDING },
  reason: { marginTop: 8 },
});
