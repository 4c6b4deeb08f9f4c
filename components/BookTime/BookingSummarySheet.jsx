import { useTranslation } from 'react-i18next';
import useAccount from '../../hooks/account/useAccount';
import { formatAppointmentStart } from '../../utils/appointmentDates';
import AppointmentSummary from '../Booking/AppointmentSummary';
import { Callout, ListRow, Sheet, TextButton } from '../common';
import BookingFooter from './BookingFooter';

/** `confirmation` is the result of `useSlotConfirmation`. */
export default function BookingSummarySheet({ fair, employer, heldBooking, confirmation }) {
  const { t } = useTranslation('booking');
  const { user } = useAccount();
  const { summarySlot, isSummaryOpen, isSaving, retryableError, closeSummary, confirmBooking } =
    confirmation;
  const title = t('summary.confirm', { context: heldBooking && 'reschedule' });

  if (!summarySlot) return null;

  return (
    <Sheet
      visible={isSummaryOpen}
      title={title}
      headerAction={<TextButton label={t('summary.changeTime')} onPress={closeSummary} />}
      onDismiss={closeSummary}
      footer={
        <BookingFooter
          error={retryableError}
          label={retryableError ? t('common:tryAgain') : title}
          isLoading={isSaving}
          onPress={confirmBooking}
        />
      }
    >
      <AppointmentSummary fair={fair} employer={employer} appointment={summarySlot}>
        {heldBooking && (
          <ListRow
            icon="swap-horizontal-outline"
            title={t('summary.replaces', { time: formatAppointmentStart(fair, heldBooking) })}
            subtitle={t('summary.replacesBody')}
          />
        )}
      </AppointmentSummary>
      <Callout
        icon="shield-checkmark-outline"
        title={t('summary.resumeTitle')}
        body={t('summary.resumeBody', {
          employerName: employer.name,
          fileName: user.resume.fileName,
        })}
      />
    </Sheet>
  );
}
