import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { CARD_GAP } from '../../constants/theme';
import useIsNarrowScreen from '../../hooks/useIsNarrowScreen';
import { getEndTime } from '../../utils/appointmentTime';
import { isHeld } from '../../utils/bookingRules';
import { getSharedResume, getStudentName } from '../../utils/candidates';
import { formatTimeRange } from '../../utils/fairTime';
import BookingStateTag from '../Booking/BookingStateTag';
import { Button, InitialsAvatar, ListRow, SurfaceCard, Text } from '../common';
import ResumeButton from '../Resume/ResumeButton';
import AttendanceButtons from './AttendanceButtons';

/** `schedule` is the result of `useTeamSchedule`. */
export default function CurrentBookingCard({ booking, isFirst, schedule }) {
  const { t } = useTranslation('recruiter');
  const isNarrowScreen = useIsNarrowScreen();
  const name = getStudentName(booking);
  const resume = getSharedResume(booking);
  const teammateName = schedule.getTeammateName(booking);
  const openCandidate = () => schedule.openCandidate(booking);

  const resumeButton = resume && (
    <ResumeButton
      hasLabel={!isNarrowScreen}
      resume={resume}
      studentName={name}
      viewer={schedule.resumeViewer}
    />
  );

  return (
    <SurfaceCard style={[styles.card, !isFirst && styles.following]}>
      <ListRow
        leading={<InitialsAvatar name={name} size={44} />}
        title={name}
        subtitle={formatTimeRange(booking.startsAt, getEndTime(booking), booking.timezone)}
        badge={!isHeld(booking) && <BookingStateTag state={booking.state} />}
        action={resumeButton}
        onPress={openCandidate}
      >
        {teammateName && (
          <Text variant="bodySmall" color="onSurfaceMuted">
            {t('withRecruiter', { name: teammateName })}
          </Text>
        )}
      </ListRow>
      {isHeld(booking) ? (
        <AttendanceButtons
          booking={booking}
          isPrimary={isFirst}
          disabled={!schedule.isOnline}
          onPress={schedule.requestAttendance}
        />
      ) : (
        <Button
          isCompact
          variant="outlined"
          icon="star-outline"
          label={t('evaluation.title')}
          onPress={openCandidate}
        />
      )}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: 4 },
  following: { marginTop: CARD_GAP },
});
