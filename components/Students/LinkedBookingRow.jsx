import { getSharedResume } from '../../utils/candidates';
import { formatShortDate, isMultiDayFair } from '../../utils/fairTime';
import { joinDetails } from '../../utils/text';
import BookingStateTag from '../Booking/BookingStateTag';
import { ListRow, TimeColumn } from '../common';

/** `onPress` receives what the booking says about its student. */
export default function LinkedBookingRow({ fair, booking, onPress }) {
  const { studentId, studentName, employerName, startsAt } = booking;
  const dateText = isMultiDayFair(fair) && formatShortDate(startsAt, fair.timezone);
  const student = { id: studentId, displayName: studentName, resume: getSharedResume(booking) };

  return (
    <ListRow
      leading={<TimeColumn instant={startsAt} timezone={fair.timezone} />}
      title={studentName}
      subtitle={joinDetails([dateText, employerName])}
      badge={<BookingStateTag state={booking.state} />}
      hasChevron={false}
      onPress={() => onPress(student)}
    />
  );
}
