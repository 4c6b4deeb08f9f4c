import { useTranslation } from 'react-i18next';
import useIsOnline from '../../hooks/useIsOnline';
import useNow from '../../hooks/useNow';
import { isChangeable } from '../../utils/bookingRules';
import { formatTimestamp } from '../../utils/fairTime';
import DisabledReason from '../Booking/DisabledReason';
import { Button } from '../common';
import AttendanceButtons from '../RecruiterConsole/AttendanceButtons';

/** A held booking can be cancelled until it starts, and marked from then on. */
export default function BookingActions({ candidate }) {
  const { t } = useTranslation('recruiter');
  const isOnline = useIsOnline();
  const now = useNow();
  const { booking, evaluation, requestAttendance, requestCancellation } = candidate;

  if (!isChangeable(booking, now)) {
    return (
      <AttendanceButtons
        booking={booking}
        isPrimary={!evaluation.isDirty}
        disabled={!isOnline}
        onPress={requestAttendance}
      />
    );
  }

  const time = formatTimestamp(booking.startsAt, booking.timezone, now);
  return (
    <>
      <DisabledReason text={t('attendance.notStarted', { time })} />
      <Button
        isCompact
        tone="error"
        label={t('candidate.cancel')}
        disabled={!isOnline}
        onPress={requestCancellation}
      />
    </>
  );
}
