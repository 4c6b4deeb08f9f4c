import { useTranslation } from 'react-i18next';
import { getEndTime } from '../../utils/appointmentTime';
import { getSharedResume, getStudentName } from '../../utils/candidates';
import { formatLongDate, formatTimeRange } from '../../utils/fairTime';
import BookingStateTag from '../Booking/BookingStateTag';
import { InitialsAvatar, ListRow, RowGroup } from '../common';
import ResumeRow from '../Resume/ResumeRow';

export default function CandidateCard({ fair, booking }) {
  const { t } = useTranslation('recruiter');
  const { startsAt, recruiterName } = booking;
  const name = getStudentName(booking);
  const timeRange = formatTimeRange(startsAt, getEndTime(booking), fair.timezone);

  return (
    <RowGroup>
      <ListRow
        leading={<InitialsAvatar name={name} size={56} />}
        title={name}
        subtitle={recruiterName && t('withRecruiter', { name: recruiterName })}
        badge={<BookingStateTag state={booking.state} />}
      />
      <ListRow
        icon="time-outline"
        title={`${timeRange} ${fair.timezoneAbbreviation}`}
        subtitle={formatLongDate(startsAt, fair.timezone)}
      />
      <ResumeRow resume={getSharedResume(booking)} />
    </RowGroup>
  );
}
