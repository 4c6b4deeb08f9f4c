import { useTranslation } from 'react-i18next';
import useIsOnline from '../../hooks/common/useIsOnline';
import useNow from '../../hooks/common/useNow';
import { isChangeable, isHeld } from '../../utils/bookingRules';
import { formatTimestamp } from '../../utils/fairTime';
import { Button, Callout } from '../common';
import AttendanceButtons from '../RecruiterConsole/AttendanceButtons';
import CandidateCard from './CandidateCard';
import EvaluationSection from './EvaluationSection';

/** `candidate` is the result of `useCandidate`. */
export default function CandidateDetails({ candidate }) {
  const { t } = useTranslation('recruiter');
  const isOnline = useIsOnline();
  const now = useNow();
  const { fair, booking, evaluation } = candidate;
  const isUpcoming = isChangeable(booking, now);
  const time = formatTimestamp(booking.startsAt, fair.timezone, now);

  return (
    <>
      <CandidateCard fair={fair} booking={booking} />
      {isUpcoming && <Callout tone="brand" title={t('attendance.notStarted', { time })} />}
      {isHeld(booking) && !isUpcoming && (
        <AttendanceButtons
          booking={booking}
          isPrimary={!evaluation.isDirty}
          disabled={!isOnline}
          onPress={candidate.requestAttendance}
        />
      )}
      {booking.studentId !== null && (
        <EvaluationSection employerName={booking.employerName} evaluation={evaluation} />
      )}
      {isUpcoming && (
        <Button
          isCompact
          tone="error"
          label={t('candidate.cancel')}
          disabled={!isOnline}
          onPress={candidate.requestCancellation}
        />
      )}
    </>
  );
}
