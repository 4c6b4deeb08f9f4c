import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { cancelBooking } from '../../services/api/bookings.service';
import { showToast } from '../../services/toast';
import { isChangeable } from '../../utils/bookingRules';
import useAccount from '../account/useAccount';
import useIsOnline from '../common/useIsOnline';
import useBookingMutation from './useBookingMutation';

function findChangeRestriction({ booking, user, isOnline, now }) {
  if (!isChangeable(booking, now)) return 'started';
  if (!isOnline) return 'offline';
  return user ? undefined : 'signedOut';
}

/** Holds which of `appointments` is selected, and its `overlay`: 'sheet', 'dialog' or null. */
export default function useAppointmentActions(appointments, now) {
  const { t } = useTranslation('myDay');
  const { user } = useAccount();
  const isOnline = useIsOnline();
  // Outlives the overlay, so that the sheet keeps its content while it fades out.
  const [bookingId, setBookingId] = useState(null);
  const [overlay, setOverlay] = useState(null);
  const closeOverlay = () => setOverlay(null);
  const appointment = appointments.find(({ booking }) => booking.id === bookingId);

  const cancellation = useBookingMutation(cancelBooking, {
    onSuccess: () => showToast({ title: t('cancellation.done') }),
    onError: closeOverlay,
  });

  return {
    appointment,
    overlay,
    changeRestriction:
      appointment && findChangeRestriction({ booking: appointment.booking, user, isOnline, now }),
    isCancelling: cancellation.isPending,
    closeOverlay,
    openSheet(booking) {
      setBookingId(booking.id);
      setOverlay('sheet');
    },
    requestCancellation: () => setOverlay('dialog'),
    confirmCancellation: () => cancellation.mutate({ bookingId }),
  };
}
