import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { deleteResume } from '../../services/api/resumes.service';
import { showToast } from '../../services/toast';
import { compareStartTimes } from '../../utils/appointmentTime';
import { isChangeable } from '../../utils/bookingRules';
import useNow from '../common/useNow';
import { useStudentBookingsQuery } from '../queries';
import useProfileMutation from './useProfileMutation';

/** Asks before deleting the résumé, or lists the future bookings that prevent it. */
export default function useResumeDeletion() {
  const { t } = useTranslation('profile');
  const now = useNow();
  const { data: bookings = [], refetch: refetchBookings } = useStudentBookingsQuery();
  const [isRequested, setIsRequested] = useState(false);
  const cancelRequest = () => setIsRequested(false);

  const futureBookings = bookings
    .filter((booking) => isChangeable(booking, now))
    .sort(compareStartTimes);

  const mutation = useProfileMutation(deleteResume, {
    getUserChanges: () => ({ resume: null }),
    onSuccess() {
      cancelRequest();
      showToast({ title: t('resume.deleted') });
    },
    onError(error) {
      // A booking was made on another device. Once it has loaded, the sheet replaces the dialog.
      if (error.code === 'resume_in_use') refetchBookings();
      else cancelRequest();
    },
  });

  return {
    requestDeletion: () => setIsRequested(true),
    bookingsSheetProps: {
      visible: isRequested && futureBookings.length > 0,
      bookings: futureBookings,
      onDismiss: cancelRequest,
    },
    deletionDialogProps: {
      visible: isRequested && futureBookings.length === 0,
      title: t('resume.deleteTitle'),
      body: t('resume.deleteBody'),
      confirmLabel: t('common:delete'),
      isDestructive: true,
      isLoading: mutation.isPending,
      onConfirm: () => mutation.mutate(),
      onDismiss: cancelRequest,
    },
  };
}
