import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import useIsNarrowScreen from '../../hooks/common/useIsNarrowScreen';
import { isChangeable, isHeld } from '../../utils/bookingRules';
import { getSharedResume, getStudentName } from '../../utils/candidates';
import BookingStateTag from '../Booking/BookingStateTag';
import { InitialsAvatar, ListRow, TimeColumn } from '../common';
import ResumeButton from '../Resume/ResumeButton';
import AttendanceButtons from './AttendanceButtons';
import EvaluationTags from './EvaluationTags';

/** `schedule` is the result of `useTeamSchedule`. */
export default function BookingRow({ booking, schedule }) {
  const { t } = useTranslation('recruiter');
  const isNarrowScreen = useIsNarrowScreen();
  const name = getStudentName(booking);
  const resume = getSharedResume(booking);
  const teammateName = schedule.getTeammateName(booking);
  const isMarked = !isHeld(booking);
  const awaitsAttendance = !isMarked && !isChangeable(booking, schedule.now);

  const leading = (
    <>
      <TimeColumn instant={booking.startsAt} timezone={booking.timezone} />
      {!isNarrowScreen && <InitialsAvatar name={name} size={36} />}
    </>
  );
  const subtitle = teammateName
    ? t('withRecruiter', { name: teammateName })
    : t('minutes', { count: booking.minutes });
  const resumeButton = resume && (
    <ResumeButton resume={resume} studentName={name} viewer={schedule.resumeViewer} />
  );

  return (
    <>
      <ListRow
        leading={leading}
        title={name}
        subtitle={subtitle}
        badge={isMarked && <BookingStateTag state={booking.state} />}
        action={!isMarked && resumeButton}
        hasChevron={false}
        onPress={() => schedule.openCandidate(booking)}
      >
        <EvaluationTags booking={booking} />
      </ListRow>
      {awaitsAttendance && (
        <View style={styles.buttons}>
          <AttendanceButtons
            booking={booking}
            disabled={!schedule.isOnline}
            onPress={schedule.requestAttendance}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { paddingBottom: 14 },
});
