import { useTranslation } from 'react-i18next';
import { markAttendance } from '../../services/api/bookings.service';
import { getStudentName } from '../../utils/candidates';
import useConfirmedMutation from '../common/useConfirmedMutation';
import { useBookingUpdateOptions } from './useEmployerBookings';

export default function useAttendance(fairId) {
  const { t } = useTranslation('recruiter', { keyPrefix: 'attendance' });
  const { pendingVariables, requestConfirmation, dialogProps } = useConfirmedMutation(
    markAttendance,
    useBookingUpdateOptions(fairId, (booking) => t(`${booking.state}.done`)),
  );
  const { state: pendingState = 'attended', name } = pendingVariables ?? {};

  return {
    /** `state` is 'attended' or 'noShow'. */
    requestAttendance: (booking, state) =>
      requestConfirmation({ bookingId: booking.id, state, name: getStudentName(booking) }),
    attendanceDialogProps: {
      ...dialogProps,
      title: t(`${pendingState}.title`, { name }),
      body: t('final'),
      confirmLabel: t(`${pendingState}.confirm`),
      isDestructive: pendingState === 'noShow',
    },
  };
}
