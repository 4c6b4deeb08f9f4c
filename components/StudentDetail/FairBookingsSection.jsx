import { useTranslation } from 'react-i18next';
import { formatShortDate } from '../../utils/fairTime';
import { joinDetails } from '../../utils/text';
import BookingStateTag from '../Booking/BookingStateTag';
import { ListRow, RowGroup, SectionTitle, TimeColumn } from '../common';

/** `bookings` are one student's, at one fair. */
export default function FairBookingsSection({ bookings }) {
  const { t } = useTranslation('recruiter');

  return (
    <>
      <SectionTitle title={bookings[0].fairName} />
      <RowGroup>
        {bookings.map(({ id, employerName, startsAt, minutes, timezone, state }) => (
          <ListRow
            key={id}
            leading={<TimeColumn instant={startsAt} timezone={timezone} />}
            title={employerName}
            subtitle={joinDetails([
              formatShortDate(startsAt, timezone),
              t('minutes', { count: minutes }),
            ])}
            badge={<BookingStateTag state={state} />}
          />
        ))}
      </RowGroup>
    </>
  );
}
