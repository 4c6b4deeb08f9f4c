import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ROUTES } from '../../constants/routes';
import useIsOnline from '../../hooks/common/useIsOnline';
import useFairNavigation from '../../hooks/fair/useFairNavigation';
import { formatBookedLabel } from '../../utils/employerLabels';
import { Button, DisabledReason, Text } from '../common';

/** Shows the student's held `booking`, or else the button that starts one. */
export default function BookingFooter({ fair, employerId, booking, isStaff }) {
  const { t } = useTranslation('employers');
  const { openTab, startBooking } = useFairNavigation(fair.id);
  const isOnline = useIsOnline();

  if (booking) {
    return (
      <>
        <Text variant="bodySmall" color="onSurfaceMuted" style={styles.caption}>
          {t('detail.bookingCaption', { recruiterName: booking.recruiterName })}
        </Text>
        <Button
          tone="success"
          icon="checkmark-circle"
          label={formatBookedLabel(booking, fair)}
          onPress={() => openTab(ROUTES.myDay)}
        />
      </>
    );
  }

  const isDisabled = isStaff || !isOnline;
  return (
    <>
      {isDisabled && (
        <DisabledReason text={t(`detail.disabledReasons.${isStaff ? 'staff' : 'offline'}`)} />
      )}
      <Button
        icon="calendar-outline"
        label={t('bookTime')}
        disabled={isDisabled}
        onPress={() => startBooking(employerId)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  caption: { textAlign: 'center' },
});
