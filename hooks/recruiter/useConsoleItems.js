import { useMemo, useState } from 'react';
import { getLatestTransitionTime, listBookingItems, listSlotItems } from '../../utils/consoleItems';
import useAccount from '../account/useAccount';

const ITEM_BUILDERS = { bookings: listBookingItems, slots: listSlotItems };

/** Holds the console's `view` ('bookings' or 'slots') and filter, and returns their list items. */
export default function useConsoleItems({ fair, bookings, slots, now }) {
  const { recruiterId } = useAccount().user;
  const [view, setView] = useState('bookings');
  const [isOwnFilterEnabled, setIsOwnFilterEnabled] = useState(false);

  const teamAppointments = view === 'bookings' ? bookings : slots;
  // Formatting hundreds of dates is too slow to repeat on each clock tick.
  const transitionTime = getLatestTransitionTime(teamAppointments, now);
  const items = useMemo(() => {
    const appointments = isOwnFilterEnabled
      ? teamAppointments.filter((appointment) => appointment.recruiterId === recruiterId)
      : teamAppointments;
    const listItems = ITEM_BUILDERS[view];
    return listItems(appointments, { fair, now: transitionTime, ownRecruiterId: recruiterId });
  }, [fair, isOwnFilterEnabled, recruiterId, teamAppointments, transitionTime, view]);

  return {
    items,
    view,
    isOwnFilterEnabled,
    hasNoMatch: items.length === 0 && teamAppointments.length > 0,
    setView,
    setIsOwnFilterEnabled,
  };
}
