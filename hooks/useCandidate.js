import { useTranslation } from 'react-i18next';
import { cancelBooking } from '../services/api/bookings.service';
import useConfirmedMutation from './common/useConfirmedMutation';
import { useFairQuery } from './queries';
import useAttendance from './recruiter/useAttendance';
import { useBookingUpdateOptions, useEmployerBookingsQuery } from './recruiter/useEmployerBookings';
import useEvaluation from './recruiter/useEvaluation';

export default function useCandidate({ fairId, bookingId }) {
  const { t } = useTranslation('recruiter', { keyPrefix: 'candidate' });
  const fairQuery = useFairQuery(fairId);
  const bookingsQuery = useEmployerBookingsQuery(fairId);
  const booking = bookingsQuery.data?.find(({ id }) => id === bookingId);
  const cancellation = useConfirmedMutation(
    cancelBooking,
    useBookingUpdateOptions(fairId, () => t('cancelled')),
  );

  return {
    ...useAttendance(fairId),
    evaluation: useEvaluation({ fairId, bookingId, savedEvaluation: booking?.evaluation }),
    fairQuery,
    bookingsQuery,
    booking,
    fair: fairQuery.data,
    requestCancellation: () => cancellation.requestConfirmation({ bookingId }),
    cancellationDialogProps: {
      ...cancellation.dialogProps,
      title: t('cancelTitle'),
      body: t('cancelBody', { name: booking?.studentName }),
      confirmLabel: t('cancel'),
      cancelLabel: t('keep'),
    },
  };
}
