import { useEffect, useEffectEvent, useState } from 'react';
import { ROUTES } from '../../constants/routes';
import { createBooking, rescheduleBooking } from '../../services/api/bookings.service';
import { queryKeys } from '../../services/api/queryKeys';
import useAccount from '../account/useAccount';
import useServices from '../common/useServices';
import useFairNavigation from '../fair/useFairNavigation';
import useBookingMutation from './useBookingMutation';

const OVERLAP_REFUSAL = { code: 'overlap' };
const FAILED_GATE_STATUS = 403;

function saveBooking(httpClient, variables) {
  const request = variables.bookingId ? rescheduleBooking : createBooking;
  return request(httpClient, variables);
}

/** Leads from a tap on one of `slotOptions` to a booking, which replaces `heldBooking` if any. */
export default function useSlotConfirmation({ fairId, employerId, slotOptions, heldBooking }) {
  const { haptics, queryClient } = useServices();
  const { ownerId } = useAccount();
  const { openTab } = useFairNavigation(fairId);
  const [selectedSlotId, setSelectedSlotId] = useState(null);
  // A copy, so that the summary stays open if the slot fills up, perhaps with this very booking.
  const [summarySlot, setSummarySlot] = useState(null);
  const [isSummaryOpen, setIsSummaryOpen] = useState(false);
  const [refusal, setRefusal] = useState(null);
  const selectedSlot = slotOptions.find(({ id, isBusy }) => id === selectedSlotId && !isBusy);

  const mutation = useBookingMutation(saveBooking, {
    invalidatedKeys: [queryKeys.slots(fairId, employerId)],
    showsErrorInline: true,
    onError(error) {
      if (error.isRetryable) return;
      setIsSummaryOpen(false);
      // Sign in opens over this screen, and the student returns to the time already chosen.
      if (error.code === 'invalid_token') return;
      setSelectedSlotId(null);
      setRefusal(error);
      if (error.status === FAILED_GATE_STATUS) {
        queryClient.invalidateQueries({ queryKey: queryKeys.fair(fairId) });
        queryClient.invalidateQueries({ queryKey: queryKeys.user(ownerId) });
      }
    },
  });

  // Read from the cache instead of the response: after a lost response, a refetch is the first to
  // reveal that the booking exists.
  const isBooked = heldBooking !== undefined && heldBooking.slotId === mutation.variables?.slotId;
  const openMyDay = useEffectEvent(() => {
    haptics.playSuccess();
    openTab(ROUTES.myDay);
  });

  useEffect(() => {
    if (isBooked) openMyDay();
  }, [isBooked]);

  return {
    selectedSlot,
    summarySlot,
    isSummaryOpen: isSummaryOpen && !isBooked,
    isSaving: mutation.isPending,
    refusal,
    retryableError: mutation.error?.isRetryable ? mutation.error : null,
    selectSlot(slot) {
      haptics.playSelection();
      setSelectedSlotId(slot.id);
      setRefusal(slot.isBusy ? OVERLAP_REFUSAL : null);
    },
    openSummary() {
      mutation.reset();
      setSummarySlot(selectedSlot);
      setIsSummaryOpen(true);
    },
    closeSummary() {
      if (!mutation.isPending) setIsSummaryOpen(false);
    },
    confirmBooking: () => mutation.mutate({ slotId: summarySlot.id, bookingId: heldBooking?.id }),
  };
}
