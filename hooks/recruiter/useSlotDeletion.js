import { useTranslation } from 'react-i18next';
import { queryKeys } from '../../services/api/queryKeys';
import { deleteSlot } from '../../services/api/slots.service';
import { showToast } from '../../services/toast';
import { formatAppointmentStart } from '../../utils/appointmentDates';
import { isHeld } from '../../utils/bookingRules';
import { getStudentName } from '../../utils/candidates';
import useAccount from '../account/useAccount';
import useConfirmedMutation from '../common/useConfirmedMutation';
import useServices from '../common/useServices';

export default function useSlotDeletion(fair, bookingsQuery) {
  const { t } = useTranslation('recruiter', { keyPrefix: 'slots' });
  const { queryClient } = useServices();
  const { user, ownerId } = useAccount();
  const slotsKey = queryKeys.slots(fair.id, user.employerId);

  const { pendingVariables, requestConfirmation, dialogProps } = useConfirmedMutation(deleteSlot, {
    invalidatedKeys: [slotsKey, queryKeys.bookings(ownerId), queryKeys.directory(fair.id)],
    onSuccess(_, { slotId }) {
      queryClient.setQueryData(slotsKey, (slots) => slots?.filter(({ id }) => id !== slotId));
      showToast({ title: t('deleted') });
    },
  });
  const studentNames = bookingsQuery.data
    .filter((booking) => isHeld(booking) && booking.slotId === pendingVariables?.slotId)
    .map(getStudentName);

  return {
    requestSlotDeletion(slot) {
      // The dialog must also name a student who booked since the last refresh.
      bookingsQuery.refetch();
      requestConfirmation({ slotId: slot.id, time: formatAppointmentStart(fair, slot) });
    },
    slotDeletionDialogProps: {
      ...dialogProps,
      title: t('deleteTitle', { time: pendingVariables?.time }),
      body: t('deleteBody', { count: studentNames.length, names: studentNames.join(', ') }),
      confirmLabel: t('deleteConfirm'),
      cancelLabel: t('deleteCancel'),
    },
  };
}
