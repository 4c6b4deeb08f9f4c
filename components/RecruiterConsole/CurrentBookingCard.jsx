import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CARD_GAP } from '../../constants/theme';
import { getEndTime } from '../../utils/appointmentTime';
import { isHeld } from '../../utils/bookingRules';
import { getSharedResume, getStudentName } from '../../utils/candidates';
import { formatTimeRange } from '../../utils/fairTime';
import BookingStateTag from '../Booking/BookingStateTag';
import { Button, InitialsAvatar, ListRow, SurfaceCard, Text, WrapRow } from '../common';
import ResumeButton from '../Resume/ResumeButton';
import AttendanceButtons from './AttendanceButtons';
import EvaluationTags from './EvaluationTags';

/** `schedule` is the result of `useTeamSchedule`. */
export default function CurrentBookingCard({ booking, isFirst, schedule }) {
  const { t } = useTranslation('recruiter');
  const name = getStudentName(booking);
  const resume = getSharedResume(booking);
  const teammateName = schedule.getTeammateName(booking);
  const openCandidate = () => schedule.openCandidate(booking);

  return (
    <SurfaceCard style={[styles.card, !isFirst && styles.following]}>
      <WrapRow style={styles.heading}>
        <View style={styles.student}>
          <ListRow
            leading={<InitialsAvatar name={name} size={44} />}
            title={name}
            subtitle={formatTimeRange(booking.startsAt, getEndTime(booking), booking.timezone)}
            badge={!isHeld(booking) && <BookingStateTag state={booking.state} />}
            hasChevron={false}
            onPress={openCandidate}
          >
            {teammateName && (
              <Text variant="bodySmall" color="onSurfaceMuted">
                {t('withRecruiter', { name: teammateName })}
              </Text>
            )}
            <EvaluationTags booking={booking} />
          </ListRow>
        </View>
        {resume && (
          <View style={styles.resume}>
            <ResumeButton
              hasLabel
              resume={resume}
              studentName={name}
              viewer={schedule.resumeViewer}
            />
          </View>
        )}
      </WrapRow>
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
  heading: { rowGap: 0 },
  // The name takes the spare width. If it would get under 60%, the button fills a line of its own.
  student: { flex: 100, minWidth: '60%' },
  resume: { flexGrow: 1, paddingVertical: 8 },
  following: { marginTop: CARD_GAP },
});
