import { useTranslation } from 'react-i18next';
import { formatAppointmentStart } from '../../utils/appointmentDates';
import { getStartTime } from '../../utils/appointmentTime';
import { joinDetails } from '../../utils/text';
import { IconButton, ListRow, TimeColumn } from '../common';

/** `schedule` is the result of `useTeamSchedule`. */
export default function SlotRow({ slot, schedule }) {
  const { t } = useTranslation('recruiter');
  const { fair, now, isOnline, requestSlotDeletion } = schedule;
  const { bookedCount, capacity } = slot;
  const name = slot.recruiterName ?? t('slots.formerRecruiter');

  const deleteButton = now < getStartTime(slot) && (
    <IconButton
      isPlain
      color="onSurfaceVariant"
      icon="trash-outline"
      label={t('slots.delete', { name, time: formatAppointmentStart(fair, slot) })}
      disabled={!isOnline}
      onPress={() => requestSlotDeletion(slot)}
    />
  );

  return (
    <ListRow
      leading={<TimeColumn instant={slot.startsAt} timezone={fair.timezone} />}
      title={t('slots.occupancy', { bookedCount, capacity })}
      subtitle={joinDetails([t('minutes', { count: slot.minutes }), name])}
      action={deleteButton}
    />
  );
}
